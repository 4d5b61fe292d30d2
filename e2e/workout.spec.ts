import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { DEMO_CLIP_KEYS, demoRoutine } from '../server/src/demo/content/routine';
import { expect, expectAccessible, signIn, test } from './support/fixtures';

test('acceptance 11: with no routine, Workout says so', async ({ page, clinic }) => {
  await signIn(page, await clinic.enrol());
  await page.goto('/rutina');
  await expect(page.getByText('Tu profesional no ha añadido una rutina.')).toBeVisible();
  await expectAccessible(page);
});

test("each of the demo's clips plays with one tap", async ({ page, clinic }) => {
  const patient = await clinic.enrol();
  const urls = new Map<string, string>();
  for (const key of DEMO_CLIP_KEYS) {
    urls.set(key, await clinic.uploadMedia(readFileSync(`server/demo-media/clips/${key}.mp4`)));
  }
  const routine = demoRoutine((key) => urls.get(key)!);
  await clinic.call('PUT', `/pro/care-links/${patient.careLinkId}/routine`, routine);
  await signIn(page, patient);
  await page.goto('/rutina');

  const video = page.locator('video');
  for (const { name, videoUrl } of routine.exercises) {
    await page.getByRole('button', { name: `Ver vídeo: ${name}` }).click();
    await expect.poll(() => video.getAttribute('src')).toContain(basename(videoUrl!));
    await expect.poll(() => video.evaluate((clip: HTMLVideoElement) => clip.currentTime)).toBeGreaterThan(0.2);
    await expect(video).toHaveJSProperty('videoWidth', 640);
  }
  await expectAccessible(page);
});
