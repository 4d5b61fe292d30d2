import { samplePlan } from '../../testing/plans';
import { mailedLink } from '../../testing/mailbox';
import { phoneToday } from './browser';
import { expect, test } from './fixtures';

test('the run has the built app, a server with plans, and mail', async ({ page, clinic, server }) => {
  const today = phoneToday();
  const patient = await clinic.enrol({ plan: samplePlan({ from: today, days: 3, alternatives: 20 }) });
  expect((await clinic.record(patient.careLinkId, today, today)).days[0].meals).toHaveLength(4);

  await patient.call('POST', '/auth/link', { email: patient.email });
  const link = await mailedLink(server.mailDir, patient.email);
  expect(link).toMatch(new RegExp(`^${server.url}/entrar#token=[\\w-]+$`));

  await page.goto('/');
  await expect(page.locator('#root')).not.toBeEmpty();
});

test('a console error fails a test', async ({ page }) => {
  test.fail();
  await Promise.all([page.waitForEvent('console'), page.evaluate(() => console.error('on purpose'))]);
});
