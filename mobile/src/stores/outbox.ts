import { randomUUID } from 'expo-crypto';
import * as z from 'zod/mini';
import { create } from 'zustand';
import { pendingWrite, type PendingWrite } from '@miplan/domain/pendingWrites';
import { UPLOAD_PURPOSES } from '@miplan/domain/writes';
import { disk } from '@/device/disk';
import { loadDocument, loadDocuments, saveDocument } from './documents';

/** The error code with which the server refused it. A refused entry is shown, not sent, until it is dismissed. */
const refusal = z.nullable(z.string());

const writeEntry = z.object({ write: pendingWrite, refusal });
export type WriteEntry = z.infer<typeof writeEntry>;

const uploadEntry = z.object({
  path: z.string(),
  purpose: z.enum(UPLOAD_PURPOSES),
  mime: z.string(),
  careLinkId: z.string(),
  failures: z.number(),
  refusal,
});
export type UploadEntry = z.infer<typeof uploadEntry>;

interface OutboxState {
  /** In the order in which they were made. */
  writes: readonly WriteEntry[];
  uploads: readonly UploadEntry[];
  /** From 0 to 1, for the upload that is on its way. */
  progress: { path: string; fraction: number } | null;
}

const EMPTY: OutboxState = { writes: [], uploads: [], progress: null };

export const outboxStore = create<OutboxState>(() => EMPTY);

export const queuedWrites = ({ writes }: Pick<OutboxState, 'writes'>): PendingWrite[] =>
  writes.filter((entry) => !entry.refusal).map((entry) => entry.write);

// Each entry is a document of its own: a tap writes only itself, and two browser tabs never overwrite each other.
const writeKey = ({ body }: PendingWrite) => `write-${body.clientId}`;
const uploadKey = (path: string) => `upload-${path}`;
const seqOf = ({ write }: WriteEntry) => write.body.deviceSeq ?? 0;

const counterDocument = z.object({ deviceId: z.string(), lastSeq: z.number() });
let counter = { deviceId: '', lastSeq: 0 };
let savedSeq = 0;

async function saveCounter() {
  const saving = counter;
  await saveDocument('outbox', 'counter', saving);
  savedSeq = saving.lastSeq;
}

/** The counter never goes back. It jumps ahead to the clock, which keeps two tabs of one browser in order. */
export function nextSender(): { deviceId: string; deviceSeq: number } {
  counter = { ...counter, lastSeq: Math.max(counter.lastSeq + 1, Date.now()) };
  return { deviceId: counter.deviceId, deviceSeq: counter.lastSeq };
}

function showWrites(entries: readonly WriteEntry[]) {
  outboxStore.setState(({ writes }) => {
    const byKey = new Map([...writes, ...entries].map((entry) => [writeKey(entry.write), entry]));
    return { writes: [...byKey.values()].sort((a, b) => seqOf(a) - seqOf(b)) };
  });
}

export async function loadOutbox() {
  const keys = await disk.keys('outbox');
  const named = (prefix: string) => keys.filter((key) => key.startsWith(prefix));
  const [saved, writes, uploads] = await Promise.all([
    loadDocument('outbox', 'counter', counterDocument),
    loadDocuments('outbox', named('write-'), writeEntry),
    loadDocuments('outbox', named('upload-'), uploadEntry),
  ]);
  const entries = [...writes.values()].sort((a, b) => seqOf(a) - seqOf(b));
  const latest = entries.at(-1)?.write.body;
  savedSeq = saved?.lastSeq ?? 0;
  counter = {
    deviceId: saved?.deviceId ?? latest?.deviceId ?? randomUUID(),
    lastSeq: Math.max(savedSeq, latest?.deviceSeq ?? 0),
  };
  outboxStore.setState({ ...EMPTY, writes: entries, uploads: [...uploads.values()] });
}

export const forgetOutbox = () => outboxStore.setState(EMPTY);

/** On disk first: the screen never shows as saved what a restart would lose. */
export async function saveWrites(entries: readonly WriteEntry[]) {
  const outcomes = await Promise.allSettled(
    entries.map((entry) => saveDocument('outbox', writeKey(entry.write), entry)),
  );
  showWrites(entries.filter((_, index) => outcomes[index]?.status === 'fulfilled'));
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}

/** Takes a write off the screen's queue. Its document stays, so it is sent again, harmlessly, after a restart. */
export function hideWrite(write: PendingWrite) {
  outboxStore.setState(({ writes }) => ({
    writes: writes.filter((entry) => writeKey(entry.write) !== writeKey(write)),
  }));
}

export async function removeWrite(write: PendingWrite) {
  // Queued writes carry the counter until they leave.
  if ((write.body.deviceSeq ?? 0) > savedSeq) await saveCounter();
  await disk.remove('outbox', writeKey(write));
  hideWrite(write);
}

export async function saveUpload(upload: UploadEntry) {
  await saveDocument('outbox', uploadKey(upload.path), upload);
  outboxStore.setState(({ uploads }) => ({ uploads: [...uploads.filter(({ path }) => path !== upload.path), upload] }));
}

export async function removeUpload(path: string) {
  await disk.remove('outbox', uploadKey(path));
  outboxStore.setState(({ uploads }) => ({ uploads: uploads.filter((upload) => upload.path !== path) }));
}

export const uploadAt = ({ uploads }: Pick<OutboxState, 'uploads'>, path: string | null) =>
  uploads.find((upload) => upload.path === path);

const UPLOAD_RETRIES = 3;

/** It has used its retries, and waits for a tap. */
export const hasGivenUp = (upload: UploadEntry) => upload.failures > UPLOAD_RETRIES;
