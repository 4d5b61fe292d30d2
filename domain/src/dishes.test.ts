import { expect, test } from 'vitest';
import { compareFoods, searchDish } from './dishes';

const dish = (title, ...names) => ({ title, ingredients: names.map((name) => ({ name })) });
const names = (foods) => foods?.map(({ name }) => name) ?? null;

const scramble = dish('Revuelto de champiñones', 'Huevo', 'Champiñones', 'Jamón serrano', 'Sal', 'sal');

test('a comparison goes by name, whatever the spelling', () => {
  const { adds, drops, shares } = compareFoods(scramble, dish('Tostada', 'Pan', 'jamon  serrano', 'SAL'));
  expect([adds, drops, shares].map(names)).toEqual([['Huevo', 'Champiñones'], ['Pan'], ['Jamón serrano', 'Sal']]);
});

test.each([
  ['', []],
  [' REVUELTO ', []],
  ['champinon', []],
  ['jamon', ['Jamón serrano']],
  ['revuelto huevo, jamón', ['Huevo', 'Jamón serrano']],
  ['huevo atún', null],
  ['.*', null],
])('searching for "%s" finds %j', (query, found) => {
  expect(names(searchDish(scramble, query))).toEqual(found);
});
