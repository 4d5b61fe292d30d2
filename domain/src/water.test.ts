import { expect, test } from 'vitest';
import { drunkMl, fitsInWaterDay, lastDrink, waterEntryOf, waterGoalOn } from './water';

const drink = (at: string, ml: number, undone = false) => ({ ...waterEntryOf({ clientId: at, at, ml }), undone });

test.each(['2027-01-13T23:30:00-06:00', '2027-01-13T00:10:00+01:00'])("%s belongs to the phone's own date", (at) => {
  expect(drink(at, 250).date).toBe('2027-01-13');
});

test('an undone entry neither counts nor can be undone again', () => {
  const entries = [drink('2027-01-13T09:00:00Z', 500), drink('2027-01-13T10:00:00Z', 250, true)];
  expect(drunkMl(entries)).toBe(500);
  expect(lastDrink(entries)?.ml).toBe(500);
  expect(lastDrink(entries.slice(1))).toBeUndefined();
});

test('the last entry is the latest instant, whatever its zone or order of arrival', () => {
  expect(lastDrink([drink('2027-01-13T10:00:00-06:00', 250), drink('2027-01-13T12:00:00+01:00', 500)])?.ml).toBe(250);
});

test('a day holds 10,000 ml and no more', () => {
  expect([fitsInWaterDay(9750, 250), fitsInWaterDay(9751, 250)]).toEqual([true, false]);
});

test('each day has the goal in force on it, and 2,000 ml before any', () => {
  const waterGoalSteps = [
    { from: '2027-01-04', ml: 1500 },
    { from: '2027-01-11', ml: 2500 },
  ];
  const goals = ['03', '04', '10', '11'].map((day) => waterGoalOn({ waterGoalSteps }, `2027-01-${day}`));
  expect(goals).toEqual([2000, 1500, 1500, 2500]);
  expect(waterGoalOn(undefined, '2027-01-04')).toBe(2000);
});
