import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { authenticate, patientOf, unauthorized, type Account, type Patient } from '../accounts/sessions';
import { professionals } from '../db/accountTables';
import { careLinks } from '../db/linkTables';
import { isShared } from '../files/ownership';
import { digestOf } from '../secrets';
import type { Services } from '../services';
import { readId, type Api } from './api';
import { notFound } from './refusals';

/**
 * Who may call a route. One that does not say is for a `patient`: an `account` with an active care link.
 * `linkOwner` is the professional whose care link is the path's `:id`, for as long as it has not ended.
 * `fileReader` is a patient or a professional, with the condition on `files` and `careLinks` for what they may read.
 */
export type Access = 'public' | 'account' | 'patient' | 'professional' | 'linkOwner' | 'fileReader' | 'operator';

export type OwnedLink = typeof careLinks.$inferSelect;

// The gate fills in the one that the route's access promises.
declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    account: Account;
    patient: Patient;
    professionalId: string;
    ownedLink: OwnedLink;
    readableFiles: SQL;
  }
}

export const openTo = (access: Access) => ({ access });

const bearerOf = ({ headers }: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

async function findProfessionalId({ database }: Services, token: string): Promise<string | undefined> {
  const [found] = await database.db
    .select({ id: professionals.id })
    .from(professionals)
    .where(eq(professionals.tokenHash, digestOf(token)));
  return found?.id;
}

export function installGate(api: Api, services: Services): void {
  const checks: Record<Access, (request: FastifyRequest) => Promise<void>> = {
    async public() {},
    async account(request) {
      request.account = await authenticate(services, bearerOf(request));
    },
    async patient(request) {
      request.patient = patientOf(await authenticate(services, bearerOf(request)));
    },
    async professional(request) {
      const id = await findProfessionalId(services, bearerOf(request));
      if (!id) throw unauthorized();
      request.professionalId = id;
    },
    async linkOwner(request) {
      await checks.professional(request);
      const id = readId((request.params as { id?: string }).id);
      const isOwn = and(eq(careLinks.professionalId, request.professionalId), ne(careLinks.state, 'ended'));
      const [link] = id
        ? await services.database.db
            .select()
            .from(careLinks)
            .where(and(eq(careLinks.id, id), isOwn))
        : [];
      if (!link) throw notFound('care link');
      request.ownedLink = link;
    },
    async fileReader(request) {
      const professionalId = await findProfessionalId(services, bearerOf(request));
      if (!professionalId) await checks.patient(request);
      request.readableFiles = professionalId
        ? sql`${careLinks.professionalId} = ${professionalId} and ${careLinks.state} = 'active' and ${isShared}`
        : eq(careLinks.patientId, request.patient.user.id);
    },
    async operator(request) {
      if (digestOf(bearerOf(request)) !== digestOf(services.adminToken)) throw unauthorized();
    },
  };

  for (const name of ['account', 'patient', 'professionalId', 'ownedLink', 'readableFiles']) api.decorateRequest(name);
  api.addHook('onRequest', (request, reply) => {
    reply.header('cache-control', 'private, no-store');
    return checks[request.routeOptions.config.access ?? 'patient'](request);
  });
}
