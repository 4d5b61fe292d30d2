import fc from 'fast-check';
import { expect, test } from 'vitest';
import { canAnswerFor, checkInWeeks, reviewCheckIn } from './checkIns';
import { listDays, mondayOf, shiftDay } from './days';
import type { CheckIn } from './records';

const given = (mood: number, energy: number, rest: number, note: string | null = null) =>
  ({ mood, energy, rest, note }) as CheckIn;

test.each([
  ['2027-03-01', true],
  ['2027-02-28', true],
  ['2027-02-27', false],
  ['2027-03-02', false],
])('on 1 March, %s can be answered: %s', (day, expected) => {
  expect(canAnswerFor(day, '2027-03-01')).toBe(expected);
});

test.each([
  ['an untouched form', undefined, undefined, { missing: ['mood', 'energy', 'rest'], changed: false, ready: null }],
  ['one answer short', undefined, { mood: 4, rest: 1 }, { missing: ['energy'], changed: true, ready: null }],
  ['a saved day', given(1, 2, 3, 'Hola'), undefined, { changed: false, ready: given(1, 2, 3, 'Hola') }],
  ['one answer changed', given(1, 2, 3), { energy: 5 }, { changed: true, ready: given(1, 5, 3) }],
  ['changed and put back', given(1, 2, 3, 'Hola'), { mood: 1, note: ' Hola\n' }, { changed: false }],
  ['a cleared note', given(1, 2, 3, 'Hola'), { note: '  ' }, { changed: true, ready: given(1, 2, 3) }],
  ['1,000 emoji', given(1, 2, 3), { note: '🙂'.repeat(1000) }, { noteFits: true }],
  ['1,001 letters', given(1, 2, 3), { note: 'a'.repeat(1001) }, { noteFits: false, ready: null }],
])('the form with %s', (_name, saved, draft, expected) => {
  expect(reviewCheckIn(saved, draft)).toMatchObject(expected);
});

test('a week averages its answered days, and an empty one has no average', () => {
  const saved: Record<string, CheckIn> = { '2027-01-04': given(5, 1, 2), '2027-01-10': given(2, 1, 3) };
  expect(checkInWeeks((day) => saved[day], '2027-01-13', 1)).toMatchObject([
    { monday: '2027-01-11', answered: 0, averages: null },
    { monday: '2027-01-04', answered: 2, averages: { mood: 3.5, energy: 1, rest: 2.5 } },
  ]);
});

test('the weeks hold every day of the span once', () => {
  const property = fc.property(fc.nat(800), fc.constantFrom(4, 13), (offset, count) => {
    const today = shiftDay('2026-12-01', offset);
    const weeks = checkInWeeks(() => undefined, today, count).reverse();
    const span = { from: mondayOf(shiftDay(today, -7 * count)), to: shiftDay(mondayOf(today), 6) };
    expect(weeks.flatMap(({ days }) => days.map(({ day }) => day))).toEqual(listDays(span));
  });
  fc.assert(property, { seed: 4, numRuns: 40 });
});
