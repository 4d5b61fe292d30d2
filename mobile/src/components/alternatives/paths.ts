import { router } from 'expo-router';
import type { DayMeal } from '@miplan/domain/meals';
import type { MealOption } from '@miplan/domain/records';

type MealPlace = Pick<DayMeal, 'date' | 'id'>;

export const optionsPath = ({ date, id }: MealPlace) => `/alternativas/${date}/${id}` as const;

export const optionSlug = ({ alternativeId }: MealOption) => alternativeId ?? 'original';

export const openOptions = (meal: MealPlace) => router.navigate(optionsPath(meal));

export const openComparison = (meal: MealPlace, option: MealOption) =>
  router.navigate(`${optionsPath(meal)}/${optionSlug(option)}`);

/** Closes the comparison and the list beneath it. */
export function closeComparison() {
  if (router.canDismiss()) router.dismiss(2);
  else router.replace('/');
}
