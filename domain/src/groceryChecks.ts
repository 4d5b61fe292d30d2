import type { GroceryCheck } from './records';
import { replaceWhole, type Arrival } from './stamps';
import type { GroceryCheckWrite } from './writes';

export function applyGroceryCheck(held: GroceryCheck | undefined, arrival: Arrival<GroceryCheckWrite>): GroceryCheck {
  const { itemKey, rangeStart, rangeEnd, qty, haveAtHome } = arrival.write;
  return replaceWhole(held, arrival, { itemKey, rangeStart, rangeEnd, qty: qty ?? null, haveAtHome });
}
