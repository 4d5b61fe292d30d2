import type { Day } from '@miplan/domain/days';
import { METRIC_RANGES } from '@miplan/domain/metrics';
import type { MeasuredMetric } from '@miplan/domain/records';
import { readMeasurement } from '@miplan/domain/typedNumbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DayField } from '@/components/ui/DayField';
import { FormSheet } from '@/components/ui/FormSheet';
import { InputField } from '@/components/ui/InputField';
import { useAmountForm } from '@/hooks/useAmountForm';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { useRow } from '@/hooks/useRecords';
import { errorText } from '@/i18n/errorText';
import { dayAndMonth } from '@/i18n/format';
import { submit } from '@/services/submit';
import { showToast } from '@/stores/toast';
import { metricName, metricValueText } from './metricWords';

interface Props {
  metric: MeasuredMetric;
  onClose: () => void;
}

export function MeasurementSheet({ metric, onClose }: Props) {
  const { t } = useTranslation('progress');
  const today = useCurrentDay();
  const [pickedDay, setPickedDay] = useState<Day | null>(null);
  const date = pickedDay ?? today;
  const replaced = useRow('metricEntries', date, metric);
  const name = metricName(metric);

  const { field, send } = useAmountForm(async (typed) => {
    const reading = readMeasurement(typed, metric);
    if ('fault' in reading) return t(`entry.faults.${reading.fault}`, METRIC_RANGES[metric]);
    const { value } = reading;
    const saved = await submit({ kind: 'metricEntry', body: { metric, date, value } }).catch(() => null);
    if (!saved) return errorText('phone_storage');
    onClose();
    showToast({
      text: t('entry.saved', { metric: name, value: metricValueText(metric, value), day: dayAndMonth(date) }),
    });
    return null;
  });

  return (
    <FormSheet
      unsaved={field.value !== ''}
      title={t('addEntryTo', { metric: name })}
      onClose={onClose}
      footer={<Button label={t('save', { ns: 'common' })} onPress={send} />}
    >
      <InputField
        label={name}
        suffix={METRIC_RANGES[metric].unit}
        hint={replaced && t('entry.replaces', { value: metricValueText(metric, replaced.value) })}
        inputMode="decimal"
        autoFocus
        {...field}
      />
      <DayField label={t('entry.date')} value={date} max={today} onChange={setPickedDay} />
    </FormSheet>
  );
}
