import { isIPv6 } from 'node:net';
import { MINUTE_MS } from '@miplan/domain/days';
import type { ErrorCode } from '@miplan/domain/errors';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { throttles } from '../db/accountTables';
import { only } from '../db/database';
import { Refusal } from '../http/refusals';
import { digestOf } from '../secrets';
import type { Services } from '../services';

const WINDOW_MS = 15 * MINUTE_MS;

const ALLOWANCES = { failuresByCaller: 30, failuresByAddress: 10, linksByCaller: 30, linksByAddress: 5 };

const FAILED_GUESSES: ErrorCode[] = [
  'wrong_credentials',
  'weak_password',
  'invitation_unknown',
  'invitation_gone',
  'invitation_for_another_address',
];

export interface Throttle {
  keyHash: string;
  allowance: number;
}

/** One IPv6 subscriber holds a whole /64, and can take a new address in it for each attempt. */
function networkOf(address: string): string {
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups.slice(0, 4).join(':');
}

export const throttle = (kind: keyof typeof ALLOWANCES, who: string): Throttle => ({
  keyHash: digestOf(`${kind} ${networkOf(who)}`),
  allowance: ALLOWANCES[kind],
});

function throttled(until: Date, nowMs: number): Refusal {
  const retryAfterSec = Math.ceil((until.getTime() - nowMs) / 1000);
  return new Refusal('throttled', `Too many attempts; try again in ${retryAfterSec} seconds`, { retryAfterSec });
}

/** Counts one use of each throttle, and refuses past an allowance. */
export async function spend({ database, now }: Services, limits: Throttle[]): Promise<void> {
  const lapsed = sql`${throttles.expiresAt} <= ${new Date(now()).toISOString()}`;
  const set = {
    count: sql`case when ${lapsed} then 1 else ${throttles.count} + 1 end`,
    expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${throttles.expiresAt} end`,
  };
  for (const { keyHash, allowance } of limits) {
    const { count, expiresAt } = await database.db
      .insert(throttles)
      .values({ keyHash, count: 1, expiresAt: new Date(now() + WINDOW_MS) })
      .onConflictDoUpdate({ target: throttles.keyHash, set })
      .returning()
      .then(only);
    if (count > allowance) throw throttled(expiresAt, now());
  }
}

export async function refund({ database }: Services, { keyHash }: Throttle): Promise<void> {
  await database.db
    .update(throttles)
    .set({ count: sql`greatest(${throttles.count} - 1, 0)` })
    .where(eq(throttles.keyHash, keyHash));
}

export async function refuseIfSpent({ database, now }: Services, limits: Throttle[]): Promise<void> {
  const allowances = new Map(limits.map(({ keyHash, allowance }) => [keyHash, allowance]));
  const counts = await database.db
    .select()
    .from(throttles)
    .where(and(inArray(throttles.keyHash, [...allowances.keys()]), gt(throttles.expiresAt, new Date(now()))));
  const spent = counts.find(({ keyHash, count }) => count >= (allowances.get(keyHash) ?? 0));
  if (spent) throw throttled(spent.expiresAt, now());
}

/** Runs an attempt that could be a guess. Only a failed one counts. */
export async function guarded<Result>(
  services: Services,
  limits: Throttle[],
  attempt: () => Promise<Result>,
): Promise<Result> {
  await refuseIfSpent(services, limits);
  try {
    return await attempt();
  } catch (error) {
    if (error instanceof Refusal && FAILED_GUESSES.includes(error.code)) await spend(services, limits);
    throw error;
  }
}
