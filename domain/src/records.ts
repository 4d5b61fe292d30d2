import * as z from 'zod/mini';

export const SLOTS = ['breakfast', 'lunch', 'snack', 'dinner'] as const;
export type Slot = (typeof SLOTS)[number];

export const AISLES = ['produce', 'dairy', 'meat_fish', 'bakery', 'pantry', 'frozen', 'drinks', 'other'] as const;
export type Aisle = (typeof AISLES)[number];

export const MEASURED_METRICS = ['weight', 'waist', 'hip'] as const;
export type MeasuredMetric = (typeof MEASURED_METRICS)[number];

export const METRICS = [...MEASURED_METRICS, 'adherence', 'water', 'mood'] as const;
export type Metric = (typeof METRICS)[number];

export const FREQUENCIES = ['daily', 'weekly', 'biweekly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const REPORT_TYPES = ['lab', 'scale', 'other'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export const LOG_STATUSES = ['done', 'photo', 'skipped'] as const;

const text = z.string();
const number = z.number();
const flag = z.boolean();
const optionalText = z.nullable(text);

/** `rev` is the care link's counter when the record last changed: of two copies, the higher is newer. */
const record = <Shape extends z.core.$ZodShape>(shape: Shape) => z.object({ ...shape, rev: number });

/** Which write made the current value, as much as is needed to judge the next one. */
const stampRecord = z.object({
  clientId: text,
  atMs: number,
  deviceId: optionalText,
  deviceSeq: z.nullable(number),
});
export type Stamp = z.infer<typeof stampRecord>;

export const planRecord = record({
  id: text,
  startDate: text,
  endDate: text,
  waterGoalMl: number,
  /** Oldest first; each goal holds from its day until the next one's. */
  waterGoalSteps: z.array(z.object({ from: text, ml: number })),
  version: number,
  updatedAt: text,
});
export type Plan = z.infer<typeof planRecord>;

const ingredientRecord = z.object({ name: text, qty: z.nullable(number), unit: text, aisle: z.enum(AISLES) });
export type Ingredient = z.infer<typeof ingredientRecord>;

/** Never edited: a changed recipe is a new one. */
export const recipeRecord = record({
  id: text,
  title: text,
  photoUrl: optionalText,
  steps: z.array(text),
  ingredients: z.array(ingredientRecord),
});
export type Recipe = z.infer<typeof recipeRecord>;

const serving = { recipeId: text, portionText: text, kcal: number };

export const alternativeRecord = z.object({ id: text, ...serving });
export type Alternative = z.infer<typeof alternativeRecord>;

/** What the nutritionist prescribed. What the patient did with it is its `MealState`. */
export const mealRecord = record({
  id: text,
  date: text,
  slot: z.enum(SLOTS),
  time: text,
  ...serving,
  alternatives: z.array(alternativeRecord),
  /** The plan version that gave the meal this content. */
  planVersion: number,
  removed: flag,
});
export type PrescribedMeal = z.infer<typeof mealRecord>;

/** One way to eat a meal, as a given plan version showed it. `alternativeId` is null for the original. */
export const optionRecord = z.object({
  alternativeId: optionalText,
  ...serving,
  title: text,
  plannedTitle: text,
  planVersion: number,
});
export type MealOption = z.infer<typeof optionRecord>;

export const logRecord = z.extend(optionRecord, {
  status: z.enum(LOG_STATUSES),
  photoPath: optionalText,
  note: optionalText,
  loggedAt: text,
  clientId: text,
});
export type MealLog = z.infer<typeof logRecord>;

export const mealStateRecord = record({
  mealId: text,
  date: text,
  /** The title lets the app name an alternative that a revision has withdrawn. */
  choice: z.nullable(z.object({ alternativeId: text, title: text })),
  choiceStamp: z.nullable(stampRecord),
  log: z.nullable(logRecord),
  logStamp: z.nullable(stampRecord),
});
export type MealState = z.infer<typeof mealStateRecord>;

export const checkInRecord = record({
  id: text,
  date: text,
  mood: number,
  energy: number,
  rest: number,
  note: optionalText,
  /** These answers were given on a later day than `date`. */
  late: flag,
  edited: flag,
  savedAt: text,
  stamp: stampRecord,
});
export type CheckIn = z.infer<typeof checkInRecord>;

/** `id` is the `clientId` of the write that added it. */
export const waterRecord = record({ id: text, date: text, at: text, ml: number, undone: flag });
export type WaterEntry = z.infer<typeof waterRecord>;

export const groceryCheckRecord = record({
  itemKey: text,
  rangeStart: text,
  rangeEnd: text,
  qty: z.nullable(number),
  haveAtHome: flag,
  stamp: stampRecord,
});
export type GroceryCheck = z.infer<typeof groceryCheckRecord>;

export const metricEntryRecord = record({
  id: text,
  metric: z.enum(MEASURED_METRICS),
  date: text,
  value: number,
  unit: text,
  stamp: stampRecord,
});
export type MetricEntry = z.infer<typeof metricEntryRecord>;

export const metricSettingRecord = record({
  metric: z.enum(METRICS),
  enabled: flag,
  frequency: z.enum(FREQUENCIES),
  stamp: stampRecord,
});
export type MetricSetting = z.infer<typeof metricSettingRecord>;

const exerciseRecord = z.object({
  name: text,
  videoUrl: optionalText,
  sets: number,
  reps: number,
  restSec: number,
});
export type Exercise = z.infer<typeof exerciseRecord>;

export const routineRecord = record({ id: text, title: text, exercises: z.array(exerciseRecord), removed: flag });
export type Routine = z.infer<typeof routineRecord>;

/** `id` is the `clientId` of the write that added it. */
export const reportRecord = record({
  id: text,
  type: z.enum(REPORT_TYPES),
  date: text,
  filePath: text,
  mime: text,
  sizeBytes: number,
  removed: flag,
});
export type Report = z.infer<typeof reportRecord>;

export const messageRecord = record({
  id: text,
  clientId: text,
  /** Counts the thread's messages from 1, with no gaps. It is 0 until the server has the message. */
  seq: number,
  senderRole: z.enum(['patient', 'professional']),
  text: optionalText,
  imagePath: optionalText,
  sentAt: text,
  readAt: optionalText,
});
export type Message = z.infer<typeof messageRecord>;

/** How far the conversation goes, and how far each side has read it. */
export const threadRecord = record({
  lastSeq: number,
  patientReadUpTo: number,
  professionalReadUpTo: number,
  patientUnread: number,
});
