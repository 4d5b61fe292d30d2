import { expect, test } from 'vitest';
import { measuredQty, roundAmount, unitAfter, unitKey } from './units';

test.each([
  ['g', 'G', 'gr', 'gr.', 'Gramo', ' gramos '],
  ['l', 'L', 'litro', 'Litros'],
  ['unidad', 'unidades', 'ud.', 'uds. ', 'u', ''],
  ['cucharada', 'cucharadas', 'cda.', 'Cucharadas  soperas'],
  ['cucharadita', 'cdta', 'cditas'],
  ['porción', 'porcion', 'porciones'],
  ['envase de yogur', 'Envases de yogur'],
])('every spelling of %s is one unit', (...spellings) => {
  expect(new Set(spellings.map(unitKey)).size).toBe(1);
});

test('different units are never one', () => {
  const units = ['g', 'kg', 'ml', 'l', 'unidad', 'cucharada', 'cucharadita', 'lata', 'lata de 80 g', 'medida'];
  expect(new Set(units.map(unitKey)).size).toBe(units.length);
});

test.each([
  [1, 'cucharadas', 'cucharada'],
  [2, 'cucharada', 'cucharadas'],
  [0.5, 'ud.', 'unidades'],
  [1.001, 'uds', 'unidad'],
  [80, 'gramos', 'g'],
  [3, 'racion', 'raciones'],
  [3, 'envase de yogur', 'envases de yogur'],
  [2, 'Lata de 80 g', 'latas de 80 g'],
  [2, ' Medida  rasa', 'Medida rasa'],
  [2, '', ''],
])('%d %s reads as %s', (qty, unit, written) => {
  expect(unitAfter(qty, unit)).toBe(written);
});

test.each([
  [1 / 3, 0.33],
  [0.001, 0.01],
  [80, 80],
])('%d is shown as %d', (qty, shown) => {
  expect(roundAmount(qty)).toBe(shown);
});

test.each([
  [null, 'g', null],
  [0, 'g', null],
  [1, 'Al gusto', null],
  [1, 'pizca', 1],
])('%s %s measures %s', (qty, unit, measured) => {
  expect(measuredQty({ qty, unit })).toBe(measured);
});
