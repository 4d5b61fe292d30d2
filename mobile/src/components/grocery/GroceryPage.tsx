import { useTranslation } from 'react-i18next';
import { shoppingRange } from '@miplan/domain/groceries';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { TabPage } from '@/components/ui/TabPage';
import { refreshRecords } from '@/hooks/actions';
import { useIsConnected } from '@/hooks/useConnection';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { shoppingSpan } from '@/hooks/useGroceries';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useHasSynced, useRow } from '@/hooks/useRecords';
import { GroceryList } from './GroceryList';

function NoList({ hasPlan }: { hasPlan: boolean }) {
  const { t } = useTranslation(['grocery', 'common']);
  const hasSynced = useHasSynced();
  const isConnected = useIsConnected();
  if (hasSynced) {
    const cause = hasPlan ? 'ended' : 'noPlan';
    return <EmptyState drawing="basket" title={t(`empty.${cause}.title`)} text={t(`empty.${cause}.text`)} />;
  }
  if (isConnected) return <LoadingState />;
  const retry = { label: t('common:retry'), onPress: refreshRecords };
  return (
    <EmptyState drawing="offline" title={t('empty.offline.title')} text={t('empty.offline.text')} action={retry} />
  );
}

export function GroceryPage() {
  const { t } = useTranslation();
  const planEnd = useRow('plans')?.endDate;
  const today = useCurrentDay();
  const span = useLocalValue(shoppingSpan);
  const range = planEnd && shoppingRange(today, span, planEnd);
  if (range) return <GroceryList range={range} span={span} />;
  return (
    <TabPage title={t('tabs.grocery')} onRefresh={refreshRecords}>
      <NoList hasPlan={!!planEnd} />
    </TabPage>
  );
}
