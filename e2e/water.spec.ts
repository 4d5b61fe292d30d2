import type { Page } from '@playwright/test';
import type { Clinic, Patient } from '../testing/clinic';
import { drinkAlmostFourDays, drinkOn } from '../testing/drinks';
import { samplePlan } from '../testing/plans';
import { phoneToday } from './support/browser';
import { expect, expectAccessible, signIn, test } from './support/fixtures';

const today = phoneToday();

const enrol = (clinic: Clinic, from = today) => clinic.enrol({ plan: samplePlan({ from, days: 3 }) });
const ring = (page: Page, ml: string) => page.getByRole('button', { name: `Agua: ${ml} ml de 2000 ml` });

async function expectStored(clinic: Clinic, patient: Patient, ml: number, day = today) {
  await expect.poll(async () => (await clinic.record(patient.careLinkId, day, day)).days[0].waterMl).toBe(ml);
}

async function addOtherAmount(page: Page, typed: string) {
  await page.getByLabel('Cantidad de agua').fill(typed);
  await page.getByRole('button', { name: 'Añadir', exact: true }).click();
}

test('acceptance 7: the glass that meets the goal adds today to the streak', async ({ page, clinic }) => {
  const patient = await enrol(clinic);
  await drinkAlmostFourDays(patient, today);
  await signIn(page, patient);
  await expect(page.getByText('Racha: 3 días')).toBeVisible();

  await page.getByRole('button', { name: '+250 ml' }).click();
  await expect(page.getByText('Racha: 4 días')).toBeVisible();
  await expect(ring(page, '2000')).toBeVisible();
  await expectStored(clinic, patient, 2000);
  await expectAccessible(page);
});

test('acceptance 8: 4000 ml is refused with its range', async ({ page, clinic }) => {
  const patient = await enrol(clinic);
  await signIn(page, patient);
  await ring(page, '0').click();
  await page.getByRole('button', { name: 'Otra cantidad' }).click();

  await addOtherAmount(page, '4000');
  await expect(page.getByText('La cantidad debe estar entre 1 y 3000 ml.')).toBeVisible();
  await expect(page.getByLabel('Cantidad de agua')).toHaveValue('4000');
  await expectAccessible(page);

  await addOtherAmount(page, '2,5');
  await expect(page.getByText(/mililitros enteros/)).toBeVisible();
  await addOtherAmount(page, '1.500');
  await expectStored(clinic, patient, 1500);
});

test('water and its undo work offline, survive a reload and arrive once', async ({ page, context, clinic }) => {
  const patient = await enrol(clinic);
  await signIn(page, patient);
  await expect(page.getByText('Racha: 0 días')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);

  await page.getByRole('button', { name: '+250 ml' }).click();
  await page.getByRole('button', { name: 'Deshacer', exact: true }).click();
  await ring(page, '0').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: '+500 ml' }).click();
  await sheet.getByRole('button', { name: '+250 ml' }).click();
  await sheet.getByRole('button', { name: /^Deshacer: 250/ }).click();
  await expect(sheet.getByRole('status')).toContainText('500 ml');

  await page.reload();
  await expect(ring(page, '500')).toBeVisible();
  await context.setOffline(false);
  await expectStored(clinic, patient, 500);
});

test('quick taps stop at the limit of a day, and say so', async ({ page, clinic }) => {
  const patient = await enrol(clinic);
  await drinkOn(patient, today, 3000, 3000, 3000, 500);
  await signIn(page, patient);
  await expect(ring(page, '9500')).toBeVisible();

  await page.getByRole('button', { name: '+250 ml' }).evaluate((button: HTMLElement) => {
    for (let tap = 0; tap < 4; tap += 1) button.click();
  });
  await expect(page.getByText('Un día admite hasta 10.000 ml, y hoy ya están anotados.')).toBeVisible();
  await expect(ring(page, '10.000')).toBeVisible();
  await expectStored(clinic, patient, 10_000);
});

test("the next morning the ring is empty, and last night's water stays on its day", async ({ page, clinic }) => {
  const patient = await enrol(clinic, '2026-06-15');
  await page.clock.setSystemTime('2026-06-15T23:00:00+02:00');
  await signIn(page, patient);
  await ring(page, '0').click();
  await page.getByRole('button', { name: 'Otra cantidad' }).click();
  await addOtherAmount(page, '1750');
  await page.getByRole('button', { name: 'Cerrar', exact: true }).click();
  await expect(ring(page, '1750')).toBeVisible();

  await page.clock.setSystemTime('2026-06-16T08:00:00+02:00');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(ring(page, '0')).toBeVisible();
  await expectStored(clinic, patient, 1750, '2026-06-15');

  await page.getByLabel(/lunes 15/i).click();
  await expect(page.getByRole('progressbar', { name: 'Agua: 1750 ml de 2000 ml' })).toBeVisible();
  await expect(page.getByRole('button', { name: '+250 ml' })).toBeHidden();
});
