import * as z from 'zod/mini';
import { careLinkRecord, userRecord } from './accounts';
import {
  checkInRecord,
  groceryCheckRecord,
  mealRecord,
  mealStateRecord,
  messageRecord,
  metricEntryRecord,
  metricSettingRecord,
  planRecord,
  recipeRecord,
  reportRecord,
  routineRecord,
  threadRecord,
  waterRecord,
} from './records';

const rows = <Schema extends z.ZodMiniType>(schema: Schema) => z.optional(z.array(schema));

/** Current records by collection: the reply to every patient write, and the payload of a sync. */
export const changesReply = z.object({
  plans: rows(planRecord),
  recipes: rows(recipeRecord),
  meals: rows(mealRecord),
  mealStates: rows(mealStateRecord),
  checkIns: rows(checkInRecord),
  water: rows(waterRecord),
  groceryChecks: rows(groceryCheckRecord),
  metricEntries: rows(metricEntryRecord),
  metricSettings: rows(metricSettingRecord),
  routines: rows(routineRecord),
  reports: rows(reportRecord),
  threads: rows(threadRecord),
  messages: rows(messageRecord),
});
export type Changes = z.infer<typeof changesReply>;
export type Collection = keyof Changes;
export type RowOf<Name extends Collection> = NonNullable<Changes[Name]>[number];

export const COLLECTIONS = Object.keys(changesReply.shape) as Collection[];

/** `clientId` tells our API's answer to this very write from anything else that answers 200. */
export const writeReply = z.extend(changesReply, { clientId: z.string() });

/**
 * `GET /sync?since&source`: every record, except messages, whose `rev` is above `since` and at most `cursor`.
 * `source` names the care link and the database that count the revs. When it is not the one asked for, or `since`
 * is ahead of the server, `reset` is true and the changes start from nothing.
 */
export const syncReply = z.object({
  user: userRecord,
  careLink: careLinkRecord,
  source: z.string(),
  reset: z.boolean(),
  cursor: z.number(),
  more: z.boolean(),
  changes: changesReply,
});

/** `readUpTo` is how far the other side has read. */
export const messagesReply = z.object({ messages: z.array(messageRecord), more: z.boolean(), readUpTo: z.number() });
