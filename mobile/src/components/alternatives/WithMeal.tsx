import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import type { DayMeal } from '@miplan/domain/meals';
import { MissingMeal } from '@/components/meal/MealPage';
import { useDayMeals } from '@/hooks/useDayMeals';

/** Draws `page` for the meal that the route names. */
export function WithMeal({ page: Page }: { page: ComponentType<{ meal: DayMeal }> }) {
  const { day, id } = useLocalSearchParams<{ day: string; id: string }>();
  const meal = useDayMeals(day).find((candidate) => candidate.id === id);
  return meal ? <Page meal={meal} /> : <MissingMeal />;
}
