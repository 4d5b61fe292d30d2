import { samplePlan } from '../testing/plans';
import { phoneToday } from './support/browser';
import { expect, signIn, test } from './support/fixtures';

const title = (page) => page.getByRole('heading', { level: 1 });
const dinner = (page) => page.getByRole('button', { name: /^Cena · 21:00/ });

test.beforeEach(async ({ page, clinic }) => {
  await signIn(page, await clinic.enrol({ plan: samplePlan({ from: phoneToday(), days: 7 }) }));
  await expect(dinner(page)).toBeVisible();
});

test('a covered screen is out of the keyboard’s reach, and comes back scrolled as it was', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await dinner(page).scrollIntoViewIfNeeded();
  const place = await dinner(page).boundingBox();
  await dinner(page).click();
  await expect(title(page)).toHaveText('Cena · 21:00');

  const reached = new Set();
  for (let presses = 0; presses < 20; presses += 1) {
    await page.keyboard.press('Tab');
    reached.add(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  expect([...reached]).toContain('Marcar como hecha');
  expect([...reached]).not.toContain('Compra');

  await page.goBack();
  await expect.poll(() => dinner(page).boundingBox()).toEqual(place);
});

test('a tab has its own address, which a reload and the back button follow', async ({ page }) => {
  await page.getByRole('tab', { name: 'Compra' }).click();
  await expect(page).toHaveURL('/compra');
  await page.goBack();
  await expect(title(page)).toHaveText('Hoy');
  await page.goForward();
  await expect(title(page)).toHaveText('Compra');
  await page.reload();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Compra');
  await page.getByRole('tab', { name: 'Hoy' }).click();
  await expect(dinner(page)).toBeVisible();
});
