import {
  codeField,
  doneReply,
  emailField,
  linkSentReply,
  meReply,
  profileEdit,
  sessionReply,
  typedPasswordField,
} from '@miplan/domain/accounts';
import { eq } from 'drizzle-orm';
import * as z from 'zod/mini';
import { users } from '../db/accountTables';
import { emptyTrash } from '../files/ownership';
import { openTo } from '../http/access';
import { DONE, type Api } from '../http/api';
import { faultRefusal, logFailure } from '../http/refusals';
import type { Services } from '../services';
import { deleteAccount } from './deletion';
import { mailLink, redeemLink } from './linkSignIn';
import { signInWithPassword } from './passwordSignIn';
import { hashPassword } from './passwords';
import { accountOfSession, authenticate, endOtherSessions, endSession, type Account } from './sessions';

const signInBody = z.object({
  email: z.optional(emailField),
  password: z.optional(typedPasswordField),
  code: z.nullish(codeField),
  linkToken: z.optional(z.string()),
});

const profileOf = ({ user, careLink }: Account) => ({ user, careLink });

export function accountRoutes(api: Api, services: Services): void {
  const { database } = services;
  const config = openTo('account');
  const sessionOf = async (token: string) => ({ token, ...profileOf(await authenticate(services, token)) });

  api.post(
    '/auth/link',
    {
      config: openTo('public'),
      schema: {
        summary: 'Sign in with a password, ask for a one-time link by mail, or redeem one',
        body: signInBody,
        response: { 200: sessionReply, 202: linkSentReply },
      },
    },
    async ({ body: { email, password, linkToken, ...body }, ip }, reply) => {
      const code = body.code || undefined;
      if (linkToken !== undefined) return sessionOf(await redeemLink(services, ip, linkToken, password));
      if (!email) throw faultRefusal('invalid_input', [{ place: 'email', message: 'is needed without a linkToken' }]);
      if (password) return sessionOf(await signInWithPassword(services, ip, { email, password, code }));
      await mailLink(services, ip, email, code);
      reply.code(202);
      return { sent: true as const };
    },
  );

  api.post(
    '/auth/sign-out',
    { config, schema: { summary: 'End this session', response: { 200: doneReply } } },
    async ({ account }) => {
      await database.transaction((tx) => endSession(tx, account));
      return DONE;
    },
  );

  api.get(
    '/me',
    { config, schema: { summary: 'The account and its care link', response: { 200: meReply } } },
    async ({ account }) => profileOf(account),
  );

  api.patch(
    '/me',
    {
      config,
      schema: {
        summary: 'Set the name, or the password, which ends the other sessions',
        body: profileEdit,
        response: { 200: meReply },
      },
    },
    async ({ account: { user, tokenHash }, body: { displayName, password } }) => {
      const passwordHash = password && (await hashPassword(password));
      await database.transaction(async (tx) => {
        if (displayName || passwordHash)
          await tx.update(users).set({ displayName, passwordHash }).where(eq(users.id, user.id));
        if (passwordHash) await endOtherSessions(tx, user.id, tokenHash);
      });
      return profileOf(await accountOfSession(services, tokenHash));
    },
  );

  api.delete(
    '/me',
    { config, schema: { summary: 'Delete the account with all its records and files', response: { 200: doneReply } } },
    async ({ account, log }) => {
      await deleteAccount(services, account.user.id);
      await emptyTrash(services).catch((error: unknown) => logFailure(log, error));
      return DONE;
    },
  );
}
