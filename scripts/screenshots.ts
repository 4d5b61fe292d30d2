// Usage: npm run screenshots [-- --all]. Redraws the README's picture from a throwaway demo.
// With --all it writes contact sheets of every screen to a temporary folder instead, and lists the faults it finds.
import { chromium, type Page } from '@playwright/test';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { launchOptions, PHONE } from '../e2e/support/browser';
import { axeViolations, doubleText, overflowingTexts } from './screens/audit';
import { withDemo } from './screens/demo';
import { contactSheet, photograph, type Look } from './screens/pictures';
import { tour, type Stop } from './screens/tour';

const STRIP_FILE = 'docs/images/screens.webp';
const SCREENS_PER_SHEET = 3;

const LIGHT: Look = { colorScheme: 'light', width: 390 };
const DARK: Look = { colorScheme: 'dark', width: 390 };
const NARROW = [LIGHT, DARK].map((look) => ({ ...look, width: 320 }));

const STRIP: Record<string, Look> = {
  today: LIGHT,
  meal: LIGHT,
  alternatives: LIGHT,
  'check-in-answered': LIGHT,
  progress: DARK,
};

async function drawStrip(page: Page, stops: Stop[]) {
  const pictures = [];
  for (const [name, open] of stops.filter(([name]) => name in STRIP)) {
    await open();
    pictures.push(await photograph(page, STRIP[name]!));
  }
  await (await contactSheet(pictures, pictures.length)).webp({ quality: 68, effort: 6 }).toFile(STRIP_FILE);
  console.log(`Wrote ${STRIP_FILE}`);
}

/** One row of a sheet: 320 wide in light and dark, 200 % text, then 390 wide in dark and light. */
async function inspect(page: Page, report: (fault: string) => void) {
  const pictures = [];
  for (const look of NARROW) pictures.push(await photograph(page, look));
  (await overflowingTexts(page)).forEach(report);
  const restoreText = await doubleText(page);
  pictures.push(await photograph(page, LIGHT));
  (await overflowingTexts(page)).forEach((fault) => report(`at 200 %, ${fault}`));
  await restoreText();
  for (const look of [DARK, LIGHT]) {
    pictures.push(await photograph(page, look));
    (await axeViolations(page)).forEach((fault) => report(`in ${look.colorScheme}, ${fault}`));
  }
  return pictures;
}

async function inspectAll(page: Page, stops: Stop[]) {
  const folder = mkdtempSync(join(tmpdir(), 'miplan-screens-'));
  console.log(`Writing sheets to ${folder}`);
  let screen = '';
  const report = (fault: string) => {
    console.log(`${screen}: ${fault}`);
    process.exitCode = 1;
  };
  page.on('pageerror', ({ message }) => report(message));
  page.on('console', (line) => line.type() === 'error' && report(line.text()));

  for (let first = 0; first < stops.length; first += SCREENS_PER_SHEET) {
    const rows = [];
    for (const [name, open] of stops.slice(first, first + SCREENS_PER_SHEET)) {
      screen = name;
      await open().catch(({ message }: Error) => report(message));
      rows.push(await inspect(page, report));
    }
    const sheet = await contactSheet(rows.flat(), rows[0]!.length);
    await sheet.toFile(join(folder, `${first / SCREENS_PER_SHEET + 1}.png`));
  }
}

const { all } = parseArgs({ options: { all: { type: 'boolean' } } }).values;

await withDemo(async (demo) => {
  const browser = await chromium.launch(launchOptions);
  try {
    const context = await browser.newContext({
      ...PHONE,
      // The demo's days are those of this machine.
      timezoneId: undefined,
      deviceScaleFactor: all ? 1 : 1.5,
      reducedMotion: 'reduce',
      baseURL: demo.url,
    });
    const page = await context.newPage();
    await (all ? inspectAll : drawStrip)(page, tour(page, demo));
  } finally {
    await browser.close();
  }
});
