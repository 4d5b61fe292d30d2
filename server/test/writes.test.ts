import { randomUUID } from 'node:crypto';
import { syncReply, writeReply } from '@miplan/domain/changes';
import { FULL_DAY_MS, MINUTE_MS } from '@miplan/domain/days';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { installation } from '../src/db/accountTables';
import { careLinks } from '../src/db/linkTables';
import { readyToWrite, withHistory } from './everyWrite';
import { expectRefusal, stageForFile, TODAY } from './stage';

const { server, clock, enrol, tables } = await stageForFile();
const { db } = server.services.database;
const routes = Object.keys((await readyToWrite(enrol)).writes);

describe.each(routes)('%s', (route) => {
  test('a repeat, at once or later, changes nothing and gets the same records', async () => {
    const { submit } = await readyToWrite(enrol);
    const clientId = randomUUID();
    const [first, twin] = await Promise.all([submit(route, { clientId }), submit(route, { clientId })]);
    expect(writeReply.parse(first)).toEqual({ ...twin, clientId });
    const before = await tables();
    clock.advance(MINUTE_MS);
    expect(await submit(route, { clientId: clientId.toUpperCase() })).toEqual(first);
    expect(await tables()).toEqual(before);
  });

  test('it never reaches a care link other than the one that it names', async () => {
    const { submit, careLinkId } = await readyToWrite(enrol);
    const before = await tables();
    await expectRefusal(submit(route, { careLinkId: randomUUID() }), 409, 'care_link_mismatch');
    expect(await tables()).toEqual(before);
    await submit(route, { careLinkId });
  });
});

describe('two writes to one record', () => {
  const by = (deviceId, deviceSeq, time) => ({ deviceId, deviceSeq, at: `${TODAY}T${time}:00Z` });

  test.each([
    ['on one device the higher count wins, whatever the clock did', by('a', 1, '11:00'), by('a', 2, '09:00'), 2],
    ['on one device a lower count that arrives late loses', by('a', 2, '09:00'), by('a', 1, '11:00'), 1],
    ['across devices the later moment wins', by('a', 1, '09:00'), by('b', 1, '11:00'), 2],
    ['across devices an earlier moment that arrives late loses', by('a', 1, '11:00'), by('b', 9, '09:00'), 1],
    ['a tie goes to the later arrival', by('a', 1, '11:00'), by('b', 1, '11:00'), 2],
    ['a clock that runs ahead counts as its arrival', by('a', 1, '23:00'), by('b', 1, '12:00'), 2],
    ['moments compare as instants', { at: `${TODAY}T05:00:00-06:00` }, { at: `${TODAY}T11:30:00+01:00` }, 1],
  ])('%s', async (_rule, first, second, winner) => {
    const { submit } = await readyToWrite(enrol);
    const save = async (route, number, header) => submit(route, { ...header, note: `${number}` });
    for (const route of ['POST /checkins', 'POST /meal-logs']) {
      await save(route, 1, first);
      const { checkIns, mealStates } = await save(route, 2, second);
      expect((checkIns?.[0] ?? mealStates[0].log).note).toBe(`${winner}`);
    }
  });

  test('a repeat of a superseded write carries the current record', async () => {
    const { submit } = await readyToWrite(enrol);
    const clientId = randomUUID();
    await submit('POST /meal-logs', { clientId });
    await submit('POST /meal-logs', { status: 'pending' });
    expect((await submit('POST /meal-logs', { clientId })).mealStates).toMatchObject([{ log: null }]);
  });
});

test('a moment over a day ahead is taken as now, in its own offset', async () => {
  const { submit } = await readyToWrite(enrol);
  const entryAt = async (at) => (await submit('POST /water', { at })).water[0];
  for (const year of [2037, 2200, 9999]) {
    expect(await entryAt(`${year}-12-31T23:00:00-06:00`)).toMatchObject({ date: TODAY, at: clock.moment(-360) });
  }
  expect((await entryAt(new Date(clock.ms + FULL_DAY_MS).toISOString())).date).toBe('2027-01-14');
  expect((await entryAt('1970-01-01T00:00:00Z')).date).toBe('1970-01-01');
});

test("two patients' clientIds never meet", async () => {
  const clientId = randomUUID();
  for (const ml of [100, 200]) {
    expect((await (await enrol()).write('POST', '/water', { clientId, ml })).water).toMatchObject([{ ml }]);
  }
});

describe('/sync', () => {
  const sync = ({ call }, { cursor = 0, source = '' } = {}) => call('GET', `/sync?since=${cursor}&source=${source}`);

  test('it gives everything at first, then only what changed', async () => {
    const patient = await withHistory(enrol);
    const first = await sync(patient);
    expect(syncReply.parse(first)).toEqual(first);
    expect([first.reset, first.more, Object.keys(first.changes).length]).toEqual([true, false, 12]);
    expect(await sync(patient, first)).toEqual({ ...first, reset: false, changes: {} });
    const { water } = await patient.submit('POST /water');
    expect((await sync(patient, first)).changes).toEqual({ water });
  });

  test('removals travel too', async () => {
    const patient = await withHistory(enrol);
    const first = await sync(patient);
    await patient.call('DELETE', `/reports/${first.changes.reports[0].id}`);
    await patient.pro('DELETE', '/routine');
    await patient.submit('POST /water/undo', { entryClientId: first.changes.water[0].id });
    expect((await sync(patient, first)).changes).toMatchObject({
      reports: [{ removed: true }],
      routines: [{ removed: true }],
      water: [{ undone: true }],
    });
  });

  test('a long history comes in pages that skip nothing', async () => {
    const patient = await enrol();
    await db.update(careLinks).set({ rev: 4998 }).where(eq(careLinks.id, patient.careLinkId));
    for (const ml of [1, 2, 3]) await patient.write('POST', '/water', { ml });
    const first = await sync(patient);
    const second = await sync(patient, first);
    expect(first).toMatchObject({ more: true, changes: { water: [{ ml: 1 }, { ml: 2 }] } });
    expect(second).toMatchObject({ more: false, reset: false, changes: { water: [{ ml: 3 }] } });
  });

  test('syncing during concurrent writes misses none', async () => {
    const patient = await enrol();
    const writing = Promise.all(Array.from({ length: 40 }, () => patient.write('POST', '/water', { ml: 1 })));
    const seen = [];
    for (let page; (page?.cursor ?? 0) < 40; seen.push(...(page.changes.water ?? []))) page = await sync(patient, page);
    await writing;
    expect(new Set(seen.map(({ id }) => id)).size).toBe(40);
  });

  test('it starts again for a cursor ahead of the server, and after a restore', async () => {
    const patient = await withHistory(enrol);
    const first = await sync(patient);
    expect(await sync(patient, { ...first, cursor: first.cursor + 1 })).toEqual(first);
    await db.update(installation).set({ epoch: randomUUID() });
    expect(await sync(patient, first)).toMatchObject({ reset: true, changes: first.changes });
  });
});
