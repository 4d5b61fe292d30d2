import 'fake-indexeddb/auto';
import { disk as phoneDisk } from '@/device/disk';
import { disk as webDisk } from '@/device/disk.web';
import { files as phoneFiles } from '@/device/files';
import { files as webFiles } from '@/device/files.web';
import { sessionToken as phoneToken } from '@/device/sessionToken';
import { sessionToken as webToken } from '@/device/sessionToken.web';
import { hardware, newHardware } from './support/hardware';

afterEach(() => void Object.assign(hardware, newHardware()));

describe.each([
  ['phone', phoneDisk, phoneFiles, phoneToken],
  ['browser', webDisk, webFiles, webToken],
])('storage in a %s', (_, disk, files, token) => {
  test('keeps documents by shelf and key', async () => {
    await disk.write('outbox', 'one', { note: 'añejo 🍎' });
    await disk.write('outbox', 'two', { count: 1 });
    await disk.write('outbox', 'two', { count: 2 });
    await disk.write('cache', 'one', {});
    expect(await disk.read('outbox', ['two', 'none', 'one'])).toEqual([{ count: 2 }, undefined, { note: 'añejo 🍎' }]);
    await disk.remove('outbox', 'one');
    await disk.remove('outbox', 'none');
    expect(await disk.readAll('outbox')).toEqual([['two', { count: 2 }]]);
    await disk.clear('outbox');
    expect(await disk.readAll('outbox')).toEqual([]);
    expect((await disk.readAll('cache')).map(([key]) => key)).toEqual(['one']);
  });

  test('keeps files by name', async () => {
    await files.put('plate', new Uint8Array([1, 2, 3]).buffer, 'image/jpeg');
    expect(await files.names()).toEqual(['plate']);
    expect(await files.uriOf('other')).toBeNull();
    await files.remove('plate');
    expect([await files.names(), await files.uriOf('plate')]).toEqual([[], null]);
  });

  test('keeps the session token', async () => {
    await token.write('secret');
    expect(await token.read()).toBe('secret');
    await token.remove();
    expect(await token.read()).toBeNull();
  });
});

describe('a phone that loses power', () => {
  /** Tears the storage step after `whole` others, and lets none follow. */
  async function writeUntilPowerFails(document, whole) {
    hardware.beforeStorage = () => {
      if (whole < 0) throw new Error('No power');
      return whole-- === 0 ? 5 : undefined;
    };
    const saved = await phoneDisk.write('outbox', 'key', document).then(
      () => true,
      () => false,
    );
    hardware.beforeStorage = () => {};
    return saved;
  }

  test.each([
    [0, 0],
    [0, 1],
    [1, 0],
    [1, 1],
  ])('keeps the last saved document through two torn writes (%i, %i)', async (...tears) => {
    let expected = { version: 0 };
    await phoneDisk.write('outbox', 'key', expected);
    for (const [index, whole] of tears.entries()) {
      const document = { version: index + 1 };
      if (await writeUntilPowerFails(document, whole)) expected = document;
      expect(await phoneDisk.read('outbox', ['key'])).toEqual([expected]);
    }
  });

  test('never shows half a file', async () => {
    hardware.beforeStorage = () => 1;
    await expect(phoneFiles.put('plate', new Uint8Array(10).buffer, 'image/jpeg')).rejects.toThrow('cut short');
    expect(await phoneFiles.uriOf('plate')).toBeNull();
  });
});
