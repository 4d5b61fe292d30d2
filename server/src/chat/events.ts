import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';

export const EVENT_CHANNEL = 'miplan_events';

/** What a patient's open sockets must learn. `access` means that a session or the care link may have ended. */
export type ChatEvent = { patientId: string | null } & ({ kind: 'message'; seq: number } | { kind: 'read' | 'access' });

/** Every instance hears it when the transaction commits, and none if it does not. */
export async function announce(tx: Db, event: ChatEvent): Promise<void> {
  if (event.patientId) await tx.execute(sql`select pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`);
}
