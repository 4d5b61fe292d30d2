import { expect, test } from 'vitest';
import { openClinic } from '../../testing/clinic';
import { callRoute, PRIVATE_TEXT, soundCalls, stageWithRoutes } from './everyRoute';
import { withHistory } from './everyWrite';
import { expectRefusal, TODAY } from './stage';

const stage = await stageWithRoutes();
const { server, routes, enrol, tables, send, as } = stage;

// Who may call what is stated here, apart from the server's own table. A new route is a patient's until it is listed.
const PUBLIC = / \/(health|openapi\.json|chat|media\/:key\/:name|invitations\/validate|auth\/link)$/;
const ANY_ACCOUNT = / \/(me|auth\/sign-out|invitations\/accept)$/;
const NAMES_A_RECORD = /:|\/(meal-logs|alternatives\/choose)$|^POST \/(messages|reports)$/;

function expectedStatus(route, role) {
  const ownOrNone = NAMES_A_RECORD.test(route) ? 404 : 200;
  if (role === 'nobody') return 401;
  if (route.includes(' /admin/')) return role === 'operator' ? 200 : 401;
  if (route.includes(' /pro/')) return role === 'professional' ? ownOrNone : 401;
  if (role === 'professional' && route === 'GET /files/:path') return 404;
  if (role === 'professional' || role === 'operator') return 401;
  if (ANY_ACCOUNT.test(route)) return route === 'POST /invitations/accept' ? 410 : 200;
  return role === 'patient' ? ownOrNone : 403;
}

async function unlinked(clinic) {
  const patient = await enrol({ at: clinic });
  await patient.pro('DELETE');
  return patient.token;
}

test('every route has a sound call, and an entry in the OpenAPI document', async () => {
  const { paths } = await stage.anyone('GET', '/openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.slice(4).replace(/{(\w+)}/g, ':$1')}`),
  );
  const sorted = routes.toSorted();
  expect(Object.keys((await soundCalls(stage)).calls).sort()).toEqual(sorted);
  expect(described.sort()).toEqual(sorted);
  expect(paths['/api/checkins'].post.requestBody.content['application/json'].schema.required).toContain('mood');
  const plan = paths['/api/pro/care-links/{id}/plan'].put.requestBody.content['application/json'].schema;
  expect(plan.properties.meals.items.required).toContain('slot');
});

test.each(routes.filter((route) => !PUBLIC.test(route)))('%s serves its own caller and no stranger', async (route) => {
  const { clinic, patient, calls } = await soundCalls(stage);
  const strangers = [
    ['nobody', undefined],
    ['nobody', 'made-up'],
    ['unlinked', await unlinked(clinic)],
    ['patient', (await enrol({ at: clinic })).token],
    ['professional', (await openClinic(server)).token],
    ['operator', server.adminToken],
  ];
  const marks = [patient.careLinkId, patient.user.id, patient.email, PRIVATE_TEXT];
  const isTheirs = (text) => marks.some((mark) => text.includes(mark));
  const theirRows = async () => Object.values(await tables()).map((rows) => rows.filter(isTheirs));
  const before = await theirRows();

  for (const [role, token] of strangers.filter(([, token]) => token !== calls[route].token)) {
    // What a stranger may write to their own record must not look like the patient's.
    const call = JSON.parse(JSON.stringify(calls[route]).replaceAll(PRIVATE_TEXT, 'ajeno'));
    if (call.form) call.form.clientId = crypto.randomUUID();
    const response = await callRoute(stage, route, { ...call, token });
    expect([role, response.status, isTheirs(await response.text())]).toEqual([
      role,
      expectedStatus(route, role),
      false,
    ]);
  }
  expect(await theirRows()).toEqual(before);

  const response = await callRoute(stage, route, calls[route]);
  await response.arrayBuffer();
  expect([response.status, response.headers.get('cache-control')]).toEqual([200, 'private, no-store']);
});

test('once a link has ended, neither side reaches it', async () => {
  const { patient, clinic, calls } = await soundCalls(stage);
  await patient.pro('DELETE');
  for (const [route, call] of Object.entries(calls)) {
    if (route.includes('/care-links/:id')) expect((await callRoute(stage, route, call)).status, route).toBe(404);
  }
  await expectRefusal(patient.call('GET', `/files/${patient.filePath}`), 403, 'no_care_link');
  await expectRefusal(as(clinic.token)('GET', `/files/${patient.filePath}`), 404, 'not_found');
});

test.each(['another', 'the same'])('a new link with %s professional starts empty', async (which) => {
  const first = await openClinic(server);
  const patient = await withHistory(enrol, { at: first, text: PRIVATE_TEXT });
  const { source, cursor } = await patient.call('GET', '/sync');
  await patient.pro('DELETE');
  const next = which === 'another' ? await openClinic(server) : first;
  const { code, careLinkId } = await next.invite();
  await patient.call('POST', '/invitations/accept', { code });

  expect(await next.record(careLinkId, TODAY, TODAY)).toMatchObject({
    days: [{ meals: [], waterMl: 0, checkIn: null }],
    metrics: [],
    reports: [],
  });
  expect((await next.call('GET', `/pro/care-links/${careLinkId}/messages`)).messages).toEqual([]);
  const fileStatus = async ({ token }) => (await send('GET', `/files/${patient.filePath}`, { token })).status;
  expect([await fileStatus(first), await fileStatus(next), await fileStatus(patient)]).toEqual([404, 404, 200]);
  await expectRefusal(patient.submit('POST /reports'), 404, 'unknown_file');
  await expectRefusal(patient.submit('POST /water', { careLinkId: patient.careLinkId }), 409, 'care_link_mismatch');
  expect(await patient.call('GET', `/sync?source=${source}&since=${cursor}`)).toMatchObject({ reset: true });
});
