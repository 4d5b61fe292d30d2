import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { packageRoot } from '../paths';
import { Problem } from './problem';
import { warn } from './terminal';

/** The browser build, if there is one. */
export function findWebRoot(): string | undefined {
  const webRoot = join(packageRoot, 'mobile', 'dist');
  if (existsSync(join(webRoot, 'index.html'))) return webRoot;
  warn(['The browser app has not been built, so only the API is served. "npm run build" builds it.']);
  return undefined;
}

export function explainBusyPort(error: NodeJS.ErrnoException & { port?: number }): never {
  throw error.code === 'EADDRINUSE' ? new Problem(`Port ${error.port} is in use. Set PORT to another one.`) : error;
}

export const stopSignal = () =>
  new Promise<void>((resolve) => {
    // A terminal and npm each deliver the same Ctrl+C, so a repeat must not kill the process.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
