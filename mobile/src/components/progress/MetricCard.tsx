import { metricSeries, SERIES_SOURCES, waterGoalSeries } from '@miplan/domain/chartSeries';
import type { DayRange } from '@miplan/domain/days';
import type { Metric } from '@miplan/domain/records';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { StreakLine } from '@/components/water/StreakLine';
import { useTablesInView } from '@/hooks/useTablesInView';
import { relativeDay, dayAndMonthShort } from '@/i18n/format';
import { space } from '@/theme';
import { AddEntryButton } from './AddEntryButton';
import { ChartFrame } from './ChartFrame';
import { METRIC_LOOKS } from './metricLooks';
import { metricName, metricValueText, seriesSummary } from './metricWords';
import { ValuesButton } from './ValuesButton';

export function MetricCard({ metric, range }: { metric: Metric; range: DayRange }) {
  const { t } = useTranslation('progress');
  const tables = useTablesInView(SERIES_SOURCES[metric].collections);
  const isWater = metric === 'water';
  const series = metricSeries(tables, metric, range);
  const summary = seriesSummary(metric, series, range.to);
  const latest = series.at(-1);
  return (
    <Card>
      <View style={styles.row}>
        <IconDisc icon={METRIC_LOOKS[metric].icon} tint={isWater ? 'water' : 'sage'} />
        <View style={styles.name}>
          <Text variant="section" heading={2}>
            {metricName(metric)}
          </Text>
          {isWater && <StreakLine />}
        </View>
        {latest && (
          <View accessible style={styles.latest}>
            <Text variant="section" tabular>
              {metricValueText(metric, latest.value)}
            </Text>
            <Text variant="caption" tone="muted">
              {relativeDay(latest.date, range.to, dayAndMonthShort)}
            </Text>
          </View>
        )}
      </View>
      {latest && (
        <ChartFrame
          label={t('chart', { metric: metricName(metric).toLowerCase(), summary })}
          metric={metric}
          range={range}
          series={series}
          goals={isWater ? waterGoalSeries(tables, range) : undefined}
        />
      )}
      <Text variant="caption" tone="muted">
        {isWater && latest ? `${summary} ${t('goalLine')}` : summary}
      </Text>
      <View style={[styles.row, styles.actions]}>
        <AddEntryButton metric={metric} />
        {latest && <ValuesButton metric={metric} series={series} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  latest: { alignItems: 'flex-end' },
  actions: { justifyContent: 'space-between', gap: 0 },
});
