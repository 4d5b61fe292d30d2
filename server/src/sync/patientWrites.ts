import { writeReply, type Changes } from '@miplan/domain/changes';
import { believableMoment, dayOf, offsetOf, type Day } from '@miplan/domain/days';
import type { Arrival } from '@miplan/domain/stamps';
import type { WriteHeader } from '@miplan/domain/writes';
import { and, eq, notExists, sql } from 'drizzle-orm';
import type * as z from 'zod/mini';
import type { Patient } from '../accounts/sessions';
import { receipts } from '../db/careTables';
import { prepared, type Db } from '../db/database';
import { careLinks } from '../db/linkTables';
import { matching, type Turn } from '../db/records';
import type { Api } from '../http/api';
import { noCareLink, Refusal } from '../http/refusals';
import type { Services } from '../services';
import { nextRev } from './turns';

export interface PatientTurn extends Turn {
  patientId: string;
}

/** One kind of write. Both functions give the records that it concerns, as they stand. */
export interface WriteKind<Body extends WriteHeader> {
  summary: string;
  body: z.ZodMiniType<Body>;
  apply(turn: PatientTurn, arrival: Arrival<Body>): Promise<Changes>;
  /** Answers a repeat. */
  current(db: Db, careLinkId: string, write: Body): Promise<Changes>;
}

const receiptOf = (db: Db) => db.select().from(receipts).where(matching(receipts.careLinkId, receipts.clientId));

const findReceipt = prepared(receiptOf);

/** Takes the care link's lock and files the receipt in one round trip. Gives no row for a repeat or an ended link. */
const beginWrite = prepared((db) => {
  const link = db.$with('link').as(
    db
      .update(careLinks)
      .set({ rev: nextRev, utcOffset: sql`${sql.placeholder('utcOffset')}` })
      .where(
        and(eq(careLinks.id, sql.placeholder('careLinkId')), eq(careLinks.state, 'active'), notExists(receiptOf(db))),
      )
      .returning({ id: careLinks.id, rev: careLinks.rev }),
  );
  return db
    .with(link)
    .insert(receipts)
    .select(sql`select id, ${sql.placeholder('clientId')}::uuid from link`)
    .onConflictDoNothing()
    .returning({ rev: sql<number>`(select rev from link)` });
});

export function refuseFuture(date: Day, { at }: WriteHeader): void {
  if (date > dayOf(at))
    throw new Refusal('future_date', `${date} is in the future: it is ${dayOf(at)} for the patient`);
}

/** Applies a write exactly once, however often it is sent. */
export async function applyWrite<Body extends WriteHeader>(
  { database, now }: Services,
  { careLink, user }: Patient,
  kind: WriteKind<Body>,
  body: Body,
): Promise<Changes & { clientId: string }> {
  const careLinkId = careLink.id;
  if (body.careLinkId && body.careLinkId !== careLinkId) {
    throw new Refusal('care_link_mismatch', 'This write was made for another care link');
  }
  const { clientId } = body;
  const arrivedMs = now();
  const write = { ...body, at: believableMoment(body.at, arrivedMs) };
  const changes = await database.transaction(async (tx) => {
    const [begun] = await beginWrite(tx).execute({ careLinkId, clientId, utcOffset: offsetOf(write.at) });
    if (begun) return kind.apply({ tx, careLinkId, rev: begun.rev, patientId: user.id }, { write, arrivedMs });
    const [receipt] = await findReceipt(tx).execute({ careLinkId, clientId });
    if (!receipt) throw noCareLink();
    return kind.current(tx, careLinkId, write);
  });
  return { clientId, ...changes };
}

export function writeRoute<Body extends WriteHeader>(
  api: Api,
  services: Services,
  method: 'POST' | 'PUT',
  url: string,
  kind: WriteKind<Body>,
): void {
  api.route({
    method,
    url,
    schema: { summary: kind.summary, body: kind.body, response: { 200: writeReply } },
    handler: ({ patient, body }) => applyWrite(services, patient, kind, body as Body),
  });
}
