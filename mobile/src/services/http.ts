import type * as z from 'zod/mini';
import { errorReply } from '@miplan/domain/errors';
import { serverAddress } from '@/device/serverAddress';
import { connectionStore } from '@/stores/connection';

export const PATIENCE_MS = 15_000;

export type Failure =
  /** Our API said no, and would say so again. */
  | { outcome: 'refused'; status: number; code: string }
  /** Worth trying again. `code` is `offline` unless our API gave one, such as `throttled`. */
  | { outcome: 'unavailable'; code: string; retryAfterMs?: number };

export type Reply<Value> = { outcome: 'ok'; value: Value } | Failure;

export const NO_ANSWER: Failure = { outcome: 'unavailable', code: 'offline' };

export const apiUrl = (path: string) => `${serverAddress()}/api${path}`;

export const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });

export function failureOf(status: number, code: string, retryAfterMs?: number): Failure {
  const isFinal = status >= 400 && status < 500 && status !== 408 && status !== 429;
  return isFinal ? { outcome: 'refused', status, code } : { outcome: 'unavailable', code, retryAfterMs };
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Whatever is not in our API's own words, such as a hotel's Wi-Fi page, counts as no answer. */
export function readReply<Value>(
  { status, body, retryAfterMs }: { status: number; body: string; retryAfterMs?: number },
  schema: z.ZodMiniType<Value>,
): Reply<Value> {
  const json = parseJson(body);
  const success = status >= 200 && status < 300 ? schema.safeParse(json) : undefined;
  if (success?.success) return { outcome: 'ok', value: success.data };
  const error = errorReply.safeParse(json).data?.error;
  return error ? failureOf(status, error.code, retryAfterMs) : NO_ANSWER;
}

/** Runs one exchange, and ends it after `PATIENCE_MS` with no sign of life. */
export async function exchange<Value>(
  run: (signal: AbortSignal, stillAlive: () => void) => Promise<Reply<Value>>,
): Promise<Reply<Value>> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stillAlive = () => {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), PATIENCE_MS);
  };
  stillAlive();
  const reply = await run(controller.signal, stillAlive).catch(() => NO_ANSWER);
  clearTimeout(timer);
  const reachable = reply.outcome !== 'unavailable';
  if (reachable !== connectionStore.getState().reachable) connectionStore.setState({ reachable });
  return reply;
}

export interface JsonCall<Value> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  reply: z.ZodMiniType<Value>;
}

export function callApi<Value>({ method, path, body, reply }: JsonCall<Value>, token?: string): Promise<Reply<Value>> {
  return exchange(async (signal) => {
    const response = await fetch(apiUrl(path), {
      method,
      headers: { ...(token && bearer(token)), ...(body && { 'Content-Type': 'application/json' }) },
      body: body && JSON.stringify(body),
      signal,
    });
    const retryAfterMs = Number(response.headers.get('Retry-After')) * 1000 || undefined;
    return readReply({ status: response.status, body: await response.text(), retryAfterMs }, reply);
  });
}
