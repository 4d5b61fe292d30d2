import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { samplePlan } from '../../testing/plans';
import { expectRefusal, JPEG, PDF, stageForFile, TODAY, TOMORROW, YESTERDAY } from './stage';

const { clock, enrol } = await stageForFile();

async function diner() {
  const patient = await enrol({ plan: samplePlan({ from: '2027-01-09', days: 9 }) });
  const lunch = await patient.meal(TODAY, 'lunch');
  return {
    ...patient,
    lunch,
    options: lunch.alternatives.map(({ id }) => id),
    shown: () => patient.meal(TODAY, 'lunch'),
    log: (fields, { id } = lunch) =>
      patient.write('POST', '/meal-logs', { plannedMealId: id, planVersion: 1, status: 'done', ...fields }),
    choose: (alternativeId, { id } = lunch) =>
      patient.write('PUT', '/alternatives/choose', { plannedMealId: id, alternativeId }),
    record: (from, to) => patient.pro('GET', `/record?from=${from}&to=${to}`),
  };
}

describe('logs and choices', () => {
  test('a meal has one current log, which pending clears', async () => {
    const { log, shown } = await diner();
    await log({ note: 'Muy rico' });
    await log({ status: 'skipped' });
    expect((await shown()).log).toMatchObject({ status: 'skipped', note: 'Muy rico' });
    await log({ status: 'pending' });
    expect((await shown()).log).toBeNull();
  });

  test('a log chooses and logs in one step; left out, the current choice is logged', async () => {
    const { log, choose, shown, options } = await diner();
    await choose(options[1]);
    await log({});
    expect((await shown()).log).toMatchObject({ alternativeId: options[1], kcal: 630 });
    await log({ alternativeId: null });
    expect(await shown()).toMatchObject({ chosenAlternativeId: null, log: { title: 'Lentejas estofadas', kcal: 600 } });
  });

  test('a later bare choice alters a skipped meal, but not an eaten one', async () => {
    const { log, choose, shown, options } = await diner();
    await log({ alternativeId: options[0] });
    await choose(options[1]);
    expect(await shown()).toMatchObject({ chosenAlternativeId: options[0], log: { kcal: 560 } });
    await log({ status: 'skipped' });
    await choose(null);
    expect((await shown()).chosenAlternativeId).toBeNull();
  });

  test("only the meal's own alternatives can be chosen or logged", async () => {
    const { log, choose, meal } = await diner();
    for (const alternativeId of [(await meal(TOMORROW, 'lunch')).alternatives[0].id, randomUUID()]) {
      await expectRefusal(choose(alternativeId), 422, 'not_an_alternative');
      await expectRefusal(log({ alternativeId }), 422, 'not_an_alternative');
    }
  });

  test('a photo or note left out is kept, and null removes it', async () => {
    const { log, shown, upload } = await diner();
    const photoPath = await upload('meal', JPEG);
    await log({ status: 'photo', photoPath, note: 'Sin sal' });
    await log({ status: 'photo', note: null });
    expect((await shown()).log).toMatchObject({ status: 'photo', photoPath, note: null });
    await log({ status: 'photo', photoPath: null });
    expect((await shown()).log).toMatchObject({ status: 'done', photoPath: null });
  });

  test('a PDF is no meal photo', async () => {
    const { log, upload } = await diner();
    await expectRefusal(log({ status: 'photo', photoPath: await upload('report', PDF) }), 404, 'unknown_file');
  });

  test("a future meal can be swapped but not logged, judged by the phone's own date", async () => {
    const { log, choose, meal } = await diner();
    const next = await meal(TOMORROW, 'lunch');
    await choose(next.alternatives[0].id, next);
    await expectRefusal(log({}, next), 422, 'future_date', TOMORROW);
    await expectRefusal(log({ at: `${YESTERDAY}T23:30:00-06:00` }), 422, 'future_date');
    const { mealStates } = await log({ at: clock.moment(13 * 60) }, next);
    expect(mealStates).toMatchObject([{ date: TOMORROW, log: { kcal: 560 } }]);
  });
});

describe("the professional's record", () => {
  test("a log counts on its meal's date, and a day with no meals has no adherence", async () => {
    const { log, meal, record } = await diner();
    await log({}, await meal(YESTERDAY, 'dinner'));
    expect((await record(YESTERDAY, TODAY)).days.map(({ adherence }) => adherence)).toEqual([25, 0]);
    expect((await record('2027-01-08', '2027-01-08')).days).toMatchObject([{ adherence: null, meals: [] }]);
  });

  test('a photo counts before its upload, and a skipped meal does not', async () => {
    const { log, meal, record, options } = await diner();
    const photoPath = randomUUID();
    await log({}, await meal(TODAY, 'breakfast'));
    await log({ status: 'photo', photoPath, alternativeId: options[0], note: 'Fuera' });
    await log({ status: 'skipped' }, await meal(TODAY, 'snack'));
    const { days, swaps } = await record(TODAY, TODAY);
    expect(days[0].adherence).toBe(50);
    expect(days[0].meals[1]).toMatchObject({
      slot: 'lunch',
      log: { status: 'photo', title: 'Pollo con arroz', portionText: '1 ración', kcal: 560, photoPath, note: 'Fuera' },
    });
    expect(swaps[0]).toMatchObject({ title: 'Lentejas estofadas', planned: 1, swapped: 1 });
  });

  test('a week starts on Monday and averages its days before today, wherever the range cuts it', async () => {
    const { log, meal, record } = await diner();
    for (const slot of ['breakfast', 'lunch', 'dinner']) await log({}, await meal('2027-01-11', slot));
    await log({}, await meal('2027-01-09', 'lunch'));
    await log({});
    const thisWeek = { weekStart: '2027-01-11', adherence: 38 };
    expect((await record('2027-01-09', TOMORROW)).weeks).toEqual([
      { weekStart: '2027-01-04', adherence: 13 },
      thisWeek,
    ]);
    expect((await record(YESTERDAY, TODAY)).weeks).toEqual([thisWeek]);
  });

  test('it has the water, check-in, measurements and reports', async () => {
    const { write, upload, record } = await diner();
    await write('POST', '/water', { ml: 500 });
    await write('POST', '/checkins', { date: TODAY, mood: 4, energy: 3, rest: 2 });
    await write('POST', '/metric-entries', { metric: 'weight', value: 93.5, date: TODAY });
    await write('POST', '/reports', { type: 'lab', date: '2026-06-15', filePath: await upload('report', PDF) });
    expect(await record(TODAY, TODAY)).toMatchObject({
      days: [{ date: TODAY, waterMl: 500, checkIn: { mood: 4, energy: 3, rest: 2 } }],
      metrics: [{ metric: 'weight', value: 93.5, unit: 'kg' }],
      reports: [{ type: 'lab', date: '2026-06-15' }],
    });
  });
});
