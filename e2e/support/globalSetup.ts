import { launchServer } from '../../testing/server';

/** One server for the whole run; each test opens its own clinic on it. */
export default async function globalSetup() {
  const { stop, ...server } = await launchServer({ web: true, mail: true });
  process.env.MIPLAN_TEST_SERVER = JSON.stringify(server);
  return () => stop();
}
