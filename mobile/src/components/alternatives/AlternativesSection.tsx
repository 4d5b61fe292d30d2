import type { DayMeal } from '@miplan/domain/meals';

export function AlternativesSection(_props: { meal: DayMeal }) {
  return null;
}
