import { relative, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const HASHED = /^(_expo\/static|assets)\//;

/** A path that the app's router draws, as opposed to a missing file or API call. */
export const isPage = ({ method, url }: FastifyRequest): boolean =>
  (method === 'GET' || method === 'HEAD') && !/^\/(api|_expo|assets|\.well-known)(\/|\?|$)|^[^?]*\.\w+(\?|$)/.test(url);

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const isHashed = HASHED.test(relative(root, path).replaceAll(sep, '/'));
      response.setHeader('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });
}
