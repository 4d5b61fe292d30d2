import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  believableMoment,
  dayOf,
  daysFrom,
  listDays,
  localDay,
  localMoment,
  momentAt,
  mondayOf,
  offsetOf,
  shiftDay,
} from './days';

afterEach(() => vi.unstubAllEnvs());

// Santiago and Havana change their clocks at midnight.
describe.each(['Europe/Madrid', 'America/Mexico_City', 'America/Santiago', 'America/Havana'])('in %s', (zone) => {
  test('days step by the calendar, across every clock change and a leap day', () => {
    vi.stubEnv('TZ', zone);
    const inUtc = Array.from({ length: 731 }, (_, day) => dayOf(new Date(Date.UTC(2027, 0, 1 + day)).toISOString()));
    expect(listDays({ from: '2027-01-01', to: '2028-12-31' })).toEqual(inUtc);
    expect(inUtc.map((day) => daysFrom('2027-01-01', day))).toEqual([...inUtc.keys()]);
    expect(inUtc.slice(1).map((day) => shiftDay(day, -1))).toEqual(inUtc.slice(0, -1));
  });

  test('a week starts on Monday', () => {
    vi.stubEnv('TZ', zone);
    expect(['2027-01-03', '2027-01-04', '2027-01-10'].map(mondayOf)).toEqual([
      '2026-12-28',
      '2027-01-04',
      '2027-01-04',
    ]);
  });
});

test.each([
  ['America/Mexico_City', '2027-01-14T03:30:00Z', '2027-01-13T21:30:00.000-06:00'],
  ['Europe/Madrid', '2027-06-14T22:00:00Z', '2027-06-15T00:00:00.000+02:00'],
  ['America/St_Johns', '2027-01-13T12:00:00Z', '2027-01-13T08:30:00.000-03:30'],
])("a moment in %s carries the phone's date and offset", (zone, instant, moment) => {
  vi.stubEnv('TZ', zone);
  expect([localMoment(new Date(instant)), localDay(new Date(instant))]).toEqual([moment, dayOf(moment)]);
});

test('a moment keeps its instant and its offset', () => {
  const keeps = fc.property(fc.integer({ min: 0, max: 4e12 }), fc.integer({ min: -720, max: 840 }), (ms, offset) => {
    const moment = momentAt(ms, offset);
    expect([Date.parse(moment), offsetOf(moment)]).toEqual([ms, offset]);
  });
  fc.assert(keeps, { seed: 1 });
});

test('a range that ends before it starts has no days', () => {
  expect(listDays({ from: '2027-01-13', to: '2027-01-10' })).toEqual([]);
});

test.each([
  ['2020-01-01T00:00:00Z', '2020-01-01T00:00:00Z'],
  ['2027-01-14T12:00:00Z', '2027-01-14T12:00:00Z'],
  ['2027-01-14T12:00:01Z', '2027-01-13T12:00:00.000+00:00'],
  ['2037-01-01T00:00:00-05:00', '2027-01-13T07:00:00.000-05:00'],
])('at noon on the 13th, %s counts as %s', (at, believed) => {
  expect(believableMoment(at, Date.parse('2027-01-13T12:00:00Z'))).toBe(believed);
});
