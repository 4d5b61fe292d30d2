import { resolveMeals, type DayMeal, type TitleOf } from '@miplan/domain/meals';
import type { PrescribedMeal } from '@miplan/domain/records';
import { and, sql } from 'drizzle-orm';
import { meals, mealStates, plans, recipes } from '../db/careTables';
import { prepared, type Db } from '../db/database';
import { inRange, ownedBy, readTogether, recordReader } from '../db/records';

export const readPlan = recordReader(plans);

export const readPlanRange = readTogether({
  plans: readPlan,
  prescribed: recordReader(meals, inRange(meals.date)),
  states: recordReader(mealStates, inRange(mealStates.date)),
});

export function dayMealsOf(
  { prescribed, states }: Awaited<ReturnType<typeof readPlanRange>>,
  titleOf: TitleOf,
): DayMeal[] {
  const stateById = new Map(states.map((state) => [state.mealId, state]));
  return resolveMeals(prescribed, (mealId) => stateById.get(mealId), titleOf);
}

/** One of these rises whenever a range's meals, choices or logs change. */
export const readPlanRevs = prepared((db) =>
  db
    .select({
      plan: plans.rev,
      // Adding 0 keeps the planner from walking the whole history by rev.
      states: sql`(${db
        .select({ rev: sql`max(${mealStates.rev} + 0)` })
        .from(mealStates)
        .where(and(ownedBy(mealStates), inRange(mealStates.date)))})`,
    })
    .from(plans)
    .where(ownedBy(plans)),
);

const isListed = sql`${recipes.id} = any(${sql.placeholder('ids')}::uuid[])`;

export const readRecipes = recordReader(recipes, isListed);

const findTitles = prepared((db) =>
  db
    .select({ id: recipes.id, title: recipes.title })
    .from(recipes)
    .where(and(ownedBy(recipes), isListed)),
);

type Servings = Pick<PrescribedMeal, 'recipeId' | 'alternatives'>;

/** Every option's recipe, once. */
export function recipeIdsOf(contents: Servings[]): Set<string> {
  const ids = new Set<string>();
  for (const { recipeId, alternatives } of contents) {
    ids.add(recipeId);
    for (const alternative of alternatives) ids.add(alternative.recipeId);
  }
  return ids;
}

export async function readTitles(db: Db, careLinkId: string, contents: Servings[]): Promise<TitleOf> {
  const found = await findTitles(db).execute({ careLinkId, ids: [...recipeIdsOf(contents)] });
  const titles = new Map(found.map(({ id, title }) => [id, title]));
  return (id) => titles.get(id) ?? '';
}
