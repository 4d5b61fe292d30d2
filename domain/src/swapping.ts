import type { Day } from './days';
import {
  byMealTime,
  findOption,
  isEaten,
  originalOption,
  resolveMeal,
  totalKcal,
  type DayMeal,
  type TitleOf,
} from './meals';
import type { MealOption } from './records';
import { titlesIn, type Tables } from './tables';

/** A longer list of options gets a search field. */
export const OPTIONS_WITHOUT_SEARCH = 6;

/** One meal, as it was before, and the option that it changes to. */
export interface Swap {
  meal: DayMeal;
  option: MealOption;
}

/** The original that was eaten is not the original that a revision has put in its place. */
export function isChosen({ chosen }: DayMeal, option: MealOption): boolean {
  return (['alternativeId', 'recipeId', 'portionText', 'kcal'] as const).every((part) => chosen[part] === option[part]);
}

export function dayKcalWith(dayMeals: readonly DayMeal[], { meal, option }: Swap): number {
  return totalKcal(dayMeals) - meal.chosen.kcal + option.kcal;
}

/** The option that repeats `swap` on another meal with the same original. */
function repeatedOption({ meal, option }: Swap, other: DayMeal, titleOf: TitleOf): MealOption | undefined {
  const { prescribed, chosen } = other;
  if (option.alternativeId === null) {
    const hasSameSwap = chosen.alternativeId && chosen.recipeId === meal.chosen.recipeId;
    return hasSameSwap ? originalOption(prescribed, titleOf) : undefined;
  }
  const sameRecipe = prescribed.alternatives.filter(({ recipeId }) => recipeId === option.recipeId);
  const match = sameRecipe.find(({ portionText }) => portionText === option.portionText) ?? sameRecipe[0];
  return match && match.id !== chosen.alternativeId ? findOption(prescribed, match.id, titleOf) : undefined;
}

/**
 * The same swap on the coming unlogged meals that have the same original, each with its own portion, in time order.
 * A return to the original is repeated on those that were swapped for the dish now left.
 */
export function repeatsOf(tables: Pick<Tables, 'meals' | 'mealStates' | 'recipes'>, swap: Swap, today: Day): Swap[] {
  const titleOf = titlesIn(tables);
  const { prescribed } = swap.meal;
  return [...tables.meals]
    .flatMap(([day, meals]) => (day < today ? [] : [...meals.values()]))
    .filter((other) => other.recipeId === prescribed.recipeId && other.id !== prescribed.id && !other.removed)
    .filter((other) => other.date > today || prescribed.date !== today || byMealTime(other, prescribed) > 0)
    .sort(byMealTime)
    .map((other) => resolveMeal(other, tables.mealStates.get(other.date)?.get(other.id), titleOf))
    .flatMap((meal) => {
      const option = meal.log ? undefined : repeatedOption(swap, meal, titleOf);
      return option ? [{ meal, option }] : [];
    });
}

/**
 * The last day on which each recipe was eaten at another meal. A title names a dish across edits of its recipe, unless
 * two of the options' recipes share it.
 */
export function lastEatenByRecipe(
  mealStates: Tables['mealStates'],
  options: readonly MealOption[],
  exceptMealId: string,
): Map<string, Day> {
  const hasOwnTitle = ({ title, recipeId }: MealOption) =>
    options.every((other) => other.title !== title || other.recipeId === recipeId);
  const recipeTitled = new Map(options.filter(hasOwnTitle).map(({ title, recipeId }) => [title, recipeId]));
  const last = new Map<string, Day>();
  for (const states of mealStates.values()) {
    for (const { mealId, date, log } of states.values()) {
      if (!log || !isEaten(log.status) || mealId === exceptMealId) continue;
      const recipeId = recipeTitled.get(log.title) ?? log.recipeId;
      if (date > (last.get(recipeId) ?? '')) last.set(recipeId, date);
    }
  }
  return last;
}
