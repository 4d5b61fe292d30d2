import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import * as z from 'zod/mini';
import type { Db } from '../db/database';
import { countMigrations } from '../db/migrations';
import { isMissingFile } from '../files/store';
import { openTo } from '../http/access';
import type { Api } from '../http/api';
import { notFound } from '../http/refusals';
import type { Services } from '../services';
import { readDeletions } from './deletionLog';
import { storeKeyField, type BackupHeader } from './format';

const ROWS_PER_LINE = 1000;

/** Read from the catalogue, so that a new table cannot be left out. Each comes after those that it refers to. */
async function listTables(tx: Db): Promise<string[]> {
  const { rows } = await tx.execute<{ name: string }>(sql`
    with recursive depths(oid, depth) as (
      select oid, 0 from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace
      union
      select conrelid, depth + 1 from pg_constraint join depths on confrelid = depths.oid where conrelid <> confrelid
    )
    select relname::text as name from depths join pg_class using (oid) group by relname order by max(depth), relname`);
  return rows.map(({ name }) => name);
}

async function* dumpLines(tx: Db, header: Omit<BackupHeader, 'migrations'>): AsyncGenerator<string> {
  await tx.execute(sql`set transaction isolation level repeatable read, read only`);
  yield `${JSON.stringify({ ...header, migrations: await countMigrations(tx) })}\n`;
  for (const table of await listTables(tx)) {
    const query = sql`select row_to_json(whole)::text as json from ${sql.identifier(table)} as whole`;
    await tx.execute(sql`declare dump no scroll cursor for ${query}`);
    for (;;) {
      const { rows } = await tx.execute<{ json: string }>(sql.raw(`fetch ${ROWS_PER_LINE} from dump`));
      if (rows.length === 0) break;
      yield `{"table":${JSON.stringify(table)},"rows":[${rows.map(({ json }) => json).join()}]}\n`;
    }
    await tx.execute(sql`close dump`);
  }
}

export function backupRoutes(api: Api, { database, store, incomingDir, deletionLog }: Services): void {
  const options = { config: openTo('operator'), compress: false as const };

  api.get(
    '/admin/backup',
    { ...options, schema: { summary: 'Every record at one moment, as gzipped JSON lines' } },
    async (_request, reply) => {
      const takenAt = new Date().toISOString();
      const header = { format: 1 as const, takenAt, deletionLog, deletions: await readDeletions(deletionLog) };
      // Written to the disk first, so that a slow reader does not hold the database.
      const path = join(incomingDir, randomUUID());
      try {
        await database.transaction((tx) => {
          const gzip = createGzip({ level: constants.Z_BEST_SPEED });
          return pipeline(dumpLines(tx, header), gzip, createWriteStream(path, { mode: 0o600 }));
        });
        return reply.type('application/gzip').send((await open(path)).createReadStream());
      } finally {
        await rm(path, { force: true });
      }
    },
  );

  api.get(
    '/admin/backup/files/:key',
    { ...options, schema: { summary: 'A stored file that a backup names', params: z.object({ key: z.string() }) } },
    async ({ params: { key } }, reply) => {
      if (!storeKeyField.safeParse(key).success) throw notFound('file');
      const bytes = await store.read(key).catch((error: unknown) => {
        throw isMissingFile(error) ? notFound('file') : error;
      });
      return reply.type('application/octet-stream').send(bytes);
    },
  );
}
