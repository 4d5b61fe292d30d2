import { readSettings } from '../settings';
import { startServer } from '../start';
import { explainBusyPort, findWebRoot, stopSignal } from './running';
import { print } from './terminal';

export async function serve({ apiOnly }: { apiOnly?: boolean }) {
  const settings = readSettings(process.env);
  const server = await startServer(settings, { webRoot: apiOnly ? undefined : findWebRoot() }).catch(explainBusyPort);
  const stopped = stopSignal();
  print([`Mi Plan is listening on ${server.url}`]);
  await stopped;
  await server.close();
}
