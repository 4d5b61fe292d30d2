import { syncReply, type Changes, type Collection, type RowOf } from '@miplan/domain/changes';
import { and, gt, lte, sql } from 'drizzle-orm';
import * as z from 'zod/mini';
import * as tables from '../db/careTables';
import type { Db } from '../db/database';
import { readTogether, recordReader, type SyncedTable } from '../db/records';
import { countQuery, type Api } from '../http/api';
import type { Services } from '../services';

const REVS_PER_PAGE = 5000;

const changedIn = <Table extends SyncedTable>(table: Table) =>
  recordReader(table, and(gt(table.rev, sql.placeholder('since')), lte(table.rev, sql.placeholder('cursor'))));

const readCollections = readTogether<{ [Name in Exclude<Collection, 'messages'>]: RowOf<Name> }>({
  plans: changedIn(tables.plans),
  recipes: changedIn(tables.recipes),
  meals: changedIn(tables.meals),
  mealStates: changedIn(tables.mealStates),
  checkIns: changedIn(tables.checkIns),
  water: changedIn(tables.water),
  groceryChecks: changedIn(tables.groceryChecks),
  metricEntries: changedIn(tables.metricEntries),
  metricSettings: changedIn(tables.metricSettings),
  routines: changedIn(tables.routines),
  reports: changedIn(tables.reports),
  threads: changedIn(tables.threads),
});

/** A row that changes meanwhile moves past `cursor`, and so comes with the next sync. */
async function readChanges(db: Db, careLinkId: string, revs: { since: number; cursor: number }): Promise<Changes> {
  const collections = Object.entries(await readCollections(db, careLinkId, revs));
  return Object.fromEntries(collections.filter(([, rows]) => rows.length > 0));
}

export function syncRoute(api: Api, { database }: Services): void {
  const schema = {
    summary: 'The records that changed since an earlier sync',
    querystring: z.object({ since: countQuery, source: z.optional(z.string()) }),
    response: { 200: syncReply },
  };
  api.get('/sync', { schema }, async ({ patient: { user, careLink, rev, source }, query }) => {
    const reset = query.source !== source || (query.since ?? 0) > rev;
    const since = reset ? 0 : (query.since ?? 0);
    const cursor = Math.min(rev, since + REVS_PER_PAGE);
    const changes = cursor > since ? await readChanges(database.db, careLink.id, { since, cursor }) : {};
    return { user, careLink, source, reset, cursor, more: cursor < rev, changes };
  });
}
