import type { CareLink } from '@miplan/domain/accounts';
import { listDays, type DayRange } from '@miplan/domain/days';
import type { DayMeal } from '@miplan/domain/meals';
import { alternativeRecord, logRecord, mealRecord, planRecord, recipeRecord } from '@miplan/domain/records';
import { waterGoalOn } from '@miplan/domain/water';
import * as z from 'zod/mini';
import type { Db } from '../db/database';
import { dayMealsOf, readPlanRange, readRecipes, recipeIdsOf } from './planQueries';

const id = z.string();

const plannedMeal = z.extend(z.omit(mealRecord, { removed: true }), {
  planId: id,
  chosenAlternativeId: z.nullable(id),
  alternatives: z.array(z.extend(alternativeRecord, { plannedMealId: id })),
  log: z.nullable(z.extend(logRecord, { id, plannedMealId: id, patientId: id })),
});

export const planReply = z.object({
  plan: z.nullable(z.extend(planRecord, { patientId: id })),
  meals: z.array(plannedMeal),
  recipes: z.array(recipeRecord),
  waterGoals: z.record(z.string(), z.number()),
});

// Field by field: spreading these objects took a tenth of the whole read.
function plannedMealOf(
  { prescribed, chosen, log }: DayMeal,
  planId: string,
  patientId: string,
): z.infer<typeof plannedMeal> {
  const { id: plannedMealId, date, slot, time, recipeId, portionText, kcal, planVersion, rev } = prescribed;
  const alternatives = prescribed.alternatives.map((other) => ({
    id: other.id,
    plannedMealId,
    recipeId: other.recipeId,
    portionText: other.portionText,
    kcal: other.kcal,
  }));
  return {
    id: plannedMealId,
    planId,
    date,
    slot,
    time,
    recipeId,
    portionText,
    kcal,
    planVersion,
    rev,
    alternatives,
    chosenAlternativeId: chosen.alternativeId,
    log: log && { id: log.clientId, plannedMealId, patientId, ...log },
  };
}

const NO_PLAN = JSON.stringify({ plan: null, meals: [], recipes: [], waterGoals: {} });

/** The reply as JSON. Recipes are most of it, and pass from the database as text. */
export async function planOfRange(db: Db, { id, patientId }: CareLink, range: DayRange): Promise<string> {
  const held = await readPlanRange(db, id, range);
  const [plan] = held.plans;
  if (!plan) return NO_PLAN;
  // Of a choice the reply gives only the id, so no title is needed.
  const meals = dayMealsOf(held, () => '');
  const ids = recipeIdsOf(meals.map((meal) => meal.prescribed));
  for (const { log } of meals) if (log) ids.add(log.recipeId);
  const recipes = await readRecipes.asText(db, id, { ids: [...ids] });
  const rest: Omit<z.infer<typeof planReply>, 'recipes'> = {
    plan: { ...plan, patientId },
    meals: meals.map((meal) => plannedMealOf(meal, plan.id, patientId)),
    waterGoals: Object.fromEntries(listDays(range).map((day) => [day, waterGoalOn(plan, day)])),
  };
  return `${JSON.stringify(rest).slice(0, -1)},"recipes":${recipes}}`;
}
