import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { openClinic, type Clinic, type Patient } from '../../testing/clinic';
import type { TestServer } from '../../testing/server';
import { isFault } from './browser';

export { expect };

interface Fixtures {
  server: Omit<TestServer, 'stop'>;
  clinic: Clinic;
  /** Fails the test on a page error, a console error or a request to another host. Call it for any extra context. */
  watch: (context: BrowserContext) => void;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: ({}, use) => use(JSON.parse(process.env.MIPLAN_TEST_SERVER!)),
  baseURL: ({ server }, use) => use(server.url),
  clinic: async ({ server }, use) => use(await openClinic(server)),
  watch: [
    async ({ context, server }, use) => {
      const faults: string[] = [];
      const checkHost = (address: string) => {
        const { hostname } = new URL(address);
        if (hostname && hostname !== new URL(server.url).hostname) faults.push(`Request to another host: ${address}`);
      };
      const watch = (watched: BrowserContext) => {
        watched.on('weberror', (failure) => faults.push(`Page error: ${failure.error().stack}`));
        watched.on('console', (line) => {
          if (isFault(line)) faults.push(`Console: ${line.text()}`);
        });
        watched.on('request', (request) => checkHost(request.url()));
        watched.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
      };
      watch(context);
      await use(watch);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

/** Signs in as a returning patient would, and waits until the form has gone. */
export async function signIn(page: Page, { email, password }: Pick<Patient, 'email' | 'password'>) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Ya tengo cuenta' }).click();
  await page.getByLabel('Correo electrónico', { exact: true }).fill(email);
  const passwordField = page.getByLabel('Contraseña', { exact: true });
  await passwordField.fill(password);
  await page.getByRole('button', { name: 'Entrar', exact: true }).click();
  await expect(passwordField).toBeHidden();
}

export async function expectAccessible(page: Page) {
  const violations = async () =>
    (await new AxeBuilder({ page }).analyze()).violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
  // Text that is still fading in has too little contrast for a moment.
  await expect.poll(violations).toEqual([]);
}
