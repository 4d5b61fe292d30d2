import { meanValue, type DatedValue } from '@miplan/domain/chartSeries';
import type { Day } from '@miplan/domain/days';
import { isMeasured, METRIC_RANGES } from '@miplan/domain/metrics';
import type { Metric } from '@miplan/domain/records';
import { mlText } from '@/hooks/useWater';
import { i18n } from '@/i18n';
import { amountText, dayAndMonth, numberText, percentText } from '@/i18n/format';

const t = i18n.getFixedT(null, 'progress');

export const metricName = (metric: Metric): string => t(`metrics.${metric}`);

export function metricValueText(metric: Metric, value: number): string {
  if (isMeasured(metric)) return amountText(value, METRIC_RANGES[metric].unit);
  if (metric === 'mood') return t('moodValue', { value: numberText(value, 1) });
  return metric === 'water' ? mlText(value) : percentText(value);
}

/** A chart in one sentence. */
export function seriesSummary(metric: Metric, series: readonly DatedValue[], today: Day): string {
  const [first, last] = [series[0], series.at(-1)];
  const text = (value: number) => metricValueText(metric, value);
  if (!first || !last) return t('summary.none');
  if (first === last) return t('summary.single', { value: text(last.value), day: dayAndMonth(last.date) });
  if (!isMeasured(metric)) {
    // Today is not over, and would pull the average down.
    const past = series.filter(({ date }) => date < today);
    return t('summary.mean', { count: past.length, mean: text(meanValue(past)) });
  }
  return t('summary.change', {
    first: text(first.value),
    firstDay: dayAndMonth(first.date),
    last: text(last.value),
    lastDay: dayAndMonth(last.date),
  });
}
