import * as z from 'zod/mini';
import { daysFrom, listDays, noonOf, shiftDay, type Day } from './days';
import { dayField, wholeField } from './fields';
import { INITIAL_TRACKING } from './metrics';
import { METRICS, type Frequency, type Metric } from './records';
import { WHOLE, type Tables } from './tables';

export const REMINDER_KINDS = ['checkIn', 'metrics'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** `since` is the day it was turned on, and null while it is off. */
const reminderChoice = z.object({ since: z.nullable(dayField), hour: wholeField(0, 23) });

export const reminderChoices = z.record(z.enum(REMINDER_KINDS), reminderChoice);
type ReminderChoices = z.infer<typeof reminderChoices>;

export const NO_REMINDERS: ReminderChoices = { checkIn: { since: null, hour: 20 }, metrics: { since: null, hour: 8 } };

export interface Reminder {
  kind: ReminderKind;
  day: Day;
  atMs: number;
}

type RemindedTables = Pick<Tables, 'checkIns' | 'metricEntries' | 'metricSettings'>;

const DAYS_AHEAD = 28;
/** Android holds 50 pending notifications, and iOS 64. */
const MOST_PENDING = 50;
const PERIOD_DAYS: Record<Frequency, number> = { daily: 1, weekly: 7, biweekly: 14 };

export function remindedMetrics(settings: Tables['metricSettings']): { metric: Metric; frequency: Frequency }[] {
  return METRICS.flatMap((metric) => {
    const { enabled, frequency } = settings.get(WHOLE)?.get(metric) ?? INITIAL_TRACKING[metric];
    return enabled ? { metric, frequency } : [];
  });
}

function lastMeasured(entries: Tables['metricEntries'], metric: Metric): Day | undefined {
  let last: Day | undefined;
  for (const [day, measured] of entries) if (measured.has(metric) && day > (last ?? '')) last = day;
  return last;
}

/** A measurement is next due one period after its last entry. Anything else counts from `since`. */
function metricsDue(tables: RemindedTables, since: Day): (day: Day) => boolean {
  const rhythms = remindedMetrics(tables.metricSettings).map(({ metric, frequency }) => {
    const period = PERIOD_DAYS[frequency];
    const last = lastMeasured(tables.metricEntries, metric);
    return { metric, period, first: last ? shiftDay(last, period) : since };
  });
  return (day) =>
    rhythms.some(({ metric, period, first }) => {
      if (metric === 'mood' && tables.checkIns.has(day)) return false;
      return day >= first && daysFrom(first, day) % period === 0;
    });
}

/** What the phone should have pending, soonest first: at most one of each kind a day, at its wall-clock hour. */
export function upcomingReminders(choices: ReminderChoices, tables: RemindedTables, today: Day, nowMs: number) {
  const days = listDays({ from: today, to: shiftDay(today, DAYS_AHEAD) });
  return REMINDER_KINDS.flatMap((kind): Reminder[] => {
    const { since, hour } = choices[kind];
    if (!since) return [];
    const isDue = kind === 'metrics' ? metricsDue(tables, since) : (day: Day) => !tables.checkIns.has(day);
    return days.filter(isDue).map((day) => ({ kind, day, atMs: noonOf(day).setHours(hour) }));
  })
    .filter(({ atMs }) => atMs > nowMs)
    .sort((a, b) => a.atMs - b.atMs)
    .slice(0, MOST_PENDING);
}
