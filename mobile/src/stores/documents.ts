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

/** The documents that are whole, valid and the current user's, by key. */
export async function loadDocuments<Data>(
  shelf: Shelf,
  keys: readonly string[],
  schema: z.ZodMiniType<Data>,
): Promise<Map<string, Data>> {
  const stored = await disk.read(shelf, keys);
  const loaded = new Map<string, Data>();
  keys.forEach((key, index) => {
    const opened = envelope.safeParse(stored[index]).data;
    const parsed = opened?.owner === ownerFor(shelf) ? schema.safeParse(opened.data) : undefined;
    if (parsed?.success) loaded.set(key, parsed.data);
  });
  return loaded;
}

export async function loadDocument<Data>(shelf: Shelf, key: string, schema: z.ZodMiniType<Data>) {
  return (await loadDocuments(shelf, [key], schema)).get(key);
}
