import { samplePlan } from '../testing/plans';
import { phoneToday } from './support/browser';
import { expect, expectAccessible, signIn, test } from './support/fixtures';

const LUNCH_CHIP = { name: '2 alternativas: Comida' };

test('acceptance 5: two taps swap a meal without signal, and the nutritionist sees it later', async ({
  page,
  context,
  clinic,
}) => {
  const today = phoneToday();
  const patient = await clinic.enrol({ plan: samplePlan({ from: today, days: 1 }) });
  await signIn(page, patient);
  await expect(page.getByRole('button', LUNCH_CHIP)).toBeVisible();
  await context.setOffline(true);

  await page.getByRole('button', LUNCH_CHIP).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Elegir: Pollo con arroz' }).dblclick();
  await expect(page.getByText('En lugar de Lentejas estofadas')).toBeVisible();
  await expect(page.getByText(/^1\.?560/)).toBeVisible();
  await page.getByRole('tab', { name: 'Compra' }).click();
  await expect(page.getByRole('checkbox', { name: 'Pollo, 150 g' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /Lentejas/ })).toHaveCount(0);

  await context.setOffline(false);
  await expect
    .poll(async () => (await clinic.record(patient.careLinkId, today, today)).days[0].meals[1].chosen.title)
    .toBe('Pollo con arroz');
});

test('a comparison leads to a repeated swap, which one undo reverts', async ({ page, clinic }) => {
  const plan = samplePlan({ from: phoneToday(), days: 3 });
  const patient = await clinic.enrol({ plan });
  const lunches = async () =>
    (await clinic.record(patient.careLinkId, plan.startDate, plan.endDate)).days.map(
      (day) => day.meals[1].chosen.title,
    );
  await signIn(page, patient);
  await page.getByRole('button', LUNCH_CHIP).click();
  await page.getByRole('button', { name: /^Pollo con arroz, / }).click();
  await expect(page.getByRole('group', { name: 'Añade: Pollo, Arroz' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Elegir: Pollo con arroz' }).click();
  await expect(page.getByRole('heading', { name: '¿Repetir el cambio?' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Repetir en 2 comidas' }).click();
  await expect(page).toHaveURL('/');
  await expect.poll(lunches).toEqual(Array(3).fill('Pollo con arroz'));
  await page.getByRole('button', { name: 'Deshacer' }).click();
  await expect.poll(lunches).toEqual(Array(3).fill('Lentejas estofadas'));
});

test('the last of 20 alternatives can be chosen, and is then marked', async ({ page, clinic }) => {
  await signIn(page, await clinic.enrol({ plan: samplePlan({ from: phoneToday(), days: 1, alternatives: 20 }) }));
  const chip = page.getByRole('button', { name: '20 alternativas: Comida' });
  await chip.click();
  await page.getByRole('button', { name: 'Elegir: Opción 20' }).click();
  await expect(page.getByText('En lugar de Lentejas estofadas')).toBeVisible();

  await chip.click();
  const mark = page.getByRole('listitem').filter({ hasText: 'Opción 20' }).getByText('Elegida');
  await mark.scrollIntoViewIfNeeded();
  await expect(mark).toBeInViewport();
  await expectAccessible(page);
});

test('"Ninguna me sirve" opens the chat', async ({ page, clinic }) => {
  await signIn(page, await clinic.enrol({ plan: samplePlan({ from: phoneToday(), days: 1 }) }));
  await page.getByRole('button', LUNCH_CHIP).click();
  await page.getByRole('button', { name: 'Ninguna me sirve' }).click();
  await expect(page).toHaveURL('/chat');
});

test('acceptance 6: a line ticked without signal stays ticked and out of the shared list', async ({
  page,
  context,
  clinic,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, await clinic.enrol({ plan: samplePlan({ from: phoneToday(), days: 10 }) }));
  await page.getByRole('tab', { name: 'Compra' }).click();
  await page.getByRole('radio', { name: '3 días' }).click();
  await page.getByRole('button', { name: 'Ver en qué comidas: Avena' }).click();
  await expectAccessible(page);

  await context.setOffline(true);
  const oats = page.getByRole('checkbox', { name: 'Avena, 80 g' });
  await oats.click();
  await expect(oats).toBeChecked();
  await page.getByRole('button', { name: 'Compartir' }).click();
  await expect(page.getByText('Lista copiada')).toBeVisible();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared).toContain('Despensa\n- Aceite de oliva: 30 ml\n- Lentejas: 240 g');
  expect(shared).not.toContain('Avena');

  await context.setOffline(false);
  await page.reload();
  await expect(oats).toBeChecked();
  await expect(page.getByRole('radio', { name: '3 días' })).toBeChecked();
});
