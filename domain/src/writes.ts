import * as z from 'zod/mini';
import { dayField, filledTextField, idField, momentField, textField, wholeField } from './fields';
import { LIMITS } from './limits';
import { METRIC_RANGES } from './metrics';
import { FREQUENCIES, LOG_STATUSES, MEASURED_METRICS, METRICS, REPORT_TYPES } from './records';

const counter = wholeField(0, Number.MAX_SAFE_INTEGER);

export const writeHeader = z.object({
  clientId: idField,
  at: momentField,
  careLinkId: z.optional(idField),
  deviceId: z.optional(filledTextField(64)),
  deviceSeq: z.optional(counter),
  /** The `rev` of the record that was on the screen when the patient changed it. */
  seenRev: z.optional(counter),
});
export type WriteHeader = z.infer<typeof writeHeader>;

const note = z.nullish(textField(LIMITS.noteChars));

export const mealLogWrite = z.extend(writeHeader, {
  plannedMealId: idField,
  planVersion: wholeField(1, 2 ** 31 - 1),
  status: z.enum([...LOG_STATUSES, 'pending']),
  alternativeId: z.nullish(idField),
  photoPath: z.nullish(idField),
  note,
});
export type MealLogWrite = z.infer<typeof mealLogWrite>;

export const choiceWrite = z.extend(writeHeader, { plannedMealId: idField, alternativeId: z.nullable(idField) });
export type ChoiceWrite = z.infer<typeof choiceWrite>;

const answer = wholeField(1, 5);

export const checkInWrite = z.extend(writeHeader, { date: dayField, mood: answer, energy: answer, rest: answer, note });
export type CheckInWrite = z.infer<typeof checkInWrite>;

export const waterWrite = z.extend(writeHeader, { ml: wholeField(LIMITS.waterEntryMl.min, LIMITS.waterEntryMl.max) });
export type WaterWrite = z.infer<typeof waterWrite>;

export const waterUndoWrite = z.extend(writeHeader, { entryClientId: idField });

export const groceryCheckWrite = z
  .extend(writeHeader, {
    itemKey: filledTextField(300),
    rangeStart: dayField,
    rangeEnd: dayField,
    qty: z.nullish(z.number().check(z.gte(0))),
    haveAtHome: z.boolean(),
  })
  .check(z.refine((tick) => tick.rangeStart <= tick.rangeEnd, { path: ['rangeEnd'], error: 'is before rangeStart' }));
export type GroceryCheckWrite = z.infer<typeof groceryCheckWrite>;

export const metricEntryWrite = z
  .extend(writeHeader, { metric: z.enum(MEASURED_METRICS), value: z.number(), date: dayField })
  .check(({ value: entry, issues }) => {
    const { min, max, unit } = METRIC_RANGES[entry.metric];
    if (entry.value >= min && entry.value <= max) return;
    issues.push({ code: 'custom', input: entry, path: ['value'], message: `must be from ${min} to ${max} ${unit}` });
  });
export type MetricEntryWrite = z.infer<typeof metricEntryWrite>;

export const metricSettingWrite = z.extend(writeHeader, {
  metric: z.enum(METRICS),
  enabled: z.boolean(),
  frequency: z.enum(FREQUENCIES),
});
export type MetricSettingWrite = z.infer<typeof metricSettingWrite>;

export const messageWrite = z
  .extend(writeHeader, { text: z.nullish(textField(LIMITS.messageChars)), imagePath: z.nullish(idField) })
  .check(z.refine(({ text, imagePath }) => Boolean(text || imagePath), 'needs a text or an imagePath'));
export type MessageWrite = z.infer<typeof messageWrite>;

export const messagesReadWrite = z.extend(writeHeader, { upTo: counter });

export const reportWrite = z.extend(writeHeader, { type: z.enum(REPORT_TYPES), date: dayField, filePath: idField });
export type ReportWrite = z.infer<typeof reportWrite>;

export const UPLOAD_PURPOSES = ['meal', 'chat', 'report'] as const;
export type UploadPurpose = (typeof UPLOAD_PURPOSES)[number];

export const uploadReply = z.object({ path: z.string() });
