import { mondayOf, type Day } from './days';
import { isEaten, type MealStatus } from './meals';

/** The share of a day's meals that were eaten, in whole percent; null for a day with no meals. */
export function dayAdherence(meals: readonly { status: MealStatus }[]): number | null {
  if (meals.length === 0) return null;
  return Math.round((100 * meals.filter((meal) => isEaten(meal.status)).length) / meals.length);
}

interface WeekAdherence {
  weekStart: Day;
  adherence: number | null;
}

/** Each week that `days` touch, from Monday, with the average of its days before `today`. */
export function weeklyAdherence(days: readonly { date: Day; adherence: number | null }[], today: Day): WeekAdherence[] {
  const weeks = new Map<Day, number[]>();
  for (const { date, adherence } of days) {
    const weekStart = mondayOf(date);
    const figures = weeks.get(weekStart) ?? [];
    if (date < today && adherence !== null) figures.push(adherence);
    weeks.set(weekStart, figures);
  }
  return [...weeks].map(([weekStart, figures]) => ({
    weekStart,
    adherence: figures.length ? Math.round(figures.reduce((sum, figure) => sum + figure) / figures.length) : null,
  }));
}
