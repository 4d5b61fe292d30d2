import { sql } from 'drizzle-orm';
import { deleteAccount } from '../accounts/deletion';
import { users } from '../db/accountTables';
import { emptyTrash } from '../files/ownership';
import type { Services } from '../services';
import { idHashOf, readDeletions } from './deletionLog';

/** Deletes again the accounts that a restore, by whatever tool, brought back. Returns how many. */
export async function replayDeletions(services: Services): Promise<number> {
  const hashes = (await readDeletions(services.deletionLog)).map(idHashOf);
  if (hashes.length === 0) return 0;
  const revived = await services.database.db
    .select({ id: users.id })
    .from(users)
    .where(sql`encode(sha256(${users.id}::text::bytea), 'hex') = any(${sql.param(hashes)}::text[])`);
  for (const { id } of revived) await deleteAccount(services, id);
  if (revived.length > 0) await emptyTrash(services);
  return revived.length;
}
