/** Documents that are erased together. */
export type Shelf = 'account' | 'outbox' | 'local' | 'cache';

/** Small JSON documents. A write that is cut short leaves the document as it was, or as it was going to be. */
export interface Disk {
  /** Undefined for a document that is missing or has no whole copy. */
  read(shelf: Shelf, keys: readonly string[]): Promise<unknown[]>;
  /** Every document on the shelf, by key. */
  readAll(shelf: Shelf): Promise<[key: string, document: unknown][]>;
  write(shelf: Shelf, key: string, document: object): Promise<void>;
  remove(shelf: Shelf, key: string): Promise<void>;
  clear(shelf: Shelf): Promise<void>;
}
