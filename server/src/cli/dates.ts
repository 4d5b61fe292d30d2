import { daysFrom, localDay, localMoment, noonOf, shiftDay, type Day, type DayRange } from '@miplan/domain/days';
import { dayField } from '@miplan/domain/fields';
import { LIMITS } from '@miplan/domain/limits';
import { Option, type Command } from 'commander';
import { Problem } from './problem';

const NAMED_DAYS = new Map(Object.entries({ today: 0, hoy: 0, yesterday: -1, ayer: -1, tomorrow: 1, mañana: 1 }));
const YEAR_FIRST = /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/;
const DAY_FIRST = /^(?<day>\d\d?)[-/.](?<month>\d\d?)[-/.](?<year>\d{4})$/;

export function readDay(typed: string, today = localDay(new Date())): Day {
  const text = typed.trim().normalize('NFC').toLowerCase();
  const distance = NAMED_DAYS.get(text);
  if (distance !== undefined) return shiftDay(today, distance);
  const parts = (YEAR_FIRST.exec(text) ?? DAY_FIRST.exec(text))?.groups;
  if (!parts) throw new Problem(`"${typed}" is not a date. Write 2027-01-31, 31/01/2027, today or yesterday.`);
  const { year, month, day } = parts;
  const date = `${year}-${month?.padStart(2, '0')}-${day?.padStart(2, '0')}`;
  if (dayField.safeParse(date).success) return date;
  throw new Problem(`"${typed}" is not a date: there is no day ${day} of month ${month} in ${year}.`);
}

export const dayOption = (flags: string, description: string) =>
  new Option(flags, description).argParser((typed) => readDay(typed));

export type RangeOptions = Partial<DayRange>;

export const withRange = (command: Command, days: number) =>
  command
    .addOption(dayOption('--from <date>', `first day (default: so that ${days} days are shown)`))
    .addOption(dayOption('--to <date>', 'last day (default: today)'));

/** `days` days ending today, unless the options say otherwise. A future `--from` alone counts forward. */
export function rangeOf(options: RangeOptions, days: number, today = localDay(new Date())): DayRange {
  const to = options.to ?? (options.from && options.from > today ? shiftDay(options.from, days - 1) : today);
  const from = options.from ?? shiftDay(to, 1 - days);
  if (from > to) throw new Problem(`--from (${from}) is after --to (${to}).`);
  if (daysFrom(from, to) >= LIMITS.readDays) {
    throw new Problem(
      `At most ${LIMITS.readDays} days are read at once. Add --to ${shiftDay(from, LIMITS.readDays - 1)} or earlier.`,
    );
  }
  return { from, to };
}

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export const dayLabel = (day: Day) => `${WEEKDAYS[noonOf(day).getDay()]} ${day}`;

/** In this computer's zone. */
export const timeLabel = (instant: string) => localMoment(new Date(instant)).slice(0, 16).replace('T', ' ');
