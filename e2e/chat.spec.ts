import type { Page } from '@playwright/test';
import type { Clinic } from '../testing/clinic';
import { expect, expectAccessible, signIn, test } from './support/fixtures';

async function conversation(clinic: Clinic) {
  const patient = await clinic.enrol();
  const path = `/pro/care-links/${patient.careLinkId}/messages`;
  return {
    patient,
    say: (text: string) => clinic.call('POST', path, { text }),
    readAll: () => clinic.call('POST', `${path}/read`, {}),
    thread: () => clinic.call('GET', path),
  };
}

const openChat = (page: Page) => page.getByRole('tab', { name: /^Chat/ }).click();

async function write(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Mensaje' }).fill(text);
  await page.getByRole('button', { name: 'Enviar', exact: true }).click();
}

test('acceptance 9: a message written offline is pending, and is then sent exactly once', async ({
  page,
  context,
  clinic,
}) => {
  const { patient, thread, readAll } = await conversation(clinic);
  await signIn(page, patient);
  await openChat(page);
  await expect(page.getByText('Aún no hay mensajes')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(true);
  await write(page, '¿Puedo cenar <b>más tarde</b>?');
  const bubble = page.getByRole('group', { name: 'Tú' });
  await expect(bubble).toContainText('¿Puedo cenar <b>más tarde</b>?');
  await expect(bubble).toContainText('Pendiente');
  await expectAccessible(page);
  expect((await thread()).messages).toEqual([]);

  await context.setOffline(false);
  await expect(bubble).toContainText('Enviado');
  await page.reload();
  await expect(bubble).toContainText('Enviado');
  await readAll();
  await expect(bubble).toContainText('Leído');
  expect((await thread()).messages).toHaveLength(1);
});

test('a reply raises the badge, which opening the chat clears; a picture can be sent back', async ({
  page,
  clinic,
}) => {
  const { patient, say, thread } = await conversation(clinic);
  await signIn(page, patient);
  await say('¿Cómo fue la cena?');
  await expect(page.getByRole('tab', { name: 'Chat, 1 sin leer' })).toBeVisible();
  await openChat(page);
  await expect(page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
  await expect.poll(async () => (await thread()).readUpTo).toBe(1);

  await page.getByRole('button', { name: 'Adjuntar una foto' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Galería' }).click();
  await (await chooser).setFiles('server/demo-media/dishes/salmorejo.webp');
  await expect(page.getByText('Foto lista para enviar')).toBeVisible();
  await write(page, 'Así');
  await expect(page.getByRole('group', { name: 'Tú' })).toContainText('Enviado');
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Ver la foto/ }).click();
  await expect(page.getByRole('img', { name: 'Foto' })).toHaveJSProperty('naturalWidth', 960);
});

test('scrolling back reads older pages, draws only some of them, and writing returns to the end', async ({
  page,
  clinic,
}) => {
  const { patient, say } = await conversation(clinic);
  for (let number = 1; number <= 160; number += 1) await say(`Mensaje ${number}`);
  await signIn(page, patient);
  await openChat(page);
  await expect(page.getByText('Mensaje 160')).toBeInViewport();
  const list = page.getByRole('region', { name: 'Mensajes' });
  await expect(async () => {
    await list.evaluate((element) => element.scrollBy(0, 1500));
    await expect(page.getByText('Mensaje 1', { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await expect.poll(() => list.getByRole('group').count()).toBeLessThan(100);

  await write(page, 'Ya los leí');
  await expect(list.getByText('Ya los leí')).toBeInViewport();
});
