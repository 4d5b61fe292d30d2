import { apiCaller, newEmail } from '../../testing/clinic';
import {
  airplaneMode,
  fireEvent,
  hardware,
  newClinic,
  openApp,
  openAppAs,
  press,
  resumeApp,
  samplePlan,
  screen,
  server,
  today,
  waitFor,
} from './support/app';
import { placePicture } from './support/pictures';

const weekPlan = () => samplePlan({ from: today(), days: 7 });
const heading = (name) => screen.findByRole('heading', { name });
const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function enter({ email, password }) {
  await fill('Correo electrónico', email);
  await fill('Contraseña', password);
  await press('Entrar');
}

async function signInAgain(patient) {
  await press('Ya tengo cuenta');
  await enter(patient);
}

async function withUnsentDinner() {
  const clinic = await newClinic();
  const patient = await clinic.enrol({ plan: weekPlan() });
  await openAppAs(patient);
  await screen.findByRole('button', { name: 'Marcar como hecha: Cena' });
  await airplaneMode(true);
  await press('Marcar como hecha: Cena');
  await waitFor(() => expect(storedWrites()).toHaveLength(1));
  return { clinic, patient };
}

const storedWrites = () => [...hardware.files.keys()].filter((uri) => /outbox\/write-.*\.a$/.test(uri));

test('acceptance 1: a code that does not exist is called invalid, and Welcome stays', async () => {
  await openApp();
  await fill('Código de invitación', 'ZZZZ2222');
  await press('Continuar');
  expect(await screen.findByText(/^Esta invitación no es válida/)).toBeOnTheScreen();
  expect(await heading('Tu plan, día a día')).toBeOnTheScreen();
});

test('acceptance 2: an invitation link leads to the four meals of today', async () => {
  const clinic = await newClinic();
  const { code, careLinkId } = await clinic.invite();
  await clinic.publish(careLinkId, weekPlan());
  await openApp(`/invitacion/${code}`);
  await press('Continuar');
  await enter({ email: newEmail(), password: 'una clave nueva' });
  expect(await screen.findAllByRole('button', { name: /^Marcar como hecha: / })).toHaveLength(4);
  expect((await clinic.call('GET', '/pro/invitations')).invitations).toMatchObject([{ status: 'accepted' }]);
});

test('acceptance 3: without a care link the patient waits, by deep link too', async () => {
  const clinic = await newClinic();
  const patient = await clinic.enrol();
  await clinic.call('DELETE', `/pro/care-links/${patient.careLinkId}`);
  await openApp();
  await signInAgain(patient);
  await heading('Esperando invitación');
  for (const path of ['/', '/chat', '/perfil']) {
    await openApp(path);
    expect(await heading('Esperando invitación')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  }
});

test('acceptance 12: typing DELETE signs out, and signing in again shows Waiting', async () => {
  const patient = await (await newClinic()).enrol();
  await openAppAs(patient, '/privacidad');
  await press('Eliminar cuenta');
  await fill('Escribe DELETE para confirmar', 'DELETE');
  await press('Eliminar para siempre');
  await signInAgain(patient);
  expect(await heading('Esperando invitación')).toBeOnTheScreen();
});

test.each(['#', '?'])('a sign-in link with its token after %s is spent only by the button', async (mark) => {
  const { email } = await (await newClinic()).enrol();
  const { link } = await apiCaller(server.url, server.adminToken)('POST', '/admin/sign-in-links', { email });
  const path = `/entrar${mark}${link.split('#')[1]}`;
  await openApp(path);
  await openApp(path);
  await press('Entrar');
  expect(await screen.findByRole('tab', { name: 'Hoy' })).toBeOnTheScreen();
});

test.each([
  ['the same patient', 25],
  ['another patient', 0],
])('after a 401 and a sign-in by %s, the unsent dinner gives %d per cent', async (_who, adherence) => {
  const { clinic, patient } = await withUnsentDinner();
  await patient.call('POST', '/auth/sign-out');
  await airplaneMode(false);
  await resumeApp();
  await screen.findByText(/^Tu sesión terminó/);
  expect(storedWrites()).toHaveLength(1);
  await signInAgain(adherence ? patient : await clinic.enrol());
  await waitFor(() => expect(storedWrites()).toEqual([]));
  expect((await clinic.record(patient.careLinkId, today(), today())).days[0].adherence).toBe(adherence);
});

test('signing out warns of what is unsent, then erases everything', async () => {
  await withUnsentDinner();
  await placePicture();
  await press('Más', 'tab');
  await press('Cerrar sesión');
  await screen.findByText(/^Hay 1 registro sin enviar/);
  await press('Cerrar sesión de todos modos');
  await heading('Tu plan, día a día');
  await waitFor(() => expect([...hardware.files.keys(), ...hardware.keychain.keys()]).toEqual([]));
});
