import { useEffect } from 'react';
import { keepChatOpen } from '@/services/chatLine';

/** Holds the chat's connection on every screen, so that the tab's badge is always current. */
export function ChatKeeper() {
  useEffect(() => keepChatOpen(), []);
  return null;
}
