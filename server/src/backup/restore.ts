import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, readFile, rm, stat } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { FULL_DAY_MS } from '@miplan/domain/days';
import { sql } from 'drizzle-orm';
import { Problem } from '../cli/problem';
import { installation } from '../db/accountTables';
import type { Db } from '../db/database';
import { countMigrations, knownMigrations } from '../db/migrations';
import { openServices } from '../openServices';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { addDeletions, DELETED_HASH_DAYS, deletionLogIn, readDeletions } from './deletionLog';
import { filesIn, lostFilesIn, readRows, surveyRecords, type BackupHeader, type StoredRow } from './format';
import { replayDeletions } from './replayDeletions';

export interface RestoreOptions {
  /** Data folders, or later backups, that know of accounts deleted since. */
  deletionsFrom?: string[];
  allowOld?: boolean;
}

async function checkBackup(backup: string) {
  try {
    const { stored, ...survey } = await surveyRecords(backup);
    const lost = existsSync(lostFilesIn(backup)) ? (await readFile(lostFilesIn(backup), 'utf8')).split('\n') : [];
    const kept = stored.filter((row) => !lost.includes(row.store_key));
    for (const row of kept) {
      const path = join(filesIn(backup), row.store_key);
      if ((await stat(path)).size !== row.size_bytes) throw new Error(`${path} has the wrong size`);
    }
    return { ...survey, stored: kept };
  } catch (error) {
    throw new Problem(`${backup} is not a whole backup that this release can read.`, [(error as Error).message]);
  }
}

async function gatherDeletions(header: BackupHeader, { deletionsFrom = [], allowOld }: RestoreOptions) {
  if (!allowOld && Date.now() - Date.parse(header.takenAt) > DELETED_HASH_DAYS * FULL_DAY_MS) {
    throw new Problem(`This backup is from ${header.takenAt}, over ${DELETED_HASH_DAYS} days ago.`, [
      'It may hold deleted accounts that nothing remembers any more. Add --allow-old to restore it all the same.',
    ]);
  }
  const named = deletionsFrom.map(deletionLogIn);
  const absent = named.find((log) => !existsSync(log));
  if (absent) throw new Problem(`${absent} does not exist. --deletions-from takes a data folder or a backup.`);
  // A log that was made after the backup is that of a new server in the same place, and knows nothing.
  const own = await stat(header.deletionLog).catch(() => undefined);
  const logs = own && own.birthtimeMs <= Date.parse(header.takenAt) ? [...named, header.deletionLog] : named;
  if (logs.length === 0) {
    throw new Problem(`The accounts deleted since this backup were listed in ${header.deletionLog}, which is gone.`, [
      'Add --deletions-from with the old data folder or, if that is lost, with your newest backup.',
    ]);
  }
  return [header.deletions, ...(await Promise.all(logs.map(readDeletions)))].flat();
}

async function refuseIfUsed(db: Db, { databaseUrl, dataDir }: Settings, { migrations }: BackupHeader): Promise<void> {
  const { rowCount } = await db.execute(sql`select from professionals union all select from users limit 1`);
  if (!rowCount && (await countMigrations(db)) === migrations) return;
  throw new Problem(
    databaseUrl
      ? 'The database of DATABASE_URL is in use. Restore into a new, empty one.'
      : `${dataDir} holds a database. Restore into a new DATA_DIR, or move that folder away first.`,
  );
}

async function storeFiles({ store, incomingDir }: Services, backup: string, stored: StoredRow[]): Promise<void> {
  for (const { store_key: key, mime, size_bytes: sizeBytes } of stored) {
    const path = join(incomingDir, randomUUID());
    await copyFile(join(filesIn(backup), key), path);
    await store.put(key, { path, mime, sizeBytes, extension: extname(key).slice(1) });
    await rm(path, { force: true });
  }
}

async function loadRows(tx: Db, backup: string): Promise<void> {
  await tx.execute(sql`truncate installation, throttles`);
  for await (const { table, rows } of readRows(backup)) {
    const name = sql.identifier(table);
    const values = sql`json_populate_recordset(null::${name}, ${JSON.stringify(rows)}::text::json)`;
    await tx.execute(sql`insert into ${name} select * from ${values}`);
  }
  await tx.update(installation).set({ epoch: randomUUID() });
}

async function withServices<Result>(opening: Promise<Services>, use: (services: Services) => Promise<Result>) {
  const services = await opening;
  return use(services).finally(() => services.database.close());
}

/**
 * Fills the empty database and the file store that `settings` name. The rows go last and in one transaction, so a
 * restore that was cut short can be run again.
 */
export async function restoreBackup(settings: Settings, backup: string, options: RestoreOptions) {
  const { header, stored, rowCount } = await checkBackup(backup);
  if (header.migrations > knownMigrations()) throw new Problem('This backup is from a later release. Upgrade first.');
  const deletions = await gatherDeletions(header, options);

  // The rows go into the schema that they came from; opening the database again brings it up to date.
  await withServices(openServices(settings, { upToMigration: header.migrations }), async (services) => {
    await refuseIfUsed(services.database.db, settings, header);
    await addDeletions(services.deletionLog, deletions);
    await storeFiles(services, backup, stored);
    await services.database.transaction((tx) => loadRows(tx, backup));
    await services.database.db.execute(sql`analyze`);
  });
  const deletedAgain = await withServices(openServices(settings), replayDeletions);
  return { takenAt: header.takenAt, rowCount, fileCount: stored.length, deletedAgain };
}
