import { expect, test } from 'vitest';
import { measuredQty, shownAmount, unitAfter, unitKey } from './units';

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
  [1 / 3, 'unidad', 0.33],
  [0.001, 'g', 0.01],
  [80, 'g', 80],
  [3.99, 'uds', 4],
  [0.99, '', 1],
  [1.98, 'cucharadas', 2],
  [0.9, 'diente', 0.9],
  [0.99, 'kg', 0.99],
])('%d %s is shown as %d', (qty, unit, shown) => {
  expect(shownAmount(qty, unit)).toBe(shown);
});

test.each([
  [null, 'g', null],
  [0, 'g', null],
  [1, 'Al gusto', null],
  [1, 'pizca', 1],
])('%s %s measures %s', (qty, unit, measured) => {
  expect(measuredQty({ qty, unit })).toBe(measured);
});
