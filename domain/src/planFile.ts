import * as z from 'zod/mini';
import { daysFrom } from './days';
import { dayField, filledTextField, textField, wholeField } from './fields';
import { LIMITS } from './limits';
import { AISLES, SLOTS } from './records';
import { STANDARD_WATER_GOAL_ML } from './water';

export interface Fault {
  /** Such as `meals[12].recipe`; empty for the whole. */
  place: string;
  message: string;
}

export function faultsOf(issues: readonly { path: PropertyKey[]; message: string }[]): Fault[] {
  return issues.map(({ path, message }) => ({ place: z.core.toDotPath(path), message }));
}

/** Stops reading one past `max`, so that a huge list is refused as quickly as a long one. */
const listField = <Item extends z.ZodMiniType>(item: Item, max: number) =>
  z.pipe(
    z.transform((list: unknown) => (Array.isArray(list) ? list.slice(0, max + 1) : list)),
    z.array(item).check(z.maxLength(max, `must have at most ${max} items`)),
  );

/** Ends a list once it has more faults than a refusal names: a million of them would stall the server. */
const untilTooFaulty = (item: z.ZodMiniType) =>
  z.transform((list: unknown) => {
    if (!Array.isArray(list)) return list;
    let count = 0;
    const last = list.findIndex((entry) => (count += item.safeParse(entry).error?.issues.length ?? 0) > LIMITS.faults);
    return last < 0 ? list : list.slice(0, last + 1);
  });

const MAX_MEALS = LIMITS.planDays * SLOTS.length;
const MAX_RECIPES = 5000;
const MAX_EXERCISES = 100;

const label = filledTextField(200);
const slot = z.enum(SLOTS, `must be one of ${SLOTS.join(', ')}`);
const mediaUrl = z.nullish(z.string().check(z.maxLength(500)));

const ingredient = z.object({
  name: label,
  qty: z._default(z.nullable(z.number().check(z.gte(0), z.lte(1_000_000))), null),
  unit: z._default(textField(40), ''),
  aisle: z.enum(AISLES, `must be one of ${AISLES.join(', ')}`),
});

const recipe = z.object({
  key: label,
  title: label,
  photoUrl: mediaUrl,
  steps: listField(filledTextField(4000), 100),
  ingredients: listField(ingredient, LIMITS.ingredientsPerRecipe),
});

const serving = z.object({ recipe: label, portionText: label, kcal: wholeField(0, 10_000) });

const meal = z.extend(serving, {
  date: dayField,
  slot,
  time: z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time, as HH:mm')),
  alternatives: z._default(listField(serving, LIMITS.alternativesPerMeal), []),
});

export const planFile = z.object({
  startDate: dayField,
  endDate: dayField,
  waterGoalMl: z._default(wholeField(1, LIMITS.waterDayMl), STANDARD_WATER_GOAL_ML),
  recipes: z.pipe(untilTooFaulty(recipe), listField(recipe, MAX_RECIPES)),
  meals: listField(meal, MAX_MEALS),
});
export type PlanFile = z.infer<typeof planFile>;

const exercise = z.object({
  name: label,
  videoUrl: mediaUrl,
  sets: wholeField(1, 100),
  reps: wholeField(1, 1000),
  restSec: wholeField(0, 3600),
});

export const routineFile = z.object({ title: label, exercises: listField(exercise, MAX_EXERCISES) });
type RoutineFile = z.infer<typeof routineFile>;

// The outlines read whatever is sound in a broken file, so that one refusal can name faults of every kind.
const ifSound = <Schema extends z.ZodMiniType>(schema: Schema) => z.catch(z.optional(schema), undefined);
const soundItems = <Shape extends z.core.$ZodShape>(shape: Shape, max: number) =>
  ifSound(listField(ifSound(z.object(shape)), max));

const planOutline = ifSound(
  z.object({
    startDate: ifSound(dayField),
    endDate: ifSound(dayField),
    recipes: soundItems({ key: ifSound(label), photoUrl: ifSound(mediaUrl) }, MAX_RECIPES),
    meals: soundItems(
      {
        date: ifSound(dayField),
        slot: ifSound(slot),
        recipe: ifSound(label),
        alternatives: soundItems({ recipe: ifSound(label) }, LIMITS.alternativesPerMeal),
      },
      MAX_MEALS,
    ),
  }),
);

const routineOutline = ifSound(z.object({ exercises: soundItems({ videoUrl: ifSound(mediaUrl) }, MAX_EXERCISES) }));

type IsOwnMedia = (url: string) => boolean;

function* mediaFaults(place: string, url: string | null | undefined, isOwnMedia: IsOwnMedia): Generator<Fault> {
  if (url && !isOwnMedia(url)) yield { place, message: 'must be a url that POST /pro/media gave you' };
}

function* planFaults(input: unknown, isOwnMedia: IsOwnMedia): Generator<Fault> {
  const { startDate, endDate, recipes, meals } = planOutline.parse(input) ?? {};
  if (startDate && endDate && endDate < startDate) yield { place: 'endDate', message: 'is before startDate' };
  if (startDate && endDate && daysFrom(startDate, endDate) >= LIMITS.planDays) {
    yield { place: 'endDate', message: `makes the plan longer than ${LIMITS.planDays} days` };
  }

  const keys = new Set<string>();
  for (const [index, entry] of (recipes ?? []).entries()) {
    const { key, photoUrl } = entry ?? {};
    if (key && keys.has(key)) yield { place: `recipes[${index}].key`, message: `repeats "${key}"` };
    if (key) keys.add(key);
    yield* mediaFaults(`recipes[${index}].photoUrl`, photoUrl, isOwnMedia);
  }

  function* recipeFaults(place: string, key: string | undefined): Generator<Fault> {
    if (recipes && key && !keys.has(key)) yield { place: `${place}.recipe`, message: `no recipe has the key "${key}"` };
  }

  const taken = new Set<string>();
  for (const [index, entry] of (meals ?? []).entries()) {
    const place = `meals[${index}]`;
    if (entry?.date && startDate && endDate && (entry.date < startDate || entry.date > endDate)) {
      yield { place: `${place}.date`, message: `is outside ${startDate} to ${endDate}` };
    }
    if (entry?.date && entry.slot) {
      const name = `the ${entry.slot} of ${entry.date}`;
      if (taken.has(name)) yield { place: `${place}.slot`, message: `repeats ${name}` };
      taken.add(name);
    }
    yield* recipeFaults(place, entry?.recipe);
    for (const [position, alternative] of (entry?.alternatives ?? []).entries()) {
      yield* recipeFaults(`${place}.alternatives[${position}]`, alternative?.recipe);
    }
  }
}

/** The file's content, or else every fault in it. */
type Reading<Content> = { content: Content } | { faults: Fault[] };

function read<Content>(schema: z.ZodMiniType<Content>, input: unknown, crossFaults: Fault[]): Reading<Content> {
  const { success, data, error } = schema.safeParse(input);
  if (success && crossFaults.length === 0) return { content: data };
  return { faults: [...faultsOf(error?.issues ?? []), ...crossFaults] };
}

export const readPlanFile = (input: unknown, isOwnMedia: IsOwnMedia): Reading<PlanFile> =>
  read(planFile, input, [...planFaults(input, isOwnMedia)]);

export function readRoutineFile(input: unknown, isOwnMedia: IsOwnMedia): Reading<RoutineFile> {
  const exercises = routineOutline.parse(input)?.exercises ?? [];
  const faults = exercises.flatMap((entry, index) => [
    ...mediaFaults(`exercises[${index}].videoUrl`, entry?.videoUrl, isOwnMedia),
  ]);
  return read(routineFile, input, faults);
}
