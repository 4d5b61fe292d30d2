import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { isRefusal, type Api } from '../cli/api';
import { Problem } from '../cli/problem';
import { syncPath } from '../syncPath';
import { addDeletions, deletionLogIn } from './deletionLog';
import { filesIn, lostFilesIn, recordsIn, surveyRecords } from './format';

async function download(api: Api, path: string, target: string): Promise<void> {
  await pipeline(await api.stream(path), createWriteStream(target, { mode: 0o600, flush: true }));
}

/** Returns the keys that the server does not have. */
async function fetchFiles(api: Api, keys: string[], folder: string): Promise<string[]> {
  const missing: string[] = [];
  const waiting = keys.filter((key) => !existsSync(join(folder, key)));
  const fetchInTurn = async () => {
    for (let key; (key = waiting.pop());) {
      await download(api, `/admin/backup/files/${key}`, join(folder, key)).catch((error: unknown) => {
        if (isRefusal(error, 'not_found')) return void missing.push(key);
        waiting.length = 0;
        throw error;
      });
    }
  };
  await Promise.all(Array.from({ length: 4 }, fetchInTurn));
  return missing;
}

/** A file that was deleted meanwhile is absent from the next snapshot. One that is missing from two is lost. */
async function fill(api: Api, backup: string) {
  const folder = filesIn(backup);
  await mkdir(folder);
  for (let missedBefore = new Set<string>(); ;) {
    await download(api, '/admin/backup', recordsIn(backup));
    const { header, stored, rowCount } = await surveyRecords(backup);
    const keys = new Set(stored.map((row) => row.store_key));
    const missing = await fetchFiles(api, [...keys], folder);
    if (missing.some((key) => !missedBefore.has(key))) {
      missedBefore = new Set(missing);
      continue;
    }
    for (const name of await readdir(folder)) if (!keys.has(name)) await rm(join(folder, name));
    if (missing.length > 0) await writeFile(lostFilesIn(backup), missing.join('\n'), { flush: true });
    await addDeletions(deletionLogIn(backup), header.deletions);
    await Promise.all([folder, backup].map(syncPath));
    return { rowCount, fileCount: keys.size - missing.length, lost: missing };
  }
}

/** The folder gets its name only when it is whole, and only its owner can read it. */
export async function takeBackup(api: Api, backup: string) {
  if (existsSync(backup)) throw new Problem(`${backup} already exists. Name a new folder.`);
  await mkdir(dirname(backup), { recursive: true, mode: 0o700 });
  const unfinished = await mkdtemp(`${backup}.unfinished-`);
  try {
    const taken = await fill(api, unfinished);
    await rename(unfinished, backup);
    await syncPath(dirname(backup));
    return taken;
  } finally {
    await rm(unfinished, { recursive: true, force: true, maxRetries: 3 });
  }
}
