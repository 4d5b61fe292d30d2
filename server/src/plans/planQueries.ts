import type { TitleOf } from '@miplan/domain/meals';
import type { PrescribedMeal, Recipe } from '@miplan/domain/records';
import { sql } from 'drizzle-orm';
import { meals, mealStates, plans, recipes } from '../db/careTables';
import type { Db } from '../db/database';
import { inRange, recordReader } from '../db/records';

export const readPlan = recordReader(plans);

export const readMeals = recordReader(meals, inRange(meals.date));

export const readMealStates = recordReader(mealStates, inRange(mealStates.date));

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
