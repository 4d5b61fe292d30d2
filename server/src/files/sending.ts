import type { FastifyReply } from 'fastify';
import type { ByteRange, FileStore } from './store';

/** Undefined for a header that is absent or asks for something other than one range. */
function readRange(header: string | undefined, sizeBytes: number): ByteRange | undefined {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  if (first) return { start: Number(first), end: Math.min(last ? Number(last) : Infinity, sizeBytes - 1) };
  return last ? { start: Math.max(0, sizeBytes - Number(last)), end: sizeBytes - 1 } : undefined;
}

export async function sendStored(
  store: FileStore,
  reply: FastifyReply,
  { storeKey, mime, sizeBytes }: { storeKey: string; mime: string; sizeBytes: number },
): Promise<FastifyReply> {
  const range = readRange(reply.request.headers.range, sizeBytes);
  if (range && range.start > range.end) return reply.code(416).header('content-range', `bytes */${sizeBytes}`).send();
  const bytes = reply.request.method === 'HEAD' ? undefined : await store.read(storeKey, range);
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  const length = range ? range.end - range.start + 1 : sizeBytes;
  return reply.type(mime).headers({ 'accept-ranges': 'bytes', 'content-length': length }).send(bytes);
}
