import type { Day } from '@miplan/domain/days';
import { resolveMeals, type DayMeal } from '@miplan/domain/meals';
import { titlesIn, WHOLE } from '@miplan/domain/tables';
import { useBucket, useRow, useTable } from './useRecords';

export function useDayMeals(day: Day): DayMeal[] {
  const meals = useBucket('meals', day);
  const states = useBucket('mealStates', day);
  const recipes = useTable('recipes');
  return resolveMeals(meals?.values() ?? [], (id) => states?.get(id), titlesIn({ recipes }));
}

/** One meal, which stays the same object while the day's other meals change. */
export function useMeal(day: Day, id: string): DayMeal | undefined {
  const meal = useRow('meals', day, id);
  const state = useRow('mealStates', day, id);
  const recipes = useTable('recipes');
  return meal && resolveMeals([meal], () => state, titlesIn({ recipes }))[0];
}

export const useRecipeById = (id: string) => useRow('recipes', WHOLE, id);
