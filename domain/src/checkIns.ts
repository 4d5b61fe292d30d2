import * as z from 'zod/mini';
import { dayOf, listDays, mondayOf, shiftDay, type Day } from './days';
import { charCount, tidyText } from './fields';
import { LIMITS } from './limits';
import type { CheckIn } from './records';
import { replaceWhole, type Arrival } from './stamps';
import { checkInWrite, type CheckInWrite } from './writes';

export const CHECK_IN_SCALES = ['mood', 'energy', 'rest'] as const;
export type CheckInScale = (typeof CHECK_IN_SCALES)[number];

export function applyCheckIn(held: CheckIn | undefined, arrival: Arrival<CheckInWrite>): CheckIn {
  const { clientId, at, date, mood, energy, rest, note } = arrival.write;
  return replaceWhole(held, arrival, {
    id: held?.id ?? clientId,
    date,
    mood,
    energy,
    rest,
    note: note || null,
    late: dayOf(at) > date,
    edited: held !== undefined,
    savedAt: at,
  });
}

export const CHECK_IN_STOPS = [1, 2, 3, 4, 5] as const;

export type Answers = Record<CheckInScale, number>;

/** The app lets the patient answer for today and yesterday. The server takes any past day, since a write can be late. */
export const canAnswerFor = (day: Day, today: Day): boolean => day === today || day === shiftDay(today, -1);

/** Only what the patient touched, so that the rest follows the saved check-in if another phone changes it. */
export const checkInDraft = z.partial(
  z.extend(z.pick(checkInWrite, { mood: true, energy: true, rest: true }), { note: z.string() }),
);
export type CheckInDraft = z.infer<typeof checkInDraft>;

/** What the form shows, and what stands between it and a save. */
export function reviewCheckIn(saved: CheckIn | undefined, draft: CheckInDraft = {}) {
  const { mood, energy, rest } = { ...saved, ...draft };
  const answers = { mood, energy, rest };
  const typedNote = draft.note ?? saved?.note ?? '';
  const note = tidyText(typedNote) || null;
  const noteFits = charCount(note ?? '') <= LIMITS.noteChars;
  return {
    answers,
    typedNote,
    noteFits,
    missing: CHECK_IN_SCALES.filter((scale) => answers[scale] === undefined),
    changed: note !== (saved?.note ?? null) || CHECK_IN_SCALES.some((scale) => answers[scale] !== saved?.[scale]),
    ready: mood && energy && rest && noteFits ? { mood, energy, rest, note } : null,
  };
}

export interface CheckInWeek {
  monday: Day;
  days: { day: Day; checkIn: CheckIn | undefined }[];
  answered: number;
  /** Of the answered days alone; null when there are none. */
  averages: Answers | null;
}

/** This week, then the `count` whole weeks before it, newest first. */
export function checkInWeeks(checkInOn: (day: Day) => CheckIn | undefined, today: Day, count: number): CheckInWeek[] {
  return Array.from({ length: count + 1 }, (_, weeksAgo) => {
    const monday = shiftDay(mondayOf(today), -7 * weeksAgo);
    const days = listDays({ from: monday, to: shiftDay(monday, 6) }).map((day) => ({ day, checkIn: checkInOn(day) }));
    const given = days.flatMap(({ checkIn }) => checkIn ?? []);
    const mean = (scale: CheckInScale) => given.reduce((sum, checkIn) => sum + checkIn[scale], 0) / given.length;
    const averages = given.length ? { mood: mean('mood'), energy: mean('energy'), rest: mean('rest') } : null;
    return { monday, days, answered: given.length, averages };
  });
}
