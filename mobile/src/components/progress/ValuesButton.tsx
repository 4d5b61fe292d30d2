import type { DatedValue } from '@miplan/domain/chartSeries';
import type { Metric } from '@miplan/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useSurfaces } from '@/components/ui/surfaces';
import { Text } from '@/components/ui/Text';
import { fullDay, sentenceCase } from '@/i18n/format';
import { metricName, metricValueText } from './metricWords';

/** Opens a chart's values as a list, newest first. */
export function ValuesButton({ metric, series }: { metric: Metric; series: readonly DatedValue[] }) {
  const { t } = useTranslation('progress');
  const { row } = useSurfaces();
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
          {[...series].reverse().map(({ date, value }) => (
            <View key={date} accessible style={[row, styles.row]}>
              <Text>{sentenceCase(fullDay(date))}</Text>
              <Text variant="strong" tabular>
                {metricValueText(metric, value)}
              </Text>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', rowGap: 0, alignContent: 'center', justifyContent: 'space-between' },
});
