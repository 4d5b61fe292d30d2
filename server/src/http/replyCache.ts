import { promisify } from 'node:util';
import { constants, gunzipSync, gzip } from 'node:zlib';
import { MINUTE_MS } from '@miplan/domain/days';
import type { FastifyReply } from 'fastify';
import type { Api } from './api';

const GENERATION_BYTES = 12 * 1024 ** 2;
const GENERATION_MS = 5 * MINUTE_MS;

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

const compress = promisify(gzip);

interface Entry {
  tag: string;
  gzipped: Buffer;
}

/**
 * Keeps each owner's latest JSON reply, compressed, for at most ten minutes. `tag` must change whenever the reply would,
 * so nothing is ever invalidated and instances need not tell each other.
 */
export function replyCache(api: Api) {
  let [recent, older] = [new Map<string, Entry>(), new Map<string, Entry>()];
  let recentBytes = 0;
  const age = () => ([recent, older, recentBytes] = [new Map(), recent, 0]);
  const timer = setInterval(age, GENERATION_MS).unref();
  api.addHook('onClose', async () => clearInterval(timer));

  async function gzippedReply(owner: string, tag: string, make: () => Promise<string>): Promise<Buffer> {
    const kept = recent.get(owner) ?? older.get(owner);
    if (kept?.tag === tag) return kept.gzipped;
    // Copied, since zlib's result is a view of a larger buffer.
    const gzipped = Buffer.from(await compress(await make(), { level: constants.Z_BEST_SPEED }));
    recentBytes += gzipped.length - (recent.get(owner)?.gzipped.length ?? 0);
    recent.set(owner, { tag, gzipped });
    if (recentBytes > GENERATION_BYTES) age();
    return gzipped;
  }

  return async (reply: FastifyReply, owner: string, tag: string, make: () => Promise<string>) => {
    const gzipped = await gzippedReply(owner, tag, make);
    reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
    if (!ACCEPTS_GZIP.test(reply.request.headers['accept-encoding'] ?? '')) return reply.send(gunzipSync(gzipped));
    return reply.header('content-encoding', 'gzip').send(gzipped);
  };
}
