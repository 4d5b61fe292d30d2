import type { Page } from '@playwright/test';
import { newEmail } from '../testing/clinic';
import { mailedLink } from '../testing/mailbox';
import { samplePlan } from '../testing/plans';
import { phoneToday } from './support/browser';
import { expect, expectAccessible, signIn, test } from './support/fixtures';

const INVALID = 'Esta invitación no es válida; pide una nueva a tu nutricionista.';
const PASSWORD = 'una clave nueva';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const todayTab = (page: Page) => page.getByRole('tab', { name: 'Hoy' });
const weekPlan = () => samplePlan({ from: phoneToday(), days: 7 });

async function enter(page: Page, email: string, password: string) {
  await field(page, 'Correo electrónico').fill(email);
  await field(page, 'Contraseña').fill(password);
  await button(page, 'Entrar').click();
}

async function askForLink(page: Page, mailDir: string, email: string) {
  await field(page, 'Correo electrónico').fill(email);
  await button(page, 'Enviarme un enlace').click();
  await expect(page.getByText('Revisa tu correo')).toBeVisible();
  return mailedLink(mailDir, email);
}

async function openFromMore(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Más' }).click();
  await button(page, name).click();
}

async function deleteAccount(page: Page, word: string) {
  await button(page, 'Eliminar cuenta').click();
  await field(page, 'Escribe DELETE para confirmar').fill(word);
  await button(page, 'Eliminar para siempre').click();
}

/** Presses "Abrir en la app" and gives the address, which the browser is kept from opening. */
async function appAddress(page: Page) {
  await page.evaluate(`navigation.addEventListener('navigate', (event) => {
    event.preventDefault();
    window.handedOver = event.destination.url;
  }, { once: true })`);
  await button(page, 'Abrir en la app').click();
  return page.evaluate('window.handedOver');
}

/** Every key in the site's databases. */
const storedKeys = (page: Page) =>
  page.evaluate(async () => {
    const result = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name!));
      for (const store of database.objectStoreNames) {
        keys.push(...(await result(database.transaction(store).objectStore(store).getAllKeys())));
      }
      database.close();
    }
    return keys;
  });

test('acceptance 1: a code that does not exist is called invalid, and Welcome stays', async ({ page, context }) => {
  await page.goto('/');
  await field(page, 'Código de invitación').fill('zzzz-2222');
  await expectAccessible(page);

  await context.setOffline(true);
  await button(page, 'Continuar').click();
  await expect(page.getByText('No hay conexión con el servidor')).toBeVisible();
  await expect(page.getByText(INVALID)).toBeHidden();

  await context.setOffline(false);
  await button(page, 'Continuar').click();
  await expect(page.getByText(INVALID)).toBeVisible();
  await expect(page).toHaveURL('/bienvenida');
  await expect(field(page, 'Código de invitación')).toHaveValue('zzzz-2222');
  await expectAccessible(page);
});

test('acceptance 2: an invitation link leads to the four meals of today', async ({ page, clinic }) => {
  const { code, link, careLinkId } = await clinic.invite();
  await clinic.publish(careLinkId, weekPlan());
  await page.goto(link);
  await expect(field(page, 'Código de invitación')).toHaveValue(code);
  expect(await appAddress(page)).toBe(`miplan:///invitacion/${code}`);
  await button(page, 'Continuar').click();
  await expect(button(page, 'Enviarme un enlace')).toBeVisible();
  await expectAccessible(page);
  await enter(page, ` ${newEmail().toUpperCase()} `, PASSWORD);

  await expect(page.getByRole('button', { name: /^Marcar como hecha: / })).toHaveCount(4);
  expect((await clinic.call('GET', '/pro/invitations')).invitations).toMatchObject([{ code, status: 'accepted' }]);

  await page.goto(link);
  await expect(page.getByText(`vinculada con ${clinic.name}`)).toBeVisible();
  await button(page, 'Ver mi plan').click();
  await expect(todayTab(page)).toBeVisible();
});

test('acceptance 3: without a care link the patient waits, whatever the address', async ({ page, clinic }) => {
  const patient = await clinic.enrol({ plan: weekPlan() });
  await clinic.call('DELETE', `/pro/care-links/${patient.careLinkId}`);
  await signIn(page, patient);
  await expect(heading(page, 'Esperando invitación')).toBeVisible();
  await expectAccessible(page);

  for (const path of ['/', '/chat', '/perfil', '/aviso', '/entrar', `/comida/${phoneToday()}/1`]) {
    await page.goto(path);
    await expect(page).toHaveURL('/esperando');
    await expect(todayTab(page)).toBeHidden();
  }
  await page.goto('/no-existe');
  await button(page, 'Ir al inicio').click();
  await expect(page).toHaveURL('/esperando');
  await page.goto('/privacidad');
  await expect(button(page, 'Eliminar cuenta')).toBeVisible();
  await button(page, 'Volver').click();
  await expect(page).toHaveURL('/esperando');

  const { code, link } = await clinic.invite();
  await page.goto(link);
  await expect(field(page, 'Código de invitación')).toHaveValue(code);
  await button(page, 'Continuar').click();
  await expect(todayTab(page)).toBeVisible();
});

test('acceptance 12: typing DELETE signs out, and signing in again shows Waiting', async ({ page, clinic }) => {
  const patient = await clinic.enrol({ plan: weekPlan() });
  await signIn(page, patient);
  await openFromMore(page, 'Privacidad');
  await expectAccessible(page);
  await deleteAccount(page, 'borrar');
  await expect(page.getByText('Escribe DELETE o ELIMINAR para continuar.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Escribe DELETE para confirmar').fill('DELETE');
  await button(page, 'Eliminar para siempre').click();

  await expect(page.getByText('Tu cuenta se eliminó')).toBeVisible();
  await expect(page).toHaveURL('/bienvenida');
  await expect.poll(() => storedKeys(page)).toEqual([]);
  await signIn(page, patient);
  await expect(heading(page, 'Esperando invitación')).toBeVisible();
});

test('a mailed link outlives a scanner, carries the invitation, and works once', async ({ page, clinic, server }) => {
  const { link: invitation } = await clinic.invite();
  await page.goto(invitation);
  await button(page, 'Continuar').click();
  const link = await askForLink(page, server.mailDir, newEmail());

  const scanner = await page.context().newPage();
  await scanner.goto(link, { waitUntil: 'networkidle' });
  await expect(button(scanner, 'Abrir en la app')).toBeVisible();

  await page.goto('about:blank');
  await page.goto(link);
  await expect(page).toHaveURL('/entrar');
  await expectAccessible(page);
  expect(await appAddress(page)).toBe(`miplan:///entrar?${new URL(link).hash.slice(1)}`);
  await button(page, 'Entrar en este navegador').click();
  await expect(todayTab(page)).toBeVisible();
  expect(page.url()).not.toContain('token');

  await button(scanner, 'Entrar en este navegador').click();
  await expect(heading(scanner, 'Este enlace ya no sirve')).toBeVisible();
});

test('a link to an address that nobody vouched for asks for the password', async ({ page, clinic, server }) => {
  const email = newEmail();
  await page.goto((await clinic.invite()).link);
  await button(page, 'Continuar').click();
  await enter(page, email, PASSWORD);
  await openFromMore(page, 'Cerrar sesión');
  await button(page, 'Sí, cerrar sesión').click();
  await button(page, 'Ya tengo cuenta').click();

  // Pasted into the tab that asked for it, so only the fragment changes.
  await page.goto(await askForLink(page, server.mailDir, email));
  await button(page, 'Entrar en este navegador').click();
  await expect(page).toHaveURL('/entrar');
  await field(page, 'Contraseña').fill(PASSWORD);
  await expectAccessible(page);
  await button(page, 'Entrar').click();
  await expect(todayTab(page)).toBeVisible();
});

test('signing out warns of unsent writes, then leaves nothing in the browser', async ({ page, context, clinic }) => {
  await signIn(page, await clinic.enrol({ plan: weekPlan() }));
  const dinner = button(page, 'Marcar como hecha: Cena');
  await expect(dinner).toBeVisible();
  await context.setOffline(true);
  await dinner.click();
  await openFromMore(page, 'Cerrar sesión');
  await expect(page.getByText('Hay 1 registro sin enviar')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cerrar sesión de todos modos').click();
  await expect(button(page, 'Ya tengo cuenta')).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual([]);
});

test('the profile saves a name and a password, which ends the other sessions', async ({ page, clinic }) => {
  const patient = await clinic.enrol();
  await signIn(page, patient);
  await openFromMore(page, 'Aviso');
  await expect(page.getByText('Llama a los servicios de emergencia')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Volver').click();
  await expectAccessible(page);
  await button(page, 'Perfil').click();

  await field(page, 'Nombre').fill('  Inés Núñez ');
  await button(page, 'Guardar nombre').click();
  await expect(field(page, 'Nombre')).toHaveValue('Inés Núñez');
  expect((await patient.call('GET', '/me')).user.displayName).toBe('Inés Núñez');

  await field(page, 'Contraseña nueva').fill('corta');
  await button(page, 'Guardar contraseña').click();
  await expect(page.getByText('La contraseña necesita al menos 8 caracteres.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Contraseña nueva').fill(PASSWORD);
  await button(page, 'Guardar contraseña').click();
  await expect(page.getByText('Contraseña guardada')).toBeVisible();
  await expect(patient.call('GET', '/me')).rejects.toMatchObject({ status: 401 });
});

for (const way of ['password', 'mailed link']) {
  test(`the public page deletes an account after signing in by ${way}`, async ({ page, clinic, server }) => {
    const patient = await clinic.enrol();
    await page.goto('/eliminar-cuenta');
    await expect(button(page, 'Enviarme un enlace')).toBeVisible();
    await expect(button(page, 'Eliminar cuenta')).toBeHidden();
    await expectAccessible(page);
    if (way === 'password') await enter(page, patient.email, patient.password);
    else {
      await page.goto(await askForLink(page, server.mailDir, patient.email));
      await button(page, 'Entrar en este navegador').click();
    }
    await deleteAccount(page, ' eliminar ');
    await expect(heading(page, 'Tu cuenta se eliminó')).toBeVisible();
    expect(JSON.stringify(await clinic.call('GET', '/pro/care-links'))).not.toContain(patient.careLinkId);
  });
}
