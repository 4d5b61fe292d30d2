import { LIMITS } from '@miplan/domain/limits';
import { mediaReply } from '@miplan/domain/proReplies';
import { and, eq } from 'drizzle-orm';
import * as z from 'zod/mini';
import { media } from '../db/accountTables';
import { careLinks } from '../db/linkTables';
import { openTo, type OwnedLink } from '../http/access';
import type { Api } from '../http/api';
import { notFound } from '../http/refusals';
import { digestOf } from '../secrets';
import type { Services } from '../services';
import { checkFile } from './checking';
import { storeFile } from './ownership';
import { withReceivedFile } from './receiving';
import { sendStored } from './sending';

/** A professional's photos and videos, as one care link sees them. */
export interface MediaLibrary {
  has(url: string): boolean;
  patientUrlOf(url: string | null | undefined): string | null;
}

const MEDIA_PATH = /^\/api\/(?:pro\/media|media\/[\w-]+)\/([\w.]+)$/;

const urlSafe = z.string().check(z.overwrite((text) => text.replace(/[^\w.-]/g, '!')));

export async function openMediaLibrary({ database, publicUrl }: Services, link: OwnedLink): Promise<MediaLibrary> {
  const rows = await database.db
    .select({ name: media.name })
    .from(media)
    .where(eq(media.professionalId, link.professionalId));
  const names = new Set(rows.map(({ name }) => name));
  const nameIn = (url: string) =>
    MEDIA_PATH.exec(url.startsWith(publicUrl()) ? url.slice(publicUrl().length) : url)?.[1] ?? '';
  return {
    has: (url) => names.has(nameIn(url)),
    patientUrlOf: (url) => (url ? `/api/media/${link.mediaKey}/${nameIn(url)}` : null),
  };
}

export function mediaRoutes(api: Api, services: Services): void {
  const { database, store } = services;
  const config = openTo('professional');

  const schema = {
    summary: 'Upload a recipe photo or an exercise video',
    description: 'A multipart form with `file`. The same bytes always get the same `url`.',
    response: { 200: mediaReply },
  };
  api.post('/pro/media', { config, schema }, (request) =>
    withReceivedFile(services, request, LIMITS.videoBytes, async ({ path, sha256 }) => {
      const { professionalId } = request;
      const file = await checkFile(path, 'media');
      const name = `${digestOf(professionalId + sha256).slice(0, 32)}.${file.extension}`;
      await storeFile(services, file, async (tx, stored) => {
        const { rowCount } = await tx
          .insert(media)
          .values({ ...stored, name, professionalId })
          .onConflictDoNothing();
        return Boolean(rowCount);
      });
      return { url: `/api/pro/media/${name}` };
    }),
  );

  api.get(
    '/pro/media/:name',
    {
      config,
      compress: false,
      schema: { summary: 'One of your photos or videos', params: z.object({ name: urlSafe }) },
    },
    async ({ professionalId, params }, reply) => {
      const [found] = await database.db
        .select()
        .from(media)
        .where(and(eq(media.name, params.name), eq(media.professionalId, professionalId)));
      if (!found) throw notFound('photo or video');
      return sendStored(store, reply, found);
    },
  );

  api.route({
    method: ['GET', 'HEAD'],
    url: '/media/:key/:name',
    config: openTo('public'),
    compress: false,
    schema: {
      summary: 'A photo or video, for as long as the care link with this key is active',
      params: z.object({ key: urlSafe, name: urlSafe }),
    },
    async handler({ params }, reply) {
      const [found] = await database.db
        .select({ media })
        .from(media)
        .innerJoin(careLinks, eq(careLinks.professionalId, media.professionalId))
        .where(and(eq(media.name, params.name), eq(careLinks.mediaKey, params.key), eq(careLinks.state, 'active')));
      if (!found) throw notFound('photo or video');
      return sendStored(store, reply.header('cache-control', 'private, max-age=86400'), found.media);
    },
  });
}
