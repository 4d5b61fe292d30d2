import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { localDay } from '@miplan/domain/days';
import { expect, test, vi } from 'vitest';
import WebSocket from 'ws';
import { apiCaller, openClinic } from '../../testing/clinic';
import { samplePlan } from '../../testing/plans';
import { keepHouse } from '../src/housekeeping';
import { startServer } from '../src/start';
import { serverForFile } from './harness';

const links: string[] = [];
const server = await serverForFile({ sendLink: (_email, link) => void links.push(link) });
const clinic = await openClinic(server);
const anyone = apiCaller(server.url);
const today = localDay(new Date());
const embedded = test.skipIf(server.settings.databaseUrl);

test('a mailed link works once', async () => {
  await anyone('POST', '/auth/link', { email: 'ana@example.com', code: (await clinic.invite()).code });
  const redeem = () => anyone('POST', '/auth/link', { linkToken: links[0].split('=')[1] });
  expect((await redeem()).careLink.active).toBe(true);
  await expect(redeem()).rejects.toMatchObject({ code: 'link_gone' });
});

test('a log records the plan version that the patient saw', async () => {
  const plan = samplePlan({ from: today, days: 2 });
  const patient = await clinic.enrol({ plan });
  const [{ id }] = (await patient.call('GET', '/plan')).meals;
  expect((await clinic.publish(patient.careLinkId, plan)).plan.version).toBe(1);
  plan.meals[0].kcal = 999;
  expect((await clinic.publish(patient.careLinkId, plan)).plan.version).toBe(2);
  const reply = await patient.write('POST', '/meal-logs', { plannedMealId: id, planVersion: 1, status: 'done' });
  expect(reply.mealStates[0].log.kcal).toBe(350);
});

test('water counts a repeat once, honours an early undo and holds its cap under concurrency', async () => {
  const patient = await clinic.enrol();
  const [clientId, undone] = [randomUUID(), randomUUID()];
  await patient.write('POST', '/water/undo', { entryClientId: undone });
  await Promise.all([clientId, clientId, undone].map((id) => patient.write('POST', '/water', { clientId: id, ml: 1 })));
  await Promise.allSettled(Array.from({ length: 8 }, () => patient.write('POST', '/water', { ml: 3000 })));
  expect((await patient.call('GET', '/water')).entries.map(({ ml }) => ml)).toEqual([1, 3000, 3000, 3000]);
});

test("the socket relays the professional's message, and closes on sign-out", async () => {
  const patient = await clinic.enrol();
  const socket = new WebSocket(`${server.url}/api/chat`);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token: patient.token }));
  await once(socket, 'message');
  await clinic.call('POST', `/pro/care-links/${patient.careLinkId}/messages`, { text: 'Hola' });
  await expect.poll(() => frames[1]?.message.text).toBe('Hola');
  const [[code]] = await Promise.all([once(socket, 'close'), patient.call('POST', '/auth/sign-out')]);
  expect(code).toBe(4401);
});

test('deletion removes the files, and the password opens an empty account', async () => {
  const { email, password, ...patient } = await clinic.enrol();
  const filePath = await patient.upload('report', Buffer.from('%PDF-1.4\n%%EOF\n'));
  await patient.write('POST', '/reports', { type: 'lab', date: today, filePath });
  await expect(patient.upload('report', Buffer.alloc(20 * 1024 ** 2))).rejects.toMatchObject({ status: 413 });
  await keepHouse(server.services);
  await patient.call('DELETE', '/me');
  expect(fs.readdirSync(`${server.settings.dataDir}/files`)).toEqual([]);
  await expect(patient.call('GET', '/me')).rejects.toMatchObject({ code: 'account_deleted' });
  expect((await anyone('POST', '/auth/link', { email, password })).careLink).toBeNull();
});

embedded('each commit is synced to the disk', async () => {
  const patient = await clinic.enrol();
  const fsync = vi.spyOn(fs, 'fsyncSync');
  syncBuiltinESMExports();
  for (let count = 0; count < 20; count += 1) await patient.write('POST', '/water', { ml: 1 });
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);
});

embedded('a second server on the data folder is refused', () =>
  expect(startServer(server.settings)).rejects.toThrow('Another server'),
);
