import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { expectRefusal, stageForFile, TODAY, TOMORROW, YESTERDAY } from './stage';

const { clock, enrol } = await stageForFile();

describe('check-ins', () => {
  const answers = { date: TODAY, mood: 4, energy: 3, rest: 2 };

  test("a second save replaces the day's check-in whole", async () => {
    const { write, call } = await enrol();
    const [{ id }] = (await write('POST', '/checkins', { ...answers, note: 'Dormí poco' })).checkIns;
    await write('POST', '/checkins', { ...answers, mood: 5 });
    await write('POST', '/checkins', { ...answers, date: YESTERDAY, note: '🙂'.repeat(1000) });
    expect((await call('GET', '/checkins')).checkIns).toMatchObject([
      { date: YESTERDAY, late: true, edited: false },
      { id, date: TODAY, mood: 5, note: null, late: false, edited: true },
    ]);
  });

  test.each([
    [{ mood: 0 }, 400, 'invalid_input', 'mood: must be a whole number from 1 to 5'],
    [{ energy: 6 }, 400, 'invalid_input', 'energy: must be a whole number from 1 to 5'],
    [{ rest: 2.5 }, 400, 'invalid_input', 'rest: must be a whole number from 1 to 5'],
    [{ rest: undefined }, 400, 'invalid_input', 'rest: must be a whole number from 1 to 5'],
    [{ note: 'a'.repeat(1001) }, 400, 'invalid_input', 'note: must be at most 1000 characters'],
    [{ date: '2027-02-30' }, 400, 'invalid_input', 'date: must be a real date'],
    [{ at: `${TODAY}T12:00:00` }, 400, 'invalid_input', 'at: must be a moment with its offset'],
    [{ date: TOMORROW }, 422, 'future_date', `${TOMORROW} is in the future`],
  ])('refusal %# names its cause and saves nothing', async (fields, status, code, cause) => {
    const { write, call } = await enrol();
    await expectRefusal(write('POST', '/checkins', { ...answers, ...fields }), status, code, cause);
    expect(await call('GET', '/checkins')).toEqual({ checkIns: [] });
  });
});

describe('water', () => {
  test("an entry belongs to the date on the patient's phone", async () => {
    const { write, call } = await enrol();
    await write('POST', '/water', { ml: 1750, at: `${YESTERDAY}T23:00:00.000-06:00` });
    await write('POST', '/water', { ml: 250, at: `${TODAY}T00:30:00.000+01:00` });
    const on = async (day) => (await call('GET', `/water?from=${day}&to=${day}`)).entries;
    expect(await on(YESTERDAY)).toMatchObject([{ ml: 1750, date: YESTERDAY }]);
    expect(await on(TODAY)).toMatchObject([{ ml: 250, date: TODAY }]);
  });

  test('an entry is a whole number from 1 to 3000 ml', async () => {
    const { write } = await enrol();
    for (const ml of [0, 3001, 2.5, '250']) {
      await expectRefusal(write('POST', '/water', { ml }), 400, 'invalid_input', 'from 1 to 3000');
    }
  });

  test('a day holds 10,000 ml, and an undo makes room for a refused entry', async () => {
    const { write, call } = await enrol();
    const [first, refused] = [randomUUID(), { clientId: randomUUID(), ml: 1 }];
    await write('POST', '/water', { clientId: first, ml: 1000 });
    for (const ml of [3000, 3000, 3000]) await write('POST', '/water', { ml });
    await expectRefusal(write('POST', '/water', refused), 422, 'water_day_limit', '10000');
    await write('POST', '/water/undo', { entryClientId: first });
    await write('POST', '/water/undo', { entryClientId: first });
    await write('POST', '/water', refused);
    expect((await call('GET', '/water')).entries.map(({ ml }) => ml)).toEqual([3000, 3000, 3000, 1]);
  });

  test('an undo that overtakes its entry still removes it', async () => {
    const { write, call } = await enrol();
    const clientId = randomUUID();
    await write('POST', '/water/undo', { entryClientId: clientId });
    expect((await write('POST', '/water', { clientId, ml: 250 })).water).toMatchObject([{ undone: true }]);
    expect(await call('GET', '/water')).toEqual({ entries: [] });
  });

  test('the cap holds under concurrent writes', async () => {
    const { write } = await enrol();
    const tries = await Promise.allSettled(Array.from({ length: 30 }, () => write('POST', '/water', { ml: 500 })));
    expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(20);
  });
});

describe('metrics', () => {
  test('one entry is kept for a metric and a date, also after the metric is turned off', async () => {
    const { write, call } = await enrol();
    for (const value of [93.5, 92.85]) await write('POST', '/metric-entries', { metric: 'weight', value, date: TODAY });
    await write('PUT', '/metric-settings', { metric: 'weight', enabled: false, frequency: 'biweekly' });
    const { entries, settings } = await call('GET', '/metrics');
    expect(entries).toMatchObject([{ metric: 'weight', value: 92.85, unit: 'kg', date: TODAY }]);
    expect(settings).toHaveLength(6);
    expect(settings.filter(({ enabled }) => !enabled)).toMatchObject([{ metric: 'weight', frequency: 'biweekly' }]);
  });

  test.each([
    ['weight', 20, 300],
    ['waist', 30, 250],
    ['hip', 30, 250],
  ])('%s is from %d to %d', async (metric, min, max) => {
    const { write } = await enrol();
    const save = (value) => write('POST', '/metric-entries', { metric, value, date: TODAY });
    for (const value of [min, max]) expect((await save(value)).metricEntries).toMatchObject([{ value }]);
    for (const value of [min - 0.1, max + 0.1])
      await expectRefusal(save(value), 400, 'invalid_input', `${min} to ${max}`);
  });

  test('a derived metric takes no entries', async () => {
    const entry = { metric: 'mood', value: 40, date: TODAY };
    await expectRefusal((await enrol()).write('POST', '/metric-entries', entry), 400, 'invalid_input', 'metric');
  });
});

test('a grocery tick remembers its range and amount, until the next one', async () => {
  const { write, call } = await enrol();
  const tick = { itemKey: 'leche|l', rangeStart: TODAY, rangeEnd: TOMORROW, qty: 0.3, haveAtHome: true };
  await write('PUT', '/grocery-checks', tick);
  expect((await call('GET', '/grocery-checks')).groceryChecks).toMatchObject([tick]);
  clock.advance(1000);
  await write('PUT', '/grocery-checks', { ...tick, qty: null, haveAtHome: false });
  expect((await call('GET', '/grocery-checks')).groceryChecks).toMatchObject([{ qty: null, haveAtHome: false }]);
  await expectRefusal(write('PUT', '/grocery-checks', { ...tick, rangeEnd: YESTERDAY }), 400, 'invalid_input');
});
