import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayField, filledTextField, idField, momentField, tidyText } from './fields';

test.each([
  ['  Sin sal \n', 'Sin sal'],
  ['uno\r\ndos\rtres', 'uno\ndos\ntres'],
  ['Jamo\u0301n', 'Jamón'],
  ['a\0b\ud83d', 'ab'],
  ['<b>👩‍🍳</b>', '<b>👩‍🍳</b>'],
])('%j is tidied to %j', (typed, tidy) => expect(tidyText(typed)).toBe(tidy));

test('tidy text can be stored, and tidying it again changes nothing', () => {
  const unit = fc.constantFrom('\0', '\r', '\n', ' ', 'o', '\u0301', '\ud83d', '\ude42');
  const settles = fc.property(fc.string({ unit }), (typed) => {
    const tidy = tidyText(typed);
    expect([tidyText(tidy), tidy.isWellFormed(), tidy.includes('\0')]).toEqual([tidy, true, false]);
  });
  fc.assert(settles, { seed: 1 });
});

test.each([
  [filledTextField(2), ['🙂🙂', ' ab ', 'n\u0303u'], ['abc', ' ', '\0', 7]],
  [dayField, ['2028-02-29', '1900-01-01', '2199-12-31'], ['2027-02-29', '2027-1-3', '13/01/2027', '0027-01-13']],
  [
    momentField,
    ['2027-01-13T21:30:00.000-05:00', '9999-12-31T21:30:00Z', '2027-01-13T21:30:00.123456789+01:00'],
    [
      '2027-01-13T21:30:00',
      '0027-01-13T21:30:00Z',
      '2027-01-13',
      '2027-01-13T25:00:00Z',
      `2027-01-13T21:30:00.${'0'.repeat(99)}Z`,
    ],
  ],
])('field %# takes what is sound and nothing else', (field, sound, unsound) => {
  expect([...sound, ...unsound].filter((value) => field.safeParse(value).success)).toEqual(sound);
});

test('an id has one spelling', () => {
  expect(idField.parse('0F8FAD5B-D9CB-469F-A165-70867728950E')).toBe('0f8fad5b-d9cb-469f-a165-70867728950e');
});
