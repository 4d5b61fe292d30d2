import type { Frequency, MeasuredMetric, Metric, MetricEntry, MetricSetting } from './records';
import { replaceWhole, type Arrival } from './stamps';
import type { MetricEntryWrite, MetricSettingWrite } from './writes';

export const METRIC_RANGES = {
  weight: { min: 20, max: 300, unit: 'kg' },
  waist: { min: 30, max: 250, unit: 'cm' },
  hip: { min: 30, max: 250, unit: 'cm' },
} as const satisfies Record<MeasuredMetric, unknown>;

export const isMeasured = (metric: Metric): metric is MeasuredMetric => metric in METRIC_RANGES;

/** What is tracked until the patient chooses. */
export const INITIAL_TRACKING: Record<Metric, { enabled: boolean; frequency: Frequency }> = {
  weight: { enabled: true, frequency: 'weekly' },
  waist: { enabled: true, frequency: 'biweekly' },
  hip: { enabled: true, frequency: 'biweekly' },
  adherence: { enabled: true, frequency: 'daily' },
  water: { enabled: true, frequency: 'daily' },
  mood: { enabled: true, frequency: 'daily' },
};

export function applyMetricEntry(held: MetricEntry | undefined, arrival: Arrival<MetricEntryWrite>): MetricEntry {
  const { clientId, metric, date, value } = arrival.write;
  return replaceWhole(held, arrival, {
    id: held?.id ?? clientId,
    metric,
    date,
    value,
    unit: METRIC_RANGES[metric].unit,
  });
}

export function applyMetricSetting(
  held: MetricSetting | undefined,
  arrival: Arrival<MetricSettingWrite>,
): MetricSetting {
  const { metric, enabled, frequency } = arrival.write;
  return replaceWhole(held, arrival, { metric, enabled, frequency });
}
