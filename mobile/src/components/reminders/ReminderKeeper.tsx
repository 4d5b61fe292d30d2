import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { localDay } from '@miplan/domain/days';
import { remindersStore } from '@/stores/reminders';

/** Opens the screen of a tapped reminder, once the patient's screens exist. */
export function ReminderKeeper() {
  const tapped = useStore(remindersStore, (state) => state.tapped);
  useEffect(() => {
    if (!tapped) return;
    remindersStore.setState({ tapped: null });
    // The tap can come before the resume that moves the app's clock.
    router.navigate(tapped === 'checkIn' ? `/check-in?dia=${localDay(new Date())}` : '/progreso');
  }, [tapped]);
  return null;
}
