import type { DayMeal, MealStatus } from '@miplan/domain/meals';
import type { MealOption } from '@miplan/domain/records';
import type { Intent } from './submit';

interface LogChange {
  /** `pending` clears the log. */
  status: MealStatus;
  /** What was eaten, when it is not the option on the card. */
  option?: MealOption;
  /** Left out, the photo or note is kept; null removes it. */
  photoPath?: string | null;
  note?: string | null;
}

export function logIntent(meal: DayMeal, { option = meal.chosen, ...change }: LogChange): Intent {
  const { alternativeId, planVersion } = option;
  const body = { plannedMealId: meal.id, planVersion, alternativeId, ...change };
  return { kind: 'mealLog', date: meal.date, option, body };
}

/** Puts the meal's log, photo, note and option back as they are in `meal`. */
export function restoreLogIntent(meal: DayMeal): Intent {
  return logIntent(meal, { status: meal.status, photoPath: meal.log?.photoPath ?? null, note: meal.log?.note ?? null });
}

export function choiceIntent(meal: DayMeal, { alternativeId, title }: MealOption): Intent {
  return { kind: 'choice', date: meal.date, title, body: { plannedMealId: meal.id, alternativeId } };
}
