import { router } from 'expo-router';
import { pdfOfSize } from '../../testing/pdf';
import {
  act,
  fireEvent,
  hardware,
  newClinic,
  openAppAs,
  press,
  resumeApp,
  samplePlan,
  screen,
  today,
  waitFor,
} from './support/app';
import { otherApps } from './support/otherApps';

const QUESTION = '¿Descartar sin guardar?';

async function openThrough(url, buttons) {
  const patient = await (await newClinic()).enrol({ plan: samplePlan({ from: today(), days: 1 }) });
  await openAppAs(patient, url);
  for (const name of buttons) await press(name);
  return patient;
}

const FORMS = [
  ['Cantidad de agua', '/', [/^Agua: /, 'Otra cantidad'], 'Cerrar'],
  ['Peso', '/progreso', ['Añadir registro: Peso'], 'Cerrar'],
  ['Nota', '/', ['Marcar como hecha: Cena', /^Cena · /, 'Añadir nota'], 'Cerrar'],
  ['Nombre', '/mas', ['Perfil'], 'Volver'],
  ['Contraseña nueva', '/perfil', [], 'Volver'],
];

test.each(FORMS)('what is typed in %s is dropped only after a question', async (label, url, buttons, exit) => {
  await openThrough(url, buttons);
  fireEvent.changeText(await screen.findByLabelText(label), '33');
  await press(exit);
  await press('Seguir aquí');
  expect(screen.getByDisplayValue('33')).toBeOnTheScreen();

  await press(exit);
  await press('Descartar');
  await waitFor(() => expect(screen.queryByDisplayValue('33')).toBeNull());
  expect(screen.queryByText(QUESTION)).toBeNull();
});

test.each(FORMS)('an untouched %s is left with no question', async (label, url, buttons, exit) => {
  await openThrough(url, buttons);
  await screen.findByLabelText(label);
  await press(exit);
  await waitFor(() => expect(screen.queryByLabelText(label)).toBeNull());
});

test("the system's back asks before dropping a report's file", async () => {
  hardware.files.set('file:///cache/a.pdf', pdfOfSize(2000));
  otherApps.document = { uri: 'file:///cache/a.pdf', name: 'a.pdf', mimeType: 'application/pdf' };
  await openThrough('/informes', ['Subir informe', 'Elegir un archivo']);
  await screen.findByText('a.pdf');
  act(() => router.back());
  await press('Descartar');
  expect(await screen.findByText('Aún no has subido informes')).toBeOnTheScreen();
});

test('a half-typed name does not hold open a session that has ended', async () => {
  const patient = await openThrough('/perfil', []);
  fireEvent.changeText(await screen.findByLabelText('Nombre'), 'Luc');
  await patient.call('POST', '/auth/sign-out');
  await resumeApp();
  expect(await screen.findByText(/^Tu sesión terminó/)).toBeOnTheScreen();
});
