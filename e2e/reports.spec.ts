import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { pdfOfSize } from '../testing/pdf';
import { phoneToday } from './support/browser';
import { expect, expectAccessible, signIn, test } from './support/fixtures';

const MB = 1024 ** 2;

async function pickPdf(page: Page, sizeBytes: number) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Elegir un archivo' }).click();
  await (await chooser).setFiles({ name: 'analisis.pdf', mimeType: 'application/pdf', buffer: pdfOfSize(sizeBytes) });
}

test('acceptance 10: a 20 MB PDF is refused, and a 2 MB one uploads and appears in Reports', async ({
  page,
  clinic,
}) => {
  const patient = await clinic.enrol();
  await signIn(page, patient);
  await page.goto('/informes');
  await expect(page.getByText('Aún no has subido informes')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Subir informe' }).click();

  await pickPdf(page, 20 * MB);
  await expect(page.getByRole('alert')).toContainText('El archivo pesa 20 MB y el máximo es de 15 MB.');
  await expectAccessible(page);

  await pickPdf(page, 2 * MB);
  await expect(page.getByText('analisis.pdf')).toBeVisible();
  await page.getByRole('button', { name: 'Subir', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Abrir: Análisis/ })).toContainText('PDF · 2 MB');
  const today = phoneToday();
  await expect
    .poll(async () => (await clinic.record(patient.careLinkId, today, today)).reports)
    .toMatchObject([{ type: 'lab', date: today, sizeBytes: 2 * MB }]);
  await expectAccessible(page);
});

test('a tap opens a report, and a swipe deletes it after a question', async ({ page, context, clinic }) => {
  const patient = await clinic.enrol();
  const filePath = await patient.upload('report', readFileSync('server/demo-media/dishes/salmorejo.webp'));
  await patient.write('POST', '/reports', { type: 'scale', date: '2026-06-15', filePath });
  await signIn(page, patient);
  await page.goto('/informes');
  const row = page.getByRole('button', { name: 'Abrir: Báscula del 15 de junio de 2026' });

  const opening = page.waitForEvent('popup');
  await row.click();
  const viewer = await opening;
  await expect.poll(() => viewer.url()).toMatch(/^blob:/);
  await viewer.close();

  const touch = await context.newCDPSession(page);
  const y = (await row.boundingBox())!.y + 20;
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 280, y }] });
  for (let x = 260; x >= 100; x -= 20) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(page.getByText('¿Eliminar este informe?')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Eliminar', exact: true }).click();
  await expect(page.getByText('Aún no has subido informes')).toBeVisible();
  await expect.poll(async () => (await patient.call('GET', '/reports')).reports).toEqual([]);
});
