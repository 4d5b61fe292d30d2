import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { busyPatient, fileAt, today, seenBy } from '../../../testing/busyPatient';
import { pdfOfSize } from '../../../testing/pdf';
import { apiCaller, openClinic } from '../../../testing/clinic';
import { neededSetting, newPostgresUrl, query, type Deployment } from '../../../testing/deployment';
import { deployed, newBucket, started } from './support';

const SUCCESS = { code: 0 };

async function backUp(server: Deployment, name = 'backup') {
  const backup = join(server.folder, name);
  expect(await server.run(['backup', backup])).toMatchObject(SUCCESS);
  return backup;
}

const expectDeleted = ({ token }, { url }: Deployment) =>
  expect(apiCaller(url, token)('GET', '/me')).rejects.toMatchObject({ code: 'account_deleted' });

test.each([
  ['embedded', 'embedded', 'a disk'],
  ['embedded', 'postgres', 'S3'],
  ['postgres', 'embedded', 'a disk'],
] as const)('%s, restored to %s and %s, serves the same records but no deleted account', async (from, to, store) => {
  const old = await started(from, from === 'postgres' ? (await newBucket()).env : {});
  const clinic = await openClinic(old);
  const [staying, leaving] = [await busyPatient(clinic), await busyPatient(clinic)];
  const before = await seenBy(staying, old);
  const backup = await backUp(old);
  expect(statSync(backup).mode & 0o077).toBe(0);
  await leaving.call('DELETE', '/me');
  await apiCaller(old.url)('POST', '/auth/link', { email: leaving.email, password: leaving.password });

  const bucket = store === 'S3' ? await newBucket() : undefined;
  const copy = await deployed(to, bucket?.env);
  const restored = await copy.run(['restore', backup]);
  expect(restored).toMatchObject({ ...SUCCESS, stdout: expect.stringContaining('Left out 1 account') });
  expect(bucket ? await bucket.count() : readdirSync(join(copy.env.DATA_DIR, 'files')).length).toBe(3);
  await copy.start();
  const after = await seenBy(staying, copy);
  expect(after.records).toEqual(before.records);
  expect((await apiCaller(copy.url, staying.token)('GET', `/sync?since=1&source=${before.source}`)).reset).toBe(true);
  await expectDeleted(leaving, copy);
  expect((await apiCaller(copy.url, clinic.token)('GET', '/pro/care-links')).careLinks).toHaveLength(1);
});

test('a backup taken amid writes, uploads and removals is whole', async () => {
  const old = await started('embedded');
  const patient = await (await openClinic(old)).enrol();
  const reports: string[] = [];
  let busy = true;
  const working = (async () => {
    while (busy) {
      const filePath = await patient.upload('report', pdfOfSize(100));
      reports.push((await patient.write('POST', '/reports', { type: 'lab', date: today, filePath })).reports[0].id);
      if (reports.length > 20) await patient.call('DELETE', `/reports/${reports.shift()}`);
    }
  })();
  await expect.poll(() => reports.length).toBeGreaterThanOrEqual(20);
  const backup = await backUp(old).finally(() => (busy = false));
  await working;

  const copy = await deployed('embedded');
  expect(await copy.run(['restore', backup])).toMatchObject(SUCCESS);
  await copy.start();
  const kept = (await apiCaller(copy.url, patient.token)('GET', '/reports')).reports;
  expect(kept.length).toBeGreaterThanOrEqual(20);
  for (const { filePath } of kept) expect(await fileAt(copy.url, patient.token, filePath)).toHaveLength(100);
});

test('a restore refuses what would lose records or revive an account', async () => {
  const server = await started('embedded');
  const patient = await busyPatient(await openClinic(server));
  const backup = await backUp(server);
  const refusal = async (...args: string[]) => {
    const { code, stderr } = await server.run(args);
    expect(code).toBe(1);
    return stderr;
  };
  expect(await refusal('backup', backup)).toContain('already exists');
  expect(await refusal('restore', backup)).toContain('Another server');
  await patient.call('DELETE', '/me');
  await server.stop();
  expect(await refusal('backup', `${backup}-2`)).toContain('Is the server running?');
  expect(readdirSync(server.folder)).toEqual(['backup', 'data']);
  expect(await refusal('restore', backup)).toContain('holds a database');

  const moved = join(server.folder, 'moved');
  renameSync(server.env.DATA_DIR, moved);
  await server.start();
  await server.stop();
  expect(await refusal('restore', backup)).toContain('--deletions-from');

  const restore = ['restore', backup, '--deletions-from', moved];
  const records = join(backup, 'records.jsonl.gz');
  const file = join(backup, 'files', readdirSync(join(backup, 'files'))[0]);
  const edited = (from: RegExp, to: string) => (bytes) => gzipSync(String(gunzipSync(bytes)).replace(from, to));
  for (const [path, spoil, message] of [
    [records, (bytes) => bytes.subarray(0, -4), 'not a whole backup'],
    [file, (bytes) => bytes.subarray(1), 'wrong size'],
    [records, edited(/"takenAt":"\d+/, '"takenAt":"2001'), '--allow-old'],
    [records, edited(/"migrations":\d+/, '"migrations":999'), 'later release'],
  ] as const) {
    const whole = readFileSync(path);
    writeFileSync(path, spoil(whole));
    expect(await refusal(...restore)).toContain(message);
    writeFileSync(path, whole);
  }

  expect(await server.run(restore)).toMatchObject(SUCCESS);
  await server.start();
  await expectDeleted(patient, server);
});

test('a file that the server has lost is named, and the rest is saved', async () => {
  const server = await started('postgres');
  await busyPatient(await openClinic(server));
  const [lost] = readdirSync(join(server.env.DATA_DIR, 'files'));
  rmSync(join(server.env.DATA_DIR, 'files', lost));
  const backup = join(server.folder, 'backup');
  expect(await server.run(['backup', backup])).toMatchObject({ code: 1, stderr: expect.stringContaining(lost) });
  expect(existsSync(backup)).toBe(true);
  expect((await (await deployed('postgres')).run(['restore', backup])).stdout).toContain('2 files');
});

test('after pg_dump and pg_restore, the start deletes again the accounts deleted since', async () => {
  const server = await started('postgres');
  const clinic = await openClinic(server);
  const [staying, leaving] = [await busyPatient(clinic), await busyPatient(clinic)];
  const before = await seenBy(staying, server);
  const tool = (name: string, ...args: string[]) => execFileSync(join(neededSetting('POSTGRES_BIN'), name), args);
  const dump = join(server.folder, 'miplan.dump');
  tool('pg_dump', '--format=custom', '--file', dump, server.env.DATABASE_URL);
  await leaving.call('DELETE', '/me');
  await server.stop();

  const DATABASE_URL = await newPostgresUrl();
  tool('pg_restore', '--single-transaction', '--no-owner', '--dbname', DATABASE_URL, dump);
  await query(DATABASE_URL, 'update installation set epoch = gen_random_uuid()');
  await server.start({ DATABASE_URL });
  const after = await seenBy(staying, server);
  expect(after.records).toEqual(before.records);
  expect(after.source).not.toBe(before.source);
  await expectDeleted(leaving, server);
});
