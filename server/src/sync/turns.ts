import { and, eq, ne, sql } from 'drizzle-orm';
import { careLinks } from '../db/linkTables';
import type { Turn } from '../db/records';
import { notFound } from '../http/refusals';
import type { Services } from '../services';

/** Raising the counter takes the care link's row lock, so its writes commit one by one, in the order of their revs. */
export const nextRev = sql`${careLinks.rev} + 1`;

export function takeTurn<Result>(
  { database }: Services,
  careLinkId: string,
  work: (turn: Turn) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (tx) => {
    const [link] = await tx
      .update(careLinks)
      .set({ rev: nextRev })
      .where(and(eq(careLinks.id, careLinkId), ne(careLinks.state, 'ended')))
      .returning({ rev: careLinks.rev });
    if (!link) throw notFound('care link');
    return work({ tx, careLinkId, rev: link.rev });
  });
}
