import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { refreshRecords } from '@/hooks/actions';
import { useIsConnected } from '@/hooks/useConnection';

/** Fills a screen whose records have not reached this phone yet. */
export function FirstSync() {
  const { t } = useTranslation();
  if (useIsConnected()) return <LoadingState />;
  const retry = { label: t('retry'), onPress: refreshRecords };
  return <EmptyState drawing="offline" title={t('notFetched.title')} text={t('notFetched.text')} action={retry} />;
}
