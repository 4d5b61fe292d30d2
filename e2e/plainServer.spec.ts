import { launchServer } from '../testing/server';
import { expect, expectAccessible, test as shared } from './support/fixtures';

/** A server with no mail, and of these tests alone, since wrong passwords count against everyone on this machine. */
const test = shared.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    const server = await launchServer({ web: true });
    await use(server);
    await server.stop();
  },
});

test('without mail only a password is offered, and too many wrong ones ask for a wait', async ({ page, clinic }) => {
  const { email, password } = await clinic.enrol();
  const passwordField = page.getByLabel('Contraseña', { exact: true });
  async function enter(typed: string) {
    await passwordField.fill(typed);
    await page.getByRole('button', { name: 'Entrar', exact: true }).click();
  }

  await page.goto('/entrar');
  await expect(page.getByText('Pide un enlace de acceso a tu nutricionista.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Enviarme un enlace' })).toBeHidden();

  await page.getByLabel('Correo electrónico', { exact: true }).fill(email);
  for (let attempt = 1; attempt <= 10; attempt += 1) {
    await enter(`no es esta ${attempt}`);
    await expect(page.getByRole('alert')).toContainText('El correo o la contraseña no son correctos.');
  }
  await enter(password);
  await expect(page.getByRole('alert')).toContainText('Demasiados intentos. Espera unos minutos y vuelve a probar.');
  await expect(passwordField).toHaveValue(password);
  await expectAccessible(page);
});
