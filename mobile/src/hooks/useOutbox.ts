import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { mealsOn } from '@miplan/domain/tables';
import { logIntent } from '@/services/mealLogging';
import { submit } from '@/services/submit';
import { countChanges, hasGivenUp, outboxStore, removeUpload } from '@/stores/outbox';
import { recordsStore } from '@/stores/records';

/** Most writes are sent within this time, and a line about them would only flicker. */
const SETTLING_MS = 1500;

const isQueued = ({ refusal }: { refusal: string | null }) => !refusal;

/** How many changes have been waiting long enough to mention. */
export function useWaitingCount(): number {
  const count = useStore(outboxStore, ({ writes, uploads }) =>
    countChanges({ writes: writes.filter(isQueued), uploads: uploads.filter(isQueued) }),
  );
  const isWaiting = count > 0;
  const [hasLasted, setHasLasted] = useState(isWaiting);
  useEffect(() => {
    const timer = setTimeout(() => setHasLasted(isWaiting), isWaiting ? SETTLING_MS : 0);
    return () => clearTimeout(timer);
  }, [isWaiting]);
  return hasLasted ? count : 0;
}

export const useRefusedWrites = () =>
  useStore(
    outboxStore,
    useShallow(({ writes }) => writes.filter((entry) => entry.refusal)),
  );

/** Meal photos that will not go up by themselves. A message or a report shows its own file's trouble. */
export const useStuckMealPhotos = () =>
  useStore(
    outboxStore,
    useShallow(({ uploads }) =>
      uploads.filter((file) => file.purpose === 'meal' && (file.refusal || hasGivenUp(file))),
    ),
  );

/** Gives up on a meal photo. Its log stays, without it. */
export async function dropMealPhoto(path: string) {
  const { view } = recordsStore.getState();
  const states = [...view.mealStates.values()].flatMap((day) => [...day.values()]);
  const date = states.find(({ log }) => log?.photoPath === path)?.date;
  const meal = date && mealsOn(view, date).find(({ log }) => log?.photoPath === path);
  if (meal) await submit(logIntent(meal, { status: meal.status, photoPath: null }));
  await removeUpload(path);
}
