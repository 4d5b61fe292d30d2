import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { PHONE } from '../../e2e/support/browser';

const GAP = 16;
const SETTLE_MS = 250;

export interface Look {
  colorScheme: 'light' | 'dark';
  width: number;
}

export async function settle(page: Page, { colorScheme, width }: Look) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ ...PHONE.viewport, width });
  await page.getByText('Cargando…').first().waitFor({ state: 'hidden' });
  await page.waitForLoadState('networkidle');
  await page.waitForTimeout(SETTLE_MS);
}

export async function photograph(page: Page, look: Look) {
  await settle(page, look);
  return page.screenshot();
}

/** Takes whatever scrolls to its end, or back to its start. */
export const scrollTo = (page: Page, end: 'start' | 'end') =>
  page.locator('div:visible').evaluateAll(
    (boxes, top) => {
      for (const box of boxes) if (getComputedStyle(box).overflowY === 'auto') box.scrollTop = top;
    },
    end === 'end' ? 1e6 : 0,
  );

/** Lays pictures of one height out in rows, on a transparent ground. */
export async function contactSheet(pictures: Buffer[], columns: number) {
  const sizes = await Promise.all(pictures.map((picture) => sharp(picture).metadata()));
  const width = Math.max(...sizes.map((size) => size.width));
  const { height } = sizes[0]!;
  const rows = Math.ceil(pictures.length / columns);
  const size = { width: columns * (width + GAP) - GAP, height: rows * (height + GAP) - GAP };
  return sharp({ create: { ...size, channels: 4, background: '#0000' } }).composite(
    pictures.map((input, index) => ({
      input,
      left: (index % columns) * (width + GAP),
      top: Math.floor(index / columns) * (height + GAP),
    })),
  );
}
