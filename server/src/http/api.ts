import { dayOf, daysFrom, momentAt, shiftDay, type Day, type DayRange } from '@miplan/domain/days';
import { dayField, idField } from '@miplan/domain/fields';
import { LIMITS } from '@miplan/domain/limits';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';
import { faultRefusal } from './refusals';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const DONE = { done: true } as const;

/** For a route that checks its own body, to name faults of every kind together. Its schema only describes it. */
export const readsOwnBody = { bodyLimit: LIMITS.planBytes, validatorCompiler: () => () => true };

export const idParams = z.object({ id: z.string() });

/** The id in a path, or undefined for text that no record could have. */
export const readId = (text: string | undefined): string | undefined => idField.safeParse(text).data;

export const rangeQuery = z.object({ from: z.optional(dayField), to: z.optional(dayField) });

export const countQuery = z.optional(z.coerce.number().check(z.int(), z.gte(0), z.lte(2 ** 31 - 1)));

export const todayOf = ({ utcOffset }: { utcOffset: number }, nowMs: number): Day => dayOf(momentAt(nowMs, utcOffset));

/** An end that is left out is as far away as one read allows. With neither, the range is centred on today. */
export function readRange(query: z.infer<typeof rangeQuery>, today: Day): DayRange {
  const reach = LIMITS.readDays - 1;
  const from = query.from ?? (query.to ? shiftDay(query.to, -reach) : shiftDay(today, -Math.floor(reach / 2)));
  const to = query.to ?? shiftDay(from, reach);
  if (to < from || daysFrom(from, to) > reach) {
    const message = to < from ? 'is before from' : `makes the range longer than ${LIMITS.readDays} days`;
    throw faultRefusal('invalid_input', [{ place: 'to', message }]);
  }
  return { from, to };
}
