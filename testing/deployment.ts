import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { spawnMiplan, type Env } from './miplan';

const BUILT = ['bin/miplan.js'];

export const DATABASES = ['embedded', 'postgres'] as const;
type DatabaseKind = (typeof DATABASES)[number];

export function neededSetting(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set: use the npm script, which starts the services`);
  return value;
}

export async function query(connectionString: string, text: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

/** A new, empty database on the throwaway PostgreSQL. */
export async function newPostgresUrl(): Promise<string> {
  const adminUrl = neededSetting('TEST_DATABASE_URL');
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await query(adminUrl, `create database ${name}`);
  return Object.assign(new URL(adminUrl), { pathname: name }).href;
}

async function freePort(): Promise<number> {
  const probe = createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The built `miplan`, with a port and data that outlast its restarts, until `remove`. */
export async function deploy(kind: DatabaseKind, settings: Env = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'miplan-deployment-'));
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    PORT: String(port),
    DATA_DIR: join(folder, 'data'),
    ADMIN_TOKEN: randomUUID() as string,
    ...settings,
    DATABASE_URL: settings.DATABASE_URL ?? (kind === 'postgres' ? await newPostgresUrl() : undefined),
  };
  let running: ReturnType<typeof spawnMiplan> | undefined;

  const spawn = (more?: Env) => (running = spawnMiplan(['serve', '--api-only'], { ...env, ...more }, BUILT));
  const stop = (signal?: NodeJS.Signals) => running?.stop(signal);
  return {
    url,
    folder,
    env,
    adminToken: env.ADMIN_TOKEN,
    spawn,
    async start(more?: Env) {
      const server = spawn(more);
      await server.printed(/(listening) on/);
      return server;
    },
    stop,
    /** Runs a command to its end, with this server's address and settings. */
    run: (args: string[], more?: Env) => spawnMiplan(args, { ...env, MIPLAN_URL: url, ...more }, BUILT).ended,
    async remove() {
      await stop('SIGKILL');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof deploy>>;
