import { createStore, del, getMany, promisifyRequest, set } from 'idb-keyval';
import type { Disk, Shelf } from './disk.types';

const store = createStore('miplan-state', 'documents');

const wholeShelf = (shelf: Shelf) => IDBKeyRange.bound([shelf], [shelf, []]);

export const disk: Disk = {
  readAll: (shelf) =>
    store('readonly', async (documents) => {
      const [keys, stored] = await Promise.all([
        promisifyRequest(documents.getAllKeys(wholeShelf(shelf))),
        promisifyRequest(documents.getAll(wholeShelf(shelf))),
      ]);
      return (keys as [Shelf, string][]).map(([, key], index): [string, unknown] => [key, stored[index]]);
    }),
  read: (shelf, keys) =>
    getMany(
      keys.map((key) => [shelf, key]),
      store,
    ),
  write: (shelf, key, document) => set([shelf, key], document, store),
  remove: (shelf, key) => del([shelf, key], store),
  clear: (shelf) =>
    store('readwrite', (documents) => {
      documents.delete(wholeShelf(shelf));
      return promisifyRequest(documents.transaction);
    }),
};
