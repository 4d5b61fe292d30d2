import type { Page } from '@playwright/test';
import { shiftDay } from '../domain/src/days';
import type { Clinic, Patient } from '../testing/clinic';
import { samplePlan } from '../testing/plans';
import { phoneToday } from './support/browser';
import { expect, expectAccessible, signIn, test } from './support/fixtures';

const today = phoneToday();
const yesterday = shiftDay(today, -1);

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const slider = (page: Page, name: string) => page.getByRole('slider', { name });
const banner = (page: Page) => button(page, '¿Cómo estás hoy?');
const summary = (page: Page) => button(page, /^Editar el check-in de hoy/);
const note = (page: Page) => page.getByRole('textbox', { name: 'Nota' });

const enrol = (clinic: Clinic) => clinic.enrol({ plan: samplePlan({ from: shiftDay(today, -7), days: 10 }) });
const stored = async (patient: Patient) =>
  (await patient.call('GET', `/checkins?from=${shiftDay(today, -7)}&to=${today}`)).checkIns;

async function stopAt(page: Page, name: string, value: number) {
  await slider(page, name).scrollIntoViewIfNeeded();
  const { x, y, width } = (await slider(page, name).boundingBox())!;
  return { x: x + ((value - 0.5) * width) / 5, y: y + 30 };
}

async function answer(page: Page, answers: Record<string, number>) {
  for (const [name, value] of Object.entries(answers)) {
    const { x, y } = await stopAt(page, name, value);
    await page.touchscreen.tap(x, y);
  }
}

async function swipe(page: Page, from: { x: number; y: number }, to: { x: number; y: number }) {
  const touch = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step += 1) {
    const point = { x: from.x + ((to.x - from.x) * step) / 10, y: from.y + ((to.y - from.y) * step) / 10 };
    await touch.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints: [point] });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('five taps save it offline, and it is sent on reconnection', async ({ page, context, clinic }) => {
  const patient = await enrol(clinic);
  await signIn(page, patient);
  await banner(page).tap();
  await context.setOffline(true);
  await answer(page, { Ánimo: 4, Energía: 1, Descanso: 5 });
  await button(page, 'Guardar').tap();
  await expect(summary(page)).toContainText('Guardado en este teléfono');
  await expect(banner(page)).toBeHidden();
  expect(await stored(patient)).toEqual([]);

  await context.setOffline(false);
  await expect(summary(page)).toContainText('Enviado a Marta Prueba');
  expect(await stored(patient)).toMatchObject([{ date: today, mood: 4, energy: 1, rest: 5, note: null }]);

  await summary(page).tap();
  await expect(slider(page, 'Ánimo')).toHaveAttribute('aria-valuetext', 'Bueno, 4 de 5');
  await expectAccessible(page);
  await button(page, 'Comentar en el chat').tap();
  await expect(page.getByRole('tab', { name: 'Chat', selected: true })).toBeVisible();
});

test('a slider follows keys and a sideways drag, and a scroll gives no answer', async ({ page, clinic }) => {
  await signIn(page, await enrol(clinic));
  await banner(page).tap();
  const mood = slider(page, 'Ánimo');
  const keys = { ArrowRight: '3', ArrowUp: '4', End: '5', ArrowLeft: '4', Home: '1', ArrowDown: '1' };
  for (const [key, value] of Object.entries(keys)) {
    await mood.press(key);
    await expect(mood).toHaveAttribute('aria-valuenow', value);
  }

  await swipe(page, await stopAt(page, 'Energía', 2), await stopAt(page, 'Energía', 5));
  await expect(slider(page, 'Energía')).toHaveAttribute('aria-valuetext', 'Muy alta, 5 de 5');

  const start = await stopAt(page, 'Descanso', 2);
  await swipe(page, start, { x: start.x + 5, y: start.y - 120 });
  await button(page, 'Guardar').click();
  await expect(page.getByText('Falta responder: Descanso')).toBeVisible();
  await expect(slider(page, 'Descanso')).toBeFocused();
  await expect(slider(page, 'Descanso')).toHaveAttribute('aria-valuetext', 'Sin responder');
  await expectAccessible(page);
});

test('a draft survives a reload, and the keyboard leaves the note and button in view', async ({ page, clinic }) => {
  await signIn(page, await enrol(clinic));
  await banner(page).tap();
  await answer(page, { Energía: 2 });
  await page.setViewportSize({ width: 320, height: 340 });
  await note(page).pressSequentially('Día largo');
  await expect(note(page)).toBeInViewport();
  await expect(button(page, 'Guardar')).toBeInViewport({ ratio: 1 });
  await button(page, 'Volver').tap();
  await expect(banner(page)).toContainText('Tienes respuestas sin guardar');

  await page.reload();
  await banner(page).tap();
  await expect(note(page)).toHaveValue('Día largo');
  await expect(slider(page, 'Energía')).toHaveAttribute('aria-valuenow', '2');
});

test('saved after midnight, it keeps its date and the new day asks again', async ({ page, clinic }) => {
  const patient = await enrol(clinic);
  // Late evening in Madrid, in summer and in winter.
  await page.clock.install({ time: `${yesterday}T21:30:00Z` });
  await signIn(page, patient);
  await banner(page).tap();
  await answer(page, { Ánimo: 3, Energía: 3, Descanso: 2 });
  await page.clock.fastForward('01:31:00');
  await expect(page.getByRole('heading', { name: '¿Cómo estuviste ayer?' })).toBeVisible();
  await button(page, 'Guardar').tap();
  await expect(banner(page)).toBeVisible();
  await expect.poll(() => stored(patient)).toMatchObject([{ date: yesterday, rest: 2 }]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the history and an old day read well at 320 wide, in ${colorScheme}`, async ({ page, clinic }) => {
    const patient = await enrol(clinic);
    const date = shiftDay(today, -3);
    await patient.write('POST', '/checkins', { date, mood: 2, energy: 4, rest: 1, note: '<b>Viaje</b>' });
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 640 });
    await signIn(page, patient);
    await banner(page).tap();
    await expectAccessible(page);
    await button(page, 'Historial').tap();
    const day = button(page, /Ánimo: Bajo, 2 de 5\. Energía: Alta, 4 de 5\. Descanso: Muy malo, 1 de 5\. Con nota/);
    expect((await day.boundingBox())!.width).toBeGreaterThanOrEqual(44);
    await expectAccessible(page);
    await button(page, 'Ver como lista').tap();
    await expectAccessible(page);

    await day.tap();
    await expect(page.getByText('<b>Viaje</b>')).toBeVisible();
    await expect(button(page, /^Desayuno: .*Pendiente$/)).toBeVisible();
    await expect(button(page, 'Editar')).toBeHidden();
    await expectAccessible(page);
  });
}

test('a browser says that it has no reminders', async ({ page, clinic }) => {
  await signIn(page, await enrol(clinic));
  await expect(banner(page)).toBeVisible();
  await page.goto('/notificaciones');
  await expect(page.getByText('Aquí no hay recordatorios')).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
  await expectAccessible(page);
});
