import { emailField } from '@miplan/domain/accounts';
import { filledTextField } from '@miplan/domain/fields';
import { LIMITS } from '@miplan/domain/limits';
import { professionalsReply, professionalTokenReply, signInLinkReply } from '@miplan/domain/proReplies';
import { eq } from 'drizzle-orm';
import * as z from 'zod/mini';
import { professionals } from '../db/accountTables';
import { only } from '../db/database';
import { openTo } from '../http/access';
import { idParams, readId, type Api } from '../http/api';
import { notFound } from '../http/refusals';
import { digestOf, newToken } from '../secrets';
import type { Services } from '../services';
import { issueLink } from './linkSignIn';

export function operatorRoutes(api: Api, services: Services): void {
  const { db } = services.database;
  const config = openTo('operator');

  api.post(
    '/admin/professionals',
    {
      config,
      schema: {
        summary: 'Add a professional',
        body: z.object({ name: filledTextField(LIMITS.nameChars) }),
        response: { 200: professionalTokenReply },
      },
    },
    async ({ body: { name } }) => {
      const token = newToken();
      const professional = { name, tokenHash: digestOf(token), createdAt: new Date(services.now()) };
      return { id: only(await db.insert(professionals).values(professional).returning()).id, token };
    },
  );

  api.get(
    '/admin/professionals',
    { config, schema: { summary: 'List the professionals', response: { 200: professionalsReply } } },
    async () => {
      const rows = await db.select().from(professionals).orderBy(professionals.createdAt);
      return {
        professionals: rows.map(({ id, name, createdAt }) => ({ id, name, createdAt: createdAt.toISOString() })),
      };
    },
  );

  api.post(
    '/admin/professionals/:id/token',
    {
      config,
      schema: {
        summary: "Replace a professional's token",
        params: idParams,
        response: { 200: professionalTokenReply },
      },
    },
    async ({ params }) => {
      const id = readId(params.id);
      if (!id) throw notFound('professional');
      const token = newToken();
      const { rowCount } = await db
        .update(professionals)
        .set({ tokenHash: digestOf(token) })
        .where(eq(professionals.id, id));
      if (!rowCount) throw notFound('professional');
      return { id, token };
    },
  );

  api.post(
    '/admin/sign-in-links',
    {
      config,
      schema: {
        summary: 'Issue a one-time link that asks for no password',
        body: z.object({ email: emailField }),
        response: { 200: signInLinkReply },
      },
    },
    async ({ body: { email } }) => ({ link: await issueLink(services, { email, mailed: false }) }),
  );
}
