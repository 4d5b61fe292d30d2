import { describe, expect, test } from 'vitest';
import { shiftDay } from './days';
import { groceriesByAisle, namesAtHome, shoppingRange, stockOf } from './groceries';
import { NO_TABLES, withChanges } from './tables';

const day = (offset) => shiftDay('2027-01-13', offset);
const days = (from, to) => ({ from: day(from), to: day(to) });

/** One lunch a day, each with the given ingredients. */
function planOf(...lunches) {
  const recipes = lunches.map((items, index) => ({
    id: `recipe-${index}`,
    title: `Plato ${index}`,
    ingredients: items.map(([name, qty, unit, aisle = 'pantry']) => ({ name, qty, unit, aisle })),
  }));
  const meals = recipes.map(({ id }, index) => ({
    id: `meal-${index}`,
    date: day(index),
    recipeId: id,
    alternatives: [],
  }));
  return withChanges(NO_TABLES, { recipes, meals });
}

const linesOf = (tables, range = days(0, 6)) => groceriesByAisle(tables, range).flatMap(({ lines }) => lines);
const listOf = (...lunches) => linesOf(planOf(...lunches)).map(({ name, qty }) => `${name} ${qty}`);

test.each([
  [['Leche', 0.1, 'l'], ['Leche', 0.2, 'l'], ['Leche 0.3']],
  [['Avena', 40, 'g'], ['avena ', 40, 'gramos'], ['Avena 80']],
  [['Limón  verde', 1, 'ud.'], ['LIMON verde', 2, 'unidades'], ['Limón verde 3']],
  [['Piña', 1, 'g'], ['Pin\u0303a', 1, 'g'], ['Piña 2']],
  [['Sal', null, 'g'], ['Sal', 0, 'pizca'], ['Sal null']],
  [
    ['Sal', null, 'g'],
    ['Sal', 3, 'g'],
    ['Sal null', 'Sal 3'],
  ],
  [
    ['Tomate', 200, 'g'],
    ['Tomate', 1, 'unidad'],
    ['Tomate 200', 'Tomate 1'],
  ],
  [
    ['Jamón serrano', 30, 'g'],
    ['Jamón', 50, 'g'],
    ['Jamón 50', 'Jamón serrano 30'],
  ],
  [
    ['Huevo', 1, 'unidad'],
    ['Huevos', 2, 'unidad'],
    ['Huevo 1', 'Huevos 2'],
  ],
  [
    ['Caña', 1, 'g'],
    ['Cana', 1, 'g'],
    ['Cana 1', 'Caña 1'],
  ],
])('%j and %j give %j', (first, second, lines) => {
  expect(listOf([first], [second])).toEqual(lines);
});

test('aisles keep their order, and names follow the Spanish alphabet', () => {
  const pantry = ['Orégano', 'Ñoras', 'Nuez', 'ácido cítrico', 'Azúcar'].map((name) => [name, 1, 'g']);
  const aisles = groceriesByAisle(
    planOf([['Agua', 1, 'l', 'drinks'], ...pantry, ['Uva', 1, 'g', 'produce']]),
    days(0, 0),
  );
  expect(aisles.map(({ aisle, lines }) => [aisle, ...lines.map(({ name }) => name)])).toEqual([
    ['produce', 'Uva'],
    ['pantry', 'ácido cítrico', 'Azúcar', 'Nuez', 'Ñoras', 'Orégano'],
    ['drinks', 'Agua'],
  ]);
});

test('a line names each meal once, however often its recipe lists the ingredient', () => {
  const oil = ['Aceite', 5, 'ml'];
  const [line] = linesOf(planOf([oil, oil], [], [oil]));
  expect(line.needs.map(({ meal, qty }) => [meal.date, qty])).toEqual([
    [day(0), 10],
    [day(2), 5],
  ]);
});

test.each([
  [3, 30, days(0, 2)],
  [7, 30, days(0, 6)],
  [7, 1, days(0, 1)],
  [3, 0, days(0, 0)],
  [3, -1, null],
])('%d days of a plan that ends in %d', (span, end, range) => {
  expect(shoppingRange(day(0), span, day(end))).toEqual(range);
});

describe('a tick of 80 g over three days', () => {
  const oats = [['Avena', 40, 'g']];
  const tables = planOf(oats, [], oats, [], oats, oats);
  const tick = { itemKey: 'avena|g', rangeStart: day(0), rangeEnd: day(2), qty: 80, haveAtHome: true };

  test.each([
    ['holds that day', days(0, 2), true, null],
    ['holds the next morning', days(1, 3), true, null],
    ['covers part of a longer range', days(0, 6), false, 80],
    ['has half left when a new day needs more', days(2, 4), false, 40],
    ['lapses after its last day', days(3, 5), false, null],
  ])('%s', (_, range, ticked, partAtHome) => {
    expect(stockOf(linesOf(tables, range)[0], tick, range.from)).toEqual({ ticked, partAtHome });
  });

  test('puts the name at home until it lapses or is taken off', () => {
    expect(namesAtHome([tick], day(2))).toEqual(new Set(['avena']));
    expect(namesAtHome([tick], day(3)).size).toBe(0);
    expect(namesAtHome([{ ...tick, haveAtHome: false }], day(0)).size).toBe(0);
  });
});

test('a tick of thirds holds on every day of its range', () => {
  const tables = planOf(...Array(7).fill([['Limón', 1 / 3, 'unidad']]));
  const tick = { rangeStart: day(0), rangeEnd: day(6), qty: linesOf(tables)[0].qty, haveAtHome: true };
  for (let offset = 0; offset < 7; offset++) {
    expect(stockOf(linesOf(tables, days(offset, 6))[0], tick, day(offset)).ticked).toBe(true);
  }
});
