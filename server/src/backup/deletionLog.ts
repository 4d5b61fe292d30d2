import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { syncPath } from '../syncPath';
import { digestOf } from '../secrets';

/** How long the hashes of a deleted account are kept, and so how long a backup can be restored safely. */
export const DELETED_HASH_DAYS = 30;

/**
 * The deleted accounts, kept outside the database so that restoring it cannot forget them. An entry is an empty file,
 * named by the time and the hash of the account's id.
 */
export const deletionLogIn = (dataDir: string) => join(dataDir, 'deletions');

const ENTRY = /^\d+-[\da-f]{64}$/;

export const entryFor = (userId: string, nowMs: number) => `${Math.round(nowMs)}-${digestOf(userId)}`;

export const idHashOf = (entry: string) => entry.slice(-64);

export const readDeletions = async (log: string) => (await readdir(log)).filter((name) => ENTRY.test(name));

export async function addDeletions(log: string, entries: string[]): Promise<void> {
  await mkdir(log, { recursive: true, mode: 0o700 });
  for (const entry of entries.filter((name) => ENTRY.test(name))) await writeFile(join(log, entry), '');
  await syncPath(log);
}

export async function dropDeletions(log: string, before: Date): Promise<void> {
  const old = (await readDeletions(log)).filter((entry) => parseInt(entry, 10) < before.getTime());
  for (const entry of old) await rm(join(log, entry), { force: true });
}
