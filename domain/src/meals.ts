import type { Day } from './days';
import { SLOTS, type MealLog, type MealOption, type MealState, type PrescribedMeal } from './records';

export type MealStatus = MealLog['status'] | 'pending';

/** Gives a recipe's title by its id. */
export type TitleOf = (recipeId: string) => string;

/** A prescribed meal with what the patient did about it: all that a card, a list or a report needs. */
export interface DayMeal {
  id: string;
  date: Day;
  prescribed: PrescribedMeal;
  /** What counts for the card, the kcal and the groceries. */
  chosen: MealOption;
  log: MealLog | null;
  status: MealStatus;
  /** The title of the chosen alternative, when a revision took it away before it was eaten. */
  withdrawnTitle: string | null;
}

export const isEaten = (status: MealStatus | undefined): boolean => status === 'done' || status === 'photo';

function statusOf(log: Pick<MealLog, 'status' | 'photoPath'> | null): MealStatus {
  if (!log) return 'pending';
  if (log.status === 'skipped') return 'skipped';
  return log.photoPath ? 'photo' : 'done';
}

type OptionSource = Pick<PrescribedMeal, 'recipeId' | 'portionText' | 'kcal' | 'alternatives' | 'planVersion'>;

export function originalOption(meal: OptionSource, titleOf: TitleOf): MealOption {
  const { recipeId, portionText, kcal, planVersion } = meal;
  const title = titleOf(recipeId);
  return { alternativeId: null, recipeId, portionText, kcal, title, plannedTitle: title, planVersion };
}

/** The original for null; undefined when the meal has no such alternative. */
export function findOption(meal: OptionSource, alternativeId: string | null, titleOf: TitleOf): MealOption | undefined {
  const original = originalOption(meal, titleOf);
  if (alternativeId === null) return original;
  const alternative = meal.alternatives.find(({ id }) => id === alternativeId);
  if (!alternative) return undefined;
  const { recipeId, portionText, kcal } = alternative;
  return { ...original, alternativeId, recipeId, portionText, kcal, title: titleOf(recipeId) };
}

/** The original first, then the alternatives in the professional's order. */
export function listOptions(meal: OptionSource, titleOf: TitleOf): MealOption[] {
  return [null, ...meal.alternatives.map(({ id }) => id)].flatMap((id) => findOption(meal, id, titleOf) ?? []);
}

export function optionOf(source: MealOption): MealOption {
  const { alternativeId, recipeId, portionText, kcal, title, plannedTitle, planVersion } = source;
  return { alternativeId, recipeId, portionText, kcal, title, plannedTitle, planVersion };
}

export function resolveMeal(meal: PrescribedMeal, state: MealState | undefined, titleOf: TitleOf): DayMeal {
  const log = state?.log ?? null;
  const base = { id: meal.id, date: meal.date, prescribed: meal, log, status: statusOf(log) };
  if (log && isEaten(log.status)) return { ...base, chosen: optionOf(log), withdrawnTitle: null };
  const chosen = findOption(meal, state?.choice?.alternativeId ?? null, titleOf);
  if (chosen) return { ...base, chosen, withdrawnTitle: null };
  return { ...base, chosen: originalOption(meal, titleOf), withdrawnTitle: state?.choice?.title ?? null };
}

type Timed = Pick<PrescribedMeal, 'date' | 'time' | 'slot'>;

export function byMealTime(a: Timed, b: Timed): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  if (a.time !== b.time) return a.time < b.time ? -1 : 1;
  return SLOTS.indexOf(a.slot) - SLOTS.indexOf(b.slot);
}

/** The meals in time order. One that a revision removed stays for as long as it has a log. */
export function resolveMeals(
  meals: Iterable<PrescribedMeal>,
  stateOf: (mealId: string) => MealState | undefined,
  titleOf: TitleOf,
): DayMeal[] {
  return [...meals]
    .filter((meal) => !meal.removed || stateOf(meal.id)?.log)
    .sort(byMealTime)
    .map((meal) => resolveMeal(meal, stateOf(meal.id), titleOf));
}

export const totalKcal = (meals: readonly DayMeal[]): number => meals.reduce((sum, meal) => sum + meal.chosen.kcal, 0);
