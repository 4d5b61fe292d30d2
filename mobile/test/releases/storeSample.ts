import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { listDays, localDay, shiftDay } from '@miplan/domain/days';
import { version } from '../../../package.json';
import { openClinic } from '../../../testing/clinic';
import { samplePlan } from '../../../testing/plans';
import { poll } from '../../../testing/poll';
import { seededDice } from '../simulation/dice';
import { patientActions } from '../simulation/patientActions';
import { simulatedPhone } from '../simulation/phone';
import { server } from '../support/network';
import { sharp } from '../support/pictures';
import { shownOn } from './shown';

// Run by `npm run sample:release`, under jest because the app's stores need its fakes.
test('stores a phone with records of every kind, both sent and waiting', async () => {
  const today = localDay(new Date());
  const days = listDays({ from: shiftDay(today, -1), to: shiftDay(today, 1) });
  const patient = await (await openClinic(server)).enrol({ plan: samplePlan({ from: days[0], days: 3 }) });
  const phone = simulatedPhone(patient, (_, send) => send());
  const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();
  const actions = patientActions({ dice: seededDice('sample'), days, today, picture });
  const doEverything = async () => {
    for (const act of [...actions, ...actions, ...actions]) await act(phone);
  };
  await phone.wake();
  await poll('the plan', () => phone.view().meals.get(today));
  await doEverything();
  await phone.app.uploadSender.run();
  await phone.app.syncNow();
  phone.setOnline(false);
  await doEverything();

  const { files, keychain } = phone.app.hardware;
  const encoded = [...files].map(([uri, bytes]) => [uri, Buffer.from(bytes).toString('base64')]);
  const sample = { files: encoded, keychain: [...keychain], shown: shownOn(phone) };
  phone.kill();
  expect(new Set(sample.shown.writes.map(({ write }) => write.kind)).size).toBe(12);
  writeFileSync(`${__dirname}/${version}.json.gz`, gzipSync(JSON.stringify(sample)));
});
