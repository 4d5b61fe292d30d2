import { CODE_ALPHABET, CODE_LENGTH } from '@miplan/domain/accounts';
import type { Invitation } from '@miplan/domain/proReplies';
import { and, eq } from 'drizzle-orm';
import { announce } from '../chat/events';
import { users } from '../db/accountTables';
import type { Db } from '../db/database';
import { careLinks, invitations } from '../db/linkTables';
import { Refusal } from '../http/refusals';

type StoredInvitation = typeof invitations.$inferSelect;

const CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

export function invitationStatus({ status, expiresAt }: StoredInvitation, nowMs: number): Invitation['status'] {
  return status === 'pending' && expiresAt.getTime() <= nowMs ? 'expired' : status;
}

export const invitationUnknown = () => new Refusal('invitation_unknown', 'There is no such invitation');

export async function findInvitation(db: Db, code: string): Promise<StoredInvitation> {
  const [invitation] = CODE.test(code) ? await db.select().from(invitations).where(eq(invitations.code, code)) : [];
  if (!invitation) throw invitationUnknown();
  return invitation;
}

const invitationGone = () => new Refusal('invitation_gone', 'This invitation was used, has expired or was revoked');

/** Refuses a code that cannot be accepted now, or not by `email`. */
export async function usableInvitation(db: Db, code: string, nowMs: number, email?: string) {
  const invitation = await findInvitation(db, code);
  const { careLinkId, patientEmail } = invitation;
  if (!careLinkId || invitationStatus(invitation, nowMs) !== 'pending') throw invitationGone();
  if (email && patientEmail && email !== patientEmail) {
    throw new Refusal('invitation_for_another_address', 'This invitation is for another email address');
  }
  return { careLinkId, patientEmail };
}

/** A refusal comes before any change, so the transaction can go on after one. */
export async function acceptInvitation(
  tx: Db,
  user: { id: string; email: string },
  code: string,
  nowMs: number,
): Promise<void> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, user.id)).for('update');
  const [active] = await tx
    .select()
    .from(careLinks)
    .where(and(eq(careLinks.patientId, user.id), eq(careLinks.state, 'active')));
  if (active && active.id === (await findInvitation(tx, code)).careLinkId) return;
  const { careLinkId, patientEmail } = await usableInvitation(tx, code, nowMs, user.email);
  if (active) throw new Refusal('already_linked', 'This account already has a nutritionist');

  const { rowCount } = await tx
    .update(careLinks)
    .set({ patientId: user.id, state: 'active' })
    .where(and(eq(careLinks.id, careLinkId), eq(careLinks.state, 'invited')));
  if (!rowCount) throw invitationGone();
  await tx.update(invitations).set({ status: 'accepted', acceptedBy: user.id }).where(eq(invitations.code, code));
  if (patientEmail) await tx.update(users).set({ emailTrusted: true }).where(eq(users.id, user.id));
}

/** Ends a care link that is in the given state, with its invitation if that is unused. Tells whether it did. */
export async function endCareLink(tx: Db, careLinkId: string, state?: 'invited'): Promise<boolean> {
  const [ended] = await tx
    .update(careLinks)
    .set({ state: 'ended' })
    .where(and(eq(careLinks.id, careLinkId), state && eq(careLinks.state, state)))
    .returning();
  if (!ended) return false;
  await tx
    .update(invitations)
    .set({ status: 'revoked' })
    .where(and(eq(invitations.careLinkId, careLinkId), eq(invitations.status, 'pending')));
  await announce(tx, { kind: 'access', patientId: ended.patientId });
  return true;
}
