import type { Recipe } from './records';
import { plainSpelling, tidySpaces } from './spelling';

type Dish = Pick<Recipe, 'title' | 'ingredients'>;

/** An ingredient by name alone, whatever its amounts. */
interface Food {
  plain: string;
  name: string;
}

/** Each of the dish's ingredients once, in its order. */
export function foodsOf(dish: Dish | undefined): Food[] {
  const foods = new Map<string, Food>();
  for (const { name } of dish?.ingredients ?? []) {
    const plain = plainSpelling(name);
    if (!foods.has(plain)) foods.set(plain, { plain, name: tidySpaces(name) });
  }
  return [...foods.values()];
}

export const FOOD_CHANGES = ['adds', 'drops', 'shares'] as const;

/** What eating `dish` in place of `other` does to the ingredients. */
export function compareFoods(
  dish: Dish | undefined,
  other: Dish | undefined,
): Record<(typeof FOOD_CHANGES)[number], Food[]> {
  const [own, others] = [foodsOf(dish), foodsOf(other)];
  const isIn = (foods: Food[], food: Food) => foods.some(({ plain }) => plain === food.plain);
  return {
    adds: own.filter((food) => !isIn(others, food)),
    drops: others.filter((food) => !isIn(own, food)),
    shares: own.filter((food) => isIn(others, food)),
  };
}

// Not every keyboard has an ñ.
const searchable = (text: string) => plainSpelling(text).replaceAll('ñ', 'n');

/** Null unless each word is in the title or an ingredient; then the ingredients that the title does not explain. */
export function searchDish(dish: Dish | undefined, query: string): Food[] | null {
  const title = searchable(dish?.title ?? '');
  const words = searchable(query)
    .split(/[ ,]+/)
    .filter((word) => !title.includes(word));
  if (words.length === 0) return [];
  const foods = foodsOf(dish);
  const found = words.map((word) => foods.filter(({ name }) => searchable(name).includes(word)));
  return found.every((matches) => matches.length > 0) ? [...new Set(found.flat())] : null;
}
