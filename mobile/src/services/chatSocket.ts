import type { Changes } from '@miplan/domain/changes';
import { serverFrame, type ServerFrame } from '@miplan/domain/chatFrames';
import { apiUrl, exchange, failureOf, NO_ANSWER, parseJson, PATIENCE_MS, type Reply } from './http';
import type { Shortcut } from './sendWrites';

const QUIET_MS = 25_000;

interface Listeners {
  onReady(): void;
  onChanges(changes: Changes): void;
  /** Called once, with the code if it was the server that closed. */
  onClosed(code?: number): void;
}

export interface ChatSocket {
  send: Shortcut;
  close(): void;
}

/** One connection to `/chat`. It closes itself when the server stops answering. */
export function openChatSocket(token: string, { onReady, onChanges, onClosed }: Listeners): ChatSocket {
  const socket = new WebSocket(apiUrl('/chat').replace(/^http/, 'ws'));
  const awaited = new Map<string | null, (reply: Reply<Changes>) => void>();
  let isClosed = false;
  let watchdog = setTimeout(() => close(), PATIENCE_MS);

  const say = (frame: object) => socket.send(JSON.stringify(frame));

  // A dead line takes minutes to report its own close, so nothing waits for that.
  function close(code?: number) {
    if (isClosed) return;
    isClosed = true;
    clearTimeout(watchdog);
    socket.close();
    for (const answer of awaited.values()) answer(NO_ANSWER);
    onClosed(code);
  }

  function pingWhenQuiet() {
    clearTimeout(watchdog);
    watchdog = setTimeout(() => {
      watchdog = setTimeout(() => close(), PATIENCE_MS);
      say({ type: 'ping' });
    }, QUIET_MS);
  }

  function hear(frame: ServerFrame) {
    switch (frame.type) {
      case 'ready':
        onChanges({ threads: frame.threads });
        return onReady();
      case 'ack':
        return awaited.get(frame.clientId)?.({ outcome: 'ok', value: frame });
      case 'error':
        return awaited.get(frame.clientId)?.(failureOf(frame.status, frame.error.code));
      case 'message':
        return onChanges({ messages: [frame.message], threads: frame.threads });
      case 'read':
        return onChanges({ threads: frame.threads });
    }
  }

  socket.onopen = () => say({ type: 'auth', token });
  socket.onerror = () => close();
  socket.onclose = ({ code }) => close(code);
  socket.onmessage = ({ data }) => {
    const frame = serverFrame.safeParse(parseJson(String(data))).data;
    if (!frame || isClosed) return;
    pingWhenQuiet();
    hear(frame);
  };

  const send: Shortcut = ({ kind, body }) => {
    if (kind !== 'message' && kind !== 'messagesRead') return null;
    return exchange<Changes>(
      (signal) =>
        new Promise((answer) => {
          awaited.set(body.clientId, answer);
          signal.addEventListener('abort', () => close());
          say({ type: kind === 'message' ? 'message' : 'read', ...body });
        }),
    ).finally(() => awaited.delete(body.clientId));
  };

  return { send, close: () => close() };
}
