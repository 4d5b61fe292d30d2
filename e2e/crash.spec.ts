import { breakStorage } from './support/breakdowns';
import { phoneToday } from './support/browser';
import { expect, expectAccessible, signIn, test as strict } from './support/fixtures';

// React logs the error that its boundary catches.
// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
const test = strict.extend({ watch: ({}, use) => use(() => {}) });

const HOMES = [
  ['signed out', 'Tu plan, día a día'],
  ['signed in', 'Hoy'],
] as const;

for (const [state, home] of HOMES) {
  test(`a start that fails offers a way back, ${state}`, async ({ page, clinic }) => {
    if (state === 'signed in') await signIn(page, await clinic.enrol());
    const mend = await breakStorage(page);
    await page.goto('/privacidad');
    await expect(page.getByRole('heading', { name: 'Algo falló en esta pantalla' })).toBeVisible();
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(1, 22, 39)');
    await expectAccessible(page);

    await mend();
    await page.getByRole('button', { name: 'Ir al inicio' }).click();
    await expect(page.getByRole('heading', { name: home, exact: true })).toBeVisible();
  });
}

test.describe('before the app is kept for offline use', () => {
  test.use({ serviceWorkers: 'block' });

  test('a chart whose script was lost on the way is drawn on a second try', async ({ page, clinic }) => {
    const patient = await clinic.enrol();
    await patient.write('POST', '/metric-entries', { metric: 'weight', value: 70, date: phoneToday() });
    await page.route(/SeriesPlot/, (route) => route.abort());
    await signIn(page, patient);
    await page.getByRole('tab', { name: 'Progreso' }).click();
    await expect(page.getByRole('heading', { name: 'Algo falló en esta pantalla' })).toBeVisible();

    await page.unroute(/SeriesPlot/);
    await page.getByRole('button', { name: 'Reintentar' }).click();
    await page.getByRole('tab', { name: 'Progreso' }).click();
    await expect(page.getByRole('img', { name: /^Gráfica de peso/ }).locator('svg')).toBeVisible();
  });
});
