import { errorReply, type ErrorCode } from '@miplan/domain/errors';
import { openAsBlob } from 'node:fs';
import { Problem } from './problem';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export class Refusal extends Problem {
  constructor(
    readonly code: string,
    message: string,
  ) {
    const [summary = message, ...faults] = message.split('\n');
    super(summary, faults);
  }
}

export const isRefusal = (error: unknown, code: ErrorCode) => error instanceof Refusal && error.code === code;

/** A client of the HTTP API at `url`. Paths are under `/api`. */
export function apiAt(url: string, token?: string) {
  const notOurs = (status: number) => new Problem(`${url} answered ${status}, and not as a Mi Plan server does.`);

  async function request(method: Method, path: string, body?: unknown): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    }).catch(({ cause }: { cause?: NodeJS.ErrnoException }) => {
      throw new Problem(`No answer from ${url} (${cause?.code ?? cause?.message}). Is the server running?`);
    });
    if (response.ok) return response;
    const refusal = errorReply.safeParse(await response.json().catch(() => undefined)).data?.error;
    throw refusal ? new Refusal(refusal.code, refusal.message) : notOurs(response.status);
  }

  async function call<Reply = unknown>(method: Method, path: string, body?: unknown): Promise<Reply> {
    const response = await request(method, path, body);
    return (await response.json().catch(() => Promise.reject(notOurs(response.status)))) as Reply;
  }

  return {
    url,
    call,
    async upload<Reply>(path: string, file: string, fields: Record<string, string> = {}): Promise<Reply> {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      form.append('file', await openAsBlob(file), 'file');
      return call('POST', path, form);
    },
    stream: async (path: string) => (await request('GET', path)).body as AsyncIterable<Uint8Array>,
    async download(filePath: string) {
      const response = await request('GET', `/files/${encodeURIComponent(filePath)}`);
      return { mime: response.headers.get('content-type'), bytes: Buffer.from(await response.arrayBuffer()) };
    },
  };
}

export type Api = ReturnType<typeof apiAt>;
