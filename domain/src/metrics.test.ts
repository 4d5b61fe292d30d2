import { expect, test } from 'vitest';
import { applyMetricEntry, applyMetricSetting, isMeasured } from './metrics';
import { METRICS } from './records';

function arriving<const Fields>(time: string, fields: Fields) {
  return { write: { clientId: time, at: `2027-01-13T${time}:00Z`, ...fields }, arrivedMs: Infinity };
}

const weight = (time: string, value: number) => arriving(time, { metric: 'weight', date: '2027-01-13', value });

test('weight, waist and hip are typed in; the others come from other records', () => {
  expect(METRICS.filter(isMeasured)).toEqual(['weight', 'waist', 'hip']);
});

test('a later entry for the same date overwrites the value and keeps the id', () => {
  const first = applyMetricEntry(undefined, weight('08:00', 72));
  expect(applyMetricEntry(first, weight('09:00', 71.5))).toMatchObject({ id: first.id, value: 71.5, unit: 'kg' });
});

test('an earlier entry that arrives late changes nothing', () => {
  const held = applyMetricEntry(undefined, weight('09:00', 71.5));
  expect(applyMetricEntry(held, weight('08:00', 72))).toBe(held);
});

test('a later setting replaces the earlier one', () => {
  const on = applyMetricSetting(undefined, arriving('08:00', { metric: 'hip', enabled: true, frequency: 'daily' }));
  const off = arriving('09:00', { metric: 'hip', enabled: false, frequency: 'weekly' });
  expect(applyMetricSetting(on, off)).toMatchObject({ enabled: false, frequency: 'weekly' });
});
