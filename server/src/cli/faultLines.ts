import type { Fault } from '@miplan/domain/planFile';

const SHOWN_OF_A_KIND = 3;

/** A fault that is repeated down a list is shown a few times and then counted, so that it hides no other. */
export function faultLines(faults: Fault[]): string[] {
  const kinds = new Map<string, string[]>();
  for (const { place, message } of faults) {
    const kind = `${place.replace(/\d+/g, '')} ${message}`;
    if (!kinds.has(kind)) kinds.set(kind, []);
    kinds.get(kind)?.push(`${place || 'the whole file'}: ${message}`);
  }
  return [...kinds.values()].flatMap((lines) => {
    const more = lines.length - SHOWN_OF_A_KIND;
    return more > 1 ? [...lines.slice(0, SHOWN_OF_A_KIND), `  and ${more} more like these`] : lines;
  });
}
