import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { rangeOf, readDay } from '../src/cli/dates';
import { faultLines } from '../src/cli/faultLines';
import { matchPatient } from '../src/cli/pickPatient';
import { publishedLines } from '../src/cli/publishedLines';
import { asText } from '../src/cli/terminal';

const TODAY = '2027-03-01';

describe('dates', () => {
  test.each([
    ['2027-01-31', '2027-01-31'],
    ['2027/1/5', '2027-01-05'],
    ['01/02/2027', '2027-02-01'],
    [' 5-1-2027 ', '2027-01-05'],
    ['29.02.2028', '2028-02-29'],
    ['Hoy', TODAY],
    ['yesterday', '2027-02-28'],
    ['mañana'.normalize('NFD'), '2027-03-02'],
  ])('%s is %s', (typed, day) => expect(readDay(typed, TODAY)).toBe(day));

  test.each([
    ['01/31/2027', 'no day 01 of month 31'],
    ['29/02/2027', 'no day 29 of month 02'],
    ['1/2/27', 'Write 2027-01-31'],
    ['constructor', 'Write 2027-01-31'],
  ])('%s is refused with its cause', (typed, cause) => expect(() => readDay(typed, TODAY)).toThrow(cause));

  test.each([
    [{}, '2027-02-23', TODAY],
    [{ from: '2027-01-01' }, '2027-01-01', TODAY],
    [{ to: '2027-01-07' }, '2027-01-01', '2027-01-07'],
    [{ from: '2027-04-01' }, '2027-04-01', '2027-04-07'],
  ])('a week with %o', (options, from, to) => expect(rangeOf(options, 7, TODAY)).toEqual({ from, to }));

  test('a backward or overlong range is refused', () => {
    expect(() => rangeOf({ from: '2026-02-28' }, 7, TODAY)).toThrow('--to 2027-02-28');
    expect(() => rangeOf({ from: TODAY, to: '2027-01-01' }, 7, TODAY)).toThrow('is after --to');
  });
});

describe('picking a patient', () => {
  const link = (id, patientName, patientEmail, invitationCode, state = 'active') => ({
    id,
    patientName,
    patientEmail,
    invitationCode,
    state,
  });
  const links = [
    link('aaaa1111', 'María López', 'maria@example.com', 'ABCD2345'),
    link('aaaa2222', 'Ana María (Ruiz)', 'ana@example.com', 'EFGH2345'),
    link('bbbb1111', null, 'ana@example.com', 'JKMN2345', 'ended'),
    link('cccc1111', 'maria@example.com luis@example.com ABCD2345', 'other@example.com', 'PQRS2345'),
  ];

  test.each([
    [' MARIA@example.com', 'aaaa1111'],
    ['maria lopez', 'aaaa1111'],
    ['ruiz', 'aaaa2222'],
    ['ana@example.com', 'aaaa2222'],
    ['abcd-2345', 'aaaa1111'],
    ['https://example.com/invitacion/EFGH2345', 'aaaa2222'],
    ['bbbb', 'bbbb1111'],
  ])('%s', (typed, id) => expect(matchPatient(links, typed).id).toBe(id));

  test.each(['maría', 'aaaa'])('%s is ambiguous, and the candidates are listed', (typed) => {
    const details = [expect.stringContaining('aaaa1111'), expect.stringContaining('aaaa2222')];
    expect(() => matchPatient(links, typed)).toThrow(expect.objectContaining({ details }));
  });

  test.each(['', 'bb', 'mar', 'luis@example.com'])('"%s" matches nobody', (typed) => {
    expect(() => matchPatient(links, typed)).toThrow('No patient matches');
  });
});

test('a fault that fills a list is counted, so that the others are seen', () => {
  const aisles = Array.from({ length: 40 }, (_, index) => ({
    place: `recipes[${index}].aisle`,
    message: 'is missing',
  }));
  expect(faultLines([...aisles, { place: 'meals[0].kcal', message: 'is missing' }]).slice(2)).toEqual([
    'recipes[2].aisle: is missing',
    '  and 37 more like these',
    'meals[0].kcal: is missing',
  ]);
});

test('publishing tells what it left as it was, and when today has no meals', () => {
  const plan = { version: 2, startDate: '2027-02-01', endDate: TODAY };
  const past = ['2027-02-01', '2027-02-02', '2027-02-03'].map((date) => ({ date, slot: 'lunch', reason: 'past' }));
  const unchanged = [...past, { date: TODAY, slot: 'snack', reason: 'logged' }];
  expect(publishedLines('Ana', { plan, unchanged }, TODAY).slice(1)).toEqual([
    'Past days keep their meals: 3 changes left out, 2027-02-01 to 2027-02-03.',
    'The snack of 2027-03-01 stays, since the patient has logged it.',
  ]);
  expect(publishedLines('Ana', { plan, unchanged: [] }, '2027-03-02').slice(1)).toEqual([
    'It has no meals for today, 2027-03-02.',
  ]);
});

describe('text for a terminal', () => {
  test('keeps accents and emoji', () => expect(asText('Ñoño 👩‍🍳')).toBe('Ñoño 👩‍🍳'));

  test('holds no control or direction character, and JSON keeps its value', () => {
    const unit = fc.oneof(
      fc.constantFrom(...'\x1b\x07\r\n\x7f\x9b\u202e\u2066\u2028\\"'),
      fc.string({ unit: 'binary' }),
    );
    const property = fc.property(fc.string({ unit }), (text) => {
      expect(asText(text)).not.toMatch(/[\p{Cc}\u202a-\u202e\u2066-\u2069\u2028]/u);
      expect(JSON.parse(asText(JSON.stringify(text)))).toBe(text);
    });
    fc.assert(property, { seed: 1 });
  });
});
