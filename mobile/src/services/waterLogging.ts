import { dayOf, localDay } from '@miplan/domain/days';
import type { WaterEntry } from '@miplan/domain/records';
import { rowsAt } from '@miplan/domain/tables';
import { drunkMl, fitsInWaterDay } from '@miplan/domain/water';
import { recordsStore } from '@/stores/records';
import { submit } from './submit';

export type Drink = Pick<WaterEntry, 'id' | 'date'>;

/** The new entry; or, when the day has no room for it, what the day already holds. */
type Outcome = { drink: Drink } | { alreadyMl: number };

async function addIfItFits(ml: number): Promise<Outcome> {
  const alreadyMl = drunkMl(rowsAt(recordsStore.getState().view, 'water', localDay(new Date())));
  if (!fitsInWaterDay(alreadyMl, ml)) return { alreadyMl };
  const [write] = await submit({ kind: 'water', body: { ml } });
  if (!write) throw new Error('The outbox returned no write');
  return { drink: { id: write.body.clientId, date: dayOf(write.body.at) } };
}

let previous: Promise<unknown> = Promise.resolve();

/** Quick taps take turns, so that each is judged against a total that includes the one before. */
export function addDrink(ml: number): Promise<Outcome> {
  const outcome = previous.then(() => addIfItFits(ml));
  previous = outcome.catch(() => {});
  return outcome;
}

export const undoDrink = ({ id, date }: Drink) => submit({ kind: 'waterUndo', date, body: { entryClientId: id } });
