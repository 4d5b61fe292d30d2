import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { refreshRecords } from '@/hooks/actions';
import { useIsConnected } from '@/hooks/useConnection';
import { useHasSynced, useHistoryLoaded } from '@/hooks/useRecords';

/** Holds back its content until a day without a check-in is known to be one. */
export function AwaitedRecords({ children }: { children: ReactNode }) {
  const { t } = useTranslation(['checkIn', 'common']);
  const hasSynced = useHasSynced();
  const historyLoaded = useHistoryLoaded();
  const isConnected = useIsConnected();
  if (hasSynced && historyLoaded) return children;
  if (hasSynced || isConnected) return <LoadingState />;
  return (
    <EmptyState
      drawing="offline"
      title={t('history.offlineTitle')}
      text={t('history.offlineText')}
      action={{ label: t('common:retry'), onPress: () => void refreshRecords() }}
    />
  );
}
