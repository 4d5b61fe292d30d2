import { newPasswordField } from '@miplan/domain/accounts';
import { LIMITS } from '@miplan/domain/limits';
import { and, eq } from 'drizzle-orm';
import { acceptInvitation, usableInvitation } from '../care/invitations';
import { deletedAccounts, users } from '../db/accountTables';
import { Refusal } from '../http/refusals';
import { digestOf } from '../secrets';
import type { Services } from '../services';
import { hashPassword, isPassword, passwordThrottles, wrongCredentials } from './passwords';
import { openSession } from './sessions';
import { guarded } from './throttles';

interface Credentials {
  email: string;
  password: string;
  code?: string;
}

/** An invitation lets a password make an account. No refusal here depends on whether the address has one. */
async function hashForNewAccount({ database, now }: Services, { email, password, code }: Credentials): Promise<string> {
  if (!code) throw wrongCredentials();
  await usableInvitation(database.db, code, now(), email);
  if (!newPasswordField.safeParse(password).success) {
    throw new Refusal('weak_password', `A new password needs at least ${LIMITS.passwordChars.min} characters`);
  }
  return hashPassword(password);
}

/** Returns a session's token. The password of a recently deleted account opens a new, empty one. */
export function signInWithPassword(services: Services, caller: string, credentials: Credentials): Promise<string> {
  const { database, now } = services;
  const { email, password, code } = credentials;
  const limits = passwordThrottles(caller, email);
  return guarded(services, limits, async () => {
    const [known] = await database.db.select().from(users).where(eq(users.email, email));
    const [deleted] = await database.db
      .select()
      .from(deletedAccounts)
      .where(eq(deletedAccounts.emailHash, digestOf(email)));
    const storedHash = (known ?? deleted)?.passwordHash;
    const matches = await isPassword(services, limits, password, storedHash);
    const passwordHash = matches && storedHash ? storedHash : await hashForNewAccount(services, credentials);

    return database.transaction(async (tx) => {
      if (!known)
        await tx
          .insert(users)
          .values({ email, passwordHash, createdAt: new Date(now()) })
          .onConflictDoNothing();
      // Matching the hash also refuses a password that was changed or voided while it was being checked.
      const [user] = await tx
        .select()
        .from(users)
        .where(and(eq(users.email, email), eq(users.passwordHash, passwordHash)))
        .for('update');
      if (!user) throw wrongCredentials();
      if (code) await acceptInvitation(tx, user, code, now());
      return openSession(tx, user.id, now());
    });
  });
}
