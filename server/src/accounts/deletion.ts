import { eq, inArray, or } from 'drizzle-orm';
import { addDeletions, entryFor } from '../backup/deletionLog';
import { announce } from '../chat/events';
import { deletedAccounts, deletedSessions, sessions, signInLinks, users } from '../db/accountTables';
import { files } from '../db/careTables';
import { careLinks, invitations } from '../db/linkTables';
import { discardFiles } from '../files/ownership';
import { digestOf } from '../secrets';
import type { Services } from '../services';

/** Removes every row of a patient and puts their files in the trash. Only hashes stay, until housekeeping. */
export async function deleteAccount({ database, deletionLog, now }: Services, userId: string): Promise<void> {
  await database.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
    if (!user) return;
    // Locking the links waits for writes and uploads in flight, so none of their files is missed.
    const links = await tx.select().from(careLinks).where(eq(careLinks.patientId, userId)).for('update');
    await discardFiles(
      tx,
      inArray(
        files.careLinkId,
        links.map(({ id }) => id),
      ),
    );

    const deletedAt = new Date(now());
    const remains = { passwordHash: user.passwordHash, deletedAt };
    await tx
      .insert(deletedAccounts)
      .values({ emailHash: digestOf(user.email), ...remains })
      .onConflictDoUpdate({ target: deletedAccounts.emailHash, set: remains });
    const ended = await tx.delete(sessions).where(eq(sessions.userId, userId)).returning();
    if (ended.length > 0)
      await tx.insert(deletedSessions).values(ended.map(({ tokenHash }) => ({ tokenHash, deletedAt })));

    // An unused invitation that lost its address would be open to anyone, so it goes with its care link.
    const named = await tx.select().from(invitations).where(eq(invitations.patientEmail, user.email)).for('update');
    const unused = named.filter(({ status }) => status !== 'accepted');
    await tx
      .update(invitations)
      .set({ status: 'revoked' })
      .where(
        inArray(
          invitations.code,
          unused.map(({ code }) => code),
        ),
      );
    await tx.delete(careLinks).where(
      inArray(
        careLinks.id,
        unused.flatMap(({ careLinkId }) => careLinkId ?? []),
      ),
    );
    await tx
      .update(invitations)
      .set({ patientEmail: null })
      .where(or(eq(invitations.patientEmail, user.email), eq(invitations.acceptedBy, userId)));

    await tx.delete(signInLinks).where(eq(signInLinks.email, user.email));
    await tx.delete(users).where(eq(users.id, userId));
    await announce(tx, { kind: 'access', patientId: userId });
    // Before the commit: a crash in between leaves a deletion that the next start completes.
    await addDeletions(deletionLog, [entryFor(userId, now())]);
  });
}
