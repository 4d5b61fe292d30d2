import type { ReactNode } from 'react';
import { FirstSync } from '@/components/shell/FirstSync';
import { LoadingState } from '@/components/ui/LoadingState';
import { useHasSynced, useHistoryLoaded } from '@/hooks/useRecords';

/** Holds back its content until a day without a check-in is known to be one. */
export function AwaitedRecords({ children }: { children: ReactNode }) {
  const hasSynced = useHasSynced();
  const historyLoaded = useHistoryLoaded();
  if (!hasSynced) return <FirstSync />;
  return historyLoaded ? children : <LoadingState />;
}
