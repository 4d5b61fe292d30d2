import { messagesReply } from '@miplan/domain/changes';
import { catchUpQuery, heldRun } from '@miplan/domain/conversation';
import { rowAt, rowsAt } from '@miplan/domain/tables';
import { confirmRecords, recordsStore } from '@/stores/records';
import { backgroundJob } from './backgroundJob';
import type { Failure } from './http';
import { callSigned } from './signedCalls';

const heldMessages = () => rowsAt(recordsStore.getState().confirmed, 'messages');

async function readPage(query: string) {
  const reply = await callSigned({ method: 'GET', path: `/messages${query}`, reply: messagesReply });
  // A page that the disk cannot take is on screen all the same, and is saved with the next records.
  if (reply.outcome === 'ok') await confirmRecords({ messages: reply.value.messages }).catch(() => {});
  return reply;
}

async function catchUp(): Promise<Failure | null> {
  while (recordsStore.getState().historyLoaded) {
    const lastSeq = rowAt(recordsStore.getState().confirmed, 'threads')?.lastSeq ?? 0;
    const query = catchUpQuery(heldMessages(), lastSeq);
    if (query === null) break;
    const reply = await readPage(query);
    if (reply.outcome !== 'ok') return reply;
    if (reply.value.messages.length === 0) break;
  }
  return null;
}

/** Reads the messages that the thread counts and the phone lacks, up to the newest. */
export const messageReader = backgroundJob(catchUp);

/** Reads the page before the oldest message on the phone. */
export async function readOlderMessages(): Promise<Failure | null> {
  const run = heldRun(heldMessages());
  if (!run || !recordsStore.getState().historyLoaded) return null;
  const reply = await readPage(`?before=${run.first}`);
  return reply.outcome === 'ok' ? null : reply;
}
