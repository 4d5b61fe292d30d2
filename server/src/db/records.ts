import { and, between, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { prepared, type Db } from './database';

export type SyncedTable = PgTable & { careLinkId: PgColumn; rev: PgColumn };
export type RecordIn<Table extends SyncedTable> = Omit<Table['$inferSelect'], 'careLinkId'>;

const ROWS_PER_INSERT = 500;

export function recordColumns<Table extends SyncedTable>(table: Table): Omit<Table['_']['columns'], 'careLinkId'> {
  const { careLinkId: _owner, ...columns } = getTableColumns(table);
  return columns;
}

export const ownedBy = (table: { careLinkId: PgColumn }): SQL => eq(table.careLinkId, sql.placeholder('careLinkId'));

export const inRange = (column: PgColumn): SQL => between(column, sql.placeholder('from'), sql.placeholder('to'));

/** Matches a column to the value that has its name. */
export const matching = (...columns: PgColumn[]): SQL | undefined =>
  and(...columns.map((column) => eq(column, sql.placeholder(column.name))));

/** A prepared read of one care link's records. `values` fill the placeholders in `where`. */
export function recordReader<Table extends SyncedTable>(table: Table, where?: SQL, ...order: (PgColumn | SQL)[]) {
  const statement = prepared((db) =>
    db
      .select(recordColumns<SyncedTable>(table))
      .from(table as PgTable)
      .where(and(ownedBy(table), where))
      .orderBy(...order),
  );
  return (db: Db, careLinkId: string, values: object = {}) =>
    statement(db).execute({ ...values, careLinkId }) as Promise<RecordIn<Table>[]>;
}

export function batchesOf<Row>(rows: Row[]): Row[][] {
  const length = Math.ceil(rows.length / ROWS_PER_INSERT);
  return Array.from({ length }, (_, index) => rows.slice(index * ROWS_PER_INSERT, (index + 1) * ROWS_PER_INSERT));
}

/** A transaction that holds its care link's lock. What it changes is stamped with `rev`. */
export interface Turn {
  tx: Db;
  careLinkId: string;
  rev: number;
}

/** Inserts or replaces records by their table's key, and returns them stamped. */
export async function saveRecords<Table extends SyncedTable>(
  { tx, careLinkId, rev }: Turn,
  table: Table,
  records: Omit<RecordIn<Table>, 'rev'>[],
): Promise<RecordIn<Table>[]> {
  const target = getTableConfig(table).primaryKeys[0]?.columns ?? table.careLinkId;
  const names = Object.keys(recordColumns(table));
  const set = Object.fromEntries(names.map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]));
  const stamped = records.map((record) => ({ ...record, rev }));
  for (const batch of batchesOf(stamped)) {
    await tx
      .insert(table as PgTable)
      .values(batch.map((record) => ({ ...record, careLinkId })))
      .onConflictDoUpdate({ target, set });
  }
  return stamped as RecordIn<Table>[];
}
