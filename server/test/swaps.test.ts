import { listDays, localDay, localMoment, shiftDay } from '@miplan/domain/days';
import { groceriesByAisle } from '@miplan/domain/groceries';
import { findOption, listOptions, totalKcal } from '@miplan/domain/meals';
import { repeatsOf } from '@miplan/domain/swapping';
import { mealsOn, NO_TABLES, titlesIn, withChanges } from '@miplan/domain/tables';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openClinic } from '../../testing/clinic';
import { spawnMiplan } from '../../testing/miplan';
import { samplePlan } from '../../testing/plans';
import { serverForFile } from './harness';

const server = await serverForFile();
const clinic = await openClinic(server);
const today = localDay(new Date());

const tablesOf = async (patient) => withChanges(NO_TABLES, (await patient.call('GET', '/sync?since=0')).changes);
const mealAt = (tables, date, slot) => mealsOn(tables, date).find(({ prescribed }) => prescribed.slot === slot);
const lunchOf = async (patient, date = today) => mealAt(await tablesOf(patient), date, 'lunch');

const choose = (patient, meal, alternativeId, header) =>
  patient.write('PUT', '/alternatives/choose', { plannedMealId: meal.id, alternativeId, ...header });

const eat = (patient, meal, alternativeId) =>
  patient.write('POST', '/meal-logs', { plannedMealId: meal.id, planVersion: 1, status: 'done', alternativeId });

const printed = async (command, patient) =>
  (await spawnMiplan([command, patient.email], { MIPLAN_URL: server.url, MIPLAN_TOKEN: clinic.token }).ended).stdout;

test("only a meal's own alternatives can be chosen or logged", async () => {
  const plan = samplePlan({ from: today, days: 2 });
  const [patient, neighbour] = [await clinic.enrol({ plan }), await clinic.enrol({ plan })];
  const lunch = await lunchOf(patient);
  const others = [await lunchOf(patient, shiftDay(today, 1)), await lunchOf(neighbour)];
  for (const id of [...others.map(({ prescribed }) => prescribed.alternatives[0].id), crypto.randomUUID()]) {
    await expect(choose(patient, lunch, id)).rejects.toMatchObject({ code: 'not_an_alternative' });
    await expect(eat(patient, lunch, id)).rejects.toMatchObject({ code: 'not_an_alternative' });
  }
  expect(await lunchOf(patient)).toEqual(lunch);
});

test.each([
  ['in order', [0, 1]],
  ['the later one first', [1, 0]],
])("of two phones' choices the later wins, arriving %s", async (_, arrivals) => {
  const patient = await clinic.enrol({ plan: samplePlan({ from: today, days: 1 }) });
  const lunch = await lunchOf(patient);
  for (const phone of arrivals) {
    const at = localMoment(new Date(Date.now() - (10 - phone) * 60_000));
    await choose(patient, lunch, lunch.prescribed.alternatives[phone].id, { at, deviceId: `phone-${phone}` });
  }
  expect((await lunchOf(patient)).chosen.title).toBe('Ensalada de garbanzos');
});

test('the record and miplan show planned beside eaten, and how often a dish was swapped for what', async () => {
  const from = shiftDay(today, -3);
  const patient = await clinic.enrol({ plan: samplePlan({ from, days: 4 }) });
  for (const [offset, alternative] of [0, 0, 1, null].entries()) {
    const lunch = await lunchOf(patient, shiftDay(from, offset));
    await eat(patient, lunch, lunch.prescribed.alternatives[alternative]?.id ?? null);
  }

  const { days, swaps } = await clinic.record(patient.careLinkId, from, today);
  expect(days[0].meals[1]).toMatchObject({
    planned: { title: 'Lentejas estofadas', kcal: 600 },
    chosen: { title: 'Pollo con arroz', kcal: 560 },
  });
  expect(swaps[0]).toEqual({
    title: 'Lentejas estofadas',
    planned: 4,
    swapped: 3,
    swappedFor: [
      { title: 'Pollo con arroz', times: 2 },
      { title: 'Ensalada de garbanzos', times: 1 },
    ],
  });

  expect(await printed('days', patient)).toMatch(/estofadas \(1 plato, 600 kcal\)\s+ate instead: Pollo con arroz/);
  expect(await printed('swaps', patient)).toMatch(/estofadas\s+3 of 4\s+Pollo con arroz ×2\s+Ensalada de garbanzos ×1/);
});

test('miplan does not call it a swap when a revision changed the dish that was eaten', async () => {
  const plan = samplePlan({ from: today, days: 1 });
  const patient = await clinic.enrol({ plan });
  const lunch = await lunchOf(patient);
  await clinic.publish(patient.careLinkId, { ...plan, meals: plan.meals.map((meal) => ({ ...meal, kcal: 450 })) });
  await eat(patient, lunch, null);

  expect(await printed('days', patient)).toMatch(/450 kcal\)\s+ate it as: Lentejas estofadas \(1 plato, 600 kcal\)/);
});

const RANGE = { from: today, to: shiftDay(today, 2) };
const FULL_PLAN = samplePlan({ from: today, days: 3 });

const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ meal: fc.nat(11), option: fc.nat(2), repeat: fc.boolean() }) },
  { weight: 2, arbitrary: fc.constant({ undo: true }) },
  { weight: 2, arbitrary: fc.record({ keep: fc.subarray([0, 1]), extraKcal: fc.nat(2) }) },
);

function revised({ keep, extraKcal }) {
  const meals = FULL_PLAN.meals.map((meal) => ({
    ...meal,
    kcal: meal.kcal + extraKcal,
    alternatives: meal.alternatives.filter((_, index) => keep.includes(index)),
  }));
  return { ...FULL_PLAN, meals };
}

/** The figures worked out from the plan file alone, given the recipe chosen at each date and slot. */
function expectedFigures(plan, chosen) {
  const kcal = {};
  const groceries = {};
  for (const meal of plan.meals) {
    const serving = meal.alternatives.find(({ recipe }) => recipe === chosen.get(meal.date + meal.slot)) ?? meal;
    kcal[meal.date] = (kcal[meal.date] ?? 0) + serving.kcal;
    for (const { name, qty } of plan.recipes.find(({ key }) => key === serving.recipe).ingredients) {
      groceries[name] = qty && (groceries[name] ?? 0) + qty;
    }
  }
  return { kcal, groceries };
}

function shownFigures(tables) {
  const lines = groceriesByAisle(tables, RANGE).flatMap((aisle) => aisle.lines);
  return {
    kcal: Object.fromEntries(listDays(RANGE).map((day) => [day, totalKcal(mealsOn(tables, day))])),
    groceries: Object.fromEntries(lines.map(({ name, qty }) => [name, qty])),
  };
}

async function checkRun(steps) {
  let plan = FULL_PLAN;
  const patient = await clinic.enrol({ plan });
  let tables = await tablesOf(patient);
  const chosen = new Map();
  const undoable = [];

  // An undo may name an alternative that a revision has withdrawn since, as an offline phone's would.
  async function apply(meal, { alternativeId, title }) {
    await choose(patient, meal, alternativeId);
    const isOffered = findOption(mealAt(tables, meal.date, meal.prescribed.slot).prescribed, alternativeId, () => '');
    const { key } = plan.recipes.find((recipe) => recipe.title === title);
    chosen.set(meal.date + meal.prescribed.slot, alternativeId && isOffered ? key : null);
  }

  for (const next of steps) {
    if (next.keep) {
      plan = revised(next);
      await clinic.publish(patient.careLinkId, plan);
      for (const { date, slot, alternatives } of plan.meals) {
        if (!alternatives.some(({ recipe }) => recipe === chosen.get(date + slot))) chosen.delete(date + slot);
      }
    } else if (next.undo) {
      for (const { meal } of undoable.pop() ?? []) await apply(meal, meal.chosen);
    } else {
      const meal = listDays(RANGE).flatMap((day) => mealsOn(tables, day))[next.meal];
      const options = listOptions(meal.prescribed, titlesIn(tables));
      const swap = { meal, option: options[next.option % options.length] };
      const swaps = [swap, ...(next.repeat ? repeatsOf(tables, swap, today) : [])];
      for (const each of swaps) await apply(each.meal, each.option);
      undoable.push(swaps);
    }
    tables = await tablesOf(patient);
    expect(shownFigures(tables)).toEqual(expectedFigures(plan, chosen));
  }
}

test('after any run of swaps, undos and revisions, kcal and groceries are those of the chosen options', async () => {
  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 16, size: 'max' }), checkRun), { seed: 3, numRuns: 20 });
});
