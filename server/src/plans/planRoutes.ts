import { planFile, readPlanFile } from '@miplan/domain/planFile';
import { publishReply } from '@miplan/domain/proReplies';
import { recipeRecord } from '@miplan/domain/records';
import * as z from 'zod/mini';
import { openMediaLibrary } from '../files/mediaRoutes';
import { openTo } from '../http/access';
import { idParams, rangeQuery, readId, readRange, readsOwnBody, todayOf, type Api } from '../http/api';
import { faultRefusal, notFound } from '../http/refusals';
import { replyCache } from '../http/replyCache';
import { digestOf } from '../secrets';
import type { Services } from '../services';
import { takeTurn } from '../sync/turns';
import { readPlanRevs, readRecipes } from './planQueries';
import { planOfRange, planReply } from './planReply';
import { publishPlan } from './publishing';

export function planRoutes(api: Api, services: Services): void {
  const { database, now } = services;
  const { db } = database;
  const sendCached = replyCache(api);

  api.get(
    '/plan',
    {
      compress: false,
      schema: {
        summary: 'The plan, with the meals of a range',
        querystring: rangeQuery,
        response: { 200: planReply, 304: z.undefined() },
      },
    },
    async ({ patient, query, headers }, reply) => {
      const { careLink } = patient;
      const range = readRange(query, todayOf(patient, now()));
      const revs = await readPlanRevs(db).execute({ careLinkId: careLink.id, ...range });
      const tag = `"${digestOf(JSON.stringify([patient.source, range, revs])).slice(0, 32)}"`;
      reply.header('etag', `W/${tag}`);
      if (headers['if-none-match']?.includes(tag)) return reply.code(304).send(undefined);
      return sendCached(reply, careLink.id, tag, () => planOfRange(db, careLink, range));
    },
  );

  api.get(
    '/recipes/:id',
    { schema: { summary: 'One recipe', params: idParams, response: { 200: z.object({ recipe: recipeRecord }) } } },
    async ({ patient, params }) => {
      const [recipe] = await readRecipes(db, patient.careLink.id, { ids: [readId(params.id)] });
      if (!recipe) throw notFound('recipe');
      return { recipe };
    },
  );

  api.put(
    '/pro/care-links/:id/plan',
    {
      ...readsOwnBody,
      config: openTo('linkOwner'),
      schema: {
        summary: 'Replace the plan from its startDate onward',
        params: idParams,
        body: planFile,
        response: { 200: publishReply },
      },
    },
    async ({ ownedLink, body }) => {
      const library = await openMediaLibrary(services, ownedLink);
      const reading = readPlanFile(body, library.has);
      if ('faults' in reading) throw faultRefusal('invalid_plan', reading.faults);
      return takeTurn(services, ownedLink.id, (turn) =>
        publishPlan(turn, reading.content, library, todayOf(ownedLink, now()), now()),
      );
    },
  );
}
