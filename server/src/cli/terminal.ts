/** Control characters, line separators and bidirectional marks: with these, text could redraw or reorder a terminal. */
const UNSAFE = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

const escaped = (character: string) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

export const asText = (line: string): string => line.replaceAll('\t', ' ').replace(UNSAFE, escaped);

const asLines = (lines: readonly string[]) => lines.map((line) => `${asText(line)}\n`).join('');

/** All output passes through here, line by line, so that no text can start a line of its own. */
export const print = (lines: readonly string[]) => void process.stdout.write(asLines(lines));

export const warn = (lines: readonly string[]) => void process.stderr.write(asLines(lines));

/** What `print` escapes is also a JSON escape, so the output parses to the same value. */
export const printJson = (value: unknown) => print(JSON.stringify(value, null, 2).split('\n'));

/** Prints a command's result for a person, or with `--json` for a program. */
export function report<Value>(value: Value, { json }: { json?: boolean }, linesOf: (value: Value) => string[]) {
  if (json) printJson(value);
  else print(linesOf(value));
}

export const indented = (lines: readonly string[], width = 2) => lines.map((line) => ' '.repeat(width) + line);

/** Someone's own words, marked on every line so that they cannot pass for ours. */
export const quoted = (text: string | null) => (text ? text.split('\n').map((line) => `> ${line}`) : []);

export function columns(rows: readonly (readonly string[])[]): string[] {
  const cells = rows.map((row) => row.map(asText));
  const widths: number[] = [];
  for (const row of cells) row.forEach((cell, index) => (widths[index] = Math.max(widths[index] ?? 0, cell.length)));
  return cells.map((row) =>
    row
      .map((cell, index) => cell.padEnd(widths[index]!))
      .join('  ')
      .trimEnd(),
  );
}

export const table = (heading: string[], rows: string[][], whenEmpty: string) =>
  rows.length ? columns([heading, ...rows]) : [whenEmpty];

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;
