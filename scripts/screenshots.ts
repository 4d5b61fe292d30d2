// Usage: npm run screenshots. Redraws the README's picture from a throwaway demo.
// With `-- --all` it writes contact sheets of every screen and state to a temporary folder, and lists the faults it finds.
// `--only <pattern>` does so for the stops whose name matches; `--photos <folder>` gives the long plan its pictures.
import { chromium, type Page } from '@playwright/test';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { BREAKDOWN } from '../e2e/support/breakdowns';
import { isFault, launchOptions, PHONE } from '../e2e/support/browser';
import { launchServer } from '../testing/server';
import { axeViolations, doubleText, layoutFaults, strayWords } from './screens/audit';
import { withDemo } from './screens/demo';
import { hardStates } from './screens/hardStates';
import { contactSheet, photograph, scrollTo, settle, type Look } from './screens/pictures';
import type { Stop } from './screens/steps';
import { tour } from './screens/tour';

const STRIP_FILE = 'docs/images/screens.webp';
const SCREENS_PER_SHEET = 3;

const LIGHT: Look = { colorScheme: 'light', width: 390 };
const DARK: Look = { colorScheme: 'dark', width: 390 };
const NARROW = [LIGHT, DARK].map((look) => ({ ...look, width: 320 }));
const ENLARGED = [
  [NARROW[0]!, 'start'],
  [LIGHT, 'end'],
] as const;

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

/** One row of a sheet: 320 wide in light and dark; 200 % text at 320, and at 390 from its end; 390 in dark and light. */
async function inspect(page: Page, report: (fault: string) => void) {
  const pictures = [];
  for (const look of NARROW) pictures.push(await photograph(page, look));
  [...(await layoutFaults(page)), ...(await strayWords(page))].forEach(report);
  for (const [look, end] of ENLARGED) {
    await settle(page, look);
    const restoreText = await doubleText(page);
    await scrollTo(page, end);
    pictures.push(await photograph(page, look));
    (await layoutFaults(page)).forEach((fault) => report(`at 200 % and ${look.width}, ${fault}`));
    await restoreText();
  }
  await scrollTo(page, 'start');
  for (const look of [DARK, LIGHT]) {
    pictures.push(await photograph(page, look));
    (await axeViolations(page)).forEach((fault) => report(`in ${look.colorScheme}, ${fault}`));
  }
  return pictures;
}

async function inspectAll(page: Page, stops: Stop[], only: RegExp) {
  const folder = mkdtempSync(join(tmpdir(), 'miplan-screens-'));
  console.log(`Writing sheets to ${folder}`);
  let screen = '';
  const report = (fault: string) => {
    console.log(`${screen}: ${fault}`);
    process.exitCode = 1;
  };
  page.on('pageerror', ({ message }) => report(message));
  page.on('console', (line) => isFault(line) && !line.text().includes(BREAKDOWN) && report(line.text()));

  const rows = [];
  for (const [name, open] of stops.slice(0, stops.findLastIndex(([name]) => only.test(name)) + 1)) {
    screen = name;
    await open().catch(({ message }: Error) => report(message));
    if (only.test(name)) rows.push(await inspect(page, report));
  }
  for (let number = 1; rows.length > 0; number += 1) {
    const some = rows.splice(0, SCREENS_PER_SHEET);
    await (await contactSheet(some.flat(), some[0]!.length)).toFile(join(folder, `${number}.png`));
  }
}

const { all, only, photos } = parseArgs({
  options: {
    all: { type: 'boolean' },
    only: { type: 'string' },
    photos: { type: 'string', default: 'server/demo-media/dishes' },
  },
}).values;
const audited = all || only ? new RegExp(only ?? '') : null;

async function onPhone(baseURL: string, stopsOf: (page: Page) => Stop[]) {
  const browser = await chromium.launch(launchOptions);
  try {
    const context = await browser.newContext({
      ...PHONE,
      // The plans' days are those of this machine.
      timezoneId: undefined,
      deviceScaleFactor: audited ? 1 : 1.5,
      reducedMotion: 'reduce',
      baseURL,
    });
    const page = await context.newPage();
    page.setDefaultTimeout(10_000);
    await (audited ? inspectAll(page, stopsOf(page), audited) : drawStrip(page, stopsOf(page)));
  } finally {
    await browser.close();
  }
}

await withDemo((demo) => onPhone(demo.url, (page) => tour(page, demo)));
if (audited) {
  const server = await launchServer({ web: true });
  await onPhone(server.url, (page) => hardStates(page, server, photos)).finally(server.stop);
}
