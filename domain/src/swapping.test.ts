import { expect, test } from 'vitest';
import { shiftDay } from './days';
import { listOptions } from './meals';
import { lastEatenByRecipe, repeatsOf } from './swapping';
import { mealsOn, NO_TABLES, titlesIn, withChanges } from './tables';

const day = (offset) => shiftDay('2027-01-13', offset);

function meal(id, offset, { approved = ['pollo', 'sopa'], portionText = '1 plato', ...rest } = {}) {
  const alternatives = approved.map((recipeId) => ({ id: `${id}-${recipeId}`, recipeId, portionText, kcal: 500 }));
  return { id, date: day(offset), time: '14:00', recipeId: 'lentejas', alternatives, ...rest };
}

const chose = (mealId, offset, dish) => ({ mealId, date: day(offset), choice: { alternativeId: `${mealId}-${dish}` } });
const logged = (mealId, offset, status, title, recipeId) => ({
  mealId,
  date: day(offset),
  log: { status, title, recipeId },
});

function repeats(changes, optionIndex) {
  const tables = withChanges(NO_TABLES, changes);
  const swapped = mealsOn(tables, day(0)).find(({ id }) => id === 'swapped');
  const option = listOptions(swapped.prescribed, titlesIn(tables))[optionIndex];
  return repeatsOf(tables, { meal: swapped, option }, day(0)).map((swap) => [swap.meal.id, swap.option.portionText]);
}

test('a swap repeats on coming unlogged meals with the same original and approved recipe', () => {
  const meals = [
    meal('larger', 9, { portionText: '2 platos' }),
    meal('swapped', 0),
    meal('past', -1),
    meal('this-morning', 0, { time: '08:00' }),
    meal('tonight', 0, { time: '21:00' }),
    meal('skipped', 0, { time: '22:00' }),
    meal('other-original', 1, { recipeId: 'arroz' }),
    meal('not-approved', 2, { approved: ['sopa'] }),
    meal('removed', 3, { removed: true }),
    meal('already', 4),
    meal('other-choice', 5),
  ];
  const mealStates = [logged('skipped', 0, 'skipped'), chose('already', 4, 'pollo'), chose('other-choice', 5, 'sopa')];
  expect(repeats({ meals, mealStates }, 1)).toEqual([
    ['tonight', '1 plato'],
    ['other-choice', '1 plato'],
    ['larger', '2 platos'],
  ]);
});

test('a return to the original repeats only where the same swap was made', () => {
  const meals = [meal('swapped', 0), meal('same', 1), meal('different', 2), meal('untouched', 3)];
  const mealStates = [chose('swapped', 0, 'pollo'), chose('same', 1, 'pollo'), chose('different', 2, 'sopa')];
  expect(repeats({ meals, mealStates }, 0).map(([id]) => id)).toEqual(['same']);
});

test('a dish was last eaten at the latest other meal that was not skipped', () => {
  const { mealStates } = withChanges(NO_TABLES, {
    mealStates: [
      logged('b', -2, 'photo', 'Pollo'),
      logged('a', -5, 'done', 'Pollo'),
      logged('c', -1, 'skipped', 'Pollo'),
      logged('this', 0, 'done', 'Pollo'),
    ],
  });
  const options = [{ title: 'Pollo', recipeId: 'edited-since' }];
  expect(lastEatenByRecipe(mealStates, options, 'this')).toEqual(new Map([['edited-since', day(-2)]]));
});

test('of two options with one title, only the recipe that was eaten says so', () => {
  const { mealStates } = withChanges(NO_TABLES, { mealStates: [logged('a', -1, 'done', 'Tortilla', 'with-onion')] });
  const options = ['with-onion', 'without'].map((recipeId) => ({ title: 'Tortilla', recipeId }));
  expect(lastEatenByRecipe(mealStates, options, 'this')).toEqual(new Map([['with-onion', day(-1)]]));
});
