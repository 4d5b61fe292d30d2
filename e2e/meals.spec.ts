import sharp from 'sharp';
import { shiftDay } from '../domain/src/days';
import { samplePlan } from '../testing/plans';
import { phoneToday } from './support/browser';
import { expect, expectAccessible, signIn, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const LUNCH = /^Comida · 14:00/;

async function start(page, clinic, plan = samplePlan({ from: phoneToday(), days: 7 })) {
  const patient = await clinic.enrol({ plan });
  await signIn(page, patient);
  await expect(button(page, LUNCH)).toBeVisible();
  const recordToday = async () => (await clinic.record(patient.careLinkId, phoneToday(), phoneToday())).days[0];
  return { patient, recordToday };
}

const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'peru' } }).jpeg();

async function drag(page, from, to) {
  const touch = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step += 1) {
    const [x, y] = from.map((start, axis) => start + ((to[axis] - start) * step) / 10);
    await touch.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints: [{ x, y }] });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance 4: marking lunch done raises adherence from 25 % to 50 %', async ({ page, clinic }) => {
  const { recordToday } = await start(page, clinic);
  await button(page, 'Marcar como hecha: Desayuno').tap();
  await expect(page.getByText('Adherencia 25 %')).toBeVisible();
  await expectAccessible(page);
  await button(page, LUNCH).tap();
  await button(page, 'Marcar como hecha').tap();
  await expect(page.getByText('Hecha', { exact: true }).filter({ visible: true })).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);
  await button(page, 'Volver').tap();
  await expect(page.getByText('Adherencia 50 %')).toBeVisible();
  await expectAccessible(page);
  await expect.poll(async () => (await recordToday()).adherence).toBe(50);
});

test('with no signal the app opens, takes a sideways photo, and sends it upright after a restart', async ({
  page,
  context,
  clinic,
  server,
}) => {
  const plan = samplePlan({ from: phoneToday(), days: 7 });
  plan.recipes.find(({ key }) => key === 'lentejas').photoUrl = await clinic.uploadMedia(
    await picture(600, 400).toBuffer(),
  );
  const { recordToday } = await start(page, clinic, plan);
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(1);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);

  await page.reload();
  await button(page, LUNCH).tap();
  await expect(page.getByRole('img', { name: 'Foto de Lentejas estofadas' })).toHaveJSProperty('naturalWidth', 600);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Tomar foto').tap();
  const buffer = await picture(1200, 1800).withMetadata({ orientation: 6 }).toBuffer();
  await (await chooser).setFiles({ name: 'plato.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByLabel('Nota').fill('<b>Con pan</b>');
  await expectAccessible(page);
  await button(page, 'Guardar').tap();
  await expect(page.getByText('Se subirá cuando haya conexión')).toBeVisible();

  await page.reload();
  await expect(page.getByText('<b>Con pan</b>')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Tu foto' })).toHaveJSProperty('naturalWidth', 1600);
  await context.setOffline(false);
  await expect(page.getByText('Enviado', { exact: true })).toBeVisible();
  const { log } = (await recordToday()).meals[1];
  const download = () =>
    fetch(`${server.url}/api/files/${log.photoPath}`, { headers: { authorization: `Bearer ${clinic.token}` } });
  await expect.poll(async () => (await download()).status).toBe(200);
  expect(await sharp(await (await download()).arrayBuffer()).metadata()).toMatchObject({ width: 1600, height: 1067 });
});

test('two tabs without signal keep each other’s logs', async ({ page, context, clinic }) => {
  const { recordToday } = await start(page, clinic);
  const other = await context.newPage();
  await other.goto('/');
  await expect(button(other, LUNCH)).toBeVisible();
  await context.setOffline(true);
  for (const [tab, slot] of [
    [page, 'Desayuno'],
    [other, 'Cena'],
  ]) {
    await button(tab, `Marcar como hecha: ${slot}`).tap();
    await expect(button(tab, `Quitar registro: ${slot}`)).toBeVisible();
    await tab.close();
  }
  await context.setOffline(false);
  await (await context.newPage()).goto('/');
  await expect.poll(async () => (await recordToday()).adherence).toBe(50);
});

test('a pull brings a revision, and swipes and arrows reach the plan’s last day', async ({ page, clinic }) => {
  const { patient } = await start(page, clinic);
  await clinic.publish(patient.careLinkId, samplePlan({ from: phoneToday(), days: 15 }));
  await drag(page, [195, 180], [195, 520]);
  await expect(page.getByText('Tu plan se actualizó')).toBeVisible();
  await drag(page, [300, 600], [80, 600]);
  await expect(page.getByRole('heading', { name: 'Mañana' })).toBeVisible();
  await button(page, 'Volver a hoy').tap();
  await button(page, 'Semana siguiente').tap();
  await button(page, 'Semana siguiente').tap();
  await expect(button(page, 'Semana siguiente')).toBeDisabled();
  await expect(page.getByRole('radio', { checked: true })).toContainText(
    String(Number(shiftDay(phoneToday(), 14).slice(8))),
  );
});

test.describe('in Mexico City', () => {
  test.use({ timezoneId: 'America/Mexico_City', locale: 'es-MX' });

  test('a lunch dated the 13th is under miércoles 13, late in its evening too', async ({ page, clinic }) => {
    await page.clock.setFixedTime(new Date('2027-01-13T23:30:00-06:00'));
    await start(page, clinic, samplePlan({ from: '2027-01-13', days: 1 }));
    await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName('miércoles 13 de enero, hoy');
    await expect(page.getByText('1,600 kcal')).toBeVisible();
  });
});
