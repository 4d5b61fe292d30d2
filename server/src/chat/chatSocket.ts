import type { ServerFrame } from '@miplan/domain/chatFrames';
import type { WriteHeader } from '@miplan/domain/writes';
import type { FastifyBaseLogger } from 'fastify';
import type { WebSocket } from 'ws';
import * as z from 'zod/mini';
import { accountOfSession, authenticate, patientOf, unauthorized, type Patient } from '../accounts/sessions';
import { only } from '../db/database';
import { openTo } from '../http/access';
import type { Api } from '../http/api';
import { parseInput, Refusal, refusalOf } from '../http/refusals';
import type { Services } from '../services';
import { applyWrite, type WriteKind } from '../sync/patientWrites';
import { EVENT_CHANNEL, type ChatEvent } from './events';
import { reading, readMessages, readThreads, sending } from './thread';

const AUTH_WAIT_MS = 10_000;
const HEARTBEAT_MS = 30_000;
const TRY_AGAIN = 1013;
/** A socket that loses its access closes with this plus the HTTP status. */
const REFUSED = 4000;

const clientFrame = z.looseObject({
  type: z.enum(['auth', 'message', 'read', 'ping']),
  token: z.optional(z.string()),
  clientId: z.catch(z.nullable(z.string()), null),
});

type Listener = (event: ChatEvent) => void;
type Listeners = Map<string, Set<Listener>>;

function readFrame(text: string): z.infer<typeof clientFrame> {
  try {
    return parseInput(clientFrame, JSON.parse(text));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('invalid_input', 'A frame must be JSON');
  }
}

/** Drops a socket whose phone went away without a word. */
function watchPulse(socket: WebSocket): void {
  let answered = true;
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, HEARTBEAT_MS);
  socket.on('pong', () => (answered = true)).on('close', () => clearInterval(timer));
}

function converse(services: Services, listeners: Listeners, socket: WebSocket, log: FastifyBaseLogger): void {
  const { db } = services.database;
  const send = (frame: ServerFrame) => socket.send(JSON.stringify(frame));
  const authTimer = setTimeout(() => socket.close(REFUSED + 408), AUTH_WAIT_MS);
  socket.on('close', () => clearTimeout(authTimer));
  let admitted: Patient | undefined;

  // Frames and events take turns, which keeps messages in order. Reading pauses meanwhile, which bounds the queue.
  let queue = Promise.resolve();
  let waiting = 0;
  function inTurn(work: (context: { clientId: string | null }) => Promise<void>): void {
    const context = { clientId: null };
    waiting += 1;
    socket.pause();
    queue = queue
      .then(() => (socket.readyState === socket.OPEN ? work(context) : undefined))
      .catch((error: unknown) => {
        const { status, body } = refusalOf(error, log);
        send({ type: 'error', ...context, status, ...body });
        if (status >= 500) socket.close(TRY_AGAIN);
        else if (!admitted || status === 401 || status === 403) socket.close(REFUSED + status);
      })
      .finally(() => {
        if ((waiting -= 1) === 0) socket.resume();
      });
  }

  async function currentPatient(): Promise<Patient> {
    if (!admitted) throw unauthorized();
    return patientOf(await accountOfSession(services, admitted.tokenHash));
  }

  async function relay(event: ChatEvent): Promise<void> {
    const { careLink } = await currentPatient();
    if (event.kind === 'access') return;
    const threads = await readThreads(db, careLink.id);
    if (event.kind !== 'message') return send({ type: 'read', readUpTo: only(threads).professionalReadUpTo, threads });
    const message = only(await readMessages(db, careLink.id, { from: event.seq, to: event.seq }));
    send({ type: 'message', message, threads });
  }

  async function admit(token = ''): Promise<void> {
    if (admitted) throw new Refusal('invalid_input', 'This socket is already authenticated');
    admitted = patientOf(await authenticate(services, token));
    if (socket.readyState !== socket.OPEN) return;
    clearTimeout(authTimer);
    const patientId = admitted.user.id;
    const listener: Listener = (event) => inTurn(() => relay(event));
    const own = (listeners.get(patientId) ?? new Set()).add(listener);
    listeners.set(patientId, own);
    socket.on('close', () => {
      own.delete(listener);
      if (own.size === 0) listeners.delete(patientId);
    });
    // Read once the listener is in place, so that no message falls between the two.
    send({ type: 'ready', threads: await readThreads(db, admitted.careLink.id) });
  }

  async function write<Body extends WriteHeader>(kind: WriteKind<Body>, frame: unknown): Promise<void> {
    send({ type: 'ack', ...(await applyWrite(services, await currentPatient(), kind, parseInput(kind.body, frame))) });
  }

  socket.on('message', (data) =>
    inTurn(async (context) => {
      const frame = readFrame(String(data));
      context.clientId = frame.clientId;
      if (frame.type === 'auth') return admit(frame.token);
      if (!admitted) throw unauthorized();
      if (frame.type === 'ping') return send({ type: 'pong' });
      return frame.type === 'message' ? write(sending, frame) : write(reading, frame);
    }),
  );
}

export async function chatSocket(api: Api, services: Services): Promise<void> {
  const listeners: Listeners = new Map();
  await services.database.listen(EVENT_CHANNEL, {
    hear(payload) {
      const event = JSON.parse(payload) as ChatEvent;
      listeners.get(event.patientId ?? '')?.forEach((listener) => listener(event));
    },
    // A phone that reconnects reads what it missed.
    lost: () => api.websocketServer.clients.forEach((socket) => socket.close(TRY_AGAIN)),
  });

  const schema = {
    summary: 'The chat WebSocket',
    description:
      'JSON frames with a `type`. Send `auth` with your `token` first; then `message` and `read` with the bodies of ' +
      '`POST /messages` and `POST /messages/read`, or `ping`. The server sends `ready`, `ack`, `message`, `read`, ' +
      '`error` and `pong`.',
  };
  api.route({
    method: 'GET',
    url: '/chat',
    config: openTo('public'),
    schema,
    handler: () => Promise.reject(new Refusal('invalid_input', 'This path is a WebSocket; ask for an upgrade')),
    wsHandler(socket, request) {
      watchPulse(socket);
      converse(services, listeners, socket, request.log);
    },
  });
}
