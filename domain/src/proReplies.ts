import * as z from 'zod/mini';
import {
  checkInRecord,
  logRecord,
  metricEntryRecord,
  optionRecord,
  planRecord,
  reportRecord,
  routineRecord,
  SLOTS,
} from './records';

const text = z.string();
const number = z.number();
const optionalText = z.nullable(text);
const slot = z.enum(SLOTS);

export const professionalTokenReply = z.object({ id: text, token: text });

export const professionalsReply = z.object({
  professionals: z.array(z.object({ id: text, name: text, createdAt: text })),
});

export const signInLinkReply = z.object({ link: text });

export const invitedReply = z.object({ code: text, link: text, careLinkId: text, expiresAt: text });

const invitationRecord = z.object({
  code: text,
  link: text,
  status: z.enum(['pending', 'accepted', 'expired', 'revoked']),
  professionalId: text,
  patientEmail: optionalText,
  expiresAt: text,
  acceptedBy: optionalText,
  /** Null once the patient has deleted their account. */
  careLinkId: optionalText,
});
export type Invitation = z.infer<typeof invitationRecord>;

export const invitationsReply = z.object({ invitations: z.array(invitationRecord) });

const careLinkSummary = z.object({
  id: text,
  state: z.enum(['invited', 'expired', 'active', 'ended']),
  active: z.boolean(),
  patientId: optionalText,
  patientName: optionalText,
  /** The account's address while the link is active; otherwise the one that the invitation names. */
  patientEmail: optionalText,
  invitationCode: text,
  plan: z.nullable(z.object({ startDate: text, endDate: text, version: number })),
  unread: number,
  createdAt: text,
});
export type CareLinkSummary = z.infer<typeof careLinkSummary>;

export const careLinksReply = z.object({ careLinks: z.array(careLinkSummary) });

/** A place where the published plan was not followed, to keep what has already happened. */
const unchangedMeal = z.object({ date: text, slot, reason: z.enum(['past', 'logged']) });
export type UnchangedMeal = z.infer<typeof unchangedMeal>;

export const publishReply = z.object({ plan: planRecord, unchanged: z.array(unchangedMeal) });

export const routineReply = z.object({ routine: z.nullable(routineRecord) });

export const mediaReply = z.object({ url: text });

export const recordedMeal = z.object({
  id: text,
  slot,
  status: z.enum(['pending', 'done', 'photo', 'skipped']),
  planned: z.object({ title: text, portionText: text, kcal: number, time: text }),
  /** What was eaten, or else what the patient means to eat. */
  chosen: optionRecord,
  log: z.nullable(logRecord),
});
export type RecordedMeal = z.infer<typeof recordedMeal>;

const recordedDay = z.object({
  date: text,
  adherence: z.nullable(number),
  waterMl: number,
  waterGoalMl: number,
  checkIn: z.nullable(z.omit(checkInRecord, { stamp: true })),
  meals: z.array(recordedMeal),
});
export type RecordedDay = z.infer<typeof recordedDay>;

const dishSwaps = z.object({
  title: text,
  planned: number,
  swapped: number,
  swappedFor: z.array(z.object({ title: text, times: number })),
});
export type DishSwaps = z.infer<typeof dishSwaps>;

export const recordReply = z.object({
  /** The date on the patient's phone. */
  today: text,
  days: z.array(recordedDay),
  weeks: z.array(z.object({ weekStart: text, adherence: z.nullable(number) })),
  /** Every dish planned in the range, the most swapped first. */
  swaps: z.array(dishSwaps),
  metrics: z.array(z.omit(metricEntryRecord, { stamp: true })),
  /** All of the patient's reports, whatever the range: a lab result is often older than the plan. */
  reports: z.array(reportRecord),
});
export type PatientRecord = z.infer<typeof recordReply>;
