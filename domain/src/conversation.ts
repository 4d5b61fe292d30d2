import type { Message } from './records';

type Placed = Pick<Message, 'seq'>;

/** The oldest unbroken run among the messages that a phone holds. Null while it holds none of the server's. */
export function heldRun(messages: Iterable<Placed>): { first: number; last: number } | null {
  const held = new Set<number>();
  let first = Infinity;
  for (const { seq } of messages) {
    if (seq === 0) continue;
    held.add(seq);
    first = Math.min(first, seq);
  }
  if (held.size === 0) return null;
  let last = first;
  while (held.has(last + 1)) last += 1;
  return { first, last };
}

/** The query of `GET /messages` that brings a phone closer to the end of the thread. Null once it is there. */
export function catchUpQuery(messages: Iterable<Placed>, lastSeq: number): string | null {
  const run = heldRun(messages);
  if ((run?.last ?? 0) >= lastSeq) return null;
  return run ? `?after=${run.last}` : '';
}

const placeOf = ({ seq }: Placed) => seq || Number.MAX_SAFE_INTEGER;

/** The server's order, whatever the clocks say. Messages that it does not have yet are the newest. */
export function newestFirst<Row extends Pick<Message, 'seq' | 'sentAt'>>(messages: Iterable<Row>): Row[] {
  return [...messages].sort((a, b) => placeOf(a) - placeOf(b) || Date.parse(a.sentAt) - Date.parse(b.sentAt)).reverse();
}
