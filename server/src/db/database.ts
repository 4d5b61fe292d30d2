import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';
import type { Settings } from '../settings';
import { installation } from './accountTables';
import { migrate } from './migrations';

export type Db = NodePgDatabase;

export interface Subscriber {
  hear(payload: string): void;
  /** Notifications may have been missed. */
  lost(): void;
}

export interface Engine {
  pool: Pool;
  listen(channel: string, subscriber: Subscriber): Promise<void>;
  /** Upkeep that the engine does not do by itself. */
  maintain?(): Promise<void>;
  close(): Promise<void>;
}

export interface Database extends Omit<Engine, 'pool'> {
  db: Db;
  /** Inside `work`, use only `tx`: the embedded database has one connection, so `db` would wait forever. */
  transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
}

const MIGRATION_LOCK = 7_412_001;

export function onceEach<Key extends object, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new WeakMap<Key, Value>();
  return (key) => made.get(key) ?? (made.set(key, make(key)).get(key) as Value);
}

// One handle for each connection, so that what is prepared on it outlives a transaction.
const dbOn = onceEach((client: Pool | PoolClient): Db => drizzle({ client, casing: 'snake_case' }));

let statementCount = 0;

/** A query that is built and planned once for each connection. */
export function prepared<Statement>(build: (db: Db) => { prepare(name: string): Statement }): (db: Db) => Statement {
  const name = `statement_${(statementCount += 1)}`;
  return onceEach((db: Db) => build(db).prepare(name));
}

/** The row of a query that always gives one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('A query gave no row');
  return row;
}

async function bracketed<Result>(
  pool: Pool,
  [open, close, abandon]: [string, string, string],
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let broken = false;
  try {
    await client.query(open);
    const result = await work(dbOn(client));
    await client.query(close);
    return result;
  } catch (error) {
    await client.query(abandon).catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

function migrateAlone(pool: Pool, count?: number): Promise<void> {
  const unlock = `select pg_advisory_unlock(${MIGRATION_LOCK})`;
  return bracketed(pool, [`select pg_advisory_lock(${MIGRATION_LOCK})`, unlock, unlock], async (db) => {
    await migrate(db, count);
    await db.insert(installation).values({}).onConflictDoNothing();
  });
}

export async function openDatabase({ databaseUrl, dataDir }: Settings, upToMigration?: number): Promise<Database> {
  const { pool, ...engine } = databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl)
    : await (await import('./embedded')).openEmbedded(dataDir);
  try {
    await migrateAlone(pool, upToMigration);
  } catch (error) {
    await engine.close();
    if (!databaseUrl) throw error;
    throw new Error(`DATABASE_URL cannot be used: ${(error as Error).message}`, { cause: error });
  }
  return { ...engine, db: dbOn(pool), transaction: (work) => bracketed(pool, ['begin', 'commit', 'rollback'], work) };
}
