import { useEffect } from 'react';
import * as z from 'zod/mini';
import { shiftDay, type Day } from '@miplan/domain/days';
import { localValue } from '@/stores/localValues';
import { useDayMeals } from './useDayMeals';
import { useLocalValue } from './useLocalValue';
import { useRow } from './useRecords';

const seenPlan = localValue('seen-plan', z.nullable(z.object({ id: z.string(), version: z.number() })), null);

/** A function that dismisses the notice when the plan's version has risen, or null. A plan's first load is no news. */
export function usePlanNews(): (() => void) | null {
  const plan = useRow('plans');
  const seen = useLocalValue(seenPlan);
  const isKnown = plan && seen?.id === plan.id && seen.version <= plan.version;
  useEffect(() => {
    if (plan && !isKnown) void seenPlan.set({ id: plan.id, version: plan.version });
  }, [plan, isKnown]);
  if (!isKnown || seen.version === plan.version) return null;
  return () => void seenPlan.set({ id: plan.id, version: plan.version });
}

const dismissedDay = localValue('unlogged-dismissed', z.string(), '');

export function useUnloggedYesterday(today: Day) {
  const day = shiftDay(today, -1);
  const unlogged = useDayMeals(day).filter((meal) => !meal.log).length;
  const isDismissed = useLocalValue(dismissedDay) === day;
  return { day, count: isDismissed ? 0 : unlogged, dismiss: () => void dismissedDay.set(day) };
}
