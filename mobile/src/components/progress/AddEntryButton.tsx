import { isMeasured } from '@miplan/domain/metrics';
import type { Metric } from '@miplan/domain/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DrinkSheet } from '@/components/water/DrinkSheet';
import { MeasurementSheet } from './MeasurementSheet';
import { metricName } from './metricWords';

/** Adherence, water and mood come from other records, so their button leads to where those are made. */
export function AddEntryButton({ metric }: { metric: Metric }) {
  const { t } = useTranslation('progress');
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  function add() {
    if (metric === 'adherence') router.navigate('/');
    else if (metric === 'mood') router.push('/check-in');
    else setIsOpen(true);
  }

  return (
    <>
      <Button
        label={t(metric === 'adherence' ? 'logMeals' : 'addEntry')}
        spokenLabel={metric === 'adherence' ? undefined : t('addEntryTo', { metric: metricName(metric) })}
        variant="soft"
        compact
        onPress={add}
        style={styles.button}
      />
      {isMeasured(metric) && isOpen && <MeasurementSheet metric={metric} onClose={close} />}
      {metric === 'water' && isOpen && <DrinkSheet onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { maxWidth: '100%' } });
