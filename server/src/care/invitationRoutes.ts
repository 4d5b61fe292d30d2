import { randomInt } from 'node:crypto';
import {
  acceptReply,
  CODE_ALPHABET,
  CODE_LENGTH,
  codeField,
  doneReply,
  emailField,
  validateReply,
} from '@miplan/domain/accounts';
import { dayOf, FULL_DAY_MS } from '@miplan/domain/days';
import { dayField, momentField } from '@miplan/domain/fields';
import { invitationsReply, invitedReply } from '@miplan/domain/proReplies';
import { desc, eq } from 'drizzle-orm';
import * as z from 'zod/mini';
import { accountOfSession, patientOf } from '../accounts/sessions';
import { guarded, throttle } from '../accounts/throttles';
import { threads } from '../db/careTables';
import { only } from '../db/database';
import { careLinks, invitations } from '../db/linkTables';
import { openTo } from '../http/access';
import { DONE, type Api } from '../http/api';
import { Refusal } from '../http/refusals';
import { newToken } from '../secrets';
import type { Services } from '../services';
import {
  acceptInvitation,
  endCareLink,
  findInvitation,
  invitationStatus,
  invitationUnknown,
  usableInvitation,
} from './invitations';

const INVITATION_DAYS = 14;

const withCode = z.object({ code: codeField });
const expiryField = momentField.check(z.refine((at) => dayField.safeParse(dayOf(at)).success, 'is too far ahead'));
const invitationBody = z.nullish(z.object({ patientEmail: z.nullish(emailField), expiresAt: z.nullish(expiryField) }));

const newCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export function invitationRoutes(api: Api, services: Services): void {
  const { database, now } = services;
  const config = openTo('professional');
  const linkOf = (code: string) => `${services.publicUrl()}/invitacion/${code}`;

  api.post(
    '/invitations/validate',
    { config: openTo('public'), schema: { summary: 'Check a code', body: withCode, response: { 200: validateReply } } },
    async ({ body, ip }) => {
      await guarded(services, [throttle('failuresByCaller', ip)], () =>
        usableInvitation(database.db, body.code, now()),
      );
      return { valid: true as const };
    },
  );

  api.post(
    '/invitations/accept',
    {
      config: openTo('account'),
      schema: { summary: 'Accept an invitation', body: withCode, response: { 200: acceptReply } },
    },
    async ({ account: { user, tokenHash }, body, ip }) => {
      await guarded(services, [throttle('failuresByCaller', ip), throttle('failuresByAddress', user.id)], () =>
        database.transaction((tx) => acceptInvitation(tx, user, body.code, now())),
      );
      return { careLink: patientOf(await accountOfSession(services, tokenHash)).careLink };
    },
  );

  api.post(
    '/pro/invitations',
    {
      config,
      schema: {
        summary: 'Invite a patient, and make their care link',
        body: invitationBody,
        response: { 200: invitedReply },
      },
    },
    ({ professionalId, body }) =>
      database.transaction(async (tx) => {
        const link = { professionalId, state: 'invited' as const, mediaKey: newToken(), createdAt: new Date(now()) };
        const careLinkId = only(await tx.insert(careLinks).values(link).returning()).id;
        await tx.insert(threads).values({ careLinkId, rev: 0 });
        const code = newCode();
        const expiresAt = new Date(body?.expiresAt ?? now() + INVITATION_DAYS * FULL_DAY_MS);
        const patientEmail = body?.patientEmail;
        await tx
          .insert(invitations)
          .values({ code, professionalId, careLinkId, patientEmail, status: 'pending', expiresAt });
        return { code, link: linkOf(code), careLinkId, expiresAt: expiresAt.toISOString() };
      }),
  );

  api.get(
    '/pro/invitations',
    { config, schema: { summary: 'List your invitations', response: { 200: invitationsReply } } },
    async ({ professionalId }) => {
      const rows = await database.db
        .select()
        .from(invitations)
        .where(eq(invitations.professionalId, professionalId))
        .orderBy(desc(invitations.expiresAt));
      return {
        invitations: rows.map((row) => ({
          ...row,
          link: linkOf(row.code),
          status: invitationStatus(row, now()),
          expiresAt: row.expiresAt.toISOString(),
        })),
      };
    },
  );

  api.delete(
    '/pro/invitations/:code',
    { config, schema: { summary: 'Revoke an unused invitation', params: withCode, response: { 200: doneReply } } },
    ({ professionalId, params }) =>
      database.transaction(async (tx) => {
        const { careLinkId, status, ...invitation } = await findInvitation(tx, params.code);
        if (invitation.professionalId !== professionalId) throw invitationUnknown();
        if (status === 'revoked' || (careLinkId && (await endCareLink(tx, careLinkId, 'invited')))) return DONE;
        throw new Refusal('already_linked', 'This invitation was accepted; end its care link instead');
      }),
  );
}
