import { useTranslation } from 'react-i18next';
import type { Day } from '@miplan/domain/days';
import { Banner } from '@/components/ui/Banner';
import { usePlanNews, useUnloggedYesterday } from '@/hooks/useHomeNotices';

export function PlanNews() {
  const { t } = useTranslation('today');
  const dismiss = usePlanNews();
  if (!dismiss) return null;
  return (
    <Banner icon="sync-outline" text={t('planUpdated')} onDismiss={dismiss} dismissLabel={t('dismissPlanUpdated')} />
  );
}

export function UnloggedYesterday({ today, onSelect }: { today: Day; onSelect: (day: Day) => void }) {
  const { t } = useTranslation('today');
  const { day, count, dismiss } = useUnloggedYesterday(today);
  if (count === 0) return null;
  return (
    <Banner
      icon="arrow-undo-outline"
      tint="neutral"
      text={t('yesterday', { count })}
      onPress={() => onSelect(day)}
      onDismiss={dismiss}
      dismissLabel={t('dismissYesterday')}
    />
  );
}
