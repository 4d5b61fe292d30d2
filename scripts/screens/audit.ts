import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function axeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

const CONTROLS = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab', 'slider'].map((role) => `[role=${role}]`);

const smallControls = (page: Page) =>
  page.locator(`:is(${CONTROLS}, input, textarea):not([aria-hidden=true]):visible`).evaluateAll((controls) =>
    controls.flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      return Math.min(width, height) < 43.5 ? [`${width} by ${height}: ${control.ariaLabel}`] : [];
    }),
  );

/** An ISO date, a text's key or placeholder, a missing value, or English. */
const STRAY =
  /\d{4}-\d\d-\d\d|\{\{|(?<![@\w./-])[a-z]+[.:_][a-z]\w+(?![@\w./-])|\b(undefined|null|NaN|the|and|of|[Nn]ext|[Cc]lose|[Ll]oading)\b/g;

export async function strayWords(page: Page) {
  const names = await page.locator('[aria-label]').evaluateAll((named) => named.map(({ ariaLabel }) => ariaLabel));
  const words = [await page.locator('body').innerText(), ...names].join('\n');
  return [...new Set(words.match(STRAY))].map((word) => `stray: ${word}`);
}

/** The texts that are wider than their box, and the words of a control or a heading that are split across lines. */
const clippedTexts = (page: Page) =>
  page.locator('[dir="auto"]:not(input, textarea):visible').evaluateAll(
    (texts, controls) =>
      texts.flatMap((text) => {
        const isCut = text.scrollWidth > text.clientWidth + 2 && getComputedStyle(text).textOverflow !== 'ellipsis';
        const spill = text.getBoundingClientRect().right - text.parentElement!.getBoundingClientRect().right;
        if (isCut || spill > 2) return [`clipped: ${text.textContent}`];
        const node = text.firstChild;
        if (!(node instanceof Text) || !text.closest(`${controls}, [role=heading]`)) return [];
        return [...node.data.matchAll(/[\p{L}\d]+/gu)].flatMap(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const tops = [...new Set([...range.getClientRects()].map(({ top }) => top))];
          // Lines past an ellipsis are laid out too, unseen.
          return tops.length > 1 && tops[1]! < text.getBoundingClientRect().bottom - 2 ? [`split: ${word}`] : [];
        });
      }),
    CONTROLS,
  );

export const layoutFaults = async (page: Page) => [
  ...new Set((await Promise.all([smallControls, clippedTexts, overflowingTexts].map((check) => check(page)))).flat()),
];

/** The texts that cross a side of the window. */
const overflowingTexts = (page: Page) =>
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
  child: Fiber | null;
  sibling: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
  memoizedState: Hook | null;
}

interface Hook {
  next: Hook | null;
  memoizedState?: { fontScale?: number };
  queue?: { dispatch(state: object): void };
}

/** A browser's `fontScale` is always 1, so this sets the state of each `useWindowDimensions`, until the next resize. */
const setFontScale = (page: Page, fontScale: number) =>
  page.locator('#root').evaluate(async (root, fontScale) => {
    const size = { width: innerWidth, height: innerHeight, fontScale };
    const container = Object.entries(root).find(([key]) => key.startsWith('__reactContainer'))?.[1];
    const fibers: (Fiber | null)[] = [container.stateNode.current];
    for (const fiber of fibers) {
      if (fiber) fibers.push(fiber.child, fiber.sibling);
      for (let hook = fiber?.memoizedState; hook; hook = hook.next) {
        if (hook.memoizedState?.fontScale) hook.queue?.dispatch({ ...hook.memoizedState, ...size });
      }
    }
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
  }, fontScale);

/**
 * Enlarges text as a phone's 200 % setting does: each up to its own `maxFontSizeMultiplier`, which icons lack.
 * Returns the way back.
 */
export async function doubleText(page: Page) {
  await setFontScale(page, 2);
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
  return async () => {
    await style.evaluate((element) => element.parentNode?.removeChild(element));
    await setFontScale(page, 1);
  };
}
