import * as z from 'zod/mini';
import { disk } from '@/device/disk';
import type { Shelf } from '@/device/disk.types';

/** Raise it, with a migration in `loadDocuments`, when a stored shape changes. */
const FORMAT = 1;

const envelope = z.object({ format: z.literal(FORMAT), owner: z.nullable(z.string()), data: z.unknown() });

let currentOwner: string | null = null;

/** Every patient document names its user, and only that user reads it. Null while signed out. */
export function setDocumentOwner(userId: string | null) {
  currentOwner = userId;
}

const ownerFor = (shelf: Shelf) => (shelf === 'account' ? null : currentOwner);

export async function saveDocument(shelf: Shelf, key: string, data: unknown): Promise<void> {
  if (shelf !== 'account' && !currentOwner) throw new Error('Nobody is signed in');
  await disk.write(shelf, key, { format: FORMAT, owner: ownerFor(shelf), data });
}

/** A stored document's data, if it is whole, valid and the current user's. */
function opened<Data>(shelf: Shelf, stored: unknown, schema: z.ZodMiniType<Data>): Data | undefined {
  const document = envelope.safeParse(stored).data;
  return document?.owner === ownerFor(shelf) ? schema.safeParse(document.data).data : undefined;
}

export async function loadDocuments<Data>(shelf: Shelf, keys: readonly string[], schema: z.ZodMiniType<Data>) {
  const stored = await disk.read(shelf, keys);
  return stored.map((each) => opened(shelf, each, schema)).filter((data) => data !== undefined);
}

export async function loadDocument<Data>(shelf: Shelf, key: string, schema: z.ZodMiniType<Data>) {
  return (await loadDocuments(shelf, [key], schema)).at(0);
}

/** Reads a whole shelf at once. The function that it gives opens the documents whose key has that start. */
export async function loadShelf(shelf: Shelf) {
  const stored = await disk.readAll(shelf);
  return <Data>(keyStart: string, schema: z.ZodMiniType<Data>) =>
    stored.flatMap(([key, each]) => {
      const data = key.startsWith(keyStart) ? opened(shelf, each, schema) : undefined;
      return data === undefined ? [] : [{ key, data }];
    });
}
