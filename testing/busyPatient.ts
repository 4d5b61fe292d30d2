import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { localDay } from '../domain/src/days';
import { apiCaller, type Clinic } from './clinic';
import { checkout } from './miplan';
import { pdfOfSize } from './pdf';
import { samplePlan } from './plans';

export const today = localDay(new Date());

export const picture = readFileSync(join(checkout, 'server/demo-media/dishes/macedonia.webp'));

export async function fileAt(url: string, token: string, path: string) {
  const response = await fetch(`${url}/api/files/${path}`, { headers: { authorization: `Bearer ${token}` } });
  if (!response.ok) throw new Error(`The file ${path} answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/** A patient with a record of every kind. */
export async function busyPatient(clinic: Clinic) {
  const plan = samplePlan({ from: today, days: 3 });
  Object.assign(plan.recipes[0]!, { photoUrl: await clinic.uploadMedia(picture) });
  const patient = await clinic.enrol({ plan });
  const link = `/pro/care-links/${patient.careLinkId}`;
  const [breakfast, lunch] = (await patient.call('GET', '/plan')).meals;
  const note = 'Con «ñ», "comillas", \\ y 🍓\nen dos líneas';
  const photoPath = await patient.upload('meal', picture);
  const filePath = await patient.upload('report', pdfOfSize(2000));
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

/** All that the patient can read, in an order that does not depend on the database. */
export async function seenBy({ token, paths }: { token: string; paths: string[] }, { url }: { url: string }) {
  const call = apiCaller(url, token);
  const { source, ...sync } = await call('GET', '/sync');
  const photo = await fetch(
    new URL(sync.changes.recipes.find(({ photoUrl }: { photoUrl?: string }) => photoUrl).photoUrl, url),
  );
  for (const rows of Object.values<object[]>(sync.changes))
    rows.sort((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));
  const files = [
    Buffer.from(await photo.arrayBuffer()),
    ...(await Promise.all(paths.map((path) => fileAt(url, token, path)))),
  ];
  const records = { sync, chat: await call('GET', '/messages'), files: files.map((bytes) => bytes.toString('base64')) };
  return { source, records };
}
