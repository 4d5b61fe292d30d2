import { shiftDay, type Day } from '../domain/src/days';
import type { Patient } from './clinic';

/** Stores one water entry for each amount, at the very start of `day`, so that the app's own entries come later. */
export async function drinkOn(patient: Patient, day: Day, ...amounts: number[]) {
  for (const ml of amounts) await patient.write('POST', '/water', { ml, at: `${day}T00:00:00+14:00` });
}

/** Three days that met a goal of 2,000 ml, and 1,750 ml today. */
export async function drinkAlmostFourDays(patient: Patient, today: Day) {
  for (const daysAgo of [3, 2, 1]) await drinkOn(patient, shiftDay(today, -daysAgo), 2000);
  await drinkOn(patient, today, 1750);
}
