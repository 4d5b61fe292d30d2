import { writeReply, type Changes } from '@miplan/domain/changes';
import { believableMoment, dayOf, offsetOf, type Day } from '@miplan/domain/days';
import type { Arrival } from '@miplan/domain/stamps';
import type { WriteHeader } from '@miplan/domain/writes';
import { and, eq, notExists, sql, type SQL } from 'drizzle-orm';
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

interface PatientTurn extends Turn {
  patientId: string;
}

/** The values of the placeholders in `withTurn` and `isUndisturbed`. */
type Opening = { careLinkId: string; clientId: string; utcOffset: number; lastRev: number };

/** One kind of write. Its functions give the records that it concerns, as they stand. */
export interface WriteKind<Body extends WriteHeader> {
  summary: string;
  body: z.ZodMiniType<Body>;
  apply(turn: PatientTurn, arrival: Arrival<Body>): Promise<Changes>;
  /** The usual case in one statement, with no transaction around it. When it gives nothing, it has changed nothing. */
  shortcut?(db: Db, opening: Opening, write: Body): Promise<Changes | undefined>;
  /** Answers a repeat. */
  current(db: Db, careLinkId: string, write: Body): Promise<Changes>;
}

const receiptOf = (db: Db) => db.select().from(receipts).where(matching(receipts.careLinkId, receipts.clientId));

const findReceipt = prepared(receiptOf);

/**
 * The start of a statement that takes the care link's lock and files the write's receipt. `turn` then has one row, with
 * the new `rev`; or none for a repeat, an ended link or a failed `condition`.
 */
export function withTurn(db: Db, condition?: SQL) {
  const isOpen = and(eq(careLinks.id, sql.placeholder('careLinkId')), eq(careLinks.state, 'active'));
  const link = db.$with('link').as(
    db
      .update(careLinks)
      .set({ rev: nextRev, utcOffset: sql`${sql.placeholder('utcOffset')}` })
      .where(and(isOpen, notExists(receiptOf(db)), condition))
      .returning({ id: careLinks.id, rev: careLinks.rev }),
  );
  const turn = db.$with('turn').as(
    db
      .insert(receipts)
      .select(sql`select id, ${sql.placeholder('clientId')}::uuid from link`)
      .onConflictDoNothing()
      .returning({ rev: sql`(select rev from link)`.as('rev') }),
  );
  return db.with(link, turn);
}

const beginWrite = prepared((db) =>
  withTurn(db)
    .select({ rev: sql<number>`rev` })
    .from(sql`turn`),
);

/** A statement's reads predate its wait for the lock, so they hold only if no other write has committed meanwhile. */
export const isUndisturbed = eq(careLinks.rev, sql.placeholder('lastRev'));

export function refuseFuture(date: Day, { at }: WriteHeader): void {
  if (date > dayOf(at))
    throw new Refusal('future_date', `${date} is in the future: it is ${dayOf(at)} for the patient`);
}

/** Applies a write exactly once, however often it is sent. */
export async function applyWrite<Body extends WriteHeader>(
  { database, now }: Services,
  { careLink, user, rev }: Patient,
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
  const opening = { careLinkId, clientId, utcOffset: offsetOf(write.at), lastRev: rev };
  const quick = await kind.shortcut?.(database.db, opening, write);
  if (quick) return { clientId, ...quick };

  const changes = await database.transaction(async (tx) => {
    const [begun] = await beginWrite(tx).execute(opening);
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
