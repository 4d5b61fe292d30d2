import { and, between, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { onceEach, only, prepared, type Db } from './database';

type OwnedTable = PgTable & { careLinkId: PgColumn };
export type SyncedTable = OwnedTable & { rev: PgColumn };
export type RecordIn<Table extends SyncedTable> = Omit<Table['$inferSelect'], 'careLinkId'>;

export function recordColumns<Table extends SyncedTable>(table: Table): Omit<Table['_']['columns'], 'careLinkId'> {
  const { careLinkId: _owner, ...columns } = getTableColumns(table);
  return columns;
}

export const ownedBy = (table: { careLinkId: PgColumn }): SQL => eq(table.careLinkId, sql.placeholder('careLinkId'));

export const inRange = (column: PgColumn): SQL => between(column, sql.placeholder('from'), sql.placeholder('to'));

/** Matches a column to the value that has its name. */
export const matching = (...columns: PgColumn[]): SQL | undefined =>
  and(...columns.map((column) => eq(column, sql.placeholder(column.name))));

const listOf = (items: (SQL | PgColumn)[]): SQL => sql.join(items, sql`, `);

/** Reads one care link's records. `values` fill the placeholders in its conditions. */
type Read<Result> = (db: Db, careLinkId: string, values?: object) => Promise<Result>;

type RecordReader<Row> = Read<Row[]> & {
  /** The subquery, which gives a JSON array: one `JSON.parse` is several times quicker than mapping each field. */
  json: SQL;
  /** For records that go into a reply as they are. */
  asText: Read<string>;
};

function readerOf<Result>(fields: Record<string, SQL>): Read<Result> {
  const statement = prepared((db) => db.select(fields).from(sql`(select) as one_row`));
  return async (db, careLinkId, values) => only(await statement(db).execute({ ...values, careLinkId })) as Result;
}

export function recordReader<Table extends SyncedTable>(
  table: Table,
  where?: SQL,
  ...order: (PgColumn | SQL)[]
): RecordReader<RecordIn<Table>> {
  const columns = Object.entries<PgColumn>(recordColumns<SyncedTable>(table));
  const fields = listOf(columns.map(([name, column]) => sql`${column} as ${sql.identifier(name)}`));
  const ordered = sql`order by ${listOf(order)}`.if(order.length);
  const json = sql`(
    select coalesce(json_agg(record ${ordered}), '[]') from ${table}, lateral (select ${fields}) as record
    where ${and(ownedBy(table), where)}
  )`;
  const readText = readerOf<{ text: string }>({ text: sql`${json}::text` });
  const asText: Read<string> = async (...given) => (await readText(...given)).text;
  const read: Read<RecordIn<Table>[]> = async (...given) => JSON.parse(await asText(...given));
  return Object.assign(read, { json, asText });
}

/** Joins readers into one statement, which takes one round trip and sees one moment. */
export function readTogether<Rows extends object>(readers: {
  [Name in keyof Rows]: RecordReader<Rows[Name]>;
}): Read<{ [Name in keyof Rows]: Rows[Name][] }> {
  const named = Object.entries<RecordReader<unknown>>(readers);
  return readerOf(Object.fromEntries(named.map(([name, { json }]) => [name, sql`${json}`])));
}

/** A transaction that holds its care link's lock. What it changes is stamped with `rev`. */
export interface Turn {
  tx: Db;
  careLinkId: string;
  rev: number;
}

/** The rows travel as one JSON value, so one prepared statement takes any number of them. */
function insertFromJson(db: Db, table: OwnedTable) {
  const columns = Object.entries(getTableColumns(table));
  const shape = listOf(columns.map(([name, column]) => sql`${sql.identifier(name)} ${sql.raw(column.getSQLType())}`));
  return db.insert(table).select(sql`select * from json_to_recordset(${sql.placeholder('rows')}) as given(${shape})`);
}

const adding = onceEach((table: OwnedTable) => prepared((db) => insertFromJson(db, table).onConflictDoNothing()));

const replacing = onceEach((table: SyncedTable) => {
  const target = getTableConfig(table).primaryKeys[0]?.columns ?? table.careLinkId;
  const names = Object.keys(recordColumns(table));
  const set = Object.fromEntries(names.map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]));
  return prepared((db) => insertFromJson(db, table).onConflictDoUpdate({ target, set }));
});

const asJsonRows = ({ careLinkId, rev }: Turn, rows: object[]) => ({
  rows: JSON.stringify(rows.map((row) => ({ ...row, careLinkId, rev }))),
});

/** Inserts the rows whose key is new, and leaves the others as they are. */
export async function addRows<Table extends OwnedTable>(
  turn: Turn,
  table: Table,
  rows: Omit<Table['$inferSelect'], 'careLinkId' | 'rev'>[],
): Promise<void> {
  await adding(table)(turn.tx).execute(asJsonRows(turn, rows));
}

/** Inserts or replaces records by their table's key, and returns them stamped. */
export async function saveRecords<Table extends SyncedTable>(
  turn: Turn,
  table: Table,
  records: Omit<RecordIn<Table>, 'rev'>[],
): Promise<RecordIn<Table>[]> {
  await replacing(table)(turn.tx).execute(asJsonRows(turn, records));
  return records.map((record) => ({ ...record, rev: turn.rev })) as RecordIn<Table>[];
}
