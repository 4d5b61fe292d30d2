import { LIMITS } from './limits';
import { METRIC_RANGES } from './metrics';
import type { MeasuredMetric } from './records';

type SharedFault = 'empty' | 'notANumber' | 'outOfRange';

/** A number, or why the text is not one that can be saved. */
type Reading<Fault> = { value: number } | { fault: SharedFault | Fault };

const UNIT_SPELLINGS = {
  kg: /\s*(kgs?|kilos?|kilogramos?)\.?$/,
  cm: /\s*(cms?|cent[ií]metros?)\.?$/,
  ml: /\s*(ml|cc|mililitros?)\.?$/,
};

/** Longer than any amount with its unit, and short enough to match at once. */
const LONGEST_AMOUNT = 40;

function readAmount<Fault>(
  typed: string,
  { min, max, unit }: { min: number; max: number; unit: keyof typeof UNIT_SPELLINGS },
  readDigits: (digits: string) => Reading<Fault>,
): Reading<Fault> {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  if (!text) return { fault: 'empty' };
  if (text.length > LONGEST_AMOUNT) return { fault: 'notANumber' };
  const digits = text.replace(UNIT_SPELLINGS[unit], '');
  if (/^-\d/.test(digits)) return { fault: 'outOfRange' };
  const reading = readDigits(digits);
  return 'value' in reading && (reading.value < min || reading.value > max) ? { fault: 'outOfRange' } : reading;
}

/** A weight or a girth, with a decimal comma, point or apostrophe. */
export function readMeasurement(typed: string, metric: MeasuredMetric): Reading<'manySeparators'> {
  return readAmount<'manySeparators'>(typed, METRIC_RANGES[metric], (digits) => {
    const parts = digits.split(/\s*[.,'’]\s*/);
    if (!/^\d+$/.test(parts.join(''))) return { fault: 'notANumber' };
    return parts.length > 2 ? { fault: 'manySeparators' } : { value: Number(parts.join('.')) };
  });
}

/** Whole millilitres: a separator can only mark thousands. */
export function readMillilitres(typed: string): Reading<'fraction'> {
  return readAmount<'fraction'>(typed, { ...LIMITS.waterEntryMl, unit: 'ml' }, (digits) => {
    if (/^(\d+|[1-9]\d{0,2}([., ]\d{3})+)$/.test(digits)) return { value: Number(digits.replace(/\D/g, '')) };
    return { fault: /^\d*[.,]\d+$/.test(digits) ? 'fraction' : 'notANumber' };
  });
}
