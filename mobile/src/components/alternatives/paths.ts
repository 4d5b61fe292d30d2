import { router } from 'expo-router';
import type { DayMeal } from '@miplan/domain/meals';
import type { MealOption } from '@miplan/domain/records';

export const optionsPath = ({ date, id }: DayMeal) => `/alternativas/${date}/${id}` as const;

export const optionSlug = ({ alternativeId }: MealOption) => alternativeId ?? 'original';

export const openOptions = (meal: DayMeal) => router.navigate(optionsPath(meal));

export const openComparison = (meal: DayMeal, option: MealOption) =>
  router.navigate(`${optionsPath(meal)}/${optionSlug(option)}`);

/** Closes the comparison and the list beneath it. */
export function closeComparison() {
  if (router.canDismiss()) router.dismiss(2);
  else router.replace('/');
}
