import type { Page } from '@playwright/test';

/** Makes the browser's storage fail on every load, until the returned function is called. */
export async function breakStorage(page: Page) {
  await page.addInitScript(() => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...given) {
      if (sessionStorage.getItem('mended')) return transaction.apply(this, given);
      throw new DOMException('Broken on purpose', 'UnknownError');
    };
  });
  return () => page.evaluate(() => sessionStorage.setItem('mended', 'yes'));
}
