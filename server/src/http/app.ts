import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import { healthReply } from '@miplan/domain/accounts';
import { LIMITS } from '@miplan/domain/limits';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import helmet from 'helmet';
import type * as z from 'zod/mini';
import { accountRoutes } from '../accounts/accountRoutes';
import { operatorRoutes } from '../accounts/operatorRoutes';
import { backupRoutes } from '../backup/backupRoutes';
import { careLinkRoutes } from '../care/careLinkRoutes';
import { invitationRoutes } from '../care/invitationRoutes';
import { recordRoute } from '../care/recordRoute';
import { chatRoutes } from '../chat/chatRoutes';
import { chatSocket } from '../chat/chatSocket';
import { mediaRoutes } from '../files/mediaRoutes';
import { reportRoutes } from '../files/reportRoutes';
import { uploadRoutes } from '../files/uploadRoutes';
import { mealRoutes } from '../meals/mealRoutes';
import { planRoutes } from '../plans/planRoutes';
import { routineRoutes } from '../plans/routineRoutes';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { syncRoute } from '../sync/syncRoute';
import { trackingRoutes } from '../tracking/trackingRoutes';
import { waterRoutes } from '../tracking/waterRoutes';
import { installGate, openTo } from './access';
import type { Api } from './api';
import { serveAppLinks } from './appLinks';
import { openApiRoute } from './openApi';
import { notFound, parseInput, sendRefusal } from './refusals';
import { isPage, serveWebApp } from './webApp';

export interface WebOptions {
  /** The folder of the app's browser build. */
  webRoot?: string;
  /** Other origins whose pages may call the API, for development. */
  corsOrigins?: boolean | string | RegExp | (string | RegExp)[];
}

function healthRoute(api: Api, { database, sendLink, demo }: Services): void {
  const schema = { summary: 'Whether the server and its database answer', response: { 200: healthReply } };
  api.get('/health', { config: openTo('public'), schema }, async () => {
    await database.db.execute(sql`select 1`);
    return { ok: true as const, mail: sendLink !== undefined, demo };
  });
}

const FEATURES: ((api: Api, services: Services) => void | Promise<void>)[] = [
  installGate,
  openApiRoute,
  healthRoute,
  accountRoutes,
  operatorRoutes,
  backupRoutes,
  invitationRoutes,
  careLinkRoutes,
  recordRoute,
  syncRoute,
  planRoutes,
  routineRoutes,
  mealRoutes,
  waterRoutes,
  trackingRoutes,
  uploadRoutes,
  reportRoutes,
  mediaRoutes,
  chatRoutes,
  chatSocket,
];

const LOCAL_SOURCES = ["'self'", 'blob:', 'data:'];

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: LOCAL_SOURCES,
  mediaSrc: LOCAL_SOURCES,
  fontSrc: LOCAL_SOURCES,
  connectSrc: LOCAL_SOURCES,
  objectSrc: ["'self'", 'blob:'],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

function speakJson(app: FastifyInstance): void {
  // Many clients name a content type on a call that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
  app.setValidatorCompiler<z.ZodMiniType>(({ schema }) => (input) => {
    try {
      return { value: parseInput(schema, input) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  // Reply schemas type the handlers and describe the API; checking each reply again would only cost time.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(sendRefusal);
}

export async function buildApp(
  services: Services,
  { logLevel, trustProxy, phoneApp }: Settings,
  { webRoot, corsOrigins }: WebOptions,
): Promise<FastifyInstance> {
  // A path can hold an invitation code or a media key, so the log names the route only.
  const req = ({ method, routeOptions }: FastifyRequest) => ({ method, url: routeOptions.url });
  const app = Fastify({
    logger: { level: logLevel, serializers: { req } },
    trustProxy: typeof trustProxy === 'string' ? trustProxy : (_address, hop) => hop < trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 30 * 60_000,
    exposeHeadRoutes: false,
    return503OnClosing: false,
    frameworkErrors: sendRefusal,
  });
  speakJson(app);

  // Made once: Fastify's plugin would parse the policy again for every request.
  const secure = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    crossOriginResourcePolicy: { policy: corsOrigins ? 'cross-origin' : 'same-origin' },
    strictTransportSecurity: { includeSubDomains: false },
  });
  app.addHook('onRequest', ({ raw }, reply, done) => secure(raw, reply.raw, () => done()));
  if (corsOrigins) {
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
    await app.register(cors, { origin: corsOrigins, methods, exposedHeaders: ['etag', 'retry-after'] });
  }
  await app.register(websocket, { options: { maxPayload: LIMITS.jsonBytes } });
  await app.register(
    async (api) => {
      await api.register(multipart);
      await api.register(compress, {
        threshold: 4096,
        encodings: ['gzip'],
        zlibOptions: { level: constants.Z_BEST_SPEED },
        globalDecompression: false,
      });
      for (const addFeature of FEATURES) await addFeature(api.withTypeProvider(), services);
    },
    { prefix: '/api' },
  );

  serveAppLinks(app, phoneApp);
  if (webRoot) await serveWebApp(app, webRoot);
  app.setNotFoundHandler((request, reply) => {
    if (webRoot && isPage(request)) return reply.sendFile('index.html');
    throw notFound('page');
  });
  return app;
}
