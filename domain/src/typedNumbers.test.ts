import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readMeasurement, readMillilitres } from './typedNumbers';

describe('a typed measurement', () => {
  test.each(['93,5', '93.5', ' 93,5 kg', '93,5KG', "93'5", '93, 5', '93,50 kilos', '９３．５'])(
    '%j is 93.5',
    (typed) => {
      expect(readMeasurement(typed, 'weight')).toEqual({ value: 93.5 });
    },
  );

  test.each([
    ['weight', '20', { value: 20 }],
    ['weight', '300,', { value: 300 }],
    ['weight', '19,99', { fault: 'outOfRange' }],
    ['weight', '300,1', { fault: 'outOfRange' }],
    ['weight', '-70', { fault: 'outOfRange' }],
    ['weight', '65,5,1', { fault: 'manySeparators' }],
    ['weight', '  ', { fault: 'empty' }],
    ['weight', ',', { fault: 'notANumber' }],
    ['weight', '7 2', { fault: 'notANumber' }],
    ['weight', '1e2', { fault: 'notANumber' }],
    ['weight', '150 lb', { fault: 'notANumber' }],
    ['weight', '80 cm', { fault: 'notANumber' }],
    ['waist', '30 cm', { value: 30 }],
    ['waist', '29', { fault: 'outOfRange' }],
    ['hip', '250', { value: 250 }],
    ['hip', '251', { fault: 'outOfRange' }],
  ] as const)('%s %j gives %j', (metric, typed, reading) => {
    expect(readMeasurement(typed, metric)).toEqual(reading);
  });

  test('every weight in range reads back, with a comma or a point', () => {
    const typing = fc.property(
      fc.integer({ min: 2000, max: 30_000 }),
      fc.constantFrom(',', '.'),
      (hundredths, mark) => {
        const value = hundredths / 100;
        expect(readMeasurement(String(value).replace('.', mark), 'weight')).toEqual({ value });
      },
    );
    fc.assert(typing, { seed: 1 });
  });
});

describe('typed millilitres', () => {
  test.each([
    ['1.500', { value: 1500 }],
    ['1,500', { value: 1500 }],
    ['1\u202F500', { value: 1500 }],
    [' 330 ML ', { value: 330 }],
    ['1', { value: 1 }],
    ['3000', { value: 3000 }],
    ['0', { fault: 'outOfRange' }],
    ['3001', { fault: 'outOfRange' }],
    ['4.000', { fault: 'outOfRange' }],
    ['2,5', { fault: 'fraction' }],
    ['0,250', { fault: 'fraction' }],
    ['1.50', { fault: 'fraction' }],
    ['2 l', { fault: 'notANumber' }],
    ['un vaso', { fault: 'notANumber' }],
    ['', { fault: 'empty' }],
  ])('%j gives %j', (typed, reading) => {
    expect(readMillilitres(typed)).toEqual(reading);
  });

  test('whatever is accepted is whole and within the limit', () => {
    const typing = fc.property(fc.string({ unit: fc.constantFrom(...'0123., -ml'), maxLength: 7 }), (typed) => {
      const reading = readMillilitres(typed);
      return 'fault' in reading || (Number.isInteger(reading.value) && reading.value >= 1 && reading.value <= 3000);
    });
    fc.assert(typing, { seed: 1, numRuns: 1000 });
  });
});
