import type { Changes } from '@miplan/domain/changes';
import type { Message } from '@miplan/domain/records';
import { messagesReadWrite, messageWrite, type MessageWrite } from '@miplan/domain/writes';
import { and, between, eq, gt, ne } from 'drizzle-orm';
import type * as z from 'zod/mini';
import { messages, threads } from '../db/careTables';
import { only, type Db } from '../db/database';
import { inRange, matching, recordColumns, recordReader, saveRecords, type Turn } from '../db/records';
import { ownFile, unknownFile } from '../files/ownership';
import type { WriteKind } from '../sync/patientWrites';
import { announce } from './events';

type Role = Message['senderRole'];
type ChatTurn = Turn & { patientId: string | null };

const PAGE_SIZE = 50;

export const readThreads = recordReader(threads);
export const readMessages = recordReader(messages, inRange(messages.seq), messages.seq);
const readByClientId = recordReader(messages, matching(messages.clientId));

async function sentAlready(db: Db, careLinkId: string, { clientId }: { clientId: string }) {
  return { messages: await readByClientId(db, careLinkId, { clientId }), threads: await readThreads(db, careLinkId) };
}

export async function addMessage(
  turn: ChatTurn,
  message: Pick<Message, 'clientId' | 'senderRole' | 'text' | 'imagePath' | 'sentAt'>,
): Promise<Changes> {
  const { tx, careLinkId, rev, patientId } = turn;
  const held = await sentAlready(tx, careLinkId, message);
  if (held.messages.length > 0) return held;
  const thread = only(held.threads);
  const seq = thread.lastSeq + 1;
  const patientUnread = thread.patientUnread + Number(message.senderRole === 'professional');
  await announce(tx, { kind: 'message', patientId, seq });
  return {
    messages: await tx
      .insert(messages)
      .values({ ...message, careLinkId, seq, rev })
      .returning(recordColumns(messages)),
    threads: await saveRecords(turn, threads, [{ ...thread, lastSeq: seq, patientUnread }]),
  };
}

export async function markRead(turn: ChatTurn, reader: Role, askedUpTo: number, nowMs: number): Promise<Changes> {
  const { tx, careLinkId, rev, patientId } = turn;
  const thread = only(await readThreads(tx, careLinkId));
  const mark = `${reader}ReadUpTo` as const;
  const upTo = Math.min(askedUpTo, thread.lastSeq);
  if (upTo <= thread[mark]) return { threads: [thread] };

  const received = and(eq(messages.careLinkId, careLinkId), ne(messages.senderRole, reader));
  await tx
    .update(messages)
    .set({ readAt: new Date(nowMs).toISOString(), rev })
    .where(and(received, between(messages.seq, thread[mark] + 1, upTo)));
  const patientUnread =
    reader === 'patient' ? await tx.$count(messages, and(received, gt(messages.seq, upTo))) : thread.patientUnread;
  await announce(tx, { kind: 'read', patientId });
  return { threads: await saveRecords(turn, threads, [{ ...thread, [mark]: upTo, patientUnread }]) };
}

/** Oldest first. `seq` has no gaps, so a page is a span of it; `more` looks the way that the page was asked for. */
export async function readPage(
  db: Db,
  careLinkId: string,
  reader: Role,
  { after, before }: { after?: number; before?: number },
) {
  const thread = only(await readThreads(db, careLinkId));
  const last = Math.min(thread.lastSeq, (before ?? Infinity) - 1);
  const from = after === undefined ? Math.max(1, last - PAGE_SIZE + 1) : Math.min(after, last) + 1;
  const to = Math.min(last, from + PAGE_SIZE - 1);
  const page = await readMessages(db, careLinkId, { from, to });
  return {
    messages: page.map((message) => ({ ...message, threadId: careLinkId })),
    more: after === undefined ? from > 1 : to < last,
    readUpTo: reader === 'patient' ? thread.professionalReadUpTo : thread.patientReadUpTo,
  };
}

export const sending: WriteKind<MessageWrite> = {
  summary: 'Send a message',
  body: messageWrite,
  current: sentAlready,
  async apply(turn, { write: { clientId, at, text, imagePath = null } }) {
    if (imagePath && !(await ownFile(turn, imagePath)).mime.startsWith('image/')) throw unknownFile();
    return addMessage(turn, { clientId, senderRole: 'patient', text: text || null, imagePath, sentAt: at });
  },
};

export const reading: WriteKind<z.infer<typeof messagesReadWrite>> = {
  summary: 'Mark the messages up to a seq as read',
  body: messagesReadWrite,
  current: async (db, careLinkId) => ({ threads: await readThreads(db, careLinkId) }),
  apply: (turn, { write, arrivedMs }) => markRead(turn, 'patient', write.upTo, arrivedMs),
};
