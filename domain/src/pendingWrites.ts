import * as z from 'zod/mini';
import type { Changes } from './changes';
import { applyCheckIn } from './checkIns';
import { dayField, idField } from './fields';
import { applyGroceryCheck } from './groceryChecks';
import { applyChoice, applyLog, untouchedMeal } from './mealWrites';
import { applyMetricEntry, applyMetricSetting } from './metrics';
import { optionRecord } from './records';
import type { Arrival } from './stamps';
import { rowAt, WHOLE, withChanges, type Tables } from './tables';
import { waterEntryOf } from './water';
import * as writes from './writes';

const write = <Kind extends string, Shape extends z.core.$ZodShape>(kind: Kind, shape: Shape) =>
  z.object({ kind: z.literal(kind), ...shape });

/** A write that the server has not answered: its wire `body`, and beside it what the phone needs to show it. */
export const pendingWrite = z.discriminatedUnion('kind', [
  write('mealLog', { body: writes.mealLogWrite, date: dayField, option: optionRecord }),
  write('choice', { body: writes.choiceWrite, date: dayField, title: z.string() }),
  write('checkIn', { body: writes.checkInWrite }),
  write('water', { body: writes.waterWrite }),
  write('waterUndo', { body: writes.waterUndoWrite, date: dayField }),
  write('groceryCheck', { body: writes.groceryCheckWrite }),
  write('metricEntry', { body: writes.metricEntryWrite }),
  write('metricSetting', { body: writes.metricSettingWrite }),
  write('message', { body: writes.messageWrite }),
  write('messagesRead', { body: writes.messagesReadWrite }),
  write('report', { body: writes.reportWrite, mime: z.string(), sizeBytes: z.number() }),
  write('reportRemoval', { body: z.extend(writes.writeHeader, { reportId: idField }) }),
]);
export type PendingWrite = z.infer<typeof pendingWrite>;
export type WriteKind = PendingWrite['kind'];
export type WriteOf<Kind extends WriteKind> = Extract<PendingWrite, { kind: Kind }>;

interface Rules<Write> {
  route(write: Write): [method: 'POST' | 'PUT' | 'DELETE', path: string];
  /** The record that the write would replace, if it is a kind that can be replaced. */
  target?(tables: Tables, write: Write): { rev: number } | undefined;
  apply(tables: Tables, write: Write): Changes;
  /** The upload that the write names. */
  file?(write: Write): string | null | undefined;
}

const unsent = <Body extends writes.WriteHeader>(body: Body): Arrival<Body> => ({ write: body, arrivedMs: Infinity });

const mealState = (tables: Tables, { body, date }: WriteOf<'mealLog' | 'choice'>) =>
  rowAt(tables, 'mealStates', date, body.plannedMealId) ?? untouchedMeal(body.plannedMealId, date);
const checkIn = (tables: Tables, { body }: WriteOf<'checkIn'>) => rowAt(tables, 'checkIns', body.date);
const groceryCheck = (tables: Tables, { body }: WriteOf<'groceryCheck'>) =>
  rowAt(tables, 'groceryChecks', WHOLE, body.itemKey);
const metricEntry = (tables: Tables, { body }: WriteOf<'metricEntry'>) =>
  rowAt(tables, 'metricEntries', body.date, body.metric);
const metricSetting = (tables: Tables, { body }: WriteOf<'metricSetting'>) =>
  rowAt(tables, 'metricSettings', WHOLE, body.metric);

const RULES: { [Kind in WriteKind]: Rules<WriteOf<Kind>> } = {
  mealLog: {
    route: () => ['POST', '/meal-logs'],
    target: mealState,
    apply: (tables, log) => ({ mealStates: [applyLog(mealState(tables, log), unsent(log.body), log.option)] }),
    file: ({ body }) => body.photoPath,
  },
  choice: {
    route: () => ['PUT', '/alternatives/choose'],
    target: mealState,
    apply: (tables, choice) => {
      const option = { alternativeId: choice.body.alternativeId, title: choice.title };
      return { mealStates: [applyChoice(mealState(tables, choice), unsent(choice.body), option)] };
    },
  },
  checkIn: {
    route: () => ['POST', '/checkins'],
    target: checkIn,
    apply: (tables, saved) => ({ checkIns: [applyCheckIn(checkIn(tables, saved), unsent(saved.body))] }),
  },
  water: {
    route: () => ['POST', '/water'],
    apply: (tables, { body }) => {
      const entry = waterEntryOf(body);
      return { water: rowAt(tables, 'water', entry.date, entry.id) ? [] : [entry] };
    },
  },
  waterUndo: {
    route: () => ['POST', '/water/undo'],
    apply: (tables, { body, date }) => {
      const entry = rowAt(tables, 'water', date, body.entryClientId);
      return { water: entry ? [{ ...entry, undone: true }] : [] };
    },
  },
  groceryCheck: {
    route: () => ['PUT', '/grocery-checks'],
    target: groceryCheck,
    apply: (tables, tick) => ({ groceryChecks: [applyGroceryCheck(groceryCheck(tables, tick), unsent(tick.body))] }),
  },
  metricEntry: {
    route: () => ['POST', '/metric-entries'],
    target: metricEntry,
    apply: (tables, entry) => ({ metricEntries: [applyMetricEntry(metricEntry(tables, entry), unsent(entry.body))] }),
  },
  metricSetting: {
    route: () => ['PUT', '/metric-settings'],
    target: metricSetting,
    apply: (tables, setting) => ({
      metricSettings: [applyMetricSetting(metricSetting(tables, setting), unsent(setting.body))],
    }),
  },
  message: {
    route: () => ['POST', '/messages'],
    apply: (tables, { body: { clientId, at, text = null, imagePath = null } }) => {
      if (rowAt(tables, 'messages', WHOLE, clientId)) return {};
      const sent = { clientId, text, imagePath, sentAt: at };
      return { messages: [{ ...sent, id: clientId, senderRole: 'patient', readAt: null, seq: 0, rev: 0 }] };
    },
    file: ({ body }) => body.imagePath,
  },
  messagesRead: {
    route: () => ['POST', '/messages/read'],
    apply: (tables, { body: { upTo } }) => {
      const thread = rowAt(tables, 'threads');
      if (!thread || upTo <= thread.patientReadUpTo) return {};
      const patientUnread = Math.min(thread.patientUnread, Math.max(0, thread.lastSeq - upTo));
      return { threads: [{ ...thread, patientReadUpTo: upTo, patientUnread }] };
    },
  },
  report: {
    route: () => ['POST', '/reports'],
    apply: (tables, { body: { clientId: id, type, date, filePath }, mime, sizeBytes }) => {
      if (rowAt(tables, 'reports', WHOLE, id)) return {};
      return { reports: [{ id, type, date, filePath, mime, sizeBytes, removed: false, rev: 0 }] };
    },
    file: ({ body }) => body.filePath,
  },
  reportRemoval: {
    route: ({ body }) => ['DELETE', `/reports/${body.reportId}`],
    apply: (tables, { body }) => {
      const report = rowAt(tables, 'reports', WHOLE, body.reportId);
      return { reports: report ? [{ ...report, removed: true }] : [] };
    },
  },
};

const rulesOf = (pending: PendingWrite) => RULES[pending.kind] as Rules<PendingWrite>;

export const routeOf = (pending: PendingWrite) => rulesOf(pending).route(pending);

export const fileOf = (pending: PendingWrite): string | null => rulesOf(pending).file?.(pending) ?? null;

export const targetRevOf = (tables: Tables, pending: PendingWrite): number | undefined =>
  rulesOf(pending).target?.(tables, pending)?.rev;

/** What the screens show: the records as they will be once the writes arrive. Applying one twice changes nothing. */
export function withPending(tables: Tables, queue: readonly PendingWrite[]): Tables {
  const scratch = new Set<ReadonlyMap<string, unknown>>();
  return queue.reduce((next, pending) => withChanges(next, rulesOf(pending).apply(next, pending), scratch), tables);
}
