import { create } from 'zustand';
import { localDay, MINUTE_MS, shiftDay, type Day } from '@miplan/domain/days';

export const clockStore = create<{ today: Day }>(() => ({ today: localDay(new Date()) }));

let timer: ReturnType<typeof setTimeout> | undefined;

export const stopClock = () => clearTimeout(timer);

/** Reads the date now and again at midnight; and each minute, since the patient can change the clock or the zone. */
export function tickClock() {
  stopClock();
  const now = new Date();
  const today = localDay(now);
  if (today !== clockStore.getState().today) clockStore.setState({ today });
  const untilMidnight = new Date(`${shiftDay(today, 1)}T00:00:00`).getTime() - now.getTime();
  timer = setTimeout(tickClock, Math.min(untilMidnight, MINUTE_MS));
}
