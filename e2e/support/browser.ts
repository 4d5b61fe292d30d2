import type { BrowserContextOptions, ConsoleMessage, LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = (process.env.PATH ?? '').split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));

export const launchOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path)),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'es-ES',
  timezoneId: 'Europe/Madrid',
} satisfies BrowserContextOptions;

/** Today on the emulated phone, whatever this machine's zone. */
export const phoneToday = (): string => new Date().toLocaleDateString('sv', { timeZone: PHONE.timezoneId });

/** Chromium logs each refused or offline request as an error, though the app handles it. */
const FAILED_REQUEST = /^Failed to load resource|^WebSocket connection to .* failed/;

export const isFault = (line: ConsoleMessage) => line.type() === 'error' && !FAILED_REQUEST.test(line.text());
