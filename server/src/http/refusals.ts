import { ERROR_STATUS, type ErrorCode } from '@miplan/domain/errors';
import { LIMITS } from '@miplan/domain/limits';
import { faultsOf, type Fault } from '@miplan/domain/planFile';
import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { wordFaultsPlainly } from '../wording';

wordFaultsPlainly();

export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: { faults?: Fault[]; retryAfterSec?: number } = {},
  ) {
    super(message);
    this.status = ERROR_STATUS[code];
  }

  get body() {
    return { error: { code: this.code, message: this.message, faults: this.details.faults } };
  }
}

export const notFound = (thing: string) => new Refusal('not_found', `There is no such ${thing}`);

export const noCareLink = () => new Refusal('no_care_link', 'This account has no active care link');

export const diskFull = () => new Refusal('disk_full', "The server's disk is full; nothing was saved");

export function faultRefusal(code: ErrorCode, faults: Fault[]): Refusal {
  const named = faults.slice(0, LIMITS.faults);
  const lines = named.map(({ place, message }) => (place ? `${place}: ${message}` : message));
  if (faults.length > named.length) lines.push(`and at least ${faults.length - named.length} more`);
  return new Refusal(code, lines.join('\n'), { faults: named });
}

export function parseInput<Output>(schema: z.core.$ZodType<Output>, input: unknown): Output {
  const result = z.safeParse(schema, input);
  if (!result.success) throw faultRefusal('invalid_input', faultsOf(result.error.issues));
  return result.data;
}

type Failure = Error & { code?: string; statusCode?: number };

const DISK_FULL = /^(ENOSPC|EDQUOT|53100|XMinioStorageFull)\b/;
// Network errors; PostgreSQL's classes for lost connections, shutdowns and deadlocks; and what the driver says.
const PASSING = /^(E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH)|(08|57P|40|53)\w+)\b|connection|to connect/i;

function refusalOfFramework({ statusCode = 500, message }: Failure): Refusal | undefined {
  if (statusCode === 404) return notFound('page');
  if (statusCode === 413) return new Refusal('too_large', 'The request is larger than this call allows');
  if (statusCode === 415) return new Refusal('unsupported_file', 'This call does not take that content type');
  return statusCode >= 400 && statusCode < 500 ? new Refusal('invalid_input', message) : undefined;
}

/** A failed query's own message lists its values, which are health data: only the cause beneath it is logged. */
export function logFailure(log: FastifyBaseLogger, error: unknown): Failure {
  let cause = error as Failure;
  while (cause.cause instanceof Error) cause = cause.cause;
  log.error({ code: cause.code, stack: cause.stack }, cause.message);
  return cause;
}

export function refusalOf(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) {
    if (error.cause) logFailure(log, error);
    return error;
  }
  const known = refusalOfFramework(error as Failure);
  if (known) return known;
  const { code, message } = logFailure(log, error);
  const cause = `${code ?? ''} ${message}`;
  if (DISK_FULL.test(cause)) return diskFull();
  if (PASSING.test(cause)) return new Refusal('unavailable', 'The server cannot reach its storage; try again soon');
  return new Refusal('internal', 'The server failed');
}

export function sendRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalOf(error, request.log);
  if (refusal.details.retryAfterSec) reply.header('retry-after', refusal.details.retryAfterSec);
  reply.code(refusal.status).type('application/json').send(refusal.body);
}
