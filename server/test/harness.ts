import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll } from 'vitest';
import { readSettings } from '../src/settings';
import { startServer, type ServerOptions } from '../src/start';

async function freshPostgres(adminUrl: string) {
  const admin = new pg.Pool({ connectionString: adminUrl });
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await admin.query(`create database ${name}`);
  const drop = () => admin.query(`drop database ${name} with (force)`).finally(() => admin.end());
  return { url: Object.assign(new URL(adminUrl), { pathname: name }).href, drop };
}

/** A server for one test file: embedded, or on a fresh database when TEST_DATABASE_URL is set. */
export async function serverForFile(options?: ServerOptions, env = {}) {
  const postgres = process.env.TEST_DATABASE_URL ? await freshPostgres(process.env.TEST_DATABASE_URL) : undefined;
  const dataDir = mkdtempSync(join(tmpdir(), 'miplan-server-'));
  const settings = readSettings({ PORT: '0', DATA_DIR: dataDir, DATABASE_URL: postgres?.url, ...env });
  const server = await startServer(settings, options);
  afterAll(async () => {
    await server.close();
    await postgres?.drop();
    rmSync(dataDir, { recursive: true });
  });
  return { ...server, settings };
}
