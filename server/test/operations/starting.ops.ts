import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { apiCaller } from '../../../testing/clinic';
import { query } from '../../../testing/deployment';
import { deployed, newBucket, started } from './support';

async function refusalOf(server, env = {}) {
  const { code, stdout, stderr } = await server.run(['serve', '--api-only'], env);
  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(stderr).not.toMatch(/^\s+at |secreto/m);
  return stderr;
}

test('a setting that cannot be used stops the start and is named', async () => {
  const server = await deployed('postgres');
  const { env: s3 } = await newBucket();
  const file = join(server.folder, 'file');
  writeFileSync(file, '');
  for (const [name, env] of [
    ['PORT', { PORT: 'ochenta' }],
    ['PUBLIC_URL must be HTTPS', { PUBLIC_URL: 'http://plan.example.org' }],
    ['DATA_DIR', { DATA_DIR: file }],
    ['DATABASE_URL', { DATABASE_URL: `postgres://miplan:secreto@127.0.0.1:${server.env.PORT}/miplan` }],
    ['DATABASE_URL', { DATABASE_URL: `${server.env.DATABASE_URL}_absent` }],
    ['S3_BUCKET', { ...s3, S3_BUCKET: 'absent' }],
    ['S3_SECRET_ACCESS_KEY', { ...s3, S3_SECRET_ACCESS_KEY: 'secreto' }],
    ['S3_ENDPOINT', { ...s3, S3_ENDPOINT: server.url }],
  ]) {
    expect(await refusalOf(server, env)).toContain(name);
  }
});

test('a second server on a data folder is refused, and the first carries on', async () => {
  const server = await started('embedded');
  expect(await refusalOf(server, { PORT: '0' })).toContain(`Another server is using the data folder`);
  expect(await apiCaller(server.url)('GET', '/health')).toMatchObject({ ok: true });
});

test('a busy port, and a database of a later release, are refused', async () => {
  const server = await started('postgres');
  expect(await refusalOf(server)).toContain('Set PORT');
  await query(server.env.DATABASE_URL, "insert into drizzle.__drizzle_migrations values (999, 'later', 9e15)");
  expect(await refusalOf(server, { PORT: '0' })).toContain('later release');
});

test('the files that link the phone app are served once their settings are given', async () => {
  const server = await started('postgres');
  const wellKnown = (name: string) => fetch(`${server.url}/.well-known/${name}`);
  expect((await wellKnown('assetlinks.json')).status).toBe(404);
  expect((await wellKnown('apple-app-site-association')).status).toBe(404);

  await server.stop();
  await server.start({ ANDROID_CERT_SHA256: 'ab'.repeat(32), APPLE_TEAM_ID: 'ABCDE12345' });
  expect(await (await wellKnown('assetlinks.json')).json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.miplan.paciente',
        sha256_cert_fingerprints: [Array(32).fill('AB').join(':')],
      },
    },
  ]);
  const apple = await wellKnown('apple-app-site-association');
  expect(apple.headers.get('content-type')).toContain('application/json');
  expect((await apple.json()).applinks.details).toEqual([
    { appIDs: ['ABCDE12345.app.miplan.paciente'], components: [{ '/': '/invitacion/*' }, { '/': '/entrar' }] },
  ]);
});
