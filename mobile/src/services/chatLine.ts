import { AppState } from 'react-native';
import { connectionStore } from '@/stores/connection';
import { confirmRecords, recordsStore } from '@/stores/records';
import { sessionStore } from '@/stores/session';
import { pauseAfter } from './backgroundJob';
import { messageReader } from './chatHistory';
import { openChatSocket, type ChatSocket } from './chatSocket';
import { recordReader } from './pullRecords';
import { setShortcut, writeSender } from './sendWrites';

/** The server closes with this plus an HTTP status when it turns a socket away. */
const REFUSED = 4000;

/** Keeps the chat's socket open and its messages up to date. Returns a function that stops it. */
export function keepChatOpen(): () => void {
  let socket: ChatSocket | undefined;
  let redial: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function hangUp() {
    const open = socket;
    socket = undefined;
    open?.close();
    clearTimeout(redial);
  }

  function dial() {
    hangUp();
    const { session } = sessionStore.getState();
    if (!session?.careLink || !recordsStore.getState().historyLoaded || !connectionStore.getState().online) return;
    const opened = openChatSocket(session.token, {
      onReady() {
        // Anything may have changed while the line was down.
        if (failures > 0) void recordReader.run();
        failures = 0;
        setShortcut(opened.send);
        void writeSender.run();
        void messageReader.run();
      },
      onChanges(changes) {
        confirmRecords(changes).catch(() => {});
        // A message often tells of a new plan, which should be there when it is read.
        if (changes.messages?.some(({ senderRole }) => senderRole === 'professional')) void recordReader.run();
      },
      onClosed(code = 0) {
        setShortcut(null);
        if (socket !== opened) return;
        redial = setTimeout(dial, pauseAfter((failures += 1)));
        // A read meets the same refusal, and acts on it.
        if (code >= REFUSED) void recordReader.run();
      },
    });
    socket = opened;
  }

  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') dial();
  });
  const stops = [
    () => appState.remove(),
    connectionStore.subscribe(({ online }, before) => {
      if (online !== before.online) dial();
    }),
    // Closing at once keeps a frame for the earlier records out of the new ones.
    sessionStore.subscribe(({ era }, before) => {
      if (era === before.era) return;
      hangUp();
      redial = setTimeout(dial);
    }),
    recordsStore.subscribe(({ historyLoaded, confirmed }, before) => {
      const hasJustLoaded = historyLoaded && !before.historyLoaded;
      if (historyLoaded !== before.historyLoaded) dial();
      if (hasJustLoaded || confirmed.threads !== before.confirmed.threads) void messageReader.run();
    }),
    hangUp,
    messageReader.cancelRetry,
  ];
  dial();
  void messageReader.run();
  return () => stops.forEach((stop) => stop());
}
