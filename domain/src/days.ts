import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar date, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

/** An instant with the offset of whoever acted, such as `2027-01-13T21:30:00.000-05:00`. */
export type Moment = string;

export interface DayRange {
  from: Day;
  to: Day;
}

export const MINUTE_MS = 60_000;
export const FULL_DAY_MS = 24 * 60 * MINUTE_MS;

/** Local noon, the one hour that no clock change moves into another date. */
export const noonOf = (day: Day): Date => new Date(`${day}T12:00:00`);

export const localDay = (date: Date): Day => formatISO(date, { representation: 'date' });

export const shiftDay = (day: Day, count: number): Day => localDay(addDays(noonOf(day), count));

export const daysFrom = (from: Day, to: Day): number => differenceInCalendarDays(noonOf(to), noonOf(from));

export const mondayOf = (day: Day): Day => localDay(startOfISOWeek(noonOf(day)));

export const monthOf = (day: Day): string => day.slice(0, 7);

export function listDays({ from, to }: DayRange): Day[] {
  return Array.from({ length: Math.max(0, daysFrom(from, to) + 1) }, (_, index) => shiftDay(from, index));
}

export const dayOf = (moment: Moment): Day => moment.slice(0, 10);

/** Minutes east of UTC. */
export function offsetOf(moment: Moment): number {
  const [, sign, hours, minutes] = /([+-])(\d\d):(\d\d)$/.exec(moment) ?? [];
  return sign ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) : 0;
}

export function momentAt(epochMs: number, offsetMinutes: number): Moment {
  const wallClock = new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, -1);
  const offset = new Date(Math.abs(offsetMinutes) * MINUTE_MS).toISOString().slice(11, 16);
  return `${wallClock}${offsetMinutes < 0 ? '-' : '+'}${offset}`;
}

export const localMoment = (date: Date): Moment => momentAt(date.getTime(), -date.getTimezoneOffset());

/** A moment over a day ahead comes from a wrong clock: it counts as now, so that the write is not lost. */
export function believableMoment(at: Moment, nowMs: number): Moment {
  return Date.parse(at) > nowMs + FULL_DAY_MS ? momentAt(nowMs, offsetOf(at)) : at;
}
