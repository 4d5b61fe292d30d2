import { listDays, shiftDay, type Day, type DayRange } from './days';
import type { DayMeal } from './meals';
import { AISLES, type Aisle, type GroceryCheck, type Ingredient, type Recipe } from './records';
import { dictionaryKey, plainSpelling, tidySpaces } from './spelling';
import { mealsOn, recipeIn, type Tables } from './tables';
import { measuredQty, unitKey } from './units';

export const SHOPPING_SPANS = [3, 7] as const;
export type ShoppingSpan = (typeof SHOPPING_SPANS)[number];

/** A tick that still counts was made at most this many days ago. */
const TICK_AGE_DAYS = Math.max(...SHOPPING_SPANS) - 1;

export interface Need {
  meal: DayMeal;
  qty: number | null;
}

export interface GroceryLine {
  /** Its name and unit, whatever their spelling. */
  key: string;
  name: string;
  /** Null is "al gusto". */
  qty: number | null;
  unit: string;
  aisle: Aisle;
  /** The meals in the range that need it, in time order. */
  needs: Need[];
  /** What the days just before the range took from the amount that was ticked then. */
  earlierNeeds: Need[];
}

export interface AisleLines {
  aisle: Aisle;
  lines: GroceryLine[];
}

/** From today, up to the plan's last day. Null once the plan is over. */
export function shoppingRange(today: Day, span: ShoppingSpan, planEnd: Day): DayRange | null {
  if (planEnd < today) return null;
  const last = shiftDay(today, span - 1);
  return { from: today, to: last < planEnd ? last : planEnd };
}

type Item = Ingredient & { key: string };

function toItem(ingredient: Ingredient): Item {
  const qty = measuredQty(ingredient);
  const unit = qty === null ? '' : ingredient.unit;
  const key = `${plainSpelling(ingredient.name)}|${qty === null ? '' : unitKey(unit)}`;
  return { key, name: tidySpaces(ingredient.name), qty, unit, aisle: ingredient.aisle };
}

const nameInKey = (key: string) => key.slice(0, key.lastIndexOf('|'));

// A recipe never changes, and a plan repeats each one many times.
const itemsByRecipe = new WeakMap<Recipe, Item[]>();

function itemsOf(recipe: Recipe | undefined): Item[] {
  if (!recipe) return [];
  const items = itemsByRecipe.get(recipe) ?? recipe.ingredients.map(toItem);
  itemsByRecipe.set(recipe, items);
  return items;
}

type PlanTables = Pick<Tables, 'meals' | 'mealStates' | 'recipes'>;

function itemsNeeded(tables: PlanTables, range: DayRange) {
  return listDays(range)
    .flatMap((day) => mealsOn(tables, day))
    .flatMap((meal) => itemsOf(recipeIn(tables, meal.chosen.recipeId)).map((item) => ({ meal, item })));
}

/** 0.1 + 0.2 is 0.3. */
const exact = (qty: number) => Math.round(qty * 1e6) / 1e6;

const sumOf = (needs: readonly Need[]) => exact(needs.reduce((sum, { qty }) => sum + (qty ?? 0), 0));

function addNeed(needs: Need[], meal: DayMeal, qty: number | null) {
  const last = needs.at(-1);
  if (last?.meal !== meal) needs.push({ meal, qty });
  else if (last.qty && qty) last.qty += qty;
}

function inDictionaryOrder(lines: GroceryLine[]): GroceryLine[] {
  return lines
    .map((line) => ({ line, place: `${dictionaryKey(nameInKey(line.key))}\0${line.key}` }))
    .sort((a, b) => (a.place < b.place ? -1 : 1))
    .map(({ line }) => line);
}

/** What the chosen options of the range need, summed by name and unit. Aisles with nothing to buy are left out. */
export function groceriesByAisle(tables: PlanTables, range: DayRange): AisleLines[] {
  const byKey = new Map<string, GroceryLine>();
  for (const { meal, item } of itemsNeeded(tables, range)) {
    const line = byKey.get(item.key) ?? { ...item, needs: [], earlierNeeds: [] };
    line.unit ||= item.unit;
    addNeed(line.needs, meal, item.qty);
    byKey.set(item.key, line);
  }
  const before = { from: shiftDay(range.from, -TICK_AGE_DAYS), to: shiftDay(range.from, -1) };
  for (const { meal, item } of itemsNeeded(tables, before)) {
    byKey.get(item.key)?.earlierNeeds.push({ meal, qty: item.qty });
  }
  const summed = [...byKey.values()].map((line) => ({ ...line, qty: line.qty && sumOf(line.needs) }));
  const lines = inDictionaryOrder(summed);
  return AISLES.map((aisle) => ({ aisle, lines: lines.filter((line) => line.aisle === aisle) })).filter(
    (group) => group.lines.length > 0,
  );
}

const stillCounts = (check: GroceryCheck, today: Day) => check.haveAtHome && today <= check.rangeEnd;

/** Less than this is left by rounding, not by a meal. */
const CRUMB = 1e-4;

export interface Stock {
  ticked: boolean;
  /** How much of an unticked line is already at home. */
  partAtHome: number | null;
}

/** A tick covers the amount that the line had then, less what the days since have used. */
export function stockOf(line: GroceryLine, check: GroceryCheck | undefined, today: Day): Stock {
  if (!check || !stillCounts(check, today)) return { ticked: false, partAtHome: null };
  if (line.qty === null || check.qty === null) return { ticked: true, partAtHome: null };
  const left = exact(check.qty - sumOf(line.earlierNeeds.filter(({ meal }) => meal.date >= check.rangeStart)));
  if (line.qty <= left + CRUMB) return { ticked: true, partAtHome: null };
  return { ticked: false, partAtHome: left > CRUMB ? left : null };
}

/** The plain spellings of the ingredients that are ticked, in whatever unit. */
export function namesAtHome(checks: Iterable<GroceryCheck>, today: Day): Set<string> {
  return new Set([...checks].filter((check) => stillCounts(check, today)).map(({ itemKey }) => nameInKey(itemKey)));
}
