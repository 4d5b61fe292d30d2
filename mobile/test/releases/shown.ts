const rowsOf = (table) => Object.fromEntries([...table].map(([bucket, rows]) => [bucket, Object.fromEntries(rows)]));

/** All that a phone holds for its patient, as plain JSON. */
export function shownOn(phone) {
  const { writes, uploads } = phone.outbox();
  const records = Object.entries(phone.view()).map(([name, table]) => [name, rowsOf(table)]);
  const byPath = [...uploads].sort((a, b) => a.path.localeCompare(b.path));
  return JSON.parse(JSON.stringify({ writes, uploads: byPath, records: Object.fromEntries(records) }));
}
