import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function axeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

/** The texts that cross a side of the window. */
export const overflowingTexts = (page: Page) =>
  page.locator('[dir="auto"]:visible').evaluateAll((texts) =>
    texts.flatMap((text) => {
      const { left, right } = text.getBoundingClientRect();
      const crosses = [0, document.documentElement.clientWidth].some((side) => left < side - 1 && right > side + 1);
      return crosses ? [`overflow: ${text.textContent}`] : [];
    }),
  );

/** Doubles all text but icons, as a phone's largest setting does. Returns the way back. */
export async function doubleText(page: Page) {
  const rules = await page.locator('[dir="auto"], input, textarea').evaluateAll((texts) =>
    texts.flatMap((text, index) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
      if (/ionicons/i.test(fontFamily)) return [];
      text.setAttribute('data-doubled', `${index}`);
      return `[data-doubled="${index}"] {
        font-size: calc(2 * ${fontSize}) !important; line-height: calc(2 * ${lineHeight}) !important }`;
    }),
  );
  const style = await page.addStyleTag({ content: rules.join('\n') });
  return () => style.evaluate((element) => element.parentNode?.removeChild(element));
}
