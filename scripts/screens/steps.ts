import type { Page } from '@playwright/test';

export type Stop = [name: string, open: () => Promise<unknown>];

export function stepsOn(page: Page) {
  const tap = (name: string | RegExp) => page.getByRole('button', { name }).first().click();

  /** Opens a path, then taps each button in turn. */
  const at =
    (path: string, ...buttons: (string | RegExp)[]) =>
    async () => {
      await page.goto(path);
      await page.getByRole('heading').first().waitFor();
      for (const button of buttons) await tap(button);
    };

  const type = (label: string, text: string) => page.getByLabel(label, { exact: true }).last().fill(text);

  async function pickFile(button: string | RegExp, file: string) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(button)]);
    await chooser.setFiles(file);
  }

  async function answerCheckIn() {
    for (const [index, share] of [0.7, 0.5, 0.7].entries()) {
      const slider = page.getByRole('slider').nth(index);
      const { width, height } = (await slider.boundingBox())!;
      await slider.tap({ position: { x: width * share, y: height / 2 } });
    }
  }

  return { tap, at, type, pickFile, answerCheckIn };
}
