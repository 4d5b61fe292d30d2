import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { PgDialect, type PgSession } from 'drizzle-orm/pg-core';
import { migrationsFolder } from '../paths';
import type { Db } from './database';

const config = { migrationsFolder };

export const knownMigrations = (): number => readMigrationFiles(config).length;

export async function countMigrations(db: Db): Promise<number> {
  const { rows } = await db.execute(sql`select from drizzle.__drizzle_migrations`);
  return rows.length;
}

/** Applies, in one transaction, those of the first `count` migrations that are still to do. */
export async function migrate(db: Db, count?: number): Promise<void> {
  await new PgDialect().migrate(readMigrationFiles(config).slice(0, count), db._.session as PgSession, config);
  if ((await countMigrations(db)) > knownMigrations()) {
    throw new Error('The database was upgraded by a later release of Mi Plan, so this one cannot run on it');
  }
}
