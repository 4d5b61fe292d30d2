import { useDeferredValue } from 'react';
import type { Day } from '@miplan/domain/days';
import { listOptions, originalOption, type DayMeal } from '@miplan/domain/meals';
import type { MealOption } from '@miplan/domain/records';
import { lastEatenByRecipe } from '@miplan/domain/swapping';
import { titlesIn } from '@miplan/domain/tables';
import { choiceIntent } from '@/services/mealLogging';
import { submit } from '@/services/submit';
import { savedOrTold } from './actions';
import { useTable } from './useRecords';

export function useMealOptions({ prescribed }: DayMeal): MealOption[] {
  const recipes = useTable('recipes');
  return listOptions(prescribed, titlesIn({ recipes }));
}

export function useOriginalOption({ prescribed }: DayMeal): MealOption {
  const recipes = useTable('recipes');
  return originalOption(prescribed, titlesIn({ recipes }));
}

/** It reads the whole history, so it follows a change only once that change is on screen. */
export function useLastEaten(meal: DayMeal): ReadonlyMap<string, Day> {
  return lastEatenByRecipe(useDeferredValue(useTable('mealStates')), useMealOptions(meal), meal.id);
}

/** Choosing the original, which the meal has already returned to, clears the notice on every phone. */
export const dismissWithdrawal = (meal: DayMeal) => savedOrTold(submit(choiceIntent(meal, meal.chosen)));
