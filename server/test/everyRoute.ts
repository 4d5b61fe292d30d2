import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { beforeEach } from 'vitest';
import { openClinic } from '../../testing/clinic';
import { samplePlan } from '../../testing/plans';
import { users } from '../src/db/accountTables';
import { careLinks, invitations } from '../src/db/linkTables';
import { ROUTINE, withHistory } from './everyWrite';
import { formOf, JPEG, PASSWORD, stageForFile, TODAY } from './stage';

/** A stage with `routes`: all that Fastify itself was given, such as `GET /recipes/:id`. */
export async function stageWithRoutes(options) {
  const routes = [];
  const list = ({ method, url }) => routes.push(...[method].flat().map((verb) => `${verb} ${url.replace('/api', '')}`));
  const watch = ({ fastify }) => fastify.addHook('onRoute', list);
  subscribe('fastify.initialization', watch);
  const stage = await stageForFile(options);
  unsubscribe('fastify.initialization', watch);
  // These tests compare whole tables, which is quick only while they are small.
  beforeEach(async () => {
    for (const table of [invitations, careLinks, users]) await stage.server.services.database.db.delete(table);
  });
  return { ...stage, routes };
}

export const PRIVATE_TEXT = 'dato-reservado';

/** A new clinic and patient, and for each route a call that succeeds: its `token`, `params`, `query` and `body`. */
export async function soundCalls({ server, enrol, header, filesIn }) {
  const clinic = await openClinic(server);
  const patient = await withHistory(enrol, { at: clinic, text: PRIVATE_TEXT });
  const { code } = await clinic.invite({ patientEmail: patient.email });
  const videoUrl = await clinic.uploadMedia(JPEG);
  const routine = { ...ROUTINE, exercises: [{ ...ROUTINE.exercises[0], videoUrl }] };
  const [key, name] = (await patient.pro('PUT', '/routine', routine)).routine.exercises[0].videoUrl.split('/').slice(3);
  const [report] = (await patient.call('GET', '/reports')).reports;
  const [{ invitationCode }] = (await clinic.call('GET', '/pro/care-links')).careLinks.filter(({ active }) => active);

  const range = { query: { from: TODAY, to: TODAY } };
  const page = { query: { after: 0, before: 9 } };
  const link = { params: { id: patient.careLinkId } };
  const by = (token, calls) => Object.entries(calls).map(([route, call]) => [route, { token, ...call }]);
  const writes = Object.entries(patient.writes).map(([route, fields]) => [
    route,
    { body: { ...header(), deviceId: 'teléfono', deviceSeq: 1, ...fields } },
  ]);

  const calls = Object.fromEntries([
    ...by(undefined, {
      'GET /health': {},
      'GET /openapi.json': {},
      'GET /chat': {},
      'GET /media/:key/:name': { params: { key, name } },
      'HEAD /media/:key/:name': { params: { key, name } },
      'POST /invitations/validate': { body: { code } },
      'POST /auth/link': { body: { email: patient.email, password: PASSWORD, code: invitationCode } },
    }),
    ...by(patient.token, {
      ...Object.fromEntries(writes),
      'POST /invitations/accept': { body: { code: invitationCode } },
      'POST /auth/sign-out': {},
      'GET /me': {},
      'PATCH /me': { body: { displayName: 'Ana', password: PASSWORD } },
      'DELETE /me': {},
      'GET /sync': { query: { since: 0, source: '' } },
      'GET /plan': range,
      'GET /recipes/:id': { params: { id: patient.lunch.recipeId } },
      'GET /routine': {},
      'GET /checkins': range,
      'GET /water': range,
      'GET /grocery-checks': {},
      'GET /metrics': range,
      'GET /messages': page,
      'POST /uploads': { form: { clientId: randomUUID(), purpose: 'meal' } },
      'GET /files/:path': { params: { path: patient.filePath } },
      'GET /reports': {},
      'DELETE /reports/:id': { params: { id: report.id } },
    }),
    ...by(clinic.token, {
      'POST /pro/invitations': { body: { patientEmail: 'ana@example.com', expiresAt: '2027-02-01T00:00:00Z' } },
      'GET /pro/invitations': {},
      'DELETE /pro/invitations/:code': { params: { code } },
      'POST /pro/media': { form: {} },
      'GET /pro/media/:name': { params: { name } },
      'GET /pro/care-links': {},
      'DELETE /pro/care-links/:id': link,
      'PUT /pro/care-links/:id/plan': { ...link, body: samplePlan({ from: TODAY, days: 1, alternatives: 1 }) },
      'PUT /pro/care-links/:id/routine': { ...link, body: routine },
      'DELETE /pro/care-links/:id/routine': link,
      'GET /pro/care-links/:id/record': { ...link, ...range },
      'GET /pro/care-links/:id/messages': { ...link, ...page },
      'POST /pro/care-links/:id/messages': { ...link, body: { clientId: randomUUID(), text: 'Hola' } },
      'POST /pro/care-links/:id/messages/read': { ...link, body: { upTo: 1 } },
    }),
    ...by(server.adminToken, {
      'POST /admin/professionals': { body: { name: 'Luis Prueba' } },
      'GET /admin/professionals': {},
      'GET /admin/backup': {},
      'GET /admin/backup/files/:key': { params: { key: filesIn('files')[0] } },
      'POST /admin/professionals/:id/token': { params: { id: clinic.id } },
      'POST /admin/sign-in-links': { body: { email: patient.email } },
    }),
  ]);
  return { clinic, patient, calls };
}

export function callRoute({ send }, route, { token, params, query, body, form, bytes = JPEG, headers }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
  const search = query ? `?${new URLSearchParams(query)}` : '';
  return send(method, path + search, { token, headers, body: form ? formOf(form, bytes) : body });
}
