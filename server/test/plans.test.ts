import { FULL_DAY_MS } from '@miplan/domain/days';
import { describe, expect, test } from 'vitest';
import { samplePlan } from '../../testing/plans';
import { expectRefusal, stageForFile, TODAY, TOMORROW, YESTERDAY } from './stage';

const { clock, send, enrol, tables } = await stageForFile();

const MONDAY = '2027-01-11';
const week = (from = MONDAY) => samplePlan({ from, days: 7 });
const at = (date, slot) => (meal) => meal.date === date && meal.slot === slot;
const idsOf = (rows) => rows.map(({ id }) => id);

function revised(date, slot, edit) {
  const plan = week();
  edit(plan.meals.find(at(date, slot)));
  return plan;
}

const without = (date, slot) => ({ ...week(), meals: week().meals.filter((meal) => !at(date, slot)(meal)) });

const log = (patient, meal, fields) =>
  patient.write('POST', '/meal-logs', { plannedMealId: meal.id, planVersion: 1, status: 'done', ...fields });
const choose = (patient, meal, alternativeId) =>
  patient.write('PUT', '/alternatives/choose', { plannedMealId: meal.id, alternativeId });

describe('reading', () => {
  test("a range includes both ends, with its meals in time order and each option's recipe once", async () => {
    const patient = await enrol({ plan: revised(TODAY, 'snack', (meal) => (meal.time = '11:00')) });
    const { plan, meals, recipes, waterGoals } = await patient.call('GET', `/plan?from=${TODAY}&to=${TOMORROW}`);
    expect(plan).toMatchObject({ startDate: MONDAY, endDate: '2027-01-17', version: 1, patientId: patient.user.id });
    expect(meals.map(({ slot }) => slot).join(' ')).toBe('breakfast snack lunch dinner breakfast lunch snack dinner');
    expect(meals[0]).toMatchObject({ planId: plan.id, kcal: 350, log: null, chosenAlternativeId: null });
    const used = meals.flatMap((meal) => [meal, ...meal.alternatives]).map(({ recipeId }) => recipeId);
    expect(idsOf(recipes).sort()).toEqual([...new Set(used)].sort());
    expect(waterGoals).toEqual({ [TODAY]: 2000, [TOMORROW]: 2000 });
    expect(await patient.call('GET', `/recipes/${recipes[0].id}`)).toEqual({ recipe: recipes[0] });
  });

  test('a patient with no plan reads an empty one', async () => {
    expect(await (await enrol()).call('GET', '/plan')).toEqual({ plan: null, meals: [], recipes: [], waterGoals: {} });
  });

  test('an ETag answers 304 until a log, a choice, a revision or the range changes the reply', async () => {
    const patient = await enrol({ plan: week() });
    const lunch = await patient.meal(TODAY, 'lunch');
    let tag = '';
    async function statusOf(path = '/plan') {
      const response = await send('GET', path, { token: patient.token, headers: { 'if-none-match': tag } });
      tag = response.headers.get('etag');
      return response.status;
    }
    const changes = [
      () => {},
      () => choose(patient, lunch, lunch.alternatives[0].id),
      () => log(patient, lunch),
      () => patient.pro('PUT', '/plan', without(TOMORROW, 'snack')),
    ];
    for (const change of changes) {
      await change();
      expect([await statusOf(), await statusOf()]).toEqual([200, 304]);
    }
    await patient.write('POST', '/water', { ml: 250 });
    expect([await statusOf(), await statusOf(`/plan?from=${TODAY}`)]).toEqual([304, 200]);
  });
});

describe('revisions', () => {
  test('the same plan again, a day later, and a swap leave the version alone', async () => {
    const patient = await enrol({ plan: week() });
    const lunch = await patient.meal(TODAY, 'lunch');
    await choose(patient, lunch, lunch.alternatives[0].id);
    clock.advance(FULL_DAY_MS);
    const respelt = JSON.stringify(week(), null, 1).replaceAll('\n', '\r\n').normalize('NFD');
    for (const plan of [week(), `\uFEFF${respelt}`]) {
      expect(await patient.pro('PUT', '/plan', plan)).toMatchObject({ plan: { version: 1 }, unchanged: [] });
    }
  });

  test('meals and unchanged alternatives keep their ids', async () => {
    const patient = await enrol({ plan: week() });
    const before = (await patient.call('GET', '/plan')).meals;
    const plan = revised(TOMORROW, 'lunch', (meal) => (meal.alternatives.reverse()[0].kcal = 1));
    expect((await patient.pro('PUT', '/plan', plan)).plan.version).toBe(2);
    const after = (await patient.call('GET', '/plan')).meals;
    expect(idsOf(after)).toEqual(idsOf(before));
    const [held, next] = [before, after].map((meals) => idsOf(meals.find(at(TOMORROW, 'lunch')).alternatives));
    expect(next.map((id) => held.indexOf(id))).toEqual([-1, 0]);
  });

  test("next week's plan leaves this week, with its water goal", async () => {
    const patient = await enrol({ plan: week() });
    await patient.pro('PUT', '/plan', { ...week('2027-01-18'), waterGoalMl: 2500 });
    const { plan, meals, waterGoals } = await patient.call('GET', '/plan');
    expect([plan.startDate, plan.endDate, meals.length]).toEqual([MONDAY, '2027-01-24', 56]);
    expect(waterGoals).toMatchObject({ '2027-01-17': 2000, '2027-01-18': 2500 });
  });

  test('a new water goal leaves the days already lived', async () => {
    const patient = await enrol({ plan: week() });
    await patient.pro('PUT', '/plan', { ...week(), waterGoalMl: 1500 });
    expect((await patient.call('GET', '/plan')).waterGoals).toMatchObject({ [YESTERDAY]: 2000, [TODAY]: 1500 });
  });

  test('a shorter plan drops the later days, but neither past days nor logged meals', async () => {
    const patient = await enrol({ plan: week() });
    await log(patient, await patient.meal(TODAY, 'lunch'), { status: 'skipped' });
    const shorter = samplePlan({ from: YESTERDAY, days: 1 });
    const { plan, unchanged } = await patient.pro('PUT', '/plan', shorter);
    expect(unchanged).toEqual([
      { date: YESTERDAY, slot: 'breakfast', reason: 'past' },
      { date: TODAY, slot: 'lunch', reason: 'logged' },
    ]);
    expect([plan.startDate, plan.endDate]).toEqual([MONDAY, TODAY]);
    expect((await patient.call('GET', '/plan')).meals).toHaveLength(9);
    expect((await patient.pro('PUT', '/plan', shorter)).plan.version).toBe(plan.version);
  });

  test('a past day with no meals may be filled', async () => {
    const patient = await enrol({ plan: week(TODAY) });
    expect((await patient.pro('PUT', '/plan', week())).unchanged).toEqual([]);
    expect((await patient.meal(YESTERDAY, 'lunch')).kcal).toBe(600);
  });

  test("the patient's today follows the offset of their latest write, and is UTC−12 before any", async () => {
    const patient = await enrol({ plan: week() });
    const publish = (kcal) =>
      patient.pro(
        'PUT',
        '/plan',
        revised(TODAY, 'dinner', (meal) => (meal.kcal = kcal)),
      );
    clock.advance(FULL_DAY_MS - 1);
    expect((await publish(1)).unchanged).toEqual([]);
    await patient.write('POST', '/water', { ml: 250, at: clock.moment(60) });
    expect((await publish(2)).unchanged).toEqual([{ date: TODAY, slot: 'dinner', reason: 'past' }]);
  });

  test('a changed recipe is a new one, and no revision alters a log', async () => {
    const patient = await enrol({ plan: week() });
    await log(patient, await patient.meal(TODAY, 'lunch'));
    const before = await patient.meal(TODAY, 'lunch');
    const plan = revised(TODAY, 'lunch', (meal) => (meal.kcal = 900));
    plan.recipes.find(({ key }) => key === 'lentejas').title = 'Lentejas con arroz';
    await patient.pro('PUT', '/plan', plan);
    const after = await patient.meal(TODAY, 'lunch');
    expect(after.recipeId).not.toBe(before.recipeId);
    expect(after.log).toEqual(before.log);
    const { recipes } = await patient.call('GET', `/plan?from=${TODAY}&to=${TODAY}`);
    expect(recipes.find(({ id }) => id === before.recipeId).title).toBe('Lentejas estofadas');
  });

  test('a log records the plan version that the patient saw', async () => {
    const patient = await enrol({ plan: week() });
    const lunch = await patient.meal(TODAY, 'lunch');
    await patient.pro('PUT', '/plan', without(TOMORROW, 'snack'));
    await patient.pro(
      'PUT',
      '/plan',
      revised(TODAY, 'lunch', (meal) => (meal.kcal = 900)),
    );
    const kcalSeenIn = async (planVersion) =>
      (await log(patient, lunch, { planVersion, alternativeId: null })).mealStates[0].log.kcal;
    expect([await kcalSeenIn(1), await kcalSeenIn(2), await kcalSeenIn(3)]).toEqual([600, 600, 900]);
  });

  test('a withdrawn choice falls back to the original, but can still be logged as it was seen', async () => {
    const patient = await enrol({ plan: week() });
    const lunch = await patient.meal(TODAY, 'lunch');
    const alternativeId = lunch.alternatives[0].id;
    await choose(patient, lunch, alternativeId);
    await patient.pro(
      'PUT',
      '/plan',
      revised(TODAY, 'lunch', (meal) => meal.alternatives.shift()),
    );
    expect((await patient.meal(TODAY, 'lunch')).chosenAlternativeId).toBeNull();
    await log(patient, lunch, { alternativeId });
    expect((await patient.meal(TODAY, 'lunch')).log).toMatchObject({ title: 'Pollo con arroz', kcal: 560 });
  });

  test('a log from a phone that missed the revision brings a removed meal back', async () => {
    const patient = await enrol({ plan: week() });
    const lunch = await patient.meal(TODAY, 'lunch');
    await patient.pro('PUT', '/plan', samplePlan({ from: MONDAY, days: 2 }));
    expect(await patient.meal(TODAY, 'lunch')).toBeUndefined();
    const { plans } = await log(patient, lunch);
    expect(plans).toMatchObject([{ endDate: TODAY, version: 2 }]);
    expect(await patient.meal(TODAY, 'lunch')).toMatchObject({ id: lunch.id, log: { kcal: 600 } });
  });

  test('a meal that is removed and put back has its old id', async () => {
    const patient = await enrol({ plan: week() });
    const { id } = await patient.meal(TOMORROW, 'snack');
    for (const plan of [without(TOMORROW, 'snack'), week(), without(TOMORROW, 'snack'), week()]) {
      await patient.pro('PUT', '/plan', plan);
    }
    expect(await patient.meal(TOMORROW, 'snack')).toMatchObject({ id, planVersion: 5 });
  });

  test('a refused plan names every fault with its place, and changes nothing', async () => {
    const patient = await enrol({ plan: week() });
    const before = await tables();
    const plan = week();
    plan.meals[12].recipe = 'paella';
    plan.meals[13].kcal = -1;
    plan.recipes[0].photoUrl = 'https://example.com/foto.jpg';
    const { status, faults } = await patient.pro('PUT', '/plan', plan).catch((refusal) => refusal);
    expect(status).toBe(422);
    expect(faults.map(({ place }) => place)).toEqual(['meals[13].kcal', 'recipes[0].photoUrl', 'meals[12].recipe']);
    expect(await tables()).toEqual(before);
  });
});

test('a routine is absent, published, refused with its faults, and removed', async () => {
  const patient = await enrol();
  const read = async () => (await patient.call('GET', '/routine')).routine;
  const exercise = { name: 'Sentadillas', sets: 3, reps: 12, restSec: 60 };
  expect(await read()).toBeNull();
  await patient.pro('PUT', '/routine', { title: 'Fuerza', exercises: [exercise] });
  const broken = { title: 'Otra', exercises: [{ ...exercise, videoUrl: 'https://example.com/a.mp4' }] };
  await expectRefusal(patient.pro('PUT', '/routine', broken), 422, 'invalid_plan', 'exercises[0].videoUrl');
  expect(await read()).toMatchObject({ title: 'Fuerza', exercises: [{ ...exercise, videoUrl: null }] });
  await patient.pro('DELETE', '/routine');
  expect(await read()).toBeNull();
});
