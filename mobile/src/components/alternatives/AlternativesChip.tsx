import { useTranslation } from 'react-i18next';
import type { DayMeal } from '@miplan/domain/meals';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { slotName } from '@/i18n/format';
import { openOptions } from './paths';

export function AlternativesChip({ meal }: { meal: DayMeal }) {
  const { t } = useTranslation('alternatives');
  const { alternatives, slot } = meal.prescribed;
  if (alternatives.length === 0) {
    return (
      <Text variant="caption" tone="muted">
        {t('noneShort')}
      </Text>
    );
  }
  const label = t('count', { count: alternatives.length });
  return (
    <Chip
      icon="swap-horizontal"
      label={label}
      spokenLabel={t('about', { label, subject: slotName(slot) })}
      onPress={() => openOptions(meal)}
    />
  );
}
