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

export const useRecipeById = (id: string) => useRow('recipes', WHOLE, id);
