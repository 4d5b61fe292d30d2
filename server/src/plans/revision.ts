import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { shiftDay, type Day } from '@miplan/domain/days';
import type { UnchangedMeal } from '@miplan/domain/proReplies';
import { SLOTS, type Alternative, type Plan, type PrescribedMeal } from '@miplan/domain/records';

type Serving = Omit<Alternative, 'id'>;
type Place = Pick<PrescribedMeal, 'date' | 'slot'>;

interface WantedMeal extends Serving, Place {
  time: string;
  alternatives: Serving[];
}

/** The patient's meals from the new plan's first day onward. */
interface HeldMeals {
  meals: PrescribedMeal[];
  loggedIds: Set<string>;
  today: Day;
}

const placeOf = ({ date, slot }: Place) => `${date} ${SLOTS.indexOf(slot)}`;

const servingOf = ({ recipeId, portionText, kcal }: Serving) => `${recipeId} ${kcal} ${portionText}`;

const contentOf = (meal: WantedMeal) => [meal.time, servingOf(meal), meal.alternatives.map(servingOf)];

function withIds(wanted: Serving[], held: Alternative[]): Alternative[] {
  const unclaimed = [...held];
  return wanted.map((serving) => {
    const index = unclaimed.findIndex((alternative) => servingOf(alternative) === servingOf(serving));
    const [kept] = index < 0 ? [] : unclaimed.splice(index, 1);
    return kept ?? { id: randomUUID(), ...serving };
  });
}

/** What publishing does to the meals: those to save, the contents that they replace, and what it must leave alone. */
export function reviseMeals(wantedMeals: WantedMeal[], { meals, loggedIds, today }: HeldMeals, planVersion: number) {
  const wantedAt = new Map(wantedMeals.map((meal) => [placeOf(meal), meal]));
  const heldAt = new Map(meals.map((meal) => [placeOf(meal), meal]));
  const settledDays = new Set(meals.filter((meal) => !meal.removed && meal.date < today).map(({ date }) => date));
  const saved: PrescribedMeal[] = [];
  const replaced: PrescribedMeal[] = [];
  const unchanged: UnchangedMeal[] = [];

  for (const place of [...new Set([...wantedAt.keys(), ...heldAt.keys()])].sort()) {
    const wanted = wantedAt.get(place);
    const held = heldAt.get(place);
    const shown = held?.removed ? undefined : held;
    const meal = wanted ?? shown;
    if (!meal || (wanted && shown && isDeepStrictEqual(contentOf(wanted), contentOf(shown)))) continue;

    const { date, slot } = meal;
    if (settledDays.has(date)) {
      unchanged.push({ date, slot, reason: 'past' });
    } else if (wanted) {
      const alternatives = withIds(wanted.alternatives, shown?.alternatives ?? []);
      saved.push({ ...wanted, id: held?.id ?? randomUUID(), alternatives, planVersion, removed: false, rev: 0 });
      if (held) replaced.push(held);
    } else if (shown && loggedIds.has(shown.id)) {
      unchanged.push({ date, slot, reason: 'logged' });
    } else if (shown) {
      saved.push({ ...shown, removed: true });
    }
  }
  return { saved, replaced, unchanged };
}

type Terms = Pick<Plan, 'startDate' | 'endDate' | 'waterGoalMl'>;

export function spanning(...days: [Day, ...Day[]]): Pick<Plan, 'startDate' | 'endDate'> {
  return { startDate: days.reduce((a, b) => (a < b ? a : b)), endDate: days.reduce((a, b) => (a > b ? a : b)) };
}

/** Days that were already lived under a plan keep their goal, so that a revision never rewrites a streak. */
export function reviseWaterGoals(wanted: Terms, held: Plan | undefined, today: Day): Plan['waterGoalSteps'] {
  const firstOpenDay = held ? spanning(today, shiftDay(held.endDate, 1)).startDate : wanted.startDate;
  const from = spanning(wanted.startDate, firstOpenDay).endDate;
  const kept = held?.waterGoalSteps.filter((step) => step.from < from) ?? [];
  return kept.at(-1)?.ml === wanted.waterGoalMl ? kept : [...kept, { from, ml: wanted.waterGoalMl }];
}
