import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { poll } from '../../../testing/poll';
import { simulatedPhone } from '../simulation/phone';
import { shownOn } from './shown';

const samples = readdirSync(__dirname).filter((name) => name.endsWith('.json.gz'));

test.each(samples)('what a phone stored in %s opens whole, with no network', async (name) => {
  const sample = JSON.parse(gunzipSync(readFileSync(`${__dirname}/${name}`)).toString());
  const files = new Map(sample.files.map(([uri, bytes]) => [uri, Buffer.from(bytes, 'base64')]));
  const phone = simulatedPhone({}, null, { files, keychain: new Map(sample.keychain), online: false });
  await phone.wake();
  await poll('the history', () => phone.app.recordsStore.getState().historyLoaded || undefined);
  const shown = shownOn(phone);
  phone.kill();
  expect(shown).toMatchObject(sample.shown);
});
