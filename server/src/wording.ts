import * as z from 'zod/mini';

const KINDS: Record<string, string> = {
  string: 'text, in quotes',
  number: 'a number, with no quotes and a point for any decimals',
  boolean: 'true or false',
  array: 'a list, in [ ]',
  object: 'an object, in { }',
};

/** Words the faults of every schema that has no words of its own. */
export function wordFaultsPlainly(): void {
  z.config({
    ...z.locales.en(),
    customError(issue) {
      if (issue.code !== 'invalid_type') return undefined;
      if (issue.input === undefined) return 'is missing';
      return KINDS[issue.expected] && `must be ${KINDS[issue.expected]}`;
    },
  });
}
