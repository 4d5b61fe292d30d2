import { localDay, shiftDay } from '@miplan/domain/days';
import { metGoalStreak } from '@miplan/domain/water';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { apiCaller } from '../../testing/clinic';
import { spawnMiplan } from '../../testing/miplan';
import { launchServer } from '../../testing/server';
import { demoClock } from '../src/demo/clock';
import { DEMO_SIGN_IN, seedDemo } from '../src/demo/seed';

vi.setConfig({ testTimeout: 180_000, hookTimeout: 180_000 });

const today = localDay(new Date());
const folder = mkdtempSync(join(tmpdir(), 'miplan-demo-'));
const env = { MIPLAN_DEMO_DIR: join(folder, 'demo') };

async function startDemo() {
  // The demo must not read a real server's settings; these would stop any server that did.
  const miplan = spawnMiplan(['demo'], { ...env, PORT: '0', DATABASE_URL: 'unusable', SMTP_URL: 'unusable' });
  const password = await miplan.printed(/Password +(\S+)\s/);
  return {
    ...miplan,
    password,
    url: await miplan.printed(/running at (\S+)/),
    code: await miplan.printed(/Code +(\w+)/),
  };
}

async function signIn(url, credentials) {
  return apiCaller(url, (await apiCaller(url)('POST', '/auth/link', credentials)).token);
}

async function read(...args) {
  const { stdout, stderr } = await spawnMiplan([...args, '--json'], env).ended;
  expect(stderr).toContain('Using the demo at');
  return JSON.parse(stdout);
}

const planOn = (patient, day) => patient('GET', `/plan?from=${day}&to=${day}`);

let demo;
beforeAll(async () => void (demo = await startDemo()));
afterAll(async () => {
  await demo.stop();
  rmSync(folder, { recursive: true });
});

test('the patient has history in every feature, and today is untouched', async () => {
  const { days } = await read('days', DEMO_SIGN_IN.email, '--from', shiftDay(today, -92));
  const meals = days.flatMap((day) => day.meals);
  expect(new Set(meals.map(({ status }) => status))).toEqual(new Set(['done', 'photo', 'skipped', 'pending']));
  expect(meals.some(({ log }) => log?.alternativeId)).toBe(true);
  expect(days.at(-2).meals.filter(({ log }) => !log)).toHaveLength(1);
  expect(days.at(-1)).toMatchObject({ date: today, adherence: 0, waterMl: 0, checkIn: null });
  expect(metGoalStreak(today, (day) => days.find(({ date }) => date === day).waterMl >= 2000)).toBe(5);
  const checkIns = days.flatMap(({ checkIn }) => checkIn ?? []);
  expect(checkIns.length).toBeGreaterThan(50);
  expect(checkIns.length).toBeLessThan(90);
  expect(checkIns.some(({ late, edited }) => late || edited)).toBe(false);

  const patient = await signIn(demo.url, { email: DEMO_SIGN_IN.email, password: demo.password });
  const { changes } = await patient('GET', '/sync');
  expect(changes.threads[0].patientUnread).toBe(1);
  expect(changes.reports).toHaveLength(1);
  expect(new Set(changes.metricEntries.map(({ metric }) => metric))).toEqual(new Set(['weight', 'waist', 'hip']));
});

test('sign-in links are printed, and the tokens are for the owner alone', async () => {
  await apiCaller(demo.url)('POST', '/auth/link', { email: 'otra@example.com' });
  expect(await demo.printed(/Sign-in link for otra@example.com: (\S+)/)).toContain(`${demo.url}/entrar#token=`);
  expect(statSync(join(env.MIPLAN_DEMO_DIR, 'demo.json')).mode & 0o077).toBe(0);
});

test('the printed code opens a plan, and a restart keeps what was logged and offers a new code', async () => {
  const credentials = { email: 'nueva@example.com', password: 'una clave de prueba' };
  const usedCode = demo.code;
  let guest = await signIn(demo.url, { ...credentials, code: usedCode });
  const { plan, meals } = await planOn(guest, today);
  expect(meals).toHaveLength(4);
  const log = { plannedMealId: meals[0].id, planVersion: plan.version, status: 'done' };
  await guest('POST', '/meal-logs', { ...log, clientId: randomUUID(), at: `${today}T09:00:00Z` });
  const before = await read('days', DEMO_SIGN_IN.email);

  expect((await demo.stop('SIGINT')).code).toBe(0);
  demo = await startDemo();

  expect(demo.code).not.toBe(usedCode);
  expect(await read('days', DEMO_SIGN_IN.email)).toEqual(before);
  guest = await signIn(demo.url, credentials);
  const after = await planOn(guest, today);
  expect(after.plan.version).toBe(plan.version);
  expect(after.meals[0].log.status).toBe('done');
  const { routine } = await guest('GET', '/routine');
  for (const media of [after.recipes[0].photoUrl, routine.exercises[0].videoUrl]) {
    expect((await fetch(new URL(media, demo.url), { method: 'HEAD' })).status).toBe(200);
  }
});

test('a demo left for weeks catches up with today, and brings back a deleted patient', async () => {
  vi.stubEnv('MIPLAN_DEMO_DIR', folder);
  const { url, adminToken, stop } = await launchServer();
  const seedOn = (day) => seedDemo(Number(new URL(url).port), adminToken, day, demoClock());
  const expectCurrent = async () => {
    const patient = await signIn(url, DEMO_SIGN_IN);
    expect((await planOn(patient, shiftDay(today, 13))).meals).toHaveLength(4);
    expect((await planOn(patient, shiftDay(today, -1))).meals.filter(({ log }) => log)).toHaveLength(3);
    return patient;
  };
  try {
    await seedOn(shiftDay(today, -20));
    await seedOn(today);
    const patient = await expectCurrent();
    await patient('DELETE', '/me');
    await seedOn(today);
    await expectCurrent();
  } finally {
    await stop();
  }
});
