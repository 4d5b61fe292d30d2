import { useStore } from 'zustand';
import type { ReminderKind } from '@miplan/domain/reminders';
import { chosenReminders, remindersStore } from '@/stores/reminders';
import { useLocalValue } from './useLocalValue';

export const useNotificationPermission = () => useStore(remindersStore, ({ permission }) => permission);

export const useSchedulingFailed = () => useStore(remindersStore, ({ failed }) => failed);

/** A reminder is on only while the phone lets it ring. */
export function useReminder(kind: ReminderKind) {
  const { since, hour } = useLocalValue(chosenReminders)[kind];
  const permission = useNotificationPermission();
  const nextDay = useStore(remindersStore, ({ pending }) => pending.find((next) => next.kind === kind)?.day);
  return { isOn: since !== null && permission === 'granted', hour, nextDay };
}
