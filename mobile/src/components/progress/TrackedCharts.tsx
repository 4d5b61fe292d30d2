import { CHART_SPANS, rangeOfSpan, type ChartSpan } from '@miplan/domain/chartSeries';
import type { Metric } from '@miplan/domain/records';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/ui/Segments';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { MetricCard } from './MetricCard';
import { WeekAdherenceCard } from './WeekAdherenceCard';

export function TrackedCharts({ metrics }: { metrics: readonly Metric[] }) {
  const { t } = useTranslation('progress');
  const today = useCurrentDay();
  const [span, setSpan] = useState<ChartSpan>('fourWeeks');
  // The switch answers at once, and the charts follow.
  const range = rangeOfSpan(useDeferredValue(span), today);
  return (
    <>
      {metrics.includes('adherence') && <WeekAdherenceCard today={today} />}
      <Segments
        label={t('span.label')}
        options={CHART_SPANS.map((value) => ({ value, label: t(`span.${value}`) }))}
        value={span}
        onChange={setSpan}
      />
      {metrics.map((metric) => (
        <MetricCard key={metric} metric={metric} range={range} />
      ))}
    </>
  );
}
