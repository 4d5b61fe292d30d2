import { errorReply } from '@miplan/domain/errors';
import Fastify, { type RouteOptions } from 'fastify';
import { openTo, type Access } from './access';
import type { Api } from './api';

const TOKENS_FOR: Record<Access, string[]> = {
  public: [],
  fileReader: ['session', 'professional'],
  account: ['session'],
  patient: ['session'],
  professional: ['professional'],
  linkOwner: ['professional'],
  operator: ['operator'],
};

/** The routes are described on an instance of their own, so that a server that is never asked never loads Swagger. */
async function describe(routes: RouteOptions[]): Promise<unknown> {
  const [swagger, { jsonSchemaTransform }] = await Promise.all([
    import('@fastify/swagger'),
    import('fastify-type-provider-zod'),
  ]);
  const bearer = { type: 'http', scheme: 'bearer' } as const;
  const docs = Fastify({ exposeHeadRoutes: false })
    .setValidatorCompiler(() => () => true)
    .setSerializerCompiler(() => String);
  await docs.register(swagger.default, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Mi Plan', version: '1' },
      components: { securitySchemes: { session: bearer, professional: bearer, operator: bearer } },
    },
    transform: jsonSchemaTransform,
  });
  for (const { method, url, schema, config } of routes) {
    const security = TOKENS_FOR[config?.access ?? 'patient'].map((token) => ({ [token]: [] }));
    const response = { ...(schema?.response as object), default: errorReply };
    docs.route({ method, url, schema: { ...schema, security, response }, handler: () => '' });
  }
  await docs.ready();
  return docs.swagger();
}

/** Describes every route that is added after this call. */
export function openApiRoute(api: Api): void {
  const routes: RouteOptions[] = [];
  api.addHook('onRoute', (route) => void routes.push(route));
  let document: Promise<unknown> | undefined;
  api.get('/openapi.json', { config: openTo('public'), schema: { summary: 'This description' } }, () => {
    return (document ??= describe(routes));
  });
}
