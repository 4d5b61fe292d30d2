import { randomUUID } from 'expo-crypto';
import * as z from 'zod/mini';
import { create } from 'zustand';
import { fileOf, pendingWrite, type PendingWrite } from '@miplan/domain/pendingWrites';
import { UPLOAD_PURPOSES } from '@miplan/domain/writes';
import { disk } from '@/device/disk';
import { loadShelf, saveDocument } from './documents';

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

/** How many things the patient made among these. A write and its file count once, and a read receipt is not theirs. */
export function countChanges({ writes, uploads }: Pick<OutboxState, 'writes' | 'uploads'>): number {
  const made = writes.filter(({ write }) => write.kind !== 'messagesRead');
  const files = new Set(made.map(({ write }) => fileOf(write)));
  return made.length + uploads.filter(({ path }) => !files.has(path)).length;
}

// Each entry is a document of its own: a tap writes only itself, and two browser tabs never overwrite each other.
const writeKey = ({ body }: PendingWrite) => `write-${body.clientId}`;
const uploadKey = (path: string) => `upload-${path}`;
const bySeq = (a: WriteEntry, b: WriteEntry) => (a.write.body.deviceSeq ?? 0) - (b.write.body.deviceSeq ?? 0);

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
  const replaced = new Set(entries.map(({ write }) => write.body.clientId));
  outboxStore.setState(({ writes }) => ({
    writes: [...writes.filter(({ write }) => !replaced.has(write.body.clientId)), ...entries].sort(bySeq),
  }));
}

export async function loadOutbox() {
  const documents = await loadShelf('outbox');
  const saved = documents('counter', counterDocument).at(0)?.data;
  const uploads = documents('upload-', uploadEntry).map(({ data }) => data);
  const entries = documents('write-', writeEntry)
    .map(({ data }) => data)
    .sort(bySeq);
  const latest = entries.at(-1)?.write.body;
  savedSeq = saved?.lastSeq ?? 0;
  counter = {
    deviceId: saved?.deviceId ?? latest?.deviceId ?? randomUUID(),
    lastSeq: Math.max(savedSeq, latest?.deviceSeq ?? 0),
  };
  outboxStore.setState({ ...EMPTY, writes: entries, uploads });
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
    writes: writes.filter((entry) => entry.write.body.clientId !== write.body.clientId),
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
