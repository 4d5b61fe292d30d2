import { idField } from '@miplan/domain/fields';
import { LIMITS } from '@miplan/domain/limits';
import { UPLOAD_PURPOSES, uploadReply } from '@miplan/domain/writes';
import { and, eq, sum } from 'drizzle-orm';
import * as z from 'zod/mini';
import type { Patient } from '../accounts/sessions';
import { files } from '../db/careTables';
import type { Db } from '../db/database';
import { careLinks } from '../db/linkTables';
import { openTo } from '../http/access';
import { readId, type Api } from '../http/api';
import { noCareLink, notFound, parseInput, Refusal } from '../http/refusals';
import type { Services } from '../services';
import { checkFile } from './checking';
import { findFile, storeFile } from './ownership';
import { withReceivedFile } from './receiving';
import { sendStored } from './sending';

const uploadFields = z.object({ clientId: idField, purpose: z.enum(UPLOAD_PURPOSES), careLinkId: z.optional(idField) });

const isActive = eq(careLinks.state, 'active');

async function isUploaded(db: Db, { careLink }: Patient, path: string): Promise<boolean> {
  const file = await findFile(db, path);
  if (file && file.careLinkId !== careLink.id)
    throw new Refusal('care_link_mismatch', 'That clientId is already taken');
  return file !== undefined;
}

async function refusePastQuota(tx: Db, { user }: Patient, addedBytes: number): Promise<void> {
  const [used] = await tx
    .select({ bytes: sum(files.sizeBytes) })
    .from(files)
    .innerJoin(careLinks, eq(careLinks.id, files.careLinkId))
    .where(eq(careLinks.patientId, user.id));
  if (Number(used?.bytes) + addedBytes > LIMITS.patientFileBytes) {
    throw new Refusal('storage_quota', `One patient's files may take ${LIMITS.patientFileBytes / 1024 ** 3} GB`);
  }
}

export function uploadRoutes(api: Api, services: Services): void {
  const { database, store, now } = services;

  const schema = {
    summary: 'Upload a picture, or a PDF for a report',
    description: 'A multipart form: `clientId`, `purpose` (`meal`, `chat` or `report`), then `file`.',
    response: { 200: uploadReply },
  };
  api.post('/uploads', { schema }, (request) =>
    withReceivedFile(services, request, LIMITS.uploadBytes, async (received) => {
      const { patient } = request;
      const { clientId: path, purpose, careLinkId = patient.careLink.id } = parseInput(uploadFields, received.fields);
      if (careLinkId !== patient.careLink.id)
        throw new Refusal('care_link_mismatch', 'This file is for another care link');
      if (await isUploaded(database.db, patient, path)) return { path };
      await storeFile(services, await checkFile(received.path, purpose), async (tx, stored) => {
        const [link] = await tx
          .select()
          .from(careLinks)
          .where(and(eq(careLinks.id, careLinkId), isActive))
          .for('update');
        if (!link) throw noCareLink();
        if (await isUploaded(tx, patient, path)) return false;
        await refusePastQuota(tx, patient, stored.sizeBytes);
        await tx.insert(files).values({ ...stored, path, careLinkId, neededAt: new Date(now()) });
        return true;
      });
      return { path };
    }),
  );

  api.get(
    '/files/:path',
    {
      config: openTo('fileReader'),
      compress: false,
      schema: {
        summary: "An upload's bytes, for its owner or their nutritionist",
        params: z.object({ path: z.string() }),
      },
    },
    async (request, reply) => {
      const path = readId(request.params.path);
      if (!path) throw notFound('file');
      const [found] = await database.db
        .select()
        .from(files)
        .innerJoin(careLinks, eq(careLinks.id, files.careLinkId))
        .where(and(eq(files.path, path), request.readableFiles));
      if (!found) throw notFound('file');
      return sendStored(store, reply, found.files);
    },
  );
}
