import { appendFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { picture } from '../../../testing/busyPatient';
import { openClinic } from '../../../testing/clinic';
import { neededSetting } from '../../../testing/deployment';
import { readSettings } from '../../src/settings';
import { startServer } from '../../src/start';
import { ledgerOf } from './ledger';
import { openChat, started } from './support';

const disk = neededSetting('TEST_SMALL_DISK');
const filler = join(disk, 'filler');
const DATA_DIR = join(disk, 'data');
const FULL = { status: 507, code: 'disk_full' };

beforeEach(() => [filler, DATA_DIR].forEach((path) => rmSync(path, { recursive: true, force: true })));

function fillDisk() {
  expect(() => {
    for (;;) appendFileSync(filler, Buffer.alloc(1024 ** 2));
  }).toThrow('ENOSPC');
}

test('a full disk gives a clear error, loses nothing, and needs no restart', async () => {
  const server = await started('embedded', { DATA_DIR });
  const patient = await (await openClinic(server)).enrol();
  const ledger = ledgerOf(server.url, patient);
  await Promise.all([ledger.water(), ledger.message(), ledger.upload()]);

  for (const then of ['carry on', 'SIGTERM', 'SIGKILL'] as const) {
    const failures = ledger.writeUntilFailure();
    await expect.poll(ledger.count).toBeGreaterThan(ledger.count() + 20);
    fillDisk();
    for (const failure of await failures) expect(failure).toMatchObject(FULL);
    await expect(patient.upload('meal', picture)).rejects.toMatchObject(FULL);
    if (then !== 'carry on') {
      await server.stop(then);
      fillDisk();
      expect(await server.spawn().ended).toMatchObject({ code: 1, stderr: expect.stringContaining('disk is full') });
    }
    rmSync(filler);
    if (then !== 'carry on') await server.start();
    await ledger.settle();
  }
});

test.each(['checkpoint', 'select pg_switch_wal()'])(
  'the database recovers from crashing at a %s',
  async (statement) => {
    const settings = readSettings({ PORT: '0', DATA_DIR, LOG_LEVEL: 'silent' });
    const server = await startServer(settings);
    onTestFinished(server.close);
    const clinic = await openClinic(server);
    const patient = await clinic.enrol();
    const ledger = ledgerOf(server.url, patient);
    await Promise.all([ledger.water(), ledger.message()]);
    const interrupted = await openChat(server.url, patient.token);

    fillDisk();
    // A switch makes the next commit need a new log file, once the spare ones are used up.
    const crash = async () => {
      for (;;) await server.services.database.db.execute(sql.raw(statement)).then(() => ledger.water());
    };
    await expect(crash()).rejects.toThrow();
    expect(await interrupted.closed).toBe(1013);
    await expect(ledger.water()).rejects.toMatchObject(FULL);

    rmSync(filler);
    await ledger.settle();
    const chat = await openChat(server.url, patient.token);
    await clinic.call('POST', `/pro/care-links/${patient.careLinkId}/messages`, { text: 'De vuelta' });
    expect(await chat.firstText).toBe('De vuelta');
  },
);
