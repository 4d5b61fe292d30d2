import { subMonths } from 'date-fns/subMonths';
import { dayAdherence, weeklyAdherence } from './adherence';
import type { Collection } from './changes';
import { listDays, localDay, mondayOf, noonOf, shiftDay, type Day, type DayRange } from './days';
import type { MeasuredMetric, Metric } from './records';
import { mealsOn, rowAt, rowsAt, type Tables } from './tables';
import { drunkMl, waterGoalOn } from './water';

export const CHART_SPANS = ['fourWeeks', 'threeMonths'] as const;
export type ChartSpan = (typeof CHART_SPANS)[number];

export interface DatedValue {
  date: Day;
  value: number;
}

export function rangeOfSpan(span: ChartSpan, today: Day): DayRange {
  const dayBefore = span === 'fourWeeks' ? shiftDay(today, -28) : localDay(subMonths(noonOf(today), 3));
  return { from: shiftDay(dayBefore, 1), to: today };
}

interface Source {
  /** The series can change only when one of these does. */
  collections: readonly Collection[];
  valueOn(tables: Tables, day: Day): number | null;
}

const measured = (metric: MeasuredMetric): Source => ({
  collections: ['metricEntries'],
  valueOn: (tables, day) => rowAt(tables, 'metricEntries', day, metric)?.value ?? null,
});

export const SERIES_SOURCES: Record<Metric, Source> = {
  weight: measured('weight'),
  waist: measured('waist'),
  hip: measured('hip'),
  adherence: { collections: ['meals', 'mealStates'], valueOn: (tables, day) => dayAdherence(mealsOn(tables, day)) },
  water: { collections: ['water', 'plans'], valueOn: (tables, day) => drunkMl(rowsAt(tables, 'water', day)) || null },
  mood: { collections: ['checkIns'], valueOn: (tables, day) => rowAt(tables, 'checkIns', day)?.mood ?? null },
};

/** The days that have a value, oldest first. */
export function metricSeries(tables: Tables, metric: Metric, range: DayRange): DatedValue[] {
  return listDays(range).flatMap((date) => {
    const value = SERIES_SOURCES[metric].valueOn(tables, date);
    return value === null ? [] : [{ date, value }];
  });
}

export const waterGoalSeries = (tables: Tables, range: DayRange): DatedValue[] =>
  listDays(range).map((date) => ({ date, value: waterGoalOn(rowAt(tables, 'plans'), date) }));

export const meanValue = (series: readonly DatedValue[]): number =>
  series.reduce((sum, { value }) => sum + value, 0) / series.length;

export function recentAdherence(tables: Tables, today: Day): Record<'lastWeek' | 'thisWeek' | 'today', number | null> {
  const days = listDays({ from: shiftDay(mondayOf(today), -7), to: today }).map((date) => ({
    date,
    adherence: SERIES_SOURCES.adherence.valueOn(tables, date),
  }));
  const [lastWeek = null, thisWeek = null] = weeklyAdherence(days, today).map(({ adherence }) => adherence);
  return { lastWeek, thisWeek, today: days.at(-1)?.adherence ?? null };
}
