import { mkdirSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { FULL_DAY_MS } from '@miplan/domain/days';
import { expect, test, vi } from 'vitest';
import { keepHouse } from '../src/housekeeping';
import { withHistory } from './everyWrite';
import { JPEG, PDF, stageForFile } from './stage';

const { server, clinic, clock, send, operator, signIn, enrol, tables, filesIn } = await stageForFile({
  env: { LOG_LEVEL: 'silent' },
});

async function tidyAfter(days) {
  clock.advance(days * FULL_DAY_MS);
  await keepHouse(server.services);
  const { sign_in_links, throttles, sessions } = await tables();
  return [sign_in_links.length, throttles.length, sessions.length];
}

test('links, throttles and sessions go once they have expired', async () => {
  const { email } = await enrol();
  await operator('POST', '/admin/sign-in-links', { email });
  await signIn({ email, password: 'no es' }).catch(() => {});
  expect([await tidyAfter(0), await tidyAfter(1), await tidyAfter(90)]).toEqual([
    [1, 2, 1],
    [0, 0, 1],
    [0, 0, 0],
  ]);
});

test('an upload that nothing names outlives the oldest unsent write, then goes; attached ones stay', async () => {
  const { upload } = await withHistory(enrol);
  const attached = filesIn('files');
  const loose = await upload('meal', JPEG);
  const status = async () => (await send('GET', `/files/${loose}`, { token: clinic.token })).status;
  await tidyAfter(91);
  expect(await status()).toBe(200);
  await tidyAfter(400);
  expect([await status(), filesIn('files')]).toEqual([404, attached]);
});

test('files that the store could not remove during a deletion go at the next round', async () => {
  const before = filesIn('files');
  const { upload, call } = await enrol();
  await upload('report', PDF);
  vi.spyOn(server.services.store, 'remove').mockRejectedValueOnce(new Error('The store is away'));
  await call('DELETE', '/me');
  expect(filesIn('files')).toHaveLength(before.length + 1);
  await tidyAfter(0);
  expect(filesIn('files')).toEqual(before);
});

test('what a crash left half received goes after an hour', async () => {
  const [old, recent] = ['old', 'recent'].map((name) => join(server.services.incomingDir, name));
  for (const folder of [old, recent]) mkdirSync(folder);
  utimesSync(old, 0, 0);
  await tidyAfter(0);
  expect(filesIn('incoming')).toEqual(['recent']);
});
