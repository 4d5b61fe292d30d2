import type { Changes } from '@miplan/domain/changes';
import { findOption, isEaten, optionOf, originalOption, type TitleOf } from '@miplan/domain/meals';
import { applyChoice, applyLog, untouchedMeal } from '@miplan/domain/mealWrites';
import type { MealOption, MealState, PrescribedMeal } from '@miplan/domain/records';
import { choiceWrite, mealLogWrite, type ChoiceWrite, type MealLogWrite } from '@miplan/domain/writes';
import { desc } from 'drizzle-orm';
import { earlierMeals, meals, mealStates, plans, withdrawnPhotos } from '../db/careTables';
import { only, prepared, type Db } from '../db/database';
import { addRows, matching, recordReader, saveRecords, type Turn } from '../db/records';
import { findFile, unknownFile } from '../files/ownership';
import type { Api } from '../http/api';
import { notFound, Refusal } from '../http/refusals';
import { readPlan, readTitles } from '../plans/planQueries';
import { spanning } from '../plans/revision';
import type { Services } from '../services';
import { refuseFuture, writeRoute, type WriteKind } from '../sync/patientWrites';

type Content = Parameters<typeof originalOption>[0];

interface OpenMeal {
  meal: PrescribedMeal;
  state: MealState;
  /** All that the meal has held, newest first. */
  contents: Content[];
  titleOf: TitleOf;
}

const readMeal = recordReader(meals, matching(meals.id));
const readState = recordReader(mealStates, matching(mealStates.date, mealStates.mealId));
const readEarlier = prepared((db) =>
  db
    .select()
    .from(earlierMeals)
    .where(matching(earlierMeals.careLinkId, earlierMeals.mealId))
    .orderBy(desc(earlierMeals.planVersion)),
);

async function findMeal(db: Db, careLinkId: string, mealId: string) {
  const [meal] = await readMeal(db, careLinkId, { id: mealId });
  if (!meal) throw notFound('meal');
  const [state = untouchedMeal(mealId, meal.date)] = await readState(db, careLinkId, { date: meal.date, mealId });
  return { meal, state };
}

async function openMeal({ tx, careLinkId }: Turn, mealId: string): Promise<OpenMeal> {
  const { meal, state } = await findMeal(tx, careLinkId, mealId);
  const contents = [meal, ...(await readEarlier(tx).execute({ careLinkId, mealId }))];
  return { meal, state, contents, titleOf: await readTitles(tx, careLinkId, contents) };
}

function firstOffered(contents: Content[], alternativeId: string | null, titleOf: TitleOf): MealOption | undefined {
  return contents.map((content) => findOption(content, alternativeId, titleOf)).find(Boolean);
}

function linkedOption(contents: Content[], alternativeId: string | null, titleOf: TitleOf): MealOption {
  const option = firstOffered(contents, alternativeId, titleOf);
  if (!option) throw new Refusal('not_an_alternative', 'That is not an alternative of this meal');
  return option;
}

/** The option as the patient's plan version showed it. */
function loggedOption(
  { meal, state, contents, titleOf }: OpenMeal,
  { planVersion, alternativeId }: MealLogWrite,
): MealOption {
  const seen = contents.find((content) => content.planVersion <= planVersion) ?? contents.at(-1) ?? meal;
  if (alternativeId !== undefined) return linkedOption([seen, ...contents], alternativeId, titleOf);
  if (state.log && isEaten(state.log.status)) return optionOf(state.log);
  return firstOffered([seen, meal], state.choice?.alternativeId ?? null, titleOf) ?? originalOption(seen, titleOf);
}

async function bringBack(turn: Turn, meal: PrescribedMeal): Promise<Changes> {
  const plan = only(await readPlan(turn.tx, turn.careLinkId));
  return {
    meals: await saveRecords(turn, meals, [{ ...meal, removed: false }]),
    plans: await saveRecords(turn, plans, [{ ...plan, ...spanning(plan.startDate, plan.endDate, meal.date) }]),
  };
}

/** Of the photos that a meal had or was sent, all but the one that its log ends up with. */
async function withdrawPhotos(turn: Turn, paths: (string | null | undefined)[], { log }: MealState): Promise<void> {
  const withdrawn = paths.flatMap((path) => (path && path !== log?.photoPath ? { path } : []));
  if (withdrawn.length > 0) await addRows(turn, withdrawnPhotos, withdrawn);
}

const saveState = async (turn: Turn, held: MealState, next: MealState): Promise<Changes> => ({
  mealStates: next === held ? [held] : await saveRecords(turn, mealStates, [next]),
});

async function current(db: Db, careLinkId: string, write: { plannedMealId: string }): Promise<Changes> {
  return { mealStates: [(await findMeal(db, careLinkId, write.plannedMealId)).state] };
}

const logging: WriteKind<MealLogWrite> = {
  summary: 'Log a meal, or clear its log with the status pending',
  body: mealLogWrite,
  current,
  async apply(turn, arrival) {
    const { write } = arrival;
    const open = await openMeal(turn, write.plannedMealId);
    if (write.status !== 'pending') refuseFuture(open.meal.date, write);
    const photo = write.photoPath ? await findFile(turn.tx, write.photoPath) : undefined;
    if (photo && (photo.careLinkId !== turn.careLinkId || !photo.mime.startsWith('image/'))) throw unknownFile();
    const next = applyLog(open.state, arrival, loggedOption(open, write));
    await withdrawPhotos(turn, [open.state.log?.photoPath, write.photoPath], next);
    const returned = next.log && open.meal.removed ? await bringBack(turn, open.meal) : {};
    return { ...returned, ...(await saveState(turn, open.state, next)) };
  },
};

const choosing: WriteKind<ChoiceWrite> = {
  summary: "Choose one of a meal's alternatives, or the original with null",
  body: choiceWrite,
  current,
  async apply(turn, arrival) {
    const { state, contents, titleOf } = await openMeal(turn, arrival.write.plannedMealId);
    const option = linkedOption(contents, arrival.write.alternativeId, titleOf);
    return saveState(turn, state, applyChoice(state, arrival, option));
  },
};

export function mealRoutes(api: Api, services: Services): void {
  writeRoute(api, services, 'POST', '/meal-logs', logging);
  writeRoute(api, services, 'PUT', '/alternatives/choose', choosing);
}
