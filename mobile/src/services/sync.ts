import { AppState } from 'react-native';
import { watchNetwork } from '@/device/network';
import { stopClock, tickClock } from '@/stores/clock';
import { connectionStore } from '@/stores/connection';
import { recordsStore } from '@/stores/records';
import { sessionStore } from '@/stores/session';
import type { Failure } from './http';
import { followOtherTabs, restoreSession } from './phoneData';
import { recordReader } from './pullRecords';
import { uploadSender } from './sendUploads';
import { writeSender } from './sendWrites';

/** Sends what waits and reads what changed. Resolves with the reading's failure, if any. */
export async function syncNow(): Promise<Failure | null> {
  void uploadSender.run();
  const [failure] = await Promise.all([recordReader.run(), writeSender.run()]);
  return failure;
}

async function resume() {
  tickClock();
  await followOtherTabs();
  await syncNow();
}

/** Syncs on launch, sign-in, reconnection and resume, for as long as the app runs. Returns a function that stops it. */
export function keepInSync(): () => void {
  tickClock();
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') void resume();
  });
  const stops = [
    () => appState.remove(),
    stopClock,
    watchNetwork((online) => {
      const wasOnline = connectionStore.getState().online;
      connectionStore.setState({ online });
      if (online && !wasOnline) void syncNow();
    }),
    sessionStore.subscribe(({ session, era }, before) => {
      if (session && (!before.session || era !== before.era)) setTimeout(syncNow);
    }),
    recordsStore.subscribe(({ historyLoaded }, before) => {
      if (historyLoaded && !before.historyLoaded) setTimeout(syncNow);
    }),
    ...[recordReader, writeSender, uploadSender].map((job) => job.cancelRetry),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Opens what the phone holds, unless it is open already. It needs no network. */
export async function launch() {
  if (!sessionStore.getState().launched) await restoreSession();
}
