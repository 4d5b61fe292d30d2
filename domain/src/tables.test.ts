import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newerThan, NO_TABLES, rowAt, rowsAt, withChanges } from './tables';

const entry = (date, id, rev) => ({ date, id, rev });

test('a change copies its own day, and leaves the earlier tables as they were', () => {
  const before = withChanges(NO_TABLES, { water: [entry('2027-01-12', 'a', 1), entry('2027-01-13', 'b', 2)] });
  const after = withChanges(before, { water: [entry('2027-01-13', 'c', 3)] });
  expect([NO_TABLES, before, after].map((tables) => rowsAt(tables, 'water', '2027-01-13').length)).toEqual([0, 1, 2]);
  expect(after.water.get('2027-01-12')).toBe(before.water.get('2027-01-12'));
  expect(after.meals).toBe(before.meals);
  expect(withChanges(after, { water: [] })).toBe(after);
});

test('whatever order replies come in, the highest rev stays', () => {
  const newestStays = fc.property(fc.array(fc.nat(20), { minLength: 1 }), (revs) => {
    const receive = (tables, rev) => withChanges(tables, newerThan(tables, { plans: [{ rev }] }));
    const tables = revs.reduce(receive, NO_TABLES);
    expect(rowAt(tables, 'plans').rev).toBe(Math.max(...revs));
    expect(newerThan(tables, { plans: [rowAt(tables, 'plans')] })).toEqual({});
  });
  fc.assert(newestStays, { seed: 1 });
});
