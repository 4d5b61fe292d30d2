import { MINUTE_MS } from '@miplan/domain/days';
import { expect, test } from 'vitest';
import { spawnMiplan } from '../../testing/miplan';
import { samplePlan } from '../../testing/plans';
import { expectRefusal, stageForFile, TODAY, TOMORROW, YESTERDAY } from './stage';

const { server, clinic, clock, enrol } = await stageForFile();

const ANSWERS = { mood: 4, energy: 3, rest: 2 };
const save = (patient, fields = {}) => patient.write('POST', '/checkins', { date: TODAY, ...ANSWERS, ...fields });
const recordOf = async (patient, day = TODAY) => (await clinic.record(patient.careLinkId, day, day)).days[0];

test.each([
  ['0', { mood: 0 }, /mood.*from 1 to 5/],
  ['6', { energy: 6 }, /energy.*from 1 to 5/],
  ['2.5', { rest: 2.5 }, /rest.*whole number/],
  ['a missing value', { energy: undefined }, /energy.*from 1 to 5/],
  ['a future date', { date: TOMORROW }, /2027-01-14 is in the future/],
  ['an overlong note', { note: 'a'.repeat(1001) }, /note.*at most 1000 characters/],
])('%s is refused with its cause, and nothing is stored', async (_name, fields, cause) => {
  const patient = await enrol();
  await expect(save(patient, fields)).rejects.toMatchObject({
    status: fields.date ? 422 : 400,
    message: expect.stringMatching(cause),
  });
  expect(await patient.call('GET', `/checkins?from=${TODAY}&to=${TOMORROW}`)).toEqual({ checkIns: [] });
});

test('a second save edits the first whole, and a repeated one changes nothing', async () => {
  const patient = await enrol();
  const clientId = crypto.randomUUID();
  await save(patient, { clientId, note: '🙂'.repeat(1000) });
  await save(patient, { clientId, mood: 1 });
  expect((await recordOf(patient)).checkIn).toMatchObject({ ...ANSWERS, edited: false, late: false });

  await save(patient, { mood: 5 });
  const { checkIns } = await patient.call('GET', `/checkins?from=${TODAY}&to=${TODAY}`);
  expect(checkIns).toMatchObject([{ id: clientId, mood: 5, note: null, edited: true }]);
});

test('late means answered on a later day, not delivered on one', async () => {
  const patient = await enrol();
  await save(patient, { date: '2026-11-02', at: '2026-11-02T23:59:00.000-06:00' });
  await save(patient, { date: YESTERDAY });
  expect((await recordOf(patient, '2026-11-02')).checkIn.late).toBe(false);
  expect((await recordOf(patient, YESTERDAY)).checkIn.late).toBe(true);
});

test("the future is judged on the patient's own calendar", async () => {
  const patient = await enrol();
  await expectRefusal(save(patient, { date: TOMORROW, at: clock.moment(11 * 60) }), 422, 'future_date');
  await save(patient, { date: TOMORROW, at: clock.moment(13 * 60) });
  expect((await recordOf(patient, TOMORROW)).checkIn).toMatchObject({ ...ANSWERS, late: false });
});

test('between two phones the later edit wins, though it arrives first', async () => {
  const patient = await enrol();
  const earlier = clock.moment();
  clock.advance(MINUTE_MS);
  await save(patient, { mood: 5, deviceId: 'tablet', deviceSeq: 1 });
  await save(patient, { mood: 1, deviceId: 'phone', deviceSeq: 9, at: earlier });
  expect((await recordOf(patient)).checkIn.mood).toBe(5);
});

test("the record and miplan show it beside the day's adherence, with its note and marks", async () => {
  const patient = await enrol({ plan: samplePlan({ from: YESTERDAY, days: 2 }) });
  const { id } = await patient.meal(YESTERDAY, 'lunch');
  await patient.write('POST', '/meal-logs', { plannedMealId: id, planVersion: 1, status: 'done' });
  await save(patient, { date: YESTERDAY, mood: 1 });
  await save(patient, { date: YESTERDAY, note: 'Turno de noche' });
  expect(await recordOf(patient, YESTERDAY)).toMatchObject({
    adherence: 25,
    checkIn: { ...ANSWERS, note: 'Turno de noche', late: true, edited: true },
  });

  const env = { MIPLAN_URL: server.url, MIPLAN_TOKEN: clinic.token };
  const { stdout } = await spawnMiplan(['check-ins', patient.email, '--from', YESTERDAY, '--to', TODAY], env).ended;
  expect(stdout).toMatch(/2027-01-12 +25% +mood 4\/5, energy 3\/5, rest 2\/5 \(late, edited\)\n.*Turno de noche/);
}, 60_000);
