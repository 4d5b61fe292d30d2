import { MINUTE_MS } from '@miplan/domain/days';
import { expect, test } from 'vitest';
import { spawnMiplan } from '../../testing/miplan';
import { samplePlan } from '../../testing/plans';
import { expectRefusal, stageForFile, TODAY, TOMORROW, YESTERDAY } from './stage';

const { server, clinic, clock, enrol } = await stageForFile();

const ANSWERS = { mood: 4, energy: 3, rest: 2 };
const save = (patient, fields = {}) => patient.write('POST', '/checkins', { date: TODAY, ...ANSWERS, ...fields });
const recordOf = async (patient, day = TODAY) => (await clinic.record(patient.careLinkId, day, day)).days[0];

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
