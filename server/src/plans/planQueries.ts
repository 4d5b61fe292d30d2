import type { TitleOf } from '@miplan/domain/meals';
import type { PrescribedMeal, Recipe } from '@miplan/domain/records';
import { and, sql } from 'drizzle-orm';
import { meals, mealStates, plans, recipes } from '../db/careTables';
import { prepared, type Db } from '../db/database';
import { inRange, ownedBy, recordReader } from '../db/records';

export const readPlan = recordReader(plans);

export const readMeals = recordReader(meals, inRange(meals.date));

export const readMealStates = recordReader(mealStates, inRange(mealStates.date));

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

export const readRecipes = recordReader(recipes, sql`${recipes.id} = any(${sql.placeholder('ids')}::uuid[])`);

type Servings = Pick<PrescribedMeal, 'recipeId' | 'alternatives'>;

export const recipeIdsOf = (contents: Servings[]): string[] =>
  contents.flatMap((content) => [content, ...content.alternatives]).map(({ recipeId }) => recipeId);

/** Every option's recipe, once. */
export function recipesOf(db: Db, careLinkId: string, contents: Servings[], moreIds: string[] = []): Promise<Recipe[]> {
  return readRecipes(db, careLinkId, { ids: [...new Set([...recipeIdsOf(contents), ...moreIds])] });
}

export function titlesOf(found: Recipe[]): TitleOf {
  const titles = new Map(found.map(({ id, title }) => [id, title]));
  return (id) => titles.get(id) ?? '';
}
