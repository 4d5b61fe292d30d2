import * as z from 'zod/mini';
import { changesReply, writeReply, type Changes } from '@miplan/domain/changes';
import { fileOf, routeOf, type PendingWrite } from '@miplan/domain/pendingWrites';
import { hideWrite, outboxStore, queuedWrites, removeWrite, saveWrites, uploadAt } from '@/stores/outbox';
import { confirmRecords, recordsStore } from '@/stores/records';
import { sessionStore } from '@/stores/session';
import { backgroundJob } from './backgroundJob';
import { callApi, type Failure, type Reply } from './http';
import { withSession } from './signedCalls';

/** Another way to the server, such as an open chat socket. It returns null for a write that it does not take. */
export type Shortcut = (write: PendingWrite) => Promise<Reply<Changes>> | null;

let shortcut: Shortcut | null = null;

export function setShortcut(next: Shortcut | null) {
  shortcut = next;
}

const removalReply = z.required(changesReply, { reports: true });

function sendOverHttp(write: PendingWrite, token: string): Promise<Reply<Changes>> {
  const [method, path] = routeOf(write);
  if (method === 'DELETE') return callApi({ method, path, reply: removalReply }, token);
  return callApi({ method, path, body: write.body, reply: writeReply }, token);
}

/** Writes with one subject must arrive in order; the others need not wait for them. */
function subjectOf(write: PendingWrite): string {
  if (write.kind === 'mealLog' || write.kind === 'choice') return write.body.plannedMealId;
  if (write.kind === 'report') return write.body.clientId;
  if (write.kind === 'reportRemoval') return write.body.reportId;
  return write.kind === 'waterUndo' ? 'water' : write.kind;
}

/** A photo log counts at once; a message or a report waits for its file. */
const awaitedUpload = (write: PendingWrite) =>
  write.kind === 'mealLog' ? undefined : uploadAt(outboxStore.getState(), fileOf(write));

async function settle(write: PendingWrite, changes: Changes) {
  try {
    await confirmRecords(changes);
    await removeWrite(write);
  } catch {
    // The server has it, so a full disk need not hold up the writes behind it.
    hideWrite(write);
  }
}

async function sendQueue(): Promise<Failure | null> {
  const { session, era } = sessionStore.getState();
  if (!session?.careLink || !recordsStore.getState().historyLoaded) return null;
  const heldBack = new Set<string>();
  let failure: Failure | null = null;
  for (const write of queuedWrites(outboxStore.getState())) {
    if (sessionStore.getState().era !== era) return null;
    const isStillQueued = outboxStore.getState().writes.some((entry) => entry.write === write);
    if (!isStillQueued || heldBack.has(subjectOf(write))) continue;
    const upload = awaitedUpload(write);
    if (upload) {
      if (upload.refusal) await saveWrites([{ write, refusal: upload.refusal }]);
      else if (write.kind === 'report') heldBack.add(subjectOf(write));
      continue;
    }
    const reply = await withSession((token) => shortcut?.(write) ?? sendOverHttp(write, token));
    if (reply.outcome === 'ok') await settle(write, reply.value);
    else if (reply.outcome === 'refused') await saveWrites([{ write, refusal: reply.code }]);
    else if (reply.code !== 'internal') return reply;
    else {
      // One write that trips the server must not keep all the others on the phone.
      heldBack.add(subjectOf(write));
      failure = reply;
    }
  }
  return failure;
}

export const writeSender = backgroundJob(sendQueue);
