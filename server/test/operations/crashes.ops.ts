import { execFile } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { apiCaller, openClinic } from '../../../testing/clinic';
import { DATABASES, neededSetting } from '../../../testing/deployment';
import { ledgerOf } from './ledger';
import { deployed, openChat, started } from './support';

const ROUNDS = Number(process.env.CRASH_ROUNDS ?? 3);

const pgCtl = (...args: string[]) => promisify(execFile)(neededSetting('TEST_POSTGRES_CTL'), args);

const afterMore = (ledger, writes: number) =>
  expect.poll(ledger.count, { interval: 2 }).toBeGreaterThan(ledger.count() + writes);

test.each(DATABASES)(
  `%s: ${ROUNDS} rounds of kill -9 lose nothing that was acknowledged`,
  { timeout: ROUNDS * 60_000 },
  async (kind) => {
    const server = await started(kind);
    const ledger = ledgerOf(server.url, await (await openClinic(server)).enrol());
    for (let round = 1; round <= ROUNDS; round += 1) {
      const failures = ledger.writeUntilFailure();
      await afterMore(ledger, randomInt(10, 150));
      await server.stop('SIGKILL');
      expect((await failures).filter(({ status }) => status)).toEqual([]);
      await server.start();
      await ledger.settle({ everyFile: round === ROUNDS });
    }
    console.info(`${kind}: ${ledger.count()} acknowledged writes and uploads, each there once`);
  },
);

test('a server that was killed while making its database starts again', async () => {
  const server = await deployed('embedded');
  server.spawn();
  await expect.poll(() => existsSync(join(server.env.DATA_DIR, 'database', 'base')), { interval: 2 }).toBe(true);
  await server.stop('SIGKILL');
  await server.start();
  expect((await (await openClinic(server)).enrol()).token).toBeTruthy();
});

test.each(DATABASES)('%s: SIGTERM closes the sockets, loses nothing and exits with 0', async (kind) => {
  const server = await started(kind);
  const patient = await (await openClinic(server)).enrol();
  const ledger = ledgerOf(server.url, patient);
  const chat = await openChat(server.url, patient.token);
  const failures = ledger.writeUntilFailure();
  await afterMore(ledger, 30);
  expect(await server.stop('SIGTERM')).toEqual({
    code: 0,
    stdout: `Mi Plan is listening on ${server.url}\n`,
    stderr: '',
  });
  expect(await chat.closed).not.toBe(1006);
  expect((await failures).filter(({ status }) => status)).toEqual([]);
  await server.start();
  await ledger.settle();
});

test('while PostgreSQL is away the answer is 503, and the same server carries on when it is back', async () => {
  const server = await started('postgres');
  const clinic = await openClinic(server);
  const patient = await clinic.enrol();
  const ledger = ledgerOf(server.url, patient);
  const health = () => apiCaller(server.url)('GET', '/health').catch((error) => error);
  onTestFinished(async () => void (await pgCtl('status').catch(() => pgCtl('start'))));

  for (const mode of ['immediate', 'fast']) {
    const chat = await openChat(server.url, patient.token);
    const failures = ledger.writeUntilFailure();
    await afterMore(ledger, 30);
    await pgCtl('stop', '-m', mode);
    const unavailable = { status: 503, code: 'unavailable' };
    for (const failure of [...(await failures), await health()]) expect(failure).toMatchObject(unavailable);
    expect(await chat.closed).toBe(1013);
    await pgCtl('start');
    await expect.poll(health).toMatchObject({ ok: true });
    await ledger.settle();
  }

  // As on a phone, a socket that is told to try again is opened again.
  await expect
    .poll(async () => {
      const chat = await openChat(server.url, patient.token);
      await clinic.call('POST', `/pro/care-links/${patient.careLinkId}/messages`, { text: 'De vuelta' });
      return Promise.race([chat.closed, chat.firstText]);
    })
    .toBe('De vuelta');
});
