import { LIMITS } from '@miplan/domain/limits';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { samplePlan } from '../../testing/plans';
import { callRoute, PRIVATE_TEXT, soundCalls, stageWithRoutes } from './everyRoute';
import { expectRefusal, PASSWORD, TODAY } from './stage';

let logged = '';
vi.spyOn(process.stdout, 'write').mockImplementation((text) => Boolean((logged += text)));
const stage = await stageWithRoutes({ env: { LOG_LEVEL: 'debug' } });
const { server, send, enrol, tables } = stage;

test('replies and refusals carry the security headers, and allow no other origin', async () => {
  for (const path of ['/health', '/me', '/nothing']) {
    const { headers } = await send('GET', path, { headers: { origin: 'https://example.com' } });
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringMatching(/^default-src 'self';.*frame-ancestors 'none'/),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
    expect(headers.get('content-security-policy')).not.toMatch(/https?:|\*/);
    expect(headers.get('access-control-allow-origin')).toBeNull();
  }
});

test('a token in the URL opens nothing', async () => {
  const { token } = await enrol();
  await expectRefusal(stage.anyone('GET', `/me?token=${token}&access_token=${token}`), 401, 'unauthorized');
});

test('the log holds no token, code, address or health data, even of a write that fails', async () => {
  const { clinic, patient, calls } = await soundCalls(stage);
  const { db } = server.services.database;
  await db.execute('alter table check_ins add constraint broken check (false) not valid');
  onTestFinished(() => db.execute('alter table check_ins drop constraint broken'));
  const before = await tables();
  await expectRefusal(patient.submit('POST /checkins'), 500, 'internal');
  expect(await tables()).toEqual(before);

  const { code } = calls['POST /invitations/validate'].body;
  await stage.openSocket(patient.token);
  await fetch(`${server.url}/invitacion/${code}`);
  await send('POST', '/checkins', { token: patient.token, body: `{"note": ${PRIVATE_TEXT}}` });
  const ending = /^DELETE|sign-out|\/token$/;
  const routes = Object.keys(calls).sort((a, b) => ending.test(a) - ending.test(b));
  for (const route of routes) await (await callRoute(stage, route, calls[route])).arrayBuffer();

  expect(logged).toContain('violates check constraint');
  const { key } = calls['GET /media/:key/:name'].params;
  const secrets = [patient.token, clinic.token, server.adminToken, code, key, patient.email, PASSWORD, PRIVATE_TEXT];
  expect(secrets.filter((secret) => logged.includes(secret))).toEqual([]);
});

describe('limits', () => {
  const padded = (body, sizeBytes) => JSON.stringify(body).padEnd(sizeBytes - 500);

  test('a JSON body takes 64 KB, and a plan 5 MB', async () => {
    const { call, pro } = await enrol();
    for (const [submit, body, limit] of [
      [(text) => call('POST', '/water', text), { ...stage.header(), ml: 1 }, LIMITS.jsonBytes],
      [(text) => pro('PUT', '/plan', text), samplePlan({ from: TODAY, days: 1 }), LIMITS.planBytes],
    ]) {
      await submit(padded(body, limit));
      await expectRefusal(submit(padded(body, limit + 501)), 413, 'too_large');
    }
  });

  test('the largest plan is published and read whole, compressed', async () => {
    const { token } = await enrol({ plan: samplePlan({ from: TODAY, days: 366, alternatives: 20 }) });
    const response = await send('GET', `/plan?from=${TODAY}`, { token });
    expect([response.headers.get('content-encoding'), (await response.json()).meals.length]).toEqual(['gzip', 1464]);
  });

  test('a plan made of nothing but faults gets a short refusal', async () => {
    const recipe = { steps: Array(100).fill(0), ingredients: Array(60).fill({}) };
    const plan = { recipes: Array(5000).fill(recipe), meals: Array(1464).fill({ alternatives: Array(20).fill({}) }) };
    const { status, faults } = await (await enrol()).pro('PUT', '/plan', plan).catch((refusal) => refusal);
    expect(status).toBe(422);
    expect(faults.length).toBeLessThanOrEqual(1000);
  });

  test('every read of a range takes up to 366 days, in order', async () => {
    const { calls } = await soundCalls(stage);
    const ranged = Object.entries(calls).filter(([, { query }]) => query?.from);
    expect(ranged).toHaveLength(5);
    for (const [route, call] of ranged) {
      const statusTo = async (to) => (await callRoute(stage, route, { ...call, query: { from: TODAY, to } })).status;
      expect(await Promise.all(['2028-01-13', '2028-01-14', '2027-01-12'].map(statusTo))).toEqual([200, 400, 400]);
    }
  });
});
