import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@miplan/domain/days';
import { eq, lte, sql, type SQL } from 'drizzle-orm';
import { fileTrash } from '../db/accountTables';
import { files, mealStates, messages, reports, withdrawnPhotos } from '../db/careTables';
import type { Db } from '../db/database';
import type { Turn } from '../db/records';
import { Refusal } from '../http/refusals';
import type { Services } from '../services';
import type { ReadyFile } from './store';

const STORING_GRACE_MS = 60 * MINUTE_MS;

export const unknownFile = () => new Refusal('unknown_file', 'That path is not an upload of yours that fits here');

export async function findFile(db: Db, path: string) {
  const [file] = await db.select().from(files).where(eq(files.path, path));
  return file;
}

export async function ownFile({ tx, careLinkId }: Turn, path: string) {
  const file = await findFile(tx, path);
  if (file?.careLinkId !== careLinkId) throw unknownFile();
  return file;
}

/** Whether a log, a message or a report names the row of `files`. */
export const isAttached = sql`(
  exists (select from ${mealStates} named where named.care_link_id = files.care_link_id and named.log ->> 'photoPath' = files.path::text)
  or exists (select from ${messages} named where named.care_link_id = files.care_link_id and named.image_path = files.path)
  or exists (select from ${reports} named where named.care_link_id = files.care_link_id and named.file_path = files.path and not named.removed)
)`;

/** Whether the nutritionist may read the row of `files`: not once the patient has taken it back. */
export const isShared = sql`(
  not exists (select from ${withdrawnPhotos} gone where gone.care_link_id = files.care_link_id and gone.path = files.path)
  or ${isAttached}
)`;

/** Deletes rows of `files`. Their bytes go at the next `emptyTrash`. */
export async function discardFiles(tx: Db, where: SQL): Promise<void> {
  const discarded = tx.$with('discarded').as(tx.delete(files).where(where).returning({ storeKey: files.storeKey }));
  await tx
    .with(discarded)
    .insert(fileTrash)
    .select(sql`select store_key, 'epoch' from discarded`);
}

async function destroy({ database, store }: Services, storeKey: string): Promise<void> {
  await store.remove(storeKey);
  await database.db.delete(fileTrash).where(eq(fileTrash.storeKey, storeKey));
}

export async function emptyTrash(services: Services): Promise<void> {
  const due = await services.database.db
    .select()
    .from(fileTrash)
    .where(lte(fileTrash.dueAt, new Date(services.now())));
  for (const { storeKey } of due) await destroy(services, storeKey);
}

/** Stores the bytes, then runs `claim` to insert the row that owns them. It answers false when it inserted none. */
export async function storeFile(
  services: Services,
  file: ReadyFile,
  claim: (tx: Db, stored: { storeKey: string; mime: string; sizeBytes: number }) => Promise<boolean>,
): Promise<void> {
  const { database, store, now } = services;
  const storeKey = `${randomUUID()}.${file.extension}`;
  await database.db.insert(fileTrash).values({ storeKey, dueAt: new Date(now() + STORING_GRACE_MS) });
  await store.put(storeKey, file);
  const isOwned = await database
    .transaction(async (tx) => {
      const claimed = await claim(tx, { storeKey, mime: file.mime, sizeBytes: file.sizeBytes });
      if (claimed) await tx.delete(fileTrash).where(eq(fileTrash.storeKey, storeKey));
      return claimed;
    })
    .catch(async (error: unknown) => {
      // After any other failure the commit may have gone through, so the trash decides.
      if (error instanceof Refusal) await destroy(services, storeKey);
      throw error;
    });
  if (!isOwned) await destroy(services, storeKey);
}
