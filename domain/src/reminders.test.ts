import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import type { Changes } from './changes';
import { localDay } from './days';
import { METRICS, type Frequency, type Metric } from './records';
import { NO_REMINDERS, upcomingReminders } from './reminders';
import { NO_TABLES, withChanges } from './tables';

const TODAY = '2027-01-06';
const ON = { since: TODAY, hour: 9 };

const tracking = (frequencies: Partial<Record<Metric, Frequency>>) =>
  METRICS.map((metric) => ({ metric, enabled: metric in frequencies, frequency: frequencies[metric] ?? 'daily' }));

function upcoming(choices: object, records: object = {}, now = `${TODAY}T07:00`) {
  const tables = withChanges(NO_TABLES, records as Changes);
  return upcomingReminders({ ...NO_REMINDERS, ...choices }, tables, now.slice(0, 10), new Date(now).getTime());
}

const datesOf = (reminders: { day: string }[]) => reminders.map(({ day }) => day.slice(5)).join(' ');

afterEach(() => vi.unstubAllEnvs());

test('nothing rings until it is turned on', () => {
  expect(upcoming({})).toEqual([]);
});

test.each([
  ['before the hour', {}, '07:00', '2027-01-06'],
  ['at the hour', {}, '09:00', '2027-01-07'],
  ['once answered', { checkIns: [{ date: TODAY }] }, '07:00', '2027-01-07'],
])("the check-in's next reminder %s", (_name, records, time, first) => {
  const reminders = upcoming({ checkIn: ON }, records, `${TODAY}T${time}`);
  expect([reminders[0]?.day, reminders.at(-1)?.day]).toEqual([first, '2027-02-03']);
});

const weighed = (date: string) => ({ metricEntries: [{ metric: 'weight', date }] });

test.each<[string, Parameters<typeof tracking>[0], object, string]>([
  ['weekly', { weight: 'weekly' }, {}, '01-06 01-13 01-20 01-27 02-03'],
  ['every two weeks', { waist: 'biweekly' }, {}, '01-06 01-20 02-03'],
  ['two on one day', { waist: 'biweekly', hip: 'biweekly' }, {}, '01-06 01-20 02-03'],
  ['measured today', { weight: 'biweekly' }, weighed(TODAY), '01-20 02-03'],
  ['measured long ago, on a Monday', { weight: 'weekly' }, weighed('2026-11-02'), '01-11 01-18 01-25 02-01'],
  ['two rhythms', { weight: 'biweekly', hip: 'biweekly' }, weighed('2027-01-01'), '01-06 01-15 01-20 01-29 02-03'],
  ['mood already given', { mood: 'biweekly' }, { checkIns: [{ date: TODAY }] }, '01-20 02-03'],
  ['all turned off', {}, {}, ''],
])('metric reminders, %s', (_name, frequencies, records, expected) => {
  expect(datesOf(upcoming({ metrics: ON }, { metricSettings: tracking(frequencies), ...records }))).toBe(expected);
});

test('a refill on a later day keeps the rhythm', () => {
  const records = { metricSettings: tracking({ waist: 'biweekly' }) };
  expect(datesOf(upcoming({ metrics: ON }, records, '2027-01-23T07:00'))).toBe('02-03 02-17');
});

test('the hour holds across a clock change', () => {
  vi.stubEnv('TZ', 'Europe/Madrid');
  const [saturday, sunday] = upcoming({ checkIn: ON }, {}, '2027-03-27T07:00');
  expect([saturday, sunday].map((reminder) => new Date(reminder!.atMs).toISOString())).toEqual([
    '2027-03-27T08:00:00.000Z',
    '2027-03-28T07:00:00.000Z',
  ]);
});

test('both kinds together fill the cap with the soonest, each once a day and on its own date', () => {
  const property = fc.property(fc.nat(23), fc.nat(23), (first, second) => {
    const reminders = upcoming({ checkIn: { ...ON, hour: first }, metrics: { ...ON, hour: second } });
    expect(new Set(reminders.map(({ kind, day }) => kind + day)).size).toBe(50);
    expect(reminders.at(-1)!.day <= '2027-01-31').toBe(true);
    expect(reminders.map(({ atMs }) => localDay(new Date(atMs)))).toEqual(reminders.map(({ day }) => day));
  });
  fc.assert(property, { seed: 4, numRuns: 30 });
});
