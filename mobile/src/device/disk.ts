import { Directory, File, Paths } from 'expo-file-system';
import type { Disk, Shelf } from './disk.types';

const folderOf = (shelf: Shelf) => new Directory(Paths.document, 'state', shelf);

// A file is not replaced atomically, so each document has two copies, and only one is ever being written.
const copiesOf = (shelf: Shelf, key: string) =>
  [new File(folderOf(shelf), `${key}.a`), new File(folderOf(shelf), `${key}.b`)] as const;

async function wholeDocument(copy: File): Promise<unknown> {
  try {
    return JSON.parse(await copy.text());
  } catch {
    return undefined;
  }
}

async function readDocument(shelf: Shelf, key: string): Promise<unknown> {
  const [first, second] = copiesOf(shelf, key);
  const document = await wholeDocument(first);
  const [whole, other] = document === undefined ? [second, first] : [first, second];
  const found = document ?? (await wholeDocument(second));
  if (found !== undefined && other.size !== whole.size) mend(other, found);
  return found;
}

/** With one copy left torn, a second accident would lose both. */
function mend(copy: File, document: unknown) {
  try {
    copy.write(JSON.stringify(document));
  } catch {
    // A full disk must not stop the whole copy from being read.
  }
}

export const disk: Disk = {
  async readAll(shelf) {
    const folder = folderOf(shelf);
    const keys = new Set(folder.exists ? folder.list().map(({ name }) => name.slice(0, -2)) : []);
    return Promise.all([...keys].map(async (key) => [key, await readDocument(shelf, key)]));
  },
  read: (shelf, keys) => Promise.all(keys.map((key) => readDocument(shelf, key))),
  async write(shelf, key, document) {
    folderOf(shelf).create({ intermediates: true, idempotent: true });
    const [first, second] = copiesOf(shelf, key);
    first.write(JSON.stringify(document));
    // The document is saved already: reporting a failure now would have the patient log it twice.
    mend(second, document);
  },
  async remove(shelf, key) {
    for (const copy of [...copiesOf(shelf, key)].reverse()) if (copy.exists) copy.delete();
  },
  async clear(shelf) {
    const folder = folderOf(shelf);
    if (folder.exists) folder.delete();
  },
};
