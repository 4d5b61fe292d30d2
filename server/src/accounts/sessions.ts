import type { CareLink, User } from '@miplan/domain/accounts';
import { FULL_DAY_MS } from '@miplan/domain/days';
import { and, eq, ne, sql } from 'drizzle-orm';
import { announce } from '../chat/events';
import { deletedSessions, installation, professionals, sessions, users } from '../db/accountTables';
import { onceEach, prepared, type Db } from '../db/database';
import { gathering } from '../db/gathering';
import { careLinks } from '../db/linkTables';
import { noCareLink, Refusal } from '../http/refusals';
import { digestOf, newToken } from '../secrets';
import type { Services } from '../services';

export const SESSION_IDLE_DAYS = 90;

export interface Patient {
  tokenHash: string;
  user: User;
  careLink: CareLink;
  /** The care link's counter and offset when the request began. */
  rev: number;
  utcOffset: number;
  /** Names the care link and the database that count the revs. */
  source: string;
}

export type Account = Patient | { tokenHash: string; user: User; careLink: null };

export const unauthorized = () => new Refusal('unauthorized', 'This call needs a valid token');

/** Lateral joins are look-ups by key, even when they are planned while a table has only a row or two. */
const readSessions = prepared((db) => {
  const user = db.select().from(users).where(eq(users.id, sessions.userId)).limit(1).as('account');
  const isOwn = and(eq(careLinks.patientId, sessions.userId), sql`${careLinks.state} = 'active'`);
  const link = db.select().from(careLinks).where(isOwn).limit(1).as('link');
  const professional = db
    .select()
    .from(professionals)
    .where(eq(professionals.id, link.professionalId))
    .limit(1)
    .as('professional');
  return db
    .select({
      tokenHash: sessions.tokenHash,
      usedAt: sessions.usedAt,
      user: {
        id: user.id,
        email: user.email,
        displayName: user.displayName,
        locale: user.locale,
        createdAt: user.createdAt,
        hasPassword: sql<boolean>`${user.passwordHash} is not null`,
      },
      link: { id: link.id, rev: link.rev, utcOffset: link.utcOffset },
      professional: { id: professional.id, name: professional.name },
      epoch: sql<string>`(select epoch from ${installation} where id = 1)`,
    })
    .from(sessions)
    .crossJoinLateral(user)
    .leftJoinLateral(link, sql`true`)
    .leftJoinLateral(professional, sql`true`)
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')}::text[])`);
});

const sessionFinder = onceEach((db: Db) =>
  gathering(async (tokenHashes) => {
    const found = await readSessions(db).execute({ tokenHashes });
    return new Map(found.map((session) => [session.tokenHash, session]));
  }),
);

export async function accountOfSession({ database: { db }, now }: Services, tokenHash: string): Promise<Account> {
  const session = await sessionFinder(db)(tokenHash);
  if (!session) {
    const wasDeleted = await db.$count(deletedSessions, eq(deletedSessions.tokenHash, tokenHash));
    throw wasDeleted ? new Refusal('account_deleted', 'This account was deleted') : unauthorized();
  }

  const idleDays = (now() - session.usedAt.getTime()) / FULL_DAY_MS;
  if (idleDays > SESSION_IDLE_DAYS) throw unauthorized();
  if (idleDays > 1)
    await db
      .update(sessions)
      .set({ usedAt: new Date(now()) })
      .where(eq(sessions.tokenHash, tokenHash));

  const { link, professional, epoch } = session;
  const user = { ...session.user, createdAt: session.user.createdAt.toISOString() };
  if (!link || !professional) return { tokenHash, user, careLink: null };
  const { id, rev, utcOffset } = link;
  const careLink = {
    id,
    patientId: user.id,
    professionalId: professional.id,
    professionalName: professional.name,
    active: true,
  };
  return { tokenHash, user, careLink, rev, utcOffset, source: `${id}.${epoch}` };
}

export async function authenticate(services: Services, token: string): Promise<Account> {
  if (!token) throw unauthorized();
  return accountOfSession(services, digestOf(token));
}

export function patientOf(account: Account): Patient {
  if (!account.careLink) throw noCareLink();
  return account;
}

/** Returns the new session's token. */
export async function openSession(tx: Db, userId: string, nowMs: number): Promise<string> {
  const token = newToken();
  await tx.insert(sessions).values({ tokenHash: digestOf(token), userId, usedAt: new Date(nowMs) });
  return token;
}

export async function endSession(tx: Db, { tokenHash, user }: Account): Promise<void> {
  await tx.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  await announce(tx, { kind: 'access', patientId: user.id });
}

export async function endOtherSessions(tx: Db, userId: string, keptTokenHash = ''): Promise<void> {
  await tx.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, keptTokenHash)));
  await announce(tx, { kind: 'access', patientId: userId });
}
