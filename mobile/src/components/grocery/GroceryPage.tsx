import { useTranslation } from 'react-i18next';
import { shoppingRange } from '@miplan/domain/groceries';
import { FirstSync } from '@/components/shell/FirstSync';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabPage } from '@/components/ui/TabPage';
import { refreshRecords } from '@/hooks/actions';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { shoppingSpan } from '@/hooks/useGroceries';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useHasSynced, useRow } from '@/hooks/useRecords';
import { GroceryList } from './GroceryList';

function NoList({ hasPlan }: { hasPlan: boolean }) {
  const { t } = useTranslation('grocery');
  if (!useHasSynced()) return <FirstSync />;
  const cause = hasPlan ? 'ended' : 'noPlan';
  return <EmptyState drawing="basket" title={t(`empty.${cause}.title`)} text={t(`empty.${cause}.text`)} />;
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
