import type { CareLink, User } from '@miplan/domain/accounts';
import { FULL_DAY_MS } from '@miplan/domain/days';
import { and, eq, ne, sql } from 'drizzle-orm';
import { announce } from '../chat/events';
import { deletedSessions, installation, professionals, sessions, users } from '../db/accountTables';
import { prepared, type Db } from '../db/database';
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

const readSession = prepared((db) =>
  db
    .select({
      usedAt: sessions.usedAt,
      user: {
        id: users.id,
        email: users.email,
        displayName: users.displayName,
        locale: users.locale,
        createdAt: users.createdAt,
        hasPassword: sql<boolean>`${users.passwordHash} is not null`,
      },
      link: { id: careLinks.id, rev: careLinks.rev, utcOffset: careLinks.utcOffset },
      professional: { id: professionals.id, name: professionals.name },
      epoch: sql<string>`(select epoch from ${installation} where id = 1)`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(careLinks, and(eq(careLinks.patientId, users.id), sql`${careLinks.state} = 'active'`))
    .leftJoin(professionals, eq(professionals.id, careLinks.professionalId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

export async function accountOfSession({ database: { db }, now }: Services, tokenHash: string): Promise<Account> {
  const [session] = await readSession(db).execute({ tokenHash });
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
