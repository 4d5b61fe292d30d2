import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useGoalStreak } from '@/hooks/useWater';
import type { ColorRole } from '@/theme';

/** Keeps its line while the history loads, so that nothing jumps. */
export function StreakLine({ tone = 'waterText' }: { tone?: ColorRole }) {
  const { t } = useTranslation('water');
  const streak = useGoalStreak();
  return (
    <Text variant="label" tone={tone} tabular>
      {streak === null ? '\u00A0' : t('streak', { count: streak })}
    </Text>
  );
}
