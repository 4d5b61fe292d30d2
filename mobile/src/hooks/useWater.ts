import { useStore } from 'zustand';
import type { Day } from '@miplan/domain/days';
import { LIMITS } from '@miplan/domain/limits';
import { drunkMl, lastDrink, waterGoalOn } from '@miplan/domain/water';
import { rememberingStreak } from '@miplan/domain/waterStreak';
import { i18n } from '@/i18n';
import { errorText } from '@/i18n/errorText';
import { amountText } from '@/i18n/format';
import { addDrink, type Drink } from '@/services/waterLogging';
import { recordsStore } from '@/stores/records';
import { useCurrentDay } from './useCurrentDay';
import { useBucket, useRow } from './useRecords';

export const mlText = (ml: number): string => amountText(ml, 'ml', 0);

export function useDayWater(day: Day) {
  const water = useBucket('water', day);
  const plan = useRow('plans');
  const entries = [...(water?.values() ?? [])];
  return { drunk: drunkMl(entries), goal: waterGoalOn(plan, day), last: lastDrink(entries) };
}

const streakIn = rememberingStreak();

/** Null until the whole history is at hand: a part of it would give too short a streak. */
export function useGoalStreak(): number | null {
  const today = useCurrentDay();
  return useStore(recordsStore, ({ view, position, historyLoaded }) =>
    position && historyLoaded ? streakIn(view, today) : null,
  );
}

/** Adds water to today, or gives the sentence that says why it was not added. */
export async function drinkOrRefusal(ml: number): Promise<{ drink: Drink } | { refusal: string }> {
  const outcome = await addDrink(ml).catch(() => null);
  if (!outcome) return { refusal: errorText('phone_storage') };
  if ('drink' in outcome) return outcome;
  const room = LIMITS.waterDayMl - outcome.alreadyMl;
  const amounts = { limit: mlText(LIMITS.waterDayMl), room: mlText(room) };
  return { refusal: i18n.t(room > 0 ? 'dayLimit' : 'dayFull', { ns: 'water', ...amounts }) };
}
