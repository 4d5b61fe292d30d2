import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const MOBILE_DIR = fileURLToPath(new URL('..', import.meta.url));

export const resolvePackageFile = createRequire(import.meta.url).resolve;

/** Runs `expo export` with no network, passing on this script's own arguments. */
export function expoExport(...options) {
  execFileSync(process.execPath, [resolvePackageFile('expo/bin/cli'), 'export', ...options, ...process.argv.slice(2)], {
    cwd: MOBILE_DIR,
    stdio: 'inherit',
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
