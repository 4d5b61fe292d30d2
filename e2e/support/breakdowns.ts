import type { Page } from '@playwright/test';

export const BREAKDOWN = 'Broken on purpose';

/** Makes the browser's storage fail on every load, until the returned function is called. */
export async function breakStorage(page: Page) {
  await page.addInitScript((message) => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...given) {
      if (sessionStorage.getItem('mended')) return transaction.apply(this, given);
      throw new DOMException(message, 'UnknownError');
    };
  }, BREAKDOWN);
  return () => page.evaluate(() => sessionStorage.setItem('mended', 'yes'));
}
