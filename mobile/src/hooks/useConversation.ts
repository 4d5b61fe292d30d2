import { heldRun, newestFirst } from '@miplan/domain/conversation';
import { useRowsWithRefused } from './useOwnWrites';
import { useHasSynced, useHistoryLoaded, useRow } from './useRecords';

export function useConversation() {
  const thread = useRow('threads');
  const hasSynced = useHasSynced();
  const historyLoaded = useHistoryLoaded();
  const rows = useRowsWithRefused('messages');
  const messages = newestFirst(rows);
  const run = heldRun(messages);
  return {
    /** Newest first, with those that wait and those that were refused. */
    messages,
    /** The newest message with none missing before it. */
    shownUpTo: run?.last ?? 0,
    hasOlder: (run?.first ?? 1) > 1,
    isKnownEmpty: hasSynced && historyLoaded && !thread?.lastSeq && messages.length === 0,
    professionalReadUpTo: thread?.professionalReadUpTo ?? 0,
  };
}
