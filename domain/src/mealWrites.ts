import type { Day } from './days';
import { optionOf } from './meals';
import type { MealLog, MealOption, MealState } from './records';
import { stampOf, supersedes, type Arrival } from './stamps';
import type { MealLogWrite, WriteHeader } from './writes';

export function untouchedMeal(mealId: string, date: Day): MealState {
  return { mealId, date, choice: null, choiceStamp: null, log: null, logStamp: null, rev: 0 };
}

/** Returns `state` itself when the write loses. */
export function applyChoice(
  state: MealState,
  arrival: Arrival<WriteHeader>,
  { alternativeId, title }: Pick<MealOption, 'alternativeId' | 'title'>,
): MealState {
  if (!supersedes(arrival, state.choiceStamp, state.rev)) return state;
  return { ...state, choice: alternativeId ? { alternativeId, title } : null, choiceStamp: stampOf(arrival) };
}

function nextLog(held: MealLog | null, write: MealLogWrite, option: MealOption): MealLog | null {
  if (write.status === 'pending') return null;
  const photoPath = (write.photoPath === undefined ? held?.photoPath : write.photoPath) ?? null;
  const note = (write.note === undefined ? held?.note : write.note) || null;
  const status = write.status === 'photo' && !photoPath ? 'done' : write.status;
  return { ...optionOf(option), status, photoPath, note, loggedAt: write.at, clientId: write.clientId };
}

/** `option` is what the patient had on the screen. Returns `state` itself when the write loses. */
export function applyLog(state: MealState, arrival: Arrival<MealLogWrite>, option: MealOption): MealState {
  if (!supersedes(arrival, state.logStamp, state.rev)) return state;
  const chosen = arrival.write.alternativeId === undefined ? state : applyChoice(state, arrival, option);
  return { ...chosen, log: nextLog(state.log, arrival.write, option), logStamp: stampOf(arrival) };
}
