import { expect, test } from 'vitest';
import { metricSeries, rangeOfSpan, recentAdherence } from './chartSeries';
import { applyCheckIn } from './checkIns';
import { applyLog, untouchedMeal } from './mealWrites';
import { originalOption } from './meals';
import { applyMetricEntry } from './metrics';
import type { MeasuredMetric, PrescribedMeal } from './records';
import { NO_TABLES, withChanges } from './tables';
import { waterEntryOf } from './water';

const JANUARY = { from: '2027-01-01', to: '2027-01-28' };
const header = { clientId: 'write', at: '2027-01-28T12:00:00Z' };
const arriving = <const Fields>(fields: Fields) => ({ write: { ...header, ...fields }, arrivedMs: Infinity });

const measured = (metric: MeasuredMetric, date: string, value: number) =>
  applyMetricEntry(undefined, arriving({ metric, date, value }));

function dinner(date: string): PrescribedMeal {
  const serving = { recipeId: 'r', portionText: '1', kcal: 400, alternatives: [] };
  return { id: date, date, slot: 'dinner', time: '21:00', ...serving, planVersion: 1, removed: false, rev: 1 };
}

function eaten(date: string) {
  const log = arriving({ plannedMealId: date, planVersion: 1, status: 'done' });
  return applyLog(untouchedMeal(date, date), log, originalOption(dinner(date), String));
}

const DINNERS = withChanges(NO_TABLES, {
  meals: ['2027-01-10', '2027-01-11', '2027-01-12', '2027-01-14'].map(dinner),
  mealStates: ['2027-01-10', '2027-01-11', '2027-01-14'].map(eaten),
});

test.each([
  ['fourWeeks', '2027-01-28', '2027-01-01'],
  ['threeMonths', '2027-01-06', '2026-10-07'],
  ['threeMonths', '2027-05-31', '2027-03-01'],
] as const)('%s to %s start on %s', (span, to, from) => {
  expect(rangeOfSpan(span, to)).toEqual({ from, to });
});

test("a series has its own metric's entries in range, by date", () => {
  const metricEntries = [
    measured('weight', '2027-01-28', 71),
    measured('weight', '2027-01-01', 73),
    measured('weight', '2026-12-31', 74),
    measured('waist', '2027-01-02', 80),
  ];
  expect(metricSeries(withChanges(NO_TABLES, { metricEntries }), 'weight', JANUARY)).toEqual([
    { date: '2027-01-01', value: 73 },
    { date: '2027-01-28', value: 71 },
  ]);
});

test('water adds up by day, and mood comes from the check-in', () => {
  const glass = (clientId: string) => waterEntryOf({ ...header, clientId, ml: 250 });
  const tables = withChanges(NO_TABLES, {
    water: [glass('a'), glass('b'), { ...glass('c'), date: '2027-01-27', undone: true }],
    checkIns: [applyCheckIn(undefined, arriving({ date: '2027-01-05', mood: 4, energy: 1, rest: 2 }))],
  });
  expect(metricSeries(tables, 'water', JANUARY)).toEqual([{ date: '2027-01-28', value: 500 }]);
  expect(metricSeries(tables, 'mood', JANUARY)).toEqual([{ date: '2027-01-05', value: 4 }]);
});

test('a day with nothing eaten is at zero, and a day with no meals is left out', () => {
  expect(metricSeries(DINNERS, 'adherence', JANUARY).map(({ value }) => value)).toEqual([100, 100, 0, 100]);
});

test("this week's figure leaves today out", () => {
  expect(recentAdherence(DINNERS, '2027-01-14')).toEqual({ lastWeek: 100, thisWeek: 50, today: 100 });
  expect(recentAdherence(DINNERS, '2027-01-11')).toEqual({ lastWeek: 100, thisWeek: null, today: 100 });
});
