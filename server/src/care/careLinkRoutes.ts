import { doneReply } from '@miplan/domain/accounts';
import { careLinksReply } from '@miplan/domain/proReplies';
import { and, eq, gt } from 'drizzle-orm';
import { users } from '../db/accountTables';
import { messages, plans, threads } from '../db/careTables';
import { careLinks, invitations } from '../db/linkTables';
import { openTo } from '../http/access';
import { DONE, idParams, type Api } from '../http/api';
import type { Services } from '../services';
import { endCareLink, invitationStatus } from './invitations';

export function careLinkRoutes(api: Api, { database: { db, transaction }, now }: Services): void {
  api.get(
    '/pro/care-links',
    { config: openTo('professional'), schema: { summary: 'List your patients', response: { 200: careLinksReply } } },
    async ({ professionalId }) => {
      const isActive = eq(careLinks.state, 'active');
      const isUnread = and(eq(messages.senderRole, 'patient'), gt(messages.seq, threads.professionalReadUpTo));
      const rows = await db
        .select({
          link: careLinks,
          invitation: invitations,
          patient: { id: users.id, name: users.displayName, email: users.email },
          plan: { startDate: plans.startDate, endDate: plans.endDate, version: plans.version },
          unread: db.$count(messages, and(eq(messages.careLinkId, careLinks.id), isActive, isUnread)),
        })
        .from(careLinks)
        .innerJoin(invitations, eq(invitations.careLinkId, careLinks.id))
        .innerJoin(threads, eq(threads.careLinkId, careLinks.id))
        .leftJoin(users, and(eq(users.id, careLinks.patientId), isActive))
        .leftJoin(plans, eq(plans.careLinkId, careLinks.id))
        .where(eq(careLinks.professionalId, professionalId))
        .orderBy(careLinks.createdAt);
      return {
        careLinks: rows.map(({ link, invitation, patient, plan, unread }) => ({
          id: link.id,
          state: invitationStatus(invitation, now()) === 'expired' ? ('expired' as const) : link.state,
          active: link.state === 'active',
          patientId: link.patientId,
          patientName: patient?.name || null,
          patientEmail: patient?.email ?? invitation.patientEmail,
          invitationCode: invitation.code,
          plan,
          unread,
          createdAt: link.createdAt.toISOString(),
        })),
      };
    },
  );

  api.delete(
    '/pro/care-links/:id',
    {
      config: openTo('linkOwner'),
      schema: { summary: 'End a care link', params: idParams, response: { 200: doneReply } },
    },
    async ({ ownedLink }) => {
      await transaction((tx) => endCareLink(tx, ownedLink.id));
      return DONE;
    },
  );
}
