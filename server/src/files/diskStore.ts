import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { syncPath } from '../syncPath';
import type { FileStore } from './store';

export async function openDiskStore(folder: string): Promise<FileStore> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await syncPath(dirname(folder));
  return {
    async put(key, { path }) {
      await syncPath(path);
      await rename(path, join(folder, key));
      await syncPath(folder);
    },
    read: async (key, range) => (await open(join(folder, key))).createReadStream(range),
    remove: (key) => rm(join(folder, key), { force: true }),
  };
}
