// Usage: npm run sample:release. Stores this release's data folder, its backup and what a patient reads from them.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { version } from '../../../package.json';
import { openClinic } from '../../../testing/clinic';
import { busyPatient, seenBy } from '../../../testing/busyPatient';
import { takeBackup } from '../../src/backup/takeBackup';
import { apiAt } from '../../src/cli/api';
import { readSettings } from '../../src/settings';
import { startServer } from '../../src/start';

const folder = mkdtempSync(join(tmpdir(), 'miplan-sample-'));
const settings = readSettings({ PORT: '0', DATA_DIR: join(folder, 'data'), ADMIN_TOKEN: 'only-for-the-sample' });
const server = await startServer(settings);
const { token, paths } = await busyPatient(await openClinic(server));
const { records } = await seenBy({ token, paths }, server);
writeFileSync(join(folder, 'seen.json'), JSON.stringify({ storedMs: Date.now(), token, paths, records }));
await takeBackup(apiAt(server.url, server.adminToken), join(folder, 'backup'));

// Moving to a new log file lets the old one go. Those after the current one are spares, and most of the size.
const { db } = server.services.database;
for (const statement of ['select pg_switch_wal()', 'checkpoint']) await db.execute(statement);
const [{ current }] = (await db.execute('select pg_walfile_name(pg_current_wal_lsn()) as current')).rows;
await server.close();
const log = join(settings.dataDir, 'database', 'pg_wal');
for (const name of readdirSync(log)) if (/^[\dA-F]{24}$/.test(name) && name > current) rmSync(join(log, name));

const archive = execFileSync('tar', ['-c', '-f', '-', '-C', folder, '.'], { maxBuffer: Infinity });
const params = { [constants.BROTLI_PARAM_LGWIN]: 24, [constants.BROTLI_PARAM_QUALITY]: 10 };
writeFileSync(new URL(`${version}.tar.br`, import.meta.url), brotliCompressSync(archive, { params }));
rmSync(folder, { recursive: true });
