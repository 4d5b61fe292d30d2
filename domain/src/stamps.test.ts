import fc from 'fast-check';
import { expect, test } from 'vitest';
import { replaceWhole, stampOf, supersedes } from './stamps';

const arrivedMs = Date.parse('2027-01-13T12:00:00Z');
const arrival = (clientId, hour, header) => ({
  write: { clientId, at: new Date(Date.UTC(2027, 0, 13, hour)).toISOString(), ...header },
  arrivedMs,
});
const held = stampOf(arrival('held', 10, { deviceId: 'a', deviceSeq: 5 }));

test.each([
  ['itself again', arrival('held', 11), false],
  ['a later count with an earlier clock', arrival('new', 1, { deviceId: 'a', deviceSeq: 6 }), true],
  ['an earlier count with a later clock', arrival('new', 11, { deviceId: 'a', deviceSeq: 4 }), false],
  ["another device's earlier moment", arrival('new', 9, { deviceId: 'b', deviceSeq: 9 }), false],
  ['the same moment', arrival('new', 10), true],
  ['a slow clock that had seen the record', arrival('new', 1, { seenRev: 7 }), true],
  ['a slow clock that had seen an older one', arrival('new', 1, { seenRev: 6 }), false],
])('a held write meets %s', (_name, next, wins) => expect(supersedes(next, held, 7)).toBe(wins));

test('a moment counts as no later than its arrival', () => expect(stampOf(arrival('new', 23)).atMs).toBe(arrivedMs));

test("one device's last write wins, in any order of arrival and with any clock", () => {
  const writes = fc.uniqueArray(fc.tuple(fc.nat(99), fc.nat(23)), { minLength: 1, selector: ([seq]) => seq });
  const lastWins = fc.property(writes, (sent) => {
    const save = (row, [deviceSeq, hour]) =>
      replaceWhole(row, arrival(`${deviceSeq}`, hour, { deviceId: 'a', deviceSeq }), { deviceSeq });
    expect([...sent, ...sent].reduce(save, undefined).deviceSeq).toBe(Math.max(...sent.map(([seq]) => seq)));
  });
  fc.assert(lastWins, { seed: 1 });
});
