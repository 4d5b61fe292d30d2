import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Day } from '@miplan/domain/days';
import type { PlanFile } from '@miplan/domain/planFile';
import { earlierMeals, meals, plans, recipes } from '../db/careTables';
import { only } from '../db/database';
import { addRows, saveRecords, type Turn } from '../db/records';
import type { MediaLibrary } from '../files/mediaRoutes';
import { digestOf } from '../secrets';
import { readPlanRange, recipeIdsOf } from './planQueries';
import { reviseMeals, reviseWaterGoals, spanning } from './revision';

const LAST_DAY = '9999-12-31';

/** The same content has the same id within a care link, and a changed recipe is a new one. */
function recipeIdOf(careLinkId: string, content: object): string {
  return digestOf(JSON.stringify([careLinkId, content])).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-8$3-a$4-$5',
  );
}

function readContent(careLinkId: string, file: PlanFile, library: MediaLibrary) {
  const recipeByKey = new Map(
    file.recipes.map(({ key, title, photoUrl, steps, ingredients }) => {
      const content = { title, photoUrl: library.patientUrlOf(photoUrl), steps, ingredients };
      return [key, { id: recipeIdOf(careLinkId, content), ...content }];
    }),
  );
  const servingOf = ({ recipe, portionText, kcal }: PlanFile['meals'][number]['alternatives'][number]) => ({
    recipeId: recipeByKey.get(recipe)?.id ?? '',
    portionText,
    kcal,
  });
  const wantedMeals = file.meals.map(({ date, slot, time, alternatives, ...serving }) => ({
    date,
    slot,
    time,
    ...servingOf(serving),
    alternatives: alternatives.map(servingOf),
  }));
  return { wantedMeals, wantedRecipes: [...recipeByKey.values()] };
}

export async function publishPlan(turn: Turn, file: PlanFile, library: MediaLibrary, today: Day, nowMs: number) {
  const { tx, careLinkId } = turn;
  const onward = { from: file.startDate, to: LAST_DAY };
  const {
    plans: [held],
    states,
    prescribed,
  } = await readPlanRange(tx, careLinkId, onward);
  const loggedIds = new Set(states.filter(({ log }) => log).map(({ mealId }) => mealId));
  const heldMeals = { meals: prescribed, loggedIds, today };

  const version = (held?.version ?? 0) + 1;
  const { wantedMeals, wantedRecipes } = readContent(careLinkId, file, library);
  const { saved, replaced, unchanged } = reviseMeals(wantedMeals, heldMeals, version);
  const terms = {
    startDate: spanning(file.startDate, held?.startDate ?? file.startDate).startDate,
    endDate: spanning(file.endDate, ...unchanged.map(({ date }) => date)).endDate,
    waterGoalMl: file.waterGoalMl,
    waterGoalSteps: reviseWaterGoals(file, held, today),
  };
  if (held && saved.length === 0 && isDeepStrictEqual(held, { ...held, ...terms })) return { plan: held, unchanged };

  const usedIds = recipeIdsOf(saved);
  const usedRecipes = wantedRecipes.filter(({ id }) => usedIds.has(id));
  const earlier = replaced.map((meal) => ({ ...meal, mealId: meal.id }));
  await addRows(turn, recipes, usedRecipes);
  await addRows(turn, earlierMeals, earlier);
  await saveRecords(turn, meals, saved);
  const plan = { id: held?.id ?? randomUUID(), ...terms, version, updatedAt: new Date(nowMs).toISOString() };
  return { plan: only(await saveRecords(turn, plans, [plan])), unchanged };
}
