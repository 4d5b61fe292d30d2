import { FULL_DAY_MS } from '@miplan/domain/days';
import { expect, test } from 'vitest';
import { openClinic } from '../../testing/clinic';
import { keepHouse } from '../src/housekeeping';
import { withHistory } from './everyWrite';
import { expectRefusal, JPEG, PASSWORD as password, stageForFile } from './stage';

const { server, clinic, clock, as, operator, signIn, enrol, tables, filesIn } = await stageForFile();

/** A table that holds nothing of a patient's. Any other, a new one too, must get rows below and then lose them. */
const IMPERSONAL = ['installation', 'professionals', 'media', 'throttles', 'file_trash'];
const HASHES = ['deleted_accounts', 'deleted_sessions'];

test('deletion leaves every table and the file store as if the patient had never come', async () => {
  await withHistory(enrol);
  const otherClinic = await openClinic(server);
  const [before, filesBefore] = [await tables(), filesIn('files')];

  const patient = await withHistory(enrol, { at: otherClinic });
  const { email, user } = patient;
  await patient.submit('POST /meal-logs', { photoPath: null });
  await patient.pro('DELETE');
  await patient.call('POST', '/invitations/accept', await clinic.invite({ patientEmail: email }));
  await patient.upload('meal', JPEG);
  await clinic.invite({ patientEmail: email });
  await operator('POST', '/admin/sign-in-links', { email });
  const during = await tables();
  const untouched = Object.keys(during).filter((name) => during[name].length === before[name].length);
  expect(untouched.sort()).toEqual([...IMPERSONAL, ...HASHES].sort());

  await patient.call('DELETE', '/me');
  const after = await tables();
  const { invitations, deleted_accounts, deleted_sessions } = before;
  expect({ ...after, invitations, deleted_accounts, deleted_sessions }).toEqual(before);
  for (const trace of [email, user.id, patient.careLinkId]) expect(JSON.stringify(after)).not.toContain(trace);
  expect(filesIn('files')).toEqual(filesBefore);
});

test('for 30 days other phones learn of it and the password opens an empty account; then the hashes go', async () => {
  const [returning, gone] = [await withHistory(enrol), await enrol()];
  const otherPhone = as((await signIn({ email: gone.email, password })).token);
  for (const { call } of [returning, gone]) await call('DELETE', '/me');
  clock.advance(29 * FULL_DAY_MS);
  await keepHouse(server.services);
  await expectRefusal(otherPhone('GET', '/sync'), 401, 'account_deleted');
  await expectRefusal(signIn({ email: gone.email, password: 'otra clave más' }), 401, 'wrong_credentials');
  const { user, careLink } = await signIn({ email: returning.email, password });
  expect([user.id === returning.user.id, careLink]).toEqual([false, null]);

  clock.advance(2 * FULL_DAY_MS);
  await keepHouse(server.services);
  expect(await tables()).toMatchObject({ deleted_accounts: [], deleted_sessions: [] });
  await expectRefusal(otherPhone('GET', '/sync'), 401, 'unauthorized');
  await expectRefusal(signIn({ email: gone.email, password }), 401, 'wrong_credentials');
});

test('an unused invitation that named the address does not open to anyone', async () => {
  const { email, call } = await enrol();
  const { code } = await clinic.invite({ patientEmail: email });
  await call('DELETE', '/me');
  await expectRefusal(signIn({ email: 'otra@example.com', password, code }), 410, 'invitation_gone');
});

test('writes and uploads in flight leave nothing behind, and none fails the server', async () => {
  const filesBefore = filesIn('files');
  for (let round = 0; round < 5; round += 1) {
    const { upload, submit, call, pro, careLinkId } = await withHistory(enrol);
    const work = () => [upload('meal', JPEG), submit('POST /water'), pro('POST', '/messages', { text: 'Hola' })];
    const tries = await Promise.allSettled([...work(), call('DELETE', '/me'), ...work(), call('DELETE', '/me')]);
    expect(tries.filter(({ reason }) => reason && ![401, 403, 404].includes(reason.status))).toEqual([]);
    expect(JSON.stringify(await tables())).not.toContain(careLinkId);
  }
  expect(filesIn('files')).toEqual(filesBefore);
});
