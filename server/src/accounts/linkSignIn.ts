import { MINUTE_MS } from '@miplan/domain/days';
import { and, eq, gt } from 'drizzle-orm';
import { acceptInvitation, usableInvitation } from '../care/invitations';
import { signInLinks, users } from '../db/accountTables';
import { only } from '../db/database';
import { Refusal } from '../http/refusals';
import { digestOf, newToken } from '../secrets';
import type { Services } from '../services';
import { LINK_MINUTES } from './mail';
import { isPassword, passwordThrottles, wrongCredentials } from './passwords';
import { endOtherSessions, openSession } from './sessions';
import { guarded, refund, spend, throttle } from './throttles';

type Link = typeof signInLinks.$inferSelect;

const linkGone = () => new Refusal('link_gone', 'This link was already used, or has expired');

export async function issueLink(
  { database, now, publicUrl }: Services,
  link: { email: string; code?: string; mailed: boolean },
): Promise<string> {
  const token = newToken();
  const expiresAt = new Date(now() + LINK_MINUTES * MINUTE_MS);
  await database.db.insert(signInLinks).values({ ...link, tokenHash: digestOf(token), expiresAt });
  return `${publicUrl()}/entrar#token=${token}`;
}

export async function mailLink(services: Services, caller: string, email: string, code?: string): Promise<void> {
  const { database, now, sendLink } = services;
  if (!sendLink) throw new Refusal('mail_unavailable', 'This server sends no mail; sign in with a password');
  if (code) {
    await guarded(services, [throttle('failuresByCaller', caller)], () =>
      usableInvitation(database.db, code, now(), email),
    );
  }
  await spend(services, [throttle('linksByCaller', caller), throttle('linksByAddress', email)]);
  await sendLink(email, await issueLink(services, { email, code, mailed: true }));
}

/** Whether the account's password came with the link. A mistyped address must not open an account to a stranger. */
async function provesPassword(services: Services, caller: string, link: Link, password?: string): Promise<boolean> {
  const [user] = await services.database.db.select().from(users).where(eq(users.email, link.email));
  if (!user) return false;
  const isNeeded = link.mailed && !user.emailTrusted;
  if (isNeeded && !password) throw new Refusal('password_required', "This link also needs the account's password");
  if (!password || !(isNeeded || user.passwordHash)) return false;
  const limits = passwordThrottles(caller, link.email);
  return guarded(services, limits, async () => {
    if (!(await isPassword(services, limits, password, user.passwordHash))) throw wrongCredentials();
    return true;
  });
}

/** Returns a session's token. */
export async function redeemLink(
  services: Services,
  caller: string,
  linkToken: string,
  password?: string,
): Promise<string> {
  const { database, now } = services;
  const isLive = and(eq(signInLinks.tokenHash, digestOf(linkToken)), gt(signInLinks.expiresAt, new Date(now())));
  const [link] = await database.db.select().from(signInLinks).where(isLive);
  if (!link) throw linkGone();
  const proved = await provesPassword(services, caller, link, password);

  const token = await database.transaction(async (tx) => {
    if ((await tx.delete(signInLinks).where(isLive).returning()).length === 0) throw linkGone();
    const { email, code } = link;
    await tx
      .insert(users)
      .values({ email, createdAt: new Date(now()) })
      .onConflictDoNothing();
    const user = only(await tx.select().from(users).where(eq(users.email, email)).for('update'));
    // Whoever set that password may not be the owner of the address, who has only now shown up.
    const voidsPassword = !user.linkRedeemed && !proved;
    if (voidsPassword) await endOtherSessions(tx, user.id);
    await tx
      .update(users)
      .set({
        linkRedeemed: true,
        emailTrusted: user.emailTrusted || link.mailed,
        passwordHash: voidsPassword ? null : user.passwordHash,
      })
      .where(eq(users.id, user.id));
    // An invitation that lapsed in the mailbox still leaves the patient signed in, waiting for another.
    if (code) {
      await acceptInvitation(tx, user, code, now()).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
      });
    }
    return openSession(tx, user.id, now());
  });
  if (link.mailed) await refund(services, throttle('linksByCaller', caller));
  return token;
}
