import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Two folders up from both `server/src` and the bundle in `server/dist`. */
export const packageRoot = fileURLToPath(new URL('../..', import.meta.url));

export const migrationsFolder = join(packageRoot, 'server', 'migrations');
