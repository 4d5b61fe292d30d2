import { daysFrom, type DayRange } from './days';
import type { Metric } from './records';

const MOST_STEPS = 4;

/** The least span of a measurement's axis, so that a few grams do not look like a cliff. */
const LEAST_MEASURED_SPAN = 2;

function roundTicks(low: number, high: number): number[] {
  const roughStep = (high - low) / MOST_STEPS;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
  const first = Math.floor(low / step);
  return Array.from({ length: Math.ceil(high / step) - first + 1 }, (_, index) => (first + index) * step);
}

/** Round, evenly spaced ticks that enclose the values, of which there is at least one. Bars start at zero. */
export function valueTicks(metric: Metric, values: readonly number[]): number[] {
  if (metric === 'adherence') return [0, 25, 50, 75, 100];
  if (metric === 'mood') return [1, 2, 3, 4, 5];
  const [low, high] = [Math.min(...values), Math.max(...values)];
  if (metric === 'water') return roundTicks(0, Math.max(high, MOST_STEPS));
  const margin = Math.max(0, LEAST_MEASURED_SPAN - (high - low)) / 2;
  return roundTicks(low - margin, high + margin);
}

/** Four days to label, whole weeks apart and ending on the last, as offsets from the first day. */
export function dayTicks({ from, to }: DayRange): number[] {
  const last = daysFrom(from, to);
  const step = 7 * Math.floor(last / 21);
  return [3, 2, 1, 0].map((stepsBack) => last - stepsBack * step);
}
