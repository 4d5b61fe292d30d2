import {
  FREQUENCIES,
  MEASURED_METRICS,
  METRICS,
  REPORT_TYPES,
  SLOTS,
  type Alternative,
  type Exercise,
  type Ingredient,
  type MealLog,
  type MealState,
  type Plan,
  type Stamp,
} from '@miplan/domain/records';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import { instant } from './accountTables';
import { careLinks } from './linkTables';

const owner = () =>
  uuid()
    .notNull()
    .references(() => careLinks.id, { onDelete: 'cascade' });

/** A synced table's other columns are exactly the fields of its record in `@miplan/domain/records`. */
const synced = () => ({ careLinkId: owner(), rev: integer().notNull() });
const single = () => ({ careLinkId: owner().primaryKey(), rev: integer().notNull() });
const day = () => date().notNull();
const stamp = () => jsonb().$type<Stamp>().notNull();

const keyedBy = (table: Record<'careLinkId' | 'rev', ExtraConfigColumn>, ...key: ExtraConfigColumn[]) => [
  primaryKey({ columns: [table.careLinkId, ...key] }),
  index().on(table.careLinkId, table.rev),
];

/** The `clientId` of every write that was applied. */
export const receipts = pgTable('receipts', { careLinkId: owner(), clientId: uuid().notNull() }, (table) => [
  primaryKey({ columns: [table.careLinkId, table.clientId] }),
]);

export const plans = pgTable('plans', {
  ...single(),
  id: uuid().notNull(),
  startDate: day(),
  endDate: day(),
  waterGoalMl: integer().notNull(),
  waterGoalSteps: jsonb().$type<Plan['waterGoalSteps']>().notNull(),
  version: integer().notNull(),
  updatedAt: text().notNull(),
});

export const recipes = pgTable(
  'recipes',
  {
    ...synced(),
    id: uuid().notNull(),
    title: text().notNull(),
    photoUrl: text(),
    steps: jsonb().$type<string[]>().notNull(),
    ingredients: jsonb().$type<Ingredient[]>().notNull(),
  },
  (table) => keyedBy(table, table.id),
);

const mealContent = () => ({
  recipeId: uuid().notNull(),
  portionText: text().notNull(),
  kcal: integer().notNull(),
  alternatives: jsonb().$type<Alternative[]>().notNull(),
  planVersion: integer().notNull(),
});

export const meals = pgTable(
  'meals',
  {
    ...synced(),
    id: uuid().notNull().unique(),
    date: day(),
    slot: text({ enum: SLOTS }).notNull(),
    time: text().notNull(),
    ...mealContent(),
    removed: boolean().notNull(),
  },
  (table) => keyedBy(table, table.date, table.slot),
);

/** What a meal held before each revision, for the logs of phones that had not seen it yet. */
export const earlierMeals = pgTable(
  'earlier_meals',
  { careLinkId: owner(), mealId: uuid().notNull(), ...mealContent() },
  (table) => [primaryKey({ columns: [table.careLinkId, table.mealId, table.planVersion] })],
);

export const mealStates = pgTable(
  'meal_states',
  {
    ...synced(),
    mealId: uuid().notNull(),
    date: day(),
    choice: jsonb().$type<NonNullable<MealState['choice']>>(),
    choiceStamp: jsonb().$type<Stamp>(),
    log: jsonb().$type<MealLog>(),
    logStamp: jsonb().$type<Stamp>(),
  },
  (table) => keyedBy(table, table.date, table.mealId),
);

export const checkIns = pgTable(
  'check_ins',
  {
    ...synced(),
    id: uuid().notNull(),
    date: day(),
    mood: integer().notNull(),
    energy: integer().notNull(),
    rest: integer().notNull(),
    note: text(),
    late: boolean().notNull(),
    edited: boolean().notNull(),
    savedAt: text().notNull(),
    stamp: stamp(),
  },
  (table) => keyedBy(table, table.date),
);

export const water = pgTable(
  'water',
  {
    ...synced(),
    id: uuid().notNull(),
    date: day(),
    at: text().notNull(),
    ml: integer().notNull(),
    undone: boolean().notNull(),
  },
  (table) => [...keyedBy(table, table.id), index().on(table.careLinkId, table.date)],
);

/** Undos that arrived before their entry. */
export const earlyUndos = pgTable('early_undos', { careLinkId: owner(), entryId: uuid().notNull() }, (table) => [
  primaryKey({ columns: [table.careLinkId, table.entryId] }),
]);

export const groceryChecks = pgTable(
  'grocery_checks',
  {
    ...synced(),
    itemKey: text().notNull(),
    rangeStart: day(),
    rangeEnd: day(),
    qty: doublePrecision(),
    haveAtHome: boolean().notNull(),
    stamp: stamp(),
  },
  (table) => keyedBy(table, table.itemKey),
);

export const metricEntries = pgTable(
  'metric_entries',
  {
    ...synced(),
    id: uuid().notNull(),
    metric: text({ enum: MEASURED_METRICS }).notNull(),
    date: day(),
    value: doublePrecision().notNull(),
    unit: text().notNull(),
    stamp: stamp(),
  },
  (table) => keyedBy(table, table.date, table.metric),
);

export const metricSettings = pgTable(
  'metric_settings',
  {
    ...synced(),
    metric: text({ enum: METRICS }).notNull(),
    enabled: boolean().notNull(),
    frequency: text({ enum: FREQUENCIES }).notNull(),
    stamp: stamp(),
  },
  (table) => keyedBy(table, table.metric),
);

export const routines = pgTable('routines', {
  ...single(),
  id: uuid().notNull(),
  title: text().notNull(),
  exercises: jsonb().$type<Exercise[]>().notNull(),
  removed: boolean().notNull(),
});

export const files = pgTable(
  'files',
  {
    path: uuid().primaryKey(),
    careLinkId: owner(),
    storeKey: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    /** When it was uploaded, or last seen attached. */
    neededAt: instant().notNull(),
  },
  (table) => [index().on(table.careLinkId)],
);

/** Photos that a meal's log has stopped naming. They stay stored, since the patient can undo that. */
export const withdrawnPhotos = pgTable('withdrawn_photos', { careLinkId: owner(), path: uuid().notNull() }, (table) => [
  primaryKey({ columns: [table.careLinkId, table.path] }),
]);

export const reports = pgTable(
  'reports',
  {
    ...synced(),
    id: uuid().notNull(),
    type: text({ enum: REPORT_TYPES }).notNull(),
    date: day(),
    filePath: uuid().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    removed: boolean().notNull(),
  },
  (table) => keyedBy(table, table.id),
);

export const threads = pgTable('threads', {
  ...single(),
  lastSeq: integer().notNull().default(0),
  patientReadUpTo: integer().notNull().default(0),
  professionalReadUpTo: integer().notNull().default(0),
  patientUnread: integer().notNull().default(0),
});

export const messages = pgTable(
  'messages',
  {
    ...synced(),
    id: uuid().notNull().defaultRandom(),
    clientId: uuid().notNull(),
    seq: integer().notNull(),
    senderRole: text({ enum: ['patient', 'professional'] }).notNull(),
    text: text(),
    imagePath: uuid(),
    sentAt: text().notNull(),
    readAt: text(),
  },
  (table) => [
    primaryKey({ columns: [table.careLinkId, table.seq] }),
    uniqueIndex().on(table.careLinkId, table.clientId),
  ],
);
