import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './store';

/** Flushes a file, or a folder's list of names, to the disk. */
export async function syncPath(path: string): Promise<void> {
  const handle = await open(path);
  try {
    await handle.sync();
  } catch (error) {
    // Windows flushes nothing that is open for reading.
    if ((error as NodeJS.ErrnoException).code !== 'EPERM') throw error;
  } finally {
    await handle.close();
  }
}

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
