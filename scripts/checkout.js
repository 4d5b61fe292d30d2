// Runs before anything is installed, so it uses Node's own modules only.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

const readJson = (path) => JSON.parse(readFileSync(join(root, path), 'utf8'));

function npm(args, env) {
  // An outer `npm install --global` of this repository would otherwise make these commands global too.
  const local = { npm_config_global: 'false', npm_config_location: 'project' };
  const { status } = spawnSync(`npm ${args}`, {
    cwd: root,
    shell: true,
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, ...local, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

function isInstalled([path, { version, optional, devOptional, extraneous, link }]) {
  if (optional || devOptional || extraneous || !path.includes('node_modules/')) return true;
  const manifest = join(path, 'package.json');
  return existsSync(join(root, manifest)) && (link || readJson(manifest).version === version);
}

export function install() {
  if (Object.entries(readJson('package-lock.json').packages).every(isInstalled)) return;
  console.error('Installing dependencies…');
  npm('ci --include=dev --no-audit --no-fund');
}

const NOT_SOURCE = /^(\.|node_modules$|dist$|android$|ios$|test$|expo-env\.d\.ts$)|\.test\./;

/** A folder's own time counts only below the top, where it tells of a deleted file and not of a build. */
function lastChange(path, isTop = true) {
  const stats = statSync(path);
  if (!stats.isDirectory()) return stats.mtimeMs;
  const sources = readdirSync(path).filter((name) => !NOT_SOURCE.test(name));
  return Math.max(isTop ? 0 : stats.mtimeMs, ...sources.map((name) => lastChange(join(path, name), false)));
}

async function buildIfStale(output, inputs, build) {
  const target = join(root, output);
  const changed = Math.max(...[...inputs, 'package-lock.json'].map((input) => lastChange(join(root, input))));
  if (existsSync(target) && statSync(target).mtimeMs > changed) return;
  const started = new Date();
  await build();
  // A file saved during the build must count as newer than it.
  utimesSync(target, started, started);
}

export function buildServer() {
  return buildIfStale('server/dist/miplan.js', ['server/src', 'domain/src', 'package.json'], async () => {
    const { build } = await import('esbuild');
    const outdir = join(root, 'server/dist');
    rmSync(outdir, { recursive: true, force: true });
    // date-fns is bundled, since loading it file by file would slow every command.
    const external = Object.keys(readJson('package.json').dependencies).filter((name) => name !== 'date-fns');
    await build({
      entryPoints: { miplan: join(root, 'server/src/cli/main.ts') },
      outdir,
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      external,
    });
  });
}

export function buildApp() {
  return buildIfStale('mobile/dist/index.html', ['mobile', 'domain/src'], () => {
    console.error('Building the app for the browser…');
    // The browser build talks to whichever server hands it out.
    npm('run --silent build:web -w mobile', { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', MIPLAN_API_URL: undefined });
  });
}
