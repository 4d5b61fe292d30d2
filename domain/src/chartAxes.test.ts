import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayTicks, valueTicks } from './chartAxes';

test.each([
  ['a single point', 'weight', [72], [71, 71.5, 72, 72.5, 73]],
  ['equal values', 'weight', [93.5, 93.5, 93.5], [92.5, 93, 93.5, 94, 94.5]],
  ['a slow change', 'weight', [78.4, 74.1], [74, 76, 78, 80]],
  ['the whole range', 'weight', [20, 300], [0, 100, 200, 300]],
  ['water, from zero', 'water', [1750, 2000], [0, 500, 1000, 1500, 2000]],
  ['one millilitre', 'water', [1], [0, 1, 2, 3, 4]],
  ['adherence', 'adherence', [50], [0, 25, 50, 75, 100]],
  ['mood', 'mood', [3], [1, 2, 3, 4, 5]],
] as const)('the axis for %s', (_, metric, values, ticks) => {
  expect(valueTicks(metric, values)).toEqual(ticks);
});

test('a few ticks of whole or half units enclose any weights', () => {
  const weight = fc.integer({ min: 2000, max: 30_000 }).map((hundredths) => hundredths / 100);
  const enclosing = fc.property(fc.array(weight, { minLength: 1, maxLength: 4 }), (values) => {
    const ticks = valueTicks('weight', values);
    expect([3, 4, 5, 6]).toContain(ticks.length);
    expect(ticks.filter((tick) => !Number.isInteger(tick * 2))).toEqual([]);
    expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
    expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
  });
  fc.assert(enclosing, { seed: 1, numRuns: 500 });
});

test.each([
  ['2027-01-01', '2027-01-28', [6, 13, 20, 27]],
  ['2027-02-01', '2027-04-30', [4, 32, 60, 88]],
])('the labelled days from %s to %s are whole weeks apart', (from, to, offsets) => {
  expect(dayTicks({ from, to })).toEqual(offsets);
});
