import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { CreateBucketCommand, ListObjectsV2Command, S3Client } from '@aws-sdk/client-s3';
import { localDay } from '@miplan/domain/days';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';
import type { Clinic } from '../../../testing/clinic';
import { deploy, neededSetting } from '../../../testing/deployment';
import { samplePlan } from '../../../testing/plans';

export const today = localDay(new Date());

export const picture = readFileSync(new URL('../../demo-media/dishes/macedonia.webp', import.meta.url));

export const pdfOf = (size: number) => Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(size)]);

export async function deployed(...options: Parameters<typeof deploy>) {
  const deployment = await deploy(...options);
  onTestFinished(deployment.remove);
  return deployment;
}

export async function started(...options: Parameters<typeof deploy>) {
  const deployment = await deployed(...options);
  await deployment.start();
  return deployment;
}

export async function newBucket() {
  const { origin: endpoint, username: accessKeyId, password: secretAccessKey } = new URL(neededSetting('TEST_S3_URL'));
  const credentials = { accessKeyId, secretAccessKey };
  const client = new S3Client({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  const Bucket = randomUUID();
  await client.send(new CreateBucketCommand({ Bucket }));
  return {
    env: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: Bucket,
      S3_ACCESS_KEY_ID: accessKeyId,
      S3_SECRET_ACCESS_KEY: secretAccessKey,
    },
    count: async () => (await client.send(new ListObjectsV2Command({ Bucket }))).KeyCount,
  };
}

export async function fileAt(url: string, token: string, path: string) {
  const response = await fetch(`${url}/api/files/${path}`, { headers: { authorization: `Bearer ${token}` } });
  if (!response.ok) throw new Error(`The file ${path} answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

export async function openChat(url: string, token: string) {
  const socket = new WebSocket(`${url}/api/chat`);
  const firstText = new Promise((resolve) =>
    socket.on('message', (data) => {
      const { type, message } = JSON.parse(String(data));
      if (type === 'message') resolve(message.text);
    }),
  );
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token }));
  await once(socket, 'message');
  return { closed, firstText };
}

/** A patient with a record of every kind. */
export async function busyPatient(clinic: Clinic) {
  const plan = samplePlan({ from: today, days: 3 });
  Object.assign(plan.recipes[0], { photoUrl: await clinic.uploadMedia(picture) });
  const patient = await clinic.enrol({ plan });
  const link = `/pro/care-links/${patient.careLinkId}`;
  const [breakfast, lunch] = (await patient.call('GET', '/plan')).meals;
  const note = 'Con «ñ», "comillas", \\ y 🍓\nen dos líneas';
  const photoPath = await patient.upload('meal', picture);
  const filePath = await patient.upload('report', pdfOf(2000));
  const writes = [
    ['POST', '/meal-logs', { plannedMealId: breakfast.id, planVersion: 1, status: 'done', photoPath, note }],
    ['PUT', '/alternatives/choose', { plannedMealId: lunch.id, alternativeId: lunch.alternatives[0].id }],
    ['POST', '/checkins', { date: today, mood: 4, energy: 3, rest: 2, note }],
    ['POST', '/water', { ml: 250 }],
    ['PUT', '/grocery-checks', { itemKey: 'avena|g', rangeStart: today, rangeEnd: today, qty: 0.1, haveAtHome: true }],
    ['POST', '/metric-entries', { metric: 'weight', value: 70.35, date: today }],
    ['PUT', '/metric-settings', { metric: 'hip', enabled: false, frequency: 'weekly' }],
    ['POST', '/messages', { text: note }],
    ['POST', '/reports', { type: 'lab', date: today, filePath }],
  ] as const;
  for (const [method, path, fields] of writes) await patient.write(method, path, fields);
  await clinic.call('POST', `${link}/messages`, { text: 'Hola' });
  const exercises = [{ name: 'Sentadillas', sets: 3, reps: 12, restSec: 60 }];
  await clinic.call('PUT', `${link}/routine`, { title: 'En casa', exercises });
  return { ...patient, paths: [photoPath, filePath] };
}
