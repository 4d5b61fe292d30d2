import { describe, expect, test } from 'vitest';
import { findOption, listOptions, resolveMeal, resolveMeals, totalKcal } from './meals';
import { applyChoice, applyLog, untouchedMeal } from './mealWrites';

const date = '2027-01-13';
const titleOf = (recipeId) => recipeId.toUpperCase();
const alternatives = [{ id: 'alt', recipeId: 'pollo', portionText: '1 ración', kcal: 560 }];
const serving = { recipeId: 'lentejas', portionText: '1 plato', kcal: 600 };
const lunch = { id: 'lunch', date, slot: 'lunch', time: '14:00', ...serving, alternatives, planVersion: 1 };
const untouched = untouchedMeal(lunch.id, date);

let count = 0;
const arrival = (fields) => ({
  write: { clientId: `${(count += 1)}`, at: `${date}T15:00:00Z`, deviceId: 'a', deviceSeq: count, ...fields },
  arrivedMs: Infinity,
});
const optionFor = (alternativeId = null) => findOption(lunch, alternativeId, titleOf);
const log = (fields) => (state) =>
  applyLog(state, arrival({ status: 'done', ...fields }), optionFor(fields?.alternativeId));
const choose = (alternativeId, header) => (state) => applyChoice(state, arrival(header), optionFor(alternativeId));
const after = (...writes) => writes.reduce((state, write) => write(state), untouched);

describe('what a meal shows', () => {
  test.each([
    ['nothing yet', [], 'pending', 600],
    ['a choice', [choose('alt')], 'pending', 560],
    ['a choice taken back', [choose('alt'), choose(null)], 'pending', 600],
    ['a choice after eating', [log(), choose('alt')], 'done', 600],
    ['a choice after skipping', [log({ status: 'skipped' }), choose('alt')], 'skipped', 560],
    ['a cleared log, whose choice stays', [log({ alternativeId: 'alt' }), log({ status: 'pending' })], 'pending', 560],
    ['done after a photo', [log({ status: 'photo', photoPath: 'p' }), log()], 'photo', 600],
    ['a removed photo', [log({ status: 'photo', photoPath: 'p' }), log({ photoPath: null })], 'done', 600],
    ['skipped with a photo', [log({ photoPath: 'p' }), log({ status: 'skipped' })], 'skipped', 600],
  ])('after %s', (_name, writes, status, kcal) => {
    expect(resolveMeal(lunch, after(...writes), titleOf)).toMatchObject({ status, chosen: { kcal } });
  });

  test('a withdrawn alternative is named, unless it was eaten', () => {
    const shown = (write) => resolveMeal({ ...lunch, alternatives: [] }, after(write), titleOf);
    expect(shown(choose('alt'))).toMatchObject({ chosen: { kcal: 600 }, withdrawnTitle: 'POLLO' });
    expect(shown(log({ alternativeId: 'alt' }))).toMatchObject({ chosen: { kcal: 560 }, withdrawnTitle: null });
  });
});

test('a note left out is kept, and an empty one removes it', () => {
  const notes = [undefined, '', null].map((note) => after(log({ note: 'Sin sal' }), log({ note })).log.note);
  expect(notes).toEqual(['Sin sal', null, null]);
});

test('a write that loses gives back the very same state', () => {
  const state = after(log({ alternativeId: 'alt' }));
  for (const late of [log({ status: 'pending', deviceSeq: 0 }), choose(null, { deviceSeq: 0 })]) {
    expect(late(state)).toBe(state);
  }
});

test('the options start with the original', () => {
  expect(listOptions(lunch, titleOf)).toMatchObject([
    { alternativeId: null, title: 'LENTEJAS' },
    { alternativeId: 'alt', title: 'POLLO', plannedTitle: 'LENTEJAS' },
  ]);
});

test('a day is in time order, and keeps a removed meal only while it has a log', () => {
  const meals = [
    { ...lunch, removed: true },
    { ...lunch, id: 'dinner', slot: 'dinner', removed: true },
    { ...lunch, id: 'snack', slot: 'snack', time: '11:00', kcal: 200 },
  ];
  const day = resolveMeals(meals, (id) => (id === 'lunch' ? after(log({ alternativeId: 'alt' })) : undefined), titleOf);
  expect([day.map(({ id }) => id), totalKcal(day)]).toEqual([['snack', 'lunch'], 760]);
});
