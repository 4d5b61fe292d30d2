let state = 0;

/** The same text always gives the same picture. */
export function seedWith(text: string): void {
  state = [...text].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 2147483647, 7);
}

export function between(low: number, high: number): number {
  state = (state * 48271) % 2147483647;
  return low + (state / 2147483647) * (high - low);
}

export const jitter = (reach: number): number => between(-reach, reach);

export const oneOf = <Item>(items: readonly Item[]): Item => items[Math.floor(between(0, items.length))]!;

export const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index));
