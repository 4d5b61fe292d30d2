import { useTranslation } from 'react-i18next';
import type { DayMeal } from '@miplan/domain/meals';
import { Banner } from '@/components/ui/Banner';
import { dismissWithdrawal } from '@/hooks/useMealOptions';

export function WithdrawnNotice({ meal }: { meal: DayMeal }) {
  const { t } = useTranslation('alternatives');
  if (!meal.withdrawnTitle) return null;
  return (
    <Banner
      icon="information-circle-outline"
      tint="amber"
      text={t('withdrawn.text', { title: meal.withdrawnTitle })}
      detail={t('withdrawn.detail')}
      onDismiss={() => void dismissWithdrawal(meal)}
    />
  );
}
