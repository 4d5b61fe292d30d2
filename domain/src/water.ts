import { dayOf, shiftDay, type Day } from './days';
import { LIMITS } from './limits';
import type { Plan, WaterEntry } from './records';
import type { WaterWrite } from './writes';

export const STANDARD_WATER_GOAL_ML = 2000;

export function waterEntryOf({ clientId, at, ml }: WaterWrite): WaterEntry {
  return { id: clientId, date: dayOf(at), at, ml, undone: false, rev: 0 };
}

export function drunkMl(entries: Iterable<WaterEntry>): number {
  return [...entries].reduce((sum, entry) => (entry.undone ? sum : sum + entry.ml), 0);
}

/** What an undo removes: the latest entry that still counts. */
export function lastDrink(entries: Iterable<WaterEntry>): WaterEntry | undefined {
  const counted = [...entries].filter((entry) => !entry.undone);
  return counted.sort((a, b) => Date.parse(a.at) - Date.parse(b.at)).at(-1);
}

export const fitsInWaterDay = (drunk: number, ml: number): boolean => drunk + ml <= LIMITS.waterDayMl;

export function waterGoalOn(plan: Pick<Plan, 'waterGoalSteps'> | undefined, day: Day): number {
  return plan?.waterGoalSteps.filter(({ from }) => from <= day).at(-1)?.ml ?? STANDARD_WATER_GOAL_ML;
}

/** Consecutive days that met their goal, back from yesterday, plus today once it is met. */
export function metGoalStreak(today: Day, isGoalMet: (day: Day) => boolean): number {
  let streak = isGoalMet(today) ? 1 : 0;
  for (let day = shiftDay(today, -1); isGoalMet(day); day = shiftDay(day, -1)) streak += 1;
  return streak;
}
