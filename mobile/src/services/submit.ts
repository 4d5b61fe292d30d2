import { randomUUID } from 'expo-crypto';
import { localMoment } from '@miplan/domain/days';
import {
  fileOf,
  pendingWrite,
  targetRevOf,
  type PendingWrite,
  type WriteKind,
  type WriteOf,
} from '@miplan/domain/pendingWrites';
import type { UploadPurpose, WriteHeader } from '@miplan/domain/writes';
import { afterPaint } from '@/device/afterPaint';
import { files } from '@/device/files';
import { nextSender, removeUpload, removeWrite, saveUpload, saveWrites } from '@/stores/outbox';
import { recordsStore } from '@/stores/records';
import { sessionStore } from '@/stores/session';
import { filesInUse } from './keptFiles';
import { uploadSender } from './sendUploads';
import { writeSender } from './sendWrites';

/** A write as a feature makes it: the outbox adds its id, its moment and its sender. */
export type Intent = {
  [Kind in WriteKind]: Omit<WriteOf<Kind>, 'body'> & { body: Omit<WriteOf<Kind>['body'], keyof WriteHeader> };
}[WriteKind];

function activeLinkId(): string {
  const careLink = sessionStore.getState().session?.careLink;
  if (!careLink) throw new Error('There is no care link to write to');
  return careLink.id;
}

function toWrite(intent: Intent): PendingWrite {
  const header = { clientId: randomUUID(), at: localMoment(new Date()), careLinkId: activeLinkId(), ...nextSender() };
  const write = pendingWrite.parse({ ...intent, body: { ...intent.body, ...header } });
  write.body.seenRev = targetRevOf(recordsStore.getState().confirmed, write);
  return write;
}

/** The one way to change a record. It resolves once the writes are on disk and on screen, and never waits for the network. */
export async function submit(...intents: Intent[]): Promise<PendingWrite[]> {
  const writes = intents.map(toWrite);
  await saveWrites(writes.map((write) => ({ write, refusal: null })));
  afterPaint(writeSender.run);
  return writes;
}

interface PickedFile {
  uri: string;
  mime: string;
  purpose: UploadPurpose;
}

/** Keeps the file, queues its upload, and submits the write that names its path. */
export async function submitWithFile(
  { uri, mime, purpose }: PickedFile,
  intentFor: (path: string, sizeBytes: number) => Intent,
): Promise<PendingWrite[]> {
  const path = randomUUID();
  filesInUse.add(path);
  try {
    const sizeBytes = await files.keep(path, uri);
    await saveUpload({ path, purpose, mime, careLinkId: activeLinkId(), failures: 0, refusal: null });
    const writes = await submit(intentFor(path, sizeBytes));
    void uploadSender.run();
    return writes;
  } catch (error) {
    await removeUpload(path);
    throw error;
  } finally {
    filesInUse.delete(path);
  }
}

/** Lets go of a write that the server refused, or that still waits for its file, along with that file's upload. */
export async function discardWrite(write: PendingWrite) {
  await removeWrite(write);
  const path = fileOf(write);
  if (path && write.kind !== 'mealLog') await removeUpload(path);
}
