import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { momentAt } from '@miplan/domain/days';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { beforeEach, expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { openClinic } from '../../testing/clinic';
import { serverForFile } from './harness';

/** A Wednesday. Each test starts at its noon in UTC. */
export const TODAY = '2027-01-13';
export const YESTERDAY = '2027-01-12';
export const TOMORROW = '2027-01-14';
const START_MS = Date.parse(`${TODAY}T12:00:00Z`);

export const PASSWORD = 'una clave de prueba';
export const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');

export const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: '#c84' } });
export const JPEG = await picture().jpeg().toBuffer();

export function formOf(fields, bytes) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  if (bytes) form.append('file', new Blob([bytes]), 'file');
  return form;
}

export const expectRefusal = (call, status, code, cause = '') =>
  expect(call).rejects.toMatchObject({ status, code, message: expect.stringContaining(cause) });

/** A server whose clock the test moves, with one clinic. Each test is a new caller, so throttles never carry over. */
export async function stageForFile({ env = {}, ...options } = {}) {
  const clock = {
    ms: START_MS,
    advance: (ms) => void (clock.ms += ms),
    moment: (offset = 0) => momentAt(clock.ms, offset),
  };
  let callers = 0;
  let caller = '';
  const changeCaller = () => void (caller = `2001:db8:${(callers += 1)}::1`);
  changeCaller();
  beforeEach(() => {
    clock.ms = START_MS;
    changeCaller();
  });

  const server = await serverForFile({ now: () => clock.ms, ...options }, { TRUST_PROXY: '1', ...env });
  const clinic = await openClinic(server);
  const { db } = server.services.database;

  /** The whole response. A `body` that is a string goes as it is. */
  function send(method, path, { token, body, headers } = {}) {
    const isRaw = typeof body === 'string' || body instanceof FormData;
    return fetch(`${server.url}/api${path}`, {
      method,
      headers: {
        'x-forwarded-for': caller,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && !(body instanceof FormData) && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isRaw ? body : JSON.stringify(body),
    });
  }

  const as = (token) => async (method, path, body, headers) => {
    const response = await send(method, path, { token, body, headers });
    const reply = await response.json();
    if (response.ok) return reply;
    throw Object.assign(new Error(reply.error.message), reply.error, { status: response.status });
  };
  const anyone = as();
  const header = () => ({ clientId: randomUUID(), at: clock.moment() });

  async function enrol({ at = clinic, ...details } = {}) {
    const patient = await at.enrol(details);
    const call = as(patient.token);
    return {
      ...patient,
      call,
      write: (method, path, fields) => call(method, path, { ...header(), ...fields }),
      meal: async (date, slot) =>
        (await call('GET', `/plan?from=${date}&to=${date}`)).meals.find((meal) => meal.slot === slot),
      /** Calls a route of this care link as its professional. */
      pro: (method, path = '', body) => as(at.token)(method, `/pro/care-links/${patient.careLinkId}${path}`, body),
    };
  }

  async function openSocket(token, { autoPong = true } = {}) {
    const socket = new WebSocket(`${server.url}/api/chat`, { autoPong });
    onTestFinished(() => socket.terminate());
    const frames = [];
    socket.on('message', (data) => frames.push(JSON.parse(String(data))));
    const closed = new Promise((resolve) => socket.once('close', resolve));
    await once(socket, 'open');
    const say = (frame) => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));
    async function next(type) {
      while (!frames.some((frame) => frame.type === type)) await once(socket, 'message');
      const index = frames.findIndex((frame) => frame.type === type);
      return frames.splice(index, 1)[0];
    }
    if (token) {
      say({ type: 'auth', token });
      await next('ready');
    }
    return { socket, say, next, closed, frames };
  }

  /** Every row of every table, as text. */
  async function tables() {
    const { rows } = await db.execute(sql`select tablename from pg_tables where schemaname = 'public' order by 1`);
    const reads = rows.map(
      ({ tablename }) => `array(select whole::text from ${tablename} whole order by 1) as ${tablename}`,
    );
    return (await db.execute(sql.raw(`select ${reads.join(', ')}`))).rows[0];
  }

  return {
    server,
    clinic,
    clock,
    send,
    as,
    anyone,
    header,
    enrol,
    openSocket,
    tables,
    changeCaller,
    operator: as(server.adminToken),
    signIn: (body) => anyone('POST', '/auth/link', body),
    filesIn: (folder) => readdirSync(`${server.settings.dataDir}/${folder}`).sort(),
  };
}
