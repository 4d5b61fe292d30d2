import { dayOf } from './days';
import type { CheckIn } from './records';
import { replaceWhole, type Arrival } from './stamps';
import type { CheckInWrite } from './writes';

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
