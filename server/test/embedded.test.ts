import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { expect, test, vi } from 'vitest';
import { startServer } from '../src/start';
import { stageForFile } from './stage';

const { server, enrol } = await stageForFile({ env: { DATABASE_URL: undefined } });

test('each commit is synced to the disk', async () => {
  const patient = await enrol();
  const fsync = vi.spyOn(fs, 'fsyncSync');
  syncBuiltinESMExports();
  for (let count = 0; count < 20; count += 1) await patient.write('POST', '/water', { ml: 1 });
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);
});

test('a second server on the data folder is refused', () =>
  expect(startServer(server.settings)).rejects.toThrow('Another server'));
