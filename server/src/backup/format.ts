import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import * as z from 'zod/mini';

/** A backup is a folder: the records as gzipped JSON lines, `files`, and the deletion log. */
export const recordsIn = (backup: string) => join(backup, 'records.jsonl.gz');

export const filesIn = (backup: string) => join(backup, 'files');

/** Present only if the server had already lost some files: their keys, one on each line. */
export const lostFilesIn = (backup: string) => join(backup, 'lost-files.txt');

export const storeKeyField = z.string().check(z.regex(/^\w[\w-]*\.\w+$/));

const headerLine = z.object({
  format: z.literal(1),
  takenAt: z.iso.datetime(),
  /** How many migrations had been applied. */
  migrations: z.number(),
  deletionLog: z.string(),
  deletions: z.array(z.string()),
});
export type BackupHeader = z.infer<typeof headerLine>;

/** Each line after the header. A table comes after those that it refers to. */
const rowsLine = z.object({ table: z.string(), rows: z.array(z.unknown()) });
type RowsLine = z.infer<typeof rowsLine>;

const storedRow = z.object({ store_key: storeKeyField, mime: z.string(), size_bytes: z.number() });
export type StoredRow = z.infer<typeof storedRow>;

const OWNERS_OF_FILES = ['files', 'media'];

async function* linesOf(backup: string): AsyncGenerator<string> {
  // Any failure in the pipeline also fails the reading of its last stream.
  const text = pipeline(createReadStream(recordsIn(backup)), createGunzip(), () => {}).setEncoding('utf8');
  let rest = '';
  for await (const chunk of text as AsyncIterable<string>) {
    const [first = '', ...others] = chunk.split('\n');
    const lines = [rest + first, ...others];
    rest = lines.pop() ?? '';
    yield* lines;
  }
}

export async function* readRows(backup: string): AsyncGenerator<RowsLine> {
  let number = 0;
  for await (const line of linesOf(backup)) if ((number += 1) > 1) yield rowsLine.parse(JSON.parse(line));
}

/** Reads the records to their end, where gzip's checksum tells of any damage. */
export async function surveyRecords(backup: string) {
  let header: BackupHeader | undefined;
  const stored: StoredRow[] = [];
  let rowCount = 0;
  for await (const line of linesOf(backup)) {
    if (!header) {
      header = headerLine.parse(JSON.parse(line));
      continue;
    }
    const { table, rows } = rowsLine.parse(JSON.parse(line));
    rowCount += rows.length;
    if (OWNERS_OF_FILES.includes(table)) stored.push(...rows.map((row) => storedRow.parse(row)));
  }
  if (!header) throw new Error('it holds no records');
  return { header, stored, rowCount };
}
