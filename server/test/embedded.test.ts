import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { expect, test, vi } from 'vitest';
import { startServer } from '../src/start';
import { withHistory } from './everyWrite';
import { stageForFile } from './stage';

const { server, enrol } = await stageForFile({ env: { DATABASE_URL: undefined } });

test('each commit is synced to the disk', async () => {
  const patient = await enrol();
  const fsync = vi.spyOn(fs, 'fsyncSync');
  syncBuiltinESMExports();
  for (let count = 0; count < 20; count += 1) await patient.write('POST', '/water', { ml: 1 });
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);
});

test('a second server on the data folder is refused', () =>
  expect(startServer(server.settings)).rejects.toThrow('Another server'));

test('a statement that is planned while its tables are small still looks rows up by an index', async () => {
  const { call, pro } = await withHistory(enrol);
  await Promise.all([call('GET', '/sync'), pro('GET', '/record')]);
  const { db, maintain } = server.services.database;
  await maintain();
  const scansIn = (node) => [...(node['Relation Name'] ? [node] : []), ...(node.Plans ?? []).flatMap(scansIn)];
  const { rows: statements } = await db.execute('select statement from pg_prepared_statements');
  const scans = [];
  for (const { statement } of statements) {
    const { rows } = await db.execute(`explain (generic_plan, format json) ${statement}`);
    scans.push(...scansIn(rows[0]['QUERY PLAN'][0].Plan).filter((node) => node['Node Type'].endsWith('Scan')));
  }
  expect(scans.length).toBeGreaterThan(30);
  expect(scans.filter((scan) => !scan['Index Cond'] && !scan['Recheck Cond'])).toEqual([]);
});
