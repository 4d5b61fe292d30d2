import fc from 'fast-check';
import { expect, test } from 'vitest';
import { catchUpQuery, heldRun, newestFirst } from './conversation';

const rows = (seqs: Iterable<number>) => [...seqs].map((seq) => ({ seq }));

test.each([
  ['an empty thread', [], 0, null],
  ['a new phone', [], 120, ''],
  ['a new phone with a message that waits', [0], 120, ''],
  ['a phone that is up to date', [119, 120, 0], 120, null],
  ['a phone that missed the end', [71, 72], 120, '?after=72'],
  ['a phone whose own message landed past a gap', [120, 71, 72], 120, '?after=72'],
])('what %s asks for', (_, held, lastSeq, query) => {
  expect(catchUpQuery(rows(held), lastSeq)).toBe(query);
});

test('following the queries leaves no gap, whatever the phone held', () => {
  const lastSeq = 40;
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 1, max: lastSeq }), { minLength: 1 }), (seqs) => {
      const held = new Set(seqs);
      for (let query; (query = catchUpQuery(rows(held), lastSeq));) held.add(Number(query.split('=')[1]) + 1);
      expect(heldRun(rows(held))).toEqual({ first: Math.min(...seqs), last: lastSeq });
    }),
    { seed: 5 },
  );
});

test('the server orders its messages, and those that wait come after them as they were written', () => {
  const messages = [
    { text: 'waits, later', seq: 0, sentAt: '2027-01-13T08:00:00.000-05:00' },
    { text: 'second', seq: 2, sentAt: '2020-01-01T00:00:00.000Z' },
    { text: 'waits', seq: 0, sentAt: '2027-01-13T10:00:00.000+01:00' },
    { text: 'first', seq: 1, sentAt: '2027-01-14T00:00:00.000Z' },
  ];
  expect(newestFirst(messages).map(({ text }) => text)).toEqual(['waits, later', 'waits', 'second', 'first']);
});
