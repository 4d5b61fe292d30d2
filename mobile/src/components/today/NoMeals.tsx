import { useTranslation } from 'react-i18next';
import type { Day } from '@miplan/domain/days';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { refreshRecords } from '@/hooks/actions';
import { useIsConnected } from '@/hooks/useConnection';
import { useHasSynced, useHistoryLoaded, useRow } from '@/hooks/useRecords';
import { useProfessionalName } from '@/hooks/useSession';
import { fullDay } from '@/i18n/format';

/** Says why a day has no meals. */
export function NoMeals({ day, onSelect }: { day: Day; onSelect: (day: Day) => void }) {
  const { t } = useTranslation(['today', 'common']);
  const plan = useRow('plans');
  const name = useProfessionalName();
  const hasSynced = useHasSynced();
  const historyLoaded = useHistoryLoaded();
  const isConnected = useIsConnected();

  if (!historyLoaded || (!hasSynced && isConnected)) return <LoadingState />;
  if (!hasSynced) {
    const retry = { label: t('common:retry'), onPress: refreshRecords };
    return <EmptyState drawing="offline" title={t('notLoaded.title')} text={t('notLoaded.text')} action={retry} />;
  }
  if (!plan) return <EmptyState drawing="noPlan" title={t('noPlan.title')} text={t('noPlan.text', { name })} />;
  if (day < plan.startDate) {
    const action = { label: t('notStarted.action'), onPress: () => onSelect(plan.startDate) };
    return (
      <EmptyState drawing="waiting" title={t('notStarted.title', { day: fullDay(plan.startDate) })} action={action} />
    );
  }
  if (day > plan.endDate) {
    const action = { label: t('ended.action'), onPress: () => onSelect(plan.endDate) };
    const title = t('ended.title', { day: fullDay(plan.endDate) });
    return <EmptyState drawing="planEnded" title={title} text={t('ended.text', { name })} action={action} />;
  }
  return <EmptyState drawing="noPlan" title={t('emptyDay')} />;
}
