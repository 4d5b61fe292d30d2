import type { Locator, Page } from '@playwright/test';
import type { Patient } from '../testing/clinic';
import { drinkOn } from '../testing/drinks';
import { samplePlan } from '../testing/plans';
import { phoneToday } from './support/browser';
import { expect, expectAccessible, signIn, test } from './support/fixtures';

const today = phoneToday();

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const chart = (page: Page, metric: string) => page.getByRole('img', { name: `Gráfica de ${metric}.` });
const dots = (plot: Locator) => plot.locator('path[d*=" a "]');

const measure = (patient: Patient, metric: string, date: string, value: number) =>
  patient.write('POST', '/metric-entries', { metric, date, value });

async function openProgress(page: Page, patient: Patient) {
  await signIn(page, patient);
  await page.getByRole('tab', { name: 'Progreso' }).click();
  await expect(page.getByRole('radio', { name: '4 semanas' })).toBeChecked();
}

async function saveWeight(page: Page, typed: string) {
  await page.getByRole('textbox', { name: 'Peso' }).fill(typed);
  await button(page, 'Guardar').click();
}

test('charts are spaced by date, with a sensible axis for one point and for equal ones', async ({ page, clinic }) => {
  const patient = await clinic.enrol();
  await measure(patient, 'weight', '2025-11-15', 80);
  for (const [day, kg] of Object.entries({ '01': 75, '02': 74.5, '28': 72 })) {
    await measure(patient, 'weight', `2026-01-${day}`, kg);
    await measure(patient, 'hip', `2026-01-${day}`, 100);
  }
  await measure(patient, 'waist', '2026-01-10', 82);
  await page.clock.setSystemTime('2026-01-28T12:00:00+01:00');
  await openProgress(page, patient);

  const weight = chart(page, 'peso');
  await expect(weight).toHaveAccessibleName(/De 75.kg el 1 de enero a 72.kg el 28 de enero/);
  await expect(dots(weight)).toHaveCount(3);
  const [first, second, last] = await dots(weight).evaluateAll((all) =>
    all.map((dot) => dot.getBoundingClientRect().x),
  );
  expect((last! - first!) / (second! - first!)).toBeCloseTo(27, 0);
  await expect(chart(page, 'cintura').locator('text')).toContainText(['81', '82', '83']);
  await expect(chart(page, 'cadera').locator('text')).toContainText(['99', '100', '101']);
  await expectAccessible(page);

  await page.getByRole('radio', { name: '3 meses' }).click();
  await expect(dots(weight)).toHaveCount(4);
  await button(page, 'Ver datos: Peso').click();
  await expect(page.getByRole('dialog')).toContainText(/Viernes 2 de enero74,5.kg/);
  await expectAccessible(page);
});

const day = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });

test('the calendar reaches another year and month', async ({ page, clinic }) => {
  await page.clock.setSystemTime('2027-06-20T12:00:00+02:00');
  await openProgress(page, await clinic.enrol());
  for (const name of ['Añadir registro: Peso', 'Fecha: 20 de junio de 2027', 'junio 2027'])
    await button(page, name).click();
  await page.getByRole('dialog', { name: 'Año' }).getByRole('radio', { name: '2024' }).click();
  for (let month = 6; month > 2; month -= 1) await button(page, 'Mes anterior').click();
  await day(page, 'jueves 29 de febrero de 2024').click();
  await expect(button(page, 'Fecha: 29 de febrero de 2024')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`15 June picked in Madrid is sent as that date, in ${colorScheme}`, async ({ page, clinic }) => {
    await page.emulateMedia({ colorScheme });
    await page.clock.setSystemTime('2027-06-20T00:30:00+02:00');
    await openProgress(page, await clinic.enrol());
    await button(page, 'Añadir registro: Peso').click();
    await button(page, 'Fecha: 20 de junio de 2027').click();
    await expect(button(page, 'junio 2027')).toBeVisible();
    await expect(day(page, 'lunes 21 de junio de 2027')).toBeDisabled();
    await expect(page.getByLabel('2026')).toHaveCount(0);
    await expectAccessible(page);
    await day(page, 'martes 15 de junio de 2027').click();

    const sent = page.waitForRequest('**/api/metric-entries');
    await saveWeight(page, ' 93,5 kg');
    expect((await sent).postDataJSON()).toMatchObject({ metric: 'weight', date: '2027-06-15', value: 93.5 });
  });
}

test('charts and the calendar first opened offline work, and the entry arrives', async ({ page, context, clinic }) => {
  const patient = await clinic.enrol({ plan: samplePlan({ from: today, days: 1 }) });
  await drinkOn(patient, today, 500);
  await signIn(page, patient);
  await expect(page.getByText('Racha: 0 días')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);

  await page.getByRole('tab', { name: 'Progreso' }).click();
  await expect(chart(page, 'agua').locator('text')).toContainText(['0', '2000']);
  await button(page, 'Añadir registro: Peso').click();
  await saveWeight(page, '65,5,1');
  await expect(page.getByText('Usa una sola coma o un solo punto para los decimales.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Fecha: / }).click();
  await day(page, /, hoy$/).click();
  await saveWeight(page, '65.5');
  await expect(dots(chart(page, 'peso'))).toHaveCount(1);

  await context.setOffline(false);
  const stored = async () => (await clinic.record(patient.careLinkId, today, today)).metrics;
  await expect.poll(stored).toMatchObject([{ metric: 'weight', date: today, value: 65.5 }]);
});

test('turning a metric off hides its chart and keeps its entries', async ({ page, clinic }) => {
  const patient = await clinic.enrol();
  await measure(patient, 'weight', today, 70);
  await openProgress(page, patient);

  for (const charts of [0, 1]) {
    await button(page, 'Ajustes de seguimiento').click();
    await page.getByRole('switch', { name: 'Peso' }).click();
    await expect(page.getByRole('switch', { name: 'Peso' })).toBeChecked({ checked: charts === 1 });
    await expectAccessible(page);
    await button(page, 'Volver').click();
    await expect(page.getByRole('heading', { name: 'Cintura' })).toBeVisible();
    await expect(chart(page, 'peso')).toHaveCount(charts);
  }
});
