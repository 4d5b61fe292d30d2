import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { newPostgresUrl } from '../../testing/deployment';
import { readSettings } from '../src/settings';
import { startServer, type ServerOptions } from '../src/start';

/** A server for one test file: embedded, or on a fresh database when TEST_DATABASE_URL is set. */
export async function serverForFile(options?: ServerOptions, env = {}) {
  const databaseUrl = process.env.TEST_DATABASE_URL && (await newPostgresUrl());
  const dataDir = mkdtempSync(join(tmpdir(), 'miplan-server-'));
  const settings = readSettings({ PORT: '0', DATA_DIR: dataDir, DATABASE_URL: databaseUrl, ...env });
  const server = await startServer(settings, options);
  afterAll(async () => {
    await server.close();
    rmSync(dataDir, { recursive: true });
  });
  return { ...server, settings };
}
