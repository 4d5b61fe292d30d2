import { randomUUID } from 'node:crypto';
import { localMoment } from '@miplan/domain/days';
import { expect, test } from 'vitest';
import { fileAt, picture } from '../../../testing/busyPatient';
import { pdfOfSize } from '../../../testing/pdf';
import { apiCaller, openClinic } from '../../../testing/clinic';
import { query } from '../../../testing/deployment';
import { knownMigrations } from '../../src/db/migrations';
import { deployed, newBucket, openChat } from './support';

/** They start at the same moment, on an empty database, and share no folder. */
async function twoInstances() {
  const bucket = await newBucket();
  const first = await deployed('postgres', bucket.env);
  const { DATABASE_URL, ADMIN_TOKEN } = first.env;
  const second = await deployed('postgres', { ...bucket.env, DATABASE_URL, ADMIN_TOKEN });
  await Promise.all([first.start(), second.start()]);
  const clinic = await openClinic(first);
  const patient = await clinic.enrol();
  const alternately = (count: number, send) =>
    Promise.allSettled(
      Array.from({ length: count }, (_, index) => send(apiCaller([first, second][index % 2].url, patient.token))),
    );
  return { bucket, first, second, clinic, patient, alternately };
}

const header = () => ({ clientId: randomUUID(), at: localMoment(new Date()) });

const outcomes = (results) => results.map(({ reason }) => reason?.code ?? 'ok').sort();

test('two instances migrate once, and share chat and files', async () => {
  const { bucket, first, second, clinic, patient } = await twoInstances();
  expect(await query(first.env.DATABASE_URL, 'select from drizzle.__drizzle_migrations')).toHaveLength(
    knownMigrations(),
  );

  const chat = await openChat(second.url, patient.token);
  await clinic.call('POST', `/pro/care-links/${patient.careLinkId}/messages`, { text: 'Desde la primera' });
  expect(await chat.firstText).toBe('Desde la primera');

  const report = pdfOfSize(3_000_000);
  expect((await fileAt(second.url, patient.token, await patient.upload('report', report))).equals(report)).toBe(true);
  const media = new URL(await clinic.uploadMedia(picture), second.url);
  const part = await fetch(second.url + media.pathname, {
    headers: { authorization: `Bearer ${clinic.token}`, range: 'bytes=8-11' },
  });
  expect([part.status, await part.text()]).toEqual([206, 'WEBP']);

  await patient.call('DELETE', '/me');
  expect(await chat.closed).toBe(4401);
  expect(await bucket.count()).toBe(1);
});

test('duplicates, the water cap and throttles hold across instances', async () => {
  const { bucket, patient, alternately } = await twoInstances();
  const [glass, message] = [header(), header()];
  const form = new FormData();
  form.append('clientId', randomUUID());
  form.append('purpose', 'meal');
  form.append('file', new Blob([picture]));
  for (const [path, body] of [
    ['/water', { ...glass, ml: 1000 }],
    ['/messages', { ...message, text: 'Una vez' }],
    ['/uploads', form],
  ]) {
    expect(outcomes(await alternately(10, (call) => call('POST', path, body)))).toEqual(Array(10).fill('ok'));
  }
  expect((await patient.call('GET', '/water')).entries).toHaveLength(1);
  expect((await patient.call('GET', '/messages')).messages).toHaveLength(1);
  expect(await bucket.count()).toBe(1);

  const litres = await alternately(30, (call) => call('POST', '/water', { ...header(), ml: 1000 }));
  expect(outcomes(litres)).toEqual([...Array(9).fill('ok'), ...Array(21).fill('water_day_limit')]);

  const guess = (call) => call('POST', '/auth/link', { email: patient.email, password: 'no es la clave' });
  expect(outcomes(await alternately(10, guess))).toEqual(Array(10).fill('wrong_credentials'));
  expect(outcomes(await alternately(2, guess))).toEqual(['throttled', 'throttled']);
});
