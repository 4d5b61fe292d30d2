import type { Collection } from '@miplan/domain/changes';
import { applyCheckIn } from '@miplan/domain/checkIns';
import { applyGroceryCheck } from '@miplan/domain/groceryChecks';
import { applyMetricEntry, applyMetricSetting, INITIAL_TRACKING } from '@miplan/domain/metrics';
import {
  checkInRecord,
  groceryCheckRecord,
  metricEntryRecord,
  METRICS,
  metricSettingRecord,
} from '@miplan/domain/records';
import type { Arrival } from '@miplan/domain/stamps';
import {
  checkInWrite,
  groceryCheckWrite,
  metricEntryWrite,
  metricSettingWrite,
  type WriteHeader,
} from '@miplan/domain/writes';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as z from 'zod/mini';
import type { Patient } from '../accounts/sessions';
import { checkIns, groceryChecks, metricEntries, metricSettings } from '../db/careTables';
import { inRange, matching, recordReader, saveRecords, type RecordIn, type SyncedTable } from '../db/records';
import { rangeQuery, readRange, todayOf, type Api } from '../http/api';
import type { Services } from '../services';
import { refuseFuture, writeRoute, type WriteKind } from '../sync/patientWrites';

export const readCheckIns = recordReader(checkIns, inRange(checkIns.date), checkIns.date);
export const readMetricEntries = recordReader(metricEntries, inRange(metricEntries.date), metricEntries.date);
const readMetricSettings = recordReader(metricSettings);
const readGroceryChecks = recordReader(groceryChecks, undefined, groceryChecks.itemKey);

/** A write that replaces one record whole. Its body names the record in the fields of `key`. */
function replacing<Table extends SyncedTable, Body extends WriteHeader & { date?: string }>(kind: {
  summary: string;
  body: z.ZodMiniType<Body>;
  collection: Collection;
  table: Table;
  key: PgColumn[];
  replace(held: RecordIn<Table> | undefined, arrival: Arrival<Body>): RecordIn<Table>;
}): WriteKind<Body> {
  const { summary, body, collection, table } = kind;
  const read = recordReader(table, matching(...kind.key));
  return {
    summary,
    body,
    current: async (db, careLinkId, write) => ({ [collection]: await read(db, careLinkId, write) }),
    async apply(turn, arrival) {
      if (arrival.write.date) refuseFuture(arrival.write.date, arrival.write);
      const [held] = await read(turn.tx, turn.careLinkId, arrival.write);
      const next = kind.replace(held, arrival);
      return { [collection]: next === held ? [held] : await saveRecords(turn, table, [next]) };
    },
  };
}

const checkingIn = replacing({
  summary: "Save a day's check-in",
  body: checkInWrite,
  collection: 'checkIns',
  table: checkIns,
  key: [checkIns.date],
  replace: applyCheckIn,
});

const ticking = replacing({
  summary: 'Tick or untick a grocery line',
  body: groceryCheckWrite,
  collection: 'groceryChecks',
  table: groceryChecks,
  key: [groceryChecks.itemKey],
  replace: applyGroceryCheck,
});

const measuring = replacing({
  summary: "Save a day's weight, waist or hip",
  body: metricEntryWrite,
  collection: 'metricEntries',
  table: metricEntries,
  key: [metricEntries.date, metricEntries.metric],
  replace: applyMetricEntry,
});

const tracking = replacing({
  summary: 'Choose whether a metric is tracked, and how often',
  body: metricSettingWrite,
  collection: 'metricSettings',
  table: metricSettings,
  key: [metricSettings.metric],
  replace: applyMetricSetting,
});

const patientRows = <Shape extends z.core.$ZodShape>(record: z.ZodMiniObject<Shape>) =>
  z.array(z.object({ ...record.shape, patientId: z.string() }));

const ofPatient = <Row>({ user }: Patient, rows: Row[]) => rows.map((row) => ({ ...row, patientId: user.id }));

const checkInsReply = z.object({ checkIns: patientRows(checkInRecord) });
const groceryChecksReply = z.object({ groceryChecks: patientRows(groceryCheckRecord) });
const metricsReply = z.object({
  settings: patientRows(z.omit(metricSettingRecord, { stamp: true, rev: true })),
  entries: patientRows(metricEntryRecord),
});

export function trackingRoutes(api: Api, services: Services): void {
  const { database, now } = services;
  const { db } = database;
  writeRoute(api, services, 'POST', '/checkins', checkingIn);
  writeRoute(api, services, 'PUT', '/grocery-checks', ticking);
  writeRoute(api, services, 'POST', '/metric-entries', measuring);
  writeRoute(api, services, 'PUT', '/metric-settings', tracking);

  api.get(
    '/checkins',
    { schema: { summary: 'The check-ins of a range', querystring: rangeQuery, response: { 200: checkInsReply } } },
    async ({ patient, query }) => {
      const range = readRange(query, todayOf(patient, now()));
      return { checkIns: ofPatient(patient, await readCheckIns(db, patient.careLink.id, range)) };
    },
  );

  api.get(
    '/grocery-checks',
    { schema: { summary: 'The grocery ticks', response: { 200: groceryChecksReply } } },
    async ({ patient }) => ({
      groceryChecks: ofPatient(patient, await readGroceryChecks(db, patient.careLink.id)),
    }),
  );

  api.get(
    '/metrics',
    {
      schema: {
        summary: 'What is tracked, and the entries of a range',
        querystring: rangeQuery,
        response: { 200: metricsReply },
      },
    },
    async ({ patient, query }) => {
      const entries = await readMetricEntries(db, patient.careLink.id, readRange(query, todayOf(patient, now())));
      const chosen = await readMetricSettings(db, patient.careLink.id);
      const settings = METRICS.map((metric) => {
        const { enabled, frequency } = chosen.find((setting) => setting.metric === metric) ?? INITIAL_TRACKING[metric];
        return { metric, enabled, frequency };
      });
      return { settings: ofPatient(patient, settings), entries: ofPatient(patient, entries) };
    },
  );
}
