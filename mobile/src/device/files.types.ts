export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  /** Sent before the file. */
  fields: Record<string, string>;
  mime: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Pictures and documents, in storage that the system does not reclaim. A name holds a whole file or none. */
export interface Files {
  /** Takes a copy of a picked file, whose own address is temporary. Gives its size in bytes. */
  keep(name: string, pickedUri: string): Promise<number>;
  put(name: string, bytes: ArrayBuffer, mime: string): Promise<void>;
  uriOf(name: string): Promise<string | null>;
  /** As `uriOf`, but only if it can be told with no wait. */
  uriAtHand(name: string): string | null;
  names(): Promise<string[]>;
  remove(name: string): Promise<void>;
  /** Removes every file, and the temporary copies that the pickers left behind. */
  clear(): Promise<void>;
  /** Rejects when no reply arrives. */
  upload(name: string, upload: FileUpload): Promise<{ status: number; body: string }>;
}
