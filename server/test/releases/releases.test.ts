import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliDecompressSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { version } from '../../../package.json';
import { seenBy } from '../../../testing/busyPatient';
import { restoreBackup } from '../../src/backup/restore';
import { readSettings } from '../../src/settings';
import { startServer } from '../../src/start';

const here = fileURLToPath(new URL('.', import.meta.url));
const samples = readdirSync(here).filter((name) => name.endsWith('.tar.br'));

test('this release has a stored sample', () => expect(samples).toContain(`${version}.tar.br`));

test.each(samples)('the data folder and the backup of %s serve the records that they did', async (sample) => {
  const folder = mkdtempSync(join(tmpdir(), 'miplan-release-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const input = brotliDecompressSync(readFileSync(join(here, sample)));
  execFileSync('tar', ['-x', '--no-same-owner', '-f', '-', '-C', folder], { input });
  const { storedMs, records, ...patient } = JSON.parse(readFileSync(join(folder, 'seen.json'), 'utf8'));
  const [opened, restored] = ['data', 'new'].map((name) => readSettings({ PORT: '0', DATA_DIR: join(folder, name) }));
  await restoreBackup(restored, join(folder, 'backup'), { allowOld: true, deletionsFrom: [opened.dataDir] });

  for (const settings of [opened, restored]) {
    const server = await startServer(settings, { now: () => storedMs });
    expect((await seenBy(patient, server).finally(server.close)).records).toMatchObject(records);
  }
});
