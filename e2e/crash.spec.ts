import { breakStorage } from './support/breakdowns';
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
    await expectAccessible(page);

    await mend();
    await page.getByRole('button', { name: 'Ir al inicio' }).click();
    await expect(page.getByRole('heading', { name: home, exact: true })).toBeVisible();
  });
}
