import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { keepReminders } from '@/services/reminders';
import { keepInSync, launch } from '@/services/sync';
import { sessionStore } from '@/stores/session';

/** Opens what the phone holds and keeps it in step with the server. True once there is something to show. */
export function useLaunch(): boolean {
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  useEffect(() => {
    const stop = keepInSync();
    launch().catch((error: unknown) => setFailure({ error }));
    return stop;
  }, []);
  useEffect(() => keepReminders(), []);
  const launched = useStore(sessionStore, (state) => state.launched);
  if (failure) throw failure.error;
  return launched;
}
