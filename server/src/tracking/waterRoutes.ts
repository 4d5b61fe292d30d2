import { LIMITS } from '@miplan/domain/limits';
import { waterRecord } from '@miplan/domain/records';
import { waterEntryOf } from '@miplan/domain/water';
import { waterUndoWrite, waterWrite, type WaterWrite } from '@miplan/domain/writes';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod/mini';
import { earlyUndos, water } from '../db/careTables';
import { prepared, type Db } from '../db/database';
import { inRange, matching, ownedBy, recordReader, saveRecords } from '../db/records';
import { rangeQuery, readRange, todayOf, type Api } from '../http/api';
import { Refusal } from '../http/refusals';
import type { Services } from '../services';
import { isUndisturbed, withTurn, writeRoute, type WriteKind } from '../sync/patientWrites';

export const readWater = recordReader(water, and(inRange(water.date), eq(water.undone, false)), water.date, water.rev);

const readEntry = recordReader(water, matching(water.id));

const value = sql.placeholder;

const isUndoneEarly = sql`exists (
  select from ${earlyUndos} where ${ownedBy(earlyUndos)} and ${earlyUndos.entryId} = ${value('id')}
)`;

const fitsInDay = sql`(${isUndoneEarly} or ${LIMITS.waterDayMl}::int >= ${value('ml')}::int + (
  select coalesce(sum(ml), 0) from ${water} where ${matching(water.careLinkId, water.date)} and not undone
))`;

const insertEntry = (db: Pick<Db, 'insert'>, when: SQL) =>
  db
    .insert(water)
    .select(
      sql`select ${value('careLinkId')}::uuid, ${value('rev')}::int, ${value('id')}::uuid, ${value('date')}::date,
        ${value('at')}::text, ${value('ml')}::int, ${isUndoneEarly} where ${when}`,
    )
    .returning({ undone: water.undone });

const insertInTurn = prepared((db) => insertEntry(db, fitsInDay));

const insertWithTurn = prepared((db) =>
  insertEntry(withTurn(db, and(isUndisturbed, fitsInDay)), sql`exists (select from turn)`),
);

const drinking: WriteKind<WaterWrite> = {
  summary: 'Add water, on the date in at',
  body: waterWrite,
  current: async (db, careLinkId, { clientId }) => ({ water: await readEntry(db, careLinkId, { id: clientId }) }),
  async shortcut(db, opening, write) {
    const entry = { ...waterEntryOf(write), rev: opening.lastRev + 1 };
    const [inserted] = await insertWithTurn(db).execute({ ...entry, ...opening });
    return inserted && { water: [{ ...entry, ...inserted }] };
  },
  async apply({ tx, careLinkId, rev }, { write }) {
    const entry = { ...waterEntryOf(write), rev };
    const [inserted] = await insertInTurn(tx).execute({ ...entry, careLinkId });
    if (!inserted) throw new Refusal('water_day_limit', `A day holds at most ${LIMITS.waterDayMl} ml`);
    return { water: [{ ...entry, ...inserted }] };
  },
};

const undoing: WriteKind<z.infer<typeof waterUndoWrite>> = {
  summary: 'Take back a water entry, even one that has not arrived yet',
  body: waterUndoWrite,
  current: async (db, careLinkId, write) => ({ water: await readEntry(db, careLinkId, { id: write.entryClientId }) }),
  async apply(turn, { write: { entryClientId } }) {
    const { tx, careLinkId } = turn;
    const [entry] = await readEntry(tx, careLinkId, { id: entryClientId });
    if (entry) return { water: await saveRecords(turn, water, [{ ...entry, undone: true }]) };
    await tx.insert(earlyUndos).values({ careLinkId, entryId: entryClientId }).onConflictDoNothing();
    return { water: [] };
  },
};

const entriesReply = z.object({
  entries: z.array(z.extend(waterRecord, { clientId: z.string(), patientId: z.string() })),
});

export function waterRoutes(api: Api, services: Services): void {
  writeRoute(api, services, 'POST', '/water', drinking);
  writeRoute(api, services, 'POST', '/water/undo', undoing);

  const schema = { summary: 'The water entries of a range', querystring: rangeQuery, response: { 200: entriesReply } };
  api.get('/water', { schema }, async ({ patient, query }) => {
    const { id, patientId } = patient.careLink;
    const entries = await readWater(services.database.db, id, readRange(query, todayOf(patient, services.now())));
    return { entries: entries.map((entry) => ({ ...entry, clientId: entry.id, patientId })) };
  });
}
