import type { DayMeal } from '@miplan/domain/meals';

export function AlternativesChip(_props: { meal: DayMeal }) {
  return null;
}
