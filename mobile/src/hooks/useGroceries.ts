import { useDeferredValue } from 'react';
import * as z from 'zod/mini';
import type { DayRange } from '@miplan/domain/days';
import {
  groceriesByAisle,
  namesAtHome,
  SHOPPING_SPANS,
  stockOf,
  type AisleLines,
  type GroceryLine,
  type ShoppingSpan,
  type Stock,
} from '@miplan/domain/groceries';
import { shareText } from '@/device/shareText';
import { i18n } from '@/i18n';
import { shoppingMessage } from '@/i18n/groceryText';
import { submit } from '@/services/submit';
import { localValue } from '@/stores/localValues';
import { showToast } from '@/stores/toast';
import { savedOrTold } from './actions';
import { useCurrentDay } from './useCurrentDay';
import { useBucket, useTable } from './useRecords';

const t = i18n.getFixedT(null, 'grocery');

export const shoppingSpan = localValue<ShoppingSpan>('shopping-span', z.literal(SHOPPING_SPANS), 7);

/** A log or a swap is made on another screen, which must not wait for this list. */
export function useGroceries({ from, to }: DayRange): AisleLines[] {
  const meals = useTable('meals');
  const recipes = useTable('recipes');
  const mealStates = useDeferredValue(useTable('mealStates'));
  return groceriesByAisle({ meals, mealStates, recipes }, { from, to });
}

export function useStock(): (line: GroceryLine) => Stock {
  const checks = useBucket('groceryChecks');
  const today = useCurrentDay();
  return (line) => stockOf(line, checks?.get(line.key), today);
}

export function useNamesAtHome(): ReadonlySet<string> {
  const checks = useBucket('groceryChecks');
  const today = useCurrentDay();
  return namesAtHome(checks?.values() ?? [], today);
}

export function tickLine({ key, qty }: Pick<GroceryLine, 'key' | 'qty'>, { from, to }: DayRange, haveAtHome: boolean) {
  const body = { itemKey: key, rangeStart: from, rangeEnd: to, qty, haveAtHome };
  return savedOrTold(submit({ kind: 'groceryCheck', body }));
}

export async function shareGroceries(...list: Parameters<typeof shoppingMessage>) {
  const message = shoppingMessage(...list);
  if (!message) return showToast({ text: t('shared.nothing') });
  const outcome = await shareText(t('shared.title'), message).catch(() => 'failed' as const);
  if (outcome !== 'offered') showToast({ text: t(`shared.${outcome}`) });
}
