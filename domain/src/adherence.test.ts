import { expect, test } from 'vitest';
import { dayAdherence, weeklyAdherence } from './adherence';

test.each([
  [[], null],
  [['pending', 'skipped'], 0],
  [['done', 'pending', 'pending', 'pending'], 25],
  [['done', 'photo', 'skipped', 'pending'], 50],
  [['done', 'photo', 'skipped'], 67],
] as const)('a day of %j has an adherence of %s', (statuses, adherence) => {
  expect(dayAdherence(statuses.map((status) => ({ status })))).toBe(adherence);
});

const DAYS = [
  { date: '2027-01-10', adherence: 100 },
  { date: '2027-01-11', adherence: 75 },
  { date: '2027-01-12', adherence: null },
  { date: '2027-01-13', adherence: 0 },
  { date: '2027-01-14', adherence: 100 },
];

test('a week starts on Monday and averages its past days that had meals', () => {
  expect(weeklyAdherence(DAYS, '2027-01-14')).toEqual([
    { weekStart: '2027-01-04', adherence: 100 },
    { weekStart: '2027-01-11', adherence: 38 },
  ]);
});

test('on Monday the week has no figure yet', () => {
  expect(weeklyAdherence(DAYS, '2027-01-11')[1]).toEqual({ weekStart: '2027-01-11', adherence: null });
});
