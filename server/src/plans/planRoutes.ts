import type { CareLink } from '@miplan/domain/accounts';
import { listDays, type DayRange } from '@miplan/domain/days';
import { LIMITS } from '@miplan/domain/limits';
import { resolveMeals, type DayMeal } from '@miplan/domain/meals';
import { planFile, readPlanFile } from '@miplan/domain/planFile';
import { publishReply } from '@miplan/domain/proReplies';
import { alternativeRecord, logRecord, mealRecord, planRecord, recipeRecord } from '@miplan/domain/records';
import { waterGoalOn } from '@miplan/domain/water';
import * as z from 'zod/mini';
import type { Db } from '../db/database';
import { openMediaLibrary } from '../files/mediaRoutes';
import { openTo } from '../http/access';
import { idParams, rangeQuery, readId, readRange, todayOf, type Api } from '../http/api';
import { faultRefusal, notFound } from '../http/refusals';
import { replyCache } from '../http/replyCache';
import { digestOf } from '../secrets';
import type { Services } from '../services';
import { takeTurn } from '../sync/turns';
import { readPlanRange, readPlanRevs, readRecipes, recipeIdsOf } from './planQueries';
import { publishPlan } from './publishing';

const id = z.string();

const plannedMeal = z.extend(z.omit(mealRecord, { removed: true }), {
  planId: id,
  chosenAlternativeId: z.nullable(id),
  alternatives: z.array(z.extend(alternativeRecord, { plannedMealId: id })),
  log: z.nullable(z.extend(logRecord, { id, plannedMealId: id, patientId: id })),
});

const planReply = z.object({
  plan: z.nullable(z.extend(planRecord, { patientId: id })),
  meals: z.array(plannedMeal),
  recipes: z.array(recipeRecord),
  waterGoals: z.record(z.string(), z.number()),
});

// Field by field: spreading these objects took a tenth of the whole read.
function plannedMealOf(
  { prescribed, chosen, log }: DayMeal,
  planId: string,
  patientId: string,
): z.infer<typeof plannedMeal> {
  const { id: plannedMealId, date, slot, time, recipeId, portionText, kcal, planVersion, rev } = prescribed;
  const alternatives = prescribed.alternatives.map((other) => ({
    id: other.id,
    plannedMealId,
    recipeId: other.recipeId,
    portionText: other.portionText,
    kcal: other.kcal,
  }));
  return {
    id: plannedMealId,
    planId,
    date,
    slot,
    time,
    recipeId,
    portionText,
    kcal,
    planVersion,
    rev,
    alternatives,
    chosenAlternativeId: chosen.alternativeId,
    log: log && { id: log.clientId, plannedMealId, patientId, ...log },
  };
}

const NO_PLAN = JSON.stringify({ plan: null, meals: [], recipes: [], waterGoals: {} });

/** The reply as JSON. Recipes are most of it, and pass from the database as text. */
async function planOfRange(db: Db, { id, patientId }: CareLink, range: DayRange): Promise<string> {
  const {
    plans: [plan],
    states,
    prescribed,
  } = await readPlanRange(db, id, range);
  if (!plan) return NO_PLAN;
  const stateById = new Map(states.map((state) => [state.mealId, state]));
  const meals = resolveMeals(
    prescribed,
    (mealId) => stateById.get(mealId),
    () => '',
  );
  const ids = recipeIdsOf(meals.map((meal) => meal.prescribed));
  for (const { log } of meals) if (log) ids.add(log.recipeId);
  const recipes = await readRecipes.asText(db, id, { ids: [...ids] });
  const rest: Omit<z.infer<typeof planReply>, 'recipes'> = {
    plan: { ...plan, patientId },
    meals: meals.map((meal) => plannedMealOf(meal, plan.id, patientId)),
    waterGoals: Object.fromEntries(listDays(range).map((day) => [day, waterGoalOn(plan, day)])),
  };
  return `${JSON.stringify(rest).slice(0, -1)},"recipes":${recipes}}`;
}

/** For a route that checks its own body, to name faults of every kind together. Its schema only describes it. */
export const readsOwnBody = { bodyLimit: LIMITS.planBytes, validatorCompiler: () => () => true };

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
