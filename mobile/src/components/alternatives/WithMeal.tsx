import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import type { DayMeal } from '@miplan/domain/meals';
import { MissingMeal } from '@/components/meal/MealPage';
import { useMeal } from '@/hooks/useDayMeals';

/** Draws `page` for the meal that the route names. */
export function WithMeal({ page: Page }: { page: ComponentType<{ meal: DayMeal }> }) {
  const { day, id } = useLocalSearchParams<{ day: string; id: string }>();
  const meal = useMeal(day, id);
  return meal ? <Page meal={meal} /> : <MissingMeal />;
}
