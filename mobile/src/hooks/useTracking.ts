import { INITIAL_TRACKING } from '@miplan/domain/metrics';
import { METRICS } from '@miplan/domain/records';
import { useBucket } from './useRecords';

/** Every metric with whether it is tracked, and how often. */
export function useTracking() {
  const chosen = useBucket('metricSettings');
  return METRICS.map((metric) => {
    const { enabled, frequency } = chosen?.get(metric) ?? INITIAL_TRACKING[metric];
    return { metric, enabled, frequency };
  });
}

export type Tracking = ReturnType<typeof useTracking>[number];
