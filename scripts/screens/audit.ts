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

/** React's record of a component, which it hangs on the element. */
interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

/**
 * Enlarges text as a phone's 200 % setting does: each up to its own `maxFontSizeMultiplier`, which icons lack.
 * Layouts that read `fontScale` still see 1. Returns the way back.
 */
export async function doubleText(page: Page) {
  const rules = await page.locator('[dir="auto"], [dir="auto"] span, input, textarea').evaluateAll((texts) =>
    texts.flatMap((text, index) => {
      let fiber: Fiber | null = Object.entries(text).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      const scale = fiber?.memoizedProps?.maxFontSizeMultiplier;
      if (!scale || fiber?.memoizedProps?.allowFontScaling === false) return [];
      const { fontSize, lineHeight } = getComputedStyle(text);
      text.setAttribute('data-enlarged', `${index}`);
      return `[data-enlarged="${index}"] {
        font-size: calc(${scale} * ${fontSize}) !important; line-height: calc(${scale} * ${lineHeight}) !important }`;
    }),
  );
  const style = await page.addStyleTag({ content: rules.join('\n') });
  return () => style.evaluate((element) => element.parentNode?.removeChild(element));
}
