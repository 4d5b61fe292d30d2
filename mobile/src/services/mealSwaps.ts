import { isEaten } from '@miplan/domain/meals';
import type { Swap } from '@miplan/domain/swapping';
import { choiceIntent, logIntent, restoreLogIntent } from './mealLogging';
import type { Intent } from './submit';

/** A write, and the one that takes it back. */
export interface Reversible {
  write: Intent;
  undo: Intent;
}

export const choosing = ({ meal, option }: Swap): Reversible => ({
  write: choiceIntent(meal, option),
  undo: choiceIntent(meal, meal.chosen),
});

/** Chooses and logs in one write. A photo or note that the meal had stays with it. */
export const eating = ({ meal, option }: Swap): Reversible => ({
  write: logIntent(meal, { status: isEaten(meal.status) ? meal.status : 'done', option }),
  undo: restoreLogIntent(meal),
});
