import type { DatedValue } from '@miplan/domain/chartSeries';
import type { Metric } from '@miplan/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useSurfaces } from '@/components/ui/surfaces';
import { Text } from '@/components/ui/Text';
import { useDrawnRows } from '@/hooks/useDrawnRows';
import { fullDay, sentenceCase } from '@/i18n/format';
import { metricName, metricValueText } from './metricWords';

const ROWS_ON_A_SCREEN = 12;

interface Props {
  metric: Metric;
  series: readonly DatedValue[];
}

function ValueRows({ metric, series }: Props) {
  const { row } = useSurfaces();
  const newestFirst = useDrawnRows([...series].reverse(), ROWS_ON_A_SCREEN);
  return newestFirst.map(({ date, value }) => (
    <View key={date} accessible style={[row, styles.row]}>
      <Text>{sentenceCase(fullDay(date))}</Text>
      <Text variant="strong" tabular>
        {metricValueText(metric, value)}
      </Text>
    </View>
  ));
}

/** Opens a chart's values as a list. */
export function ValuesButton({ metric, series }: Props) {
  const { t } = useTranslation('progress');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('showValues')}
        spokenLabel={t('showValuesOf', { metric: metricName(metric) })}
        variant="bare"
        compact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={metricName(metric)} onClose={() => setIsOpen(false)}>
          <ValueRows metric={metric} series={series} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', rowGap: 0, alignContent: 'center', justifyContent: 'space-between' },
});
