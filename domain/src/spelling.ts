export const tidySpaces = (text: string): string => text.trim().replace(/\s+/g, ' ');

/** One spelling for all ways of writing a name: case, spacing and accents are dropped, and ñ stays its own letter. */
export function plainSpelling(text: string): string {
  return tidySpaces(text)
    .toLowerCase()
    .normalize('NFD')
    .replaceAll('n\u0303', 'ñ')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Plain spellings sort by it as a Spanish dictionary does, with ñ between n and o. */
export const dictionaryKey = (plain: string): string => plain.replaceAll('ñ', 'n\uffff');
