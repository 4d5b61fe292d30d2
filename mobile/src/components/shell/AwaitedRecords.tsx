import type { ReactNode } from 'react';
import { LoadingState } from '@/components/ui/LoadingState';
import { useHasSynced, useHistoryLoaded } from '@/hooks/useRecords';
import { FirstSync } from './FirstSync';

/** Holds back its content until the whole history is at hand, so that a missing record is known to be missing. */
export function AwaitedRecords({ children }: { children: ReactNode }) {
  const hasSynced = useHasSynced();
  const historyLoaded = useHistoryLoaded();
  if (!hasSynced) return <FirstSync />;
  return historyLoaded ? children : <LoadingState />;
}
