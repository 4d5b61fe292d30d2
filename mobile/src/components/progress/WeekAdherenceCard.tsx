import { recentAdherence, SERIES_SOURCES } from '@miplan/domain/chartSeries';
import type { Day } from '@miplan/domain/days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureStrip } from '@/components/ui/FigureStrip';
import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import { useTablesInView } from '@/hooks/useTablesInView';
import { percentText } from '@/i18n/format';

export function WeekAdherenceCard({ today }: { today: Day }) {
  const { t } = useTranslation('progress');
  const tables = useTablesInView(SERIES_SOURCES.adherence.collections);
  const recent = recentAdherence(tables, today);
  const figure = (percent: number | null) => (percent === null ? t('week.none') : percentText(percent));
  return (
    <GradientCard>
      <View accessible>
        <Text variant="chip" tone="heroCaption">
          {t('week.title')}
        </Text>
        {recent.thisWeek !== null && (
          <Text variant="hero" tone="heroText">
            {percentText(recent.thisWeek)}
          </Text>
        )}
        <Text variant="caption" tone="heroCaption">
          {t(recent.thisWeek === null ? 'week.notYet' : 'week.explained')}
        </Text>
      </View>
      <FigureStrip
        onHero
        figures={[
          { label: t('week.lastWeek'), value: figure(recent.lastWeek) },
          { label: t('week.today'), value: figure(recent.today) },
        ]}
      />
    </GradientCard>
  );
}
