import type { DayMeal } from '@miplan/domain/meals';

export function WithdrawnNotice(_props: { meal: DayMeal }) {
  return null;
}
