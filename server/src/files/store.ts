import type { Readable } from 'node:stream';

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

/** A file on the local disk, checked and ready to store. */
export interface ReadyFile {
  path: string;
  mime: string;
  extension: string;
  sizeBytes: number;
}

/** Whether `read` failed because there is no such key. */
export function isMissingFile(error: unknown): boolean {
  const { code, name } = error as NodeJS.ErrnoException;
  return code === 'ENOENT' || name === 'NoSuchKey';
}

export interface FileStore {
  /** Resolves once the bytes would survive a power cut. It may move the file away. */
  put(key: string, file: ReadyFile): Promise<void>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds for a key that is already gone. */
  remove(key: string): Promise<void>;
}
