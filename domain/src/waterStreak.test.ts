import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { shiftDay } from './days';
import { NO_TABLES, withChanges, type Tables } from './tables';
import { waterEntryOf } from './water';
import { rememberingStreak } from './waterStreak';

const TODAY = '2027-03-30';

const entry = (daysAgo: number, ml: number, clientId = `${daysAgo}`) =>
  waterEntryOf({ clientId, at: `${shiftDay(TODAY, -daysAgo)}T12:00:00Z`, ml });

/** Today's total first, then back through the past. */
const history = (totals: number[]) => withChanges(NO_TABLES, { water: totals.map((ml, ago) => entry(ago, ml)) });

function withGoals(tables: Tables, ...waterGoalSteps: { from: string; ml: number }[]) {
  const plan = { id: 'p', startDate: TODAY, endDate: TODAY, waterGoalMl: 0, version: 1, updatedAt: '', rev: 1 };
  return withChanges(tables, { plans: [{ ...plan, waterGoalSteps }] });
}

test.each([
  [[], 0],
  [[1750, 2000, 2000, 2000], 3],
  [[2000, 2000, 2000, 2000], 4],
  [[0, 1999, 2000], 0],
  [[2000, 0, 2000], 1],
])('the totals %j make a streak of %i', (totals, streak) => {
  expect(rememberingStreak()(history(totals), TODAY)).toBe(streak);
});

test('a past day counts by the goal that it had', () => {
  const streakIn = rememberingStreak();
  const tables = history([1500, 1500, 1500]);
  expect(streakIn(tables, TODAY)).toBe(0);
  expect(streakIn(withGoals(tables, { from: '2027-01-01', ml: 1500 }, { from: TODAY, ml: 2500 }), TODAY)).toBe(2);
});

test('a day that ends short of its goal resets the streak', () => {
  const streakIn = rememberingStreak();
  const tables = history([1750, 2000]);
  expect([streakIn(tables, TODAY), streakIn(tables, shiftDay(TODAY, 1))]).toEqual([1, 0]);
});

test('a streak of years has no limit, and a drink today does not add up its days again', () => {
  const streakIn = rememberingStreak();
  const tables = history([1750, ...Array(1500).fill(2000)]);
  expect(streakIn(tables, TODAY)).toBe(1500);
  const readYesterday = vi.spyOn(tables.water.get(shiftDay(TODAY, -1))!, 'values');
  expect(streakIn(withChanges(tables, { water: [entry(0, 250, 'glass')] }), TODAY)).toBe(1501);
  expect(readYesterday).not.toHaveBeenCalled();
});

test('what it remembers never differs from a fresh count', () => {
  const change = fc.record({ daysAgo: fc.nat(4), ml: fc.constantFrom(1000, 2000), undone: fc.boolean() });
  const agreeing = fc.property(fc.array(change, { minLength: 20, maxLength: 40 }), (changes) => {
    const streakIn = rememberingStreak();
    let tables = NO_TABLES;
    for (const { daysAgo, ml, undone } of changes) {
      tables = withChanges(tables, { water: [{ ...entry(daysAgo, ml, `${ml}`), undone }] });
      expect(streakIn(tables, TODAY)).toBe(rememberingStreak()(tables, TODAY));
    }
  });
  fc.assert(agreeing, { seed: 1 });
});
