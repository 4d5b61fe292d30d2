import * as z from 'zod/mini';

const inKnownCentury = z.refine<string>((text) => text >= '1900' && text < '2200', 'must be between 1900 and 2199');

export const dayField = z.iso.date('must be a real date, as YYYY-MM-DD').check(inKnownCentury);

/** It has no latest year: a clock that runs ahead must not get its writes refused. */
export const momentField = z.iso
  .datetime({ offset: true, error: 'must be a moment with its offset, such as 2027-01-13T21:30:00.000-05:00' })
  .check(
    z.maxLength(35, 'must have at most nine decimals'),
    z.refine((text) => text >= '1900', 'must not be before 1900'),
  );

export const idField = z.guid('must be a uuid').check(z.toLowerCase());

export const wholeField = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.int(error).check(z.gte(min, error), z.lte(max, error));
};

// PostgreSQL stores neither NUL nor half a surrogate pair.
const UNSTORABLE = /\0|[\uD800-\uDFFF]/gu;

/** Text as people type it: trimmed, with one Unicode form and one kind of line break. */
export const tidyText = (text: string): string =>
  text.replace(UNSTORABLE, '').replace(/\r\n?/g, '\n').normalize('NFC').trim();

/** Counts code points, so an emoji uses one character of a limit. */
export const charCount = (text: string): number => [...text].length;

export const textField = (maxChars: number) =>
  z.string().check(
    z.overwrite(tidyText),
    z.refine((text) => charCount(text) <= maxChars, `must be at most ${maxChars} characters`),
  );

export const filledTextField = (maxChars: number) => textField(maxChars).check(z.minLength(1, 'must not be empty'));
