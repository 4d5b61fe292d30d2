import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { FULL_DAY_MS, MINUTE_MS } from '@miplan/domain/days';
import { LIMITS } from '@miplan/domain/limits';
import { and, lt } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { SESSION_IDLE_DAYS } from './accounts/sessions';
import { DELETED_HASH_DAYS, dropDeletions } from './backup/deletionLog';
import { deletedAccounts, deletedSessions, sessions, signInLinks, throttles } from './db/accountTables';
import { files } from './db/careTables';
import { discardFiles, emptyTrash, isAttached } from './files/ownership';
import { logFailure } from './http/refusals';
import type { Services } from './services';

const FIRST_RUN_MS = MINUTE_MS;
const INTERVAL_MS = 15 * MINUTE_MS;
const UNATTACHED_DAYS = LIMITS.unsentWriteDays + 10;
const RECHECK_ATTACHED_DAYS = 7;

async function clearIncoming(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    const changedMs = await stat(path).then(({ mtimeMs }) => mtimeMs, Date.now);
    if (changedMs < Date.now() - 60 * MINUTE_MS) await rm(path, { force: true, recursive: true });
  }
}

/** Removes all that has expired. Several instances may run it at once. */
export async function keepHouse(services: Services): Promise<void> {
  const { db, transaction, maintain } = services.database;
  const daysAgo = (days: number) => new Date(services.now() - days * FULL_DAY_MS);
  const now = daysAgo(0);
  await db.delete(signInLinks).where(lt(signInLinks.expiresAt, now));
  await db.delete(throttles).where(lt(throttles.expiresAt, now));
  await db.delete(sessions).where(lt(sessions.usedAt, daysAgo(SESSION_IDLE_DAYS)));
  await db.delete(deletedAccounts).where(lt(deletedAccounts.deletedAt, daysAgo(DELETED_HASH_DAYS)));
  await db.delete(deletedSessions).where(lt(deletedSessions.deletedAt, daysAgo(DELETED_HASH_DAYS)));
  await dropDeletions(services.deletionLog, daysAgo(DELETED_HASH_DAYS));
  await transaction(async (tx) => {
    const isDue = lt(files.neededAt, daysAgo(RECHECK_ATTACHED_DAYS));
    await tx.update(files).set({ neededAt: now }).where(and(isDue, isAttached));
    await discardFiles(tx, lt(files.neededAt, daysAgo(UNATTACHED_DAYS)));
  });
  await emptyTrash(services);
  await clearIncoming(services.incomingDir);
  await maintain?.();
}

/** Returns the function that stops it. */
export function scheduleHousekeeping(services: Services, log: FastifyBaseLogger): () => Promise<unknown> {
  let running: Promise<unknown> = Promise.resolve();
  const run = () => {
    running = running.then(() => keepHouse(services)).catch((error: unknown) => logFailure(log, error));
  };
  const timers = [setTimeout(run, FIRST_RUN_MS), setInterval(run, INTERVAL_MS)];
  return () => {
    timers.forEach(clearTimeout);
    return running;
  };
}
