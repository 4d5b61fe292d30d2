import { COLLECTIONS, type Changes, type Collection, type RowOf } from './changes';
import type { Day } from './days';
import { resolveMeals, type DayMeal, type TitleOf } from './meals';

/** The bucket of every collection that has no dates, and the key of those that hold one record. */
export const WHOLE = '*';

export type Bucket<Name extends Collection> = ReadonlyMap<string, RowOf<Name>>;

/** A patient's records by collection, day and key. A change copies only its own day, whatever the history's size. */
export type Tables = { readonly [Name in Collection]: ReadonlyMap<string, Bucket<Name>> };

const PLACES: { [Name in Collection]: (row: RowOf<Name>) => [bucket: string, key: string] } = {
  plans: () => [WHOLE, WHOLE],
  recipes: (recipe) => [WHOLE, recipe.id],
  meals: (meal) => [meal.date, meal.id],
  mealStates: (state) => [state.date, state.mealId],
  checkIns: (checkIn) => [checkIn.date, WHOLE],
  water: (entry) => [entry.date, entry.id],
  groceryChecks: (check) => [WHOLE, check.itemKey],
  metricEntries: (entry) => [entry.date, entry.metric],
  metricSettings: (setting) => [WHOLE, setting.metric],
  routines: () => [WHOLE, WHOLE],
  reports: (report) => [WHOLE, report.id],
  threads: () => [WHOLE, WHOLE],
  messages: (message) => [WHOLE, message.clientId],
};

export const placeOf = <Name extends Collection>(name: Name, row: RowOf<Name>) => PLACES[name](row);

export const NO_TABLES = Object.fromEntries(COLLECTIONS.map((name) => [name, new Map()])) as unknown as Tables;

export function rowAt<Name extends Collection>(
  tables: Tables,
  name: Name,
  bucket: string = WHOLE,
  key: string = WHOLE,
): RowOf<Name> | undefined {
  return tables[name].get(bucket)?.get(key);
}

export function rowsAt<Name extends Collection>(tables: Tables, name: Name, bucket: string = WHOLE): RowOf<Name>[] {
  return [...(tables[name].get(bucket)?.values() ?? [])];
}

/** Maps made during one update, which no reader has seen yet and which can therefore be filled in place. */
type Scratch = Set<ReadonlyMap<string, unknown>>;

function writable<Value>(map: ReadonlyMap<string, Value> | undefined, scratch: Scratch): Map<string, Value> {
  const copy = map && scratch.has(map) ? (map as Map<string, Value>) : new Map(map);
  scratch.add(copy);
  return copy;
}

function withRows<Name extends Collection>(tables: Tables, name: Name, rows: RowOf<Name>[], scratch: Scratch): Tables {
  const table = writable<Bucket<Name>>(tables[name], scratch);
  for (const row of rows) {
    const [bucket, key] = placeOf(name, row);
    table.set(bucket, writable(table.get(bucket), scratch).set(key, row));
  }
  return { ...tables, [name]: table };
}

export function withChanges(tables: Tables, changes: Changes, scratch: Scratch = new Set()): Tables {
  return COLLECTIONS.reduce(
    (next, name) => (changes[name]?.length ? withRows(next, name, changes[name], scratch) : next),
    tables,
  );
}

/** The part of `changes` that is news: a slow, older read must never replace a newer one. */
export function newerThan(tables: Tables, changes: Changes): Changes {
  const news = <Name extends Collection>(name: Name, rows: RowOf<Name>[] = []) =>
    rows.filter((row) => row.rev > (rowAt(tables, name, ...placeOf(name, row))?.rev ?? -1));
  return Object.fromEntries(
    COLLECTIONS.map((name) => [name, news(name, changes[name])] as const).filter(([, rows]) => rows.length > 0),
  );
}

export const recipeIn = (tables: Pick<Tables, 'recipes'>, id: string) => tables.recipes.get(WHOLE)?.get(id);

export function titlesIn(tables: Pick<Tables, 'recipes'>): TitleOf {
  return (id) => recipeIn(tables, id)?.title ?? '';
}

export function mealsOn(tables: Pick<Tables, 'meals' | 'mealStates' | 'recipes'>, day: Day): DayMeal[] {
  const states = tables.mealStates.get(day);
  return resolveMeals(tables.meals.get(day)?.values() ?? [], (id) => states?.get(id), titlesIn(tables));
}
