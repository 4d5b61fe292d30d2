import { selectionAsync } from 'expo-haptics';
import { localMoment, mondayOf, shiftDay } from '@miplan/domain/days';
import { fullDay, sentenceCase } from '@/i18n/format';
import { chatDraft } from '@/stores/chatDraft';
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
  setPhoneClock,
  today,
  waitFor,
} from './support/app';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), selectionAsync: jest.fn(async () => {}) }));

const TODAY = today();
const YESTERDAY = shiftDay(TODAY, -1);
const BANNER = '¿Cómo estás hoy?';
const SUMMARY = /^Editar el check-in de hoy/;
const NOT_LIVE = /Nadie vigila esto en tiempo real.*servicios de emergencia o ve a urgencias/;

const slider = (name) => screen.getByRole('adjustable', { name });
const note = () => screen.getByLabelText('Nota');
const touchAt = (stop, pageY = 0) => ({ nativeEvent: { locationX: stop * 60 - 30, pageX: stop * 60, pageY } });

async function layOut(name) {
  const laidOut = { nativeEvent: { layout: { width: 300 } } };
  fireEvent(await screen.findByRole('adjustable', { name }), 'layout', laidOut);
}

async function answer(mood, energy, rest) {
  for (const [name, stop] of Object.entries({ Ánimo: mood, Energía: energy, Descanso: rest })) {
    if (!stop) continue;
    await layOut(name);
    fireEvent(slider(name), 'responderGrant', touchAt(stop));
    fireEvent(slider(name), 'responderRelease', touchAt(stop));
  }
}

async function enrol() {
  const clinic = await newClinic();
  const patient = await clinic.enrol({ plan: samplePlan({ from: shiftDay(TODAY, -14), days: 17 }) });
  const stored = async () => (await patient.call('GET', `/checkins?from=${shiftDay(TODAY, -3)}&to=${TODAY}`)).checkIns;
  return {
    ...patient,
    checkIn: (date, fields = {}) =>
      patient.write('POST', '/checkins', { date, mood: 2, energy: 3, rest: 4, ...fields }),
    expectStored: (rows) => waitFor(async () => expect(await stored()).toMatchObject(rows)),
  };
}

test('check-in 1, 5, 7: five taps save it offline; it is sent later, and a second save edits it', async () => {
  const patient = await enrol();
  await openAppAs(patient);
  await press(BANNER);
  await airplaneMode(true);
  await answer(4, 1, 5);
  await press('Guardar');
  expect(await screen.findByRole('button', { name: SUMMARY })).toHaveTextContent(/Guardado en este teléfono/);
  expect(screen.queryByRole('button', { name: BANNER })).toBeNull();

  await openApp();
  await screen.findByText('Guardado en este teléfono');
  await airplaneMode(false);
  await screen.findByText('Enviado a Marta Prueba');
  await press(SUMMARY);
  expect(slider('Energía')).toHaveAccessibilityValue({ text: 'Muy baja, 1 de 5' });
  await press('Guardar');
  await screen.findByRole('button', { name: /Enviado a Marta Prueba/ });
  await patient.expectStored([{ date: TODAY, mood: 4, energy: 1, rest: 5, edited: false }]);

  await press(SUMMARY);
  await answer(null, 3);
  await press('Guardar');
  await patient.expectStored([{ date: TODAY, mood: 4, energy: 3, rest: 5, edited: true }]);
});

test('check-in 1: a dismissed banner stays away for that day, and Más still leads in', async () => {
  setPhoneClock(new Date(`${YESTERDAY}T23:00`));
  await openAppAs(await enrol());
  await press('Ocultar el check-in por hoy');
  await openApp();
  await screen.findAllByRole('button', { name: /^Marcar como hecha/ });
  expect(screen.queryByRole('button', { name: BANNER })).toBeNull();

  setPhoneClock(new Date(`${TODAY}T08:00`));
  await resumeApp();
  await screen.findByRole('button', { name: BANNER });

  await openApp('/mas');
  await press(/^Check-in/);
  await answer(3, 3, 3);
  await press('Guardar');
  await screen.findByRole('button', { name: SUMMARY });
});

test('check-in 2, 3, 10: sliders start unset, follow a drag and a screen reader, and ignore a scroll', async () => {
  const patient = await enrol();
  await openAppAs(patient, '/check-in');
  await press('Guardar');
  expect(screen.getByText('Falta responder: Ánimo, Energía, Descanso')).toBeOnTheScreen();

  await layOut('Ánimo');
  selectionAsync.mockClear();
  fireEvent(slider('Ánimo'), 'responderGrant', touchAt(3));
  for (const stop of [2, 2.2, 1, -2]) fireEvent(slider('Ánimo'), 'responderMove', touchAt(stop));
  fireEvent(slider('Ánimo'), 'responderRelease', touchAt(-2));
  expect(slider('Ánimo')).toHaveAccessibilityValue({ text: 'Muy bajo, 1 de 5' });
  expect(selectionAsync).toHaveBeenCalledTimes(2);

  for (const actionName of ['increment', 'increment', 'increment', 'increment', 'decrement']) {
    fireEvent(slider('Energía'), 'accessibilityAction', { nativeEvent: { actionName } });
  }
  expect(slider('Energía')).toHaveAccessibilityValue({ text: 'Alta, 4 de 5' });

  await layOut('Descanso');
  fireEvent(slider('Descanso'), 'responderGrant', touchAt(2));
  fireEvent(slider('Descanso'), 'responderRelease', touchAt(2, -90));
  await press('Guardar');
  expect(slider('Descanso')).toHaveAccessibilityValue({ text: 'Sin responder' });
  expect(screen.getByText('Falta responder: Descanso')).toBeOnTheScreen();
  expect(screen.getByText(NOT_LIVE)).toBeOnTheScreen();
  await patient.expectStored([]);
});

test('check-in 4: a draft survives a kill, a long note and a full disk, and a note can be cleared', async () => {
  const patient = await enrol();
  await openAppAs(patient, '/check-in');
  await answer(5, 4, 3);
  fireEvent.changeText(note(), 'a'.repeat(1001));
  await press('Guardar');
  expect(screen.getByText('La nota es demasiado larga.')).toBeOnTheScreen();

  await openApp();
  await screen.findByText('Tienes respuestas sin guardar');
  await press(BANNER);
  expect(note()).toHaveDisplayValue('a'.repeat(1001));
  fireEvent.changeText(note(), ' Día largo ');
  hardware.beforeStorage = () => {
    throw new Error('No space left');
  };
  await press('Guardar');
  await screen.findByText(/espacio/);
  hardware.beforeStorage = () => {};
  await press('Guardar');
  await patient.expectStored([{ mood: 5, energy: 4, rest: 3, note: 'Día largo' }]);

  await press(SUMMARY);
  await press('Borrar nota');
  await press('Descartar cambios');
  expect(note()).toHaveDisplayValue('Día largo');
  await press('Borrar nota');
  await press('Guardar');
  await patient.expectStored([{ mood: 5, note: null }]);
});

test('check-in 5: saving at 00:01 keeps the date on which the form opened', async () => {
  const patient = await enrol();
  setPhoneClock(new Date(`${YESTERDAY}T23:58`));
  await openAppAs(patient, '/check-in');
  await answer(3, 3, 2);
  setPhoneClock(new Date(`${TODAY}T00:01`));
  await resumeApp();
  expect(screen.getByText(sentenceCase(fullDay(YESTERDAY)))).toBeOnTheScreen();
  await press('Guardar');
  await screen.findByRole('button', { name: BANNER });
  await patient.expectStored([{ date: YESTERDAY, rest: 2 }]);
});

test('check-in 6, 12: yesterday can be filled in; an older day only read and commented on', async () => {
  const patient = await enrol();
  const older = shiftDay(TODAY, -2);
  await patient.checkIn(older);
  await openAppAs(patient, '/check-in');
  await answer(5);
  await press('Ayer', 'radio');
  expect(slider('Ánimo')).toHaveAccessibilityValue({ text: 'Sin responder' });
  await answer(1, 2, 3);
  await press('Guardar');
  await patient.expectStored([{ date: older }, { date: YESTERDAY, mood: 1, late: true }]);

  await openApp(`/check-in?dia=${older}`);
  await screen.findByText('Solo se pueden cambiar los check-ins de hoy y de ayer.');
  expect(screen.queryByRole('adjustable')).toBeNull();
  await press('Comentar en el chat');
  expect(chatDraft.get()).toBe(`Sobre mi check-in del ${fullDay(older)}: `);
  await screen.findByRole('tab', { name: /^Chat/, selected: true });
});

test.each([shiftDay(TODAY, 1), 'ayer'])('a link to the day "%s" opens today', async (day) => {
  await openAppAs(await enrol(), `/check-in?dia=${day}`);
  expect(screen.getByRole('heading', { name: BANNER })).toBeOnTheScreen();
});

test("check-in 7: another phone's later edit replaces one that waited offline", async () => {
  const patient = await enrol();
  await openAppAs(patient);
  await press(BANNER);
  await airplaneMode(true);
  await answer(1, 1, 1);
  await press('Guardar');
  await screen.findByText('Guardado en este teléfono');
  await patient.checkIn(TODAY, { mood: 5, at: localMoment(new Date()) });
  await airplaneMode(false);
  await screen.findByRole('button', { name: /Ánimo: Muy bueno.*Enviado/ });
  await patient.expectStored([{ mood: 5 }]);
});

test('check-in 8: the history has averages, gaps, a list, and each day beside its meals', async () => {
  const patient = await enrol();
  const monday = shiftDay(mondayOf(TODAY), -7);
  const longAgo = shiftDay(TODAY, -80);
  const dayButton = (day, rest) => ({ name: new RegExp(`^${fullDay(day)}\\. ${rest}`, 'i') });
  await openAppAs(patient, '/check-in/historial');
  await screen.findByText('Aún no hay check-ins');

  await patient.checkIn(monday, { note: 'Viaje' });
  await patient.checkIn(shiftDay(monday, 2), { mood: 5 });
  await patient.checkIn(longAgo);
  await resumeApp();
  await screen.findByText(/^Ánimo 3[,.]5$/);
  expect(screen.getByText('Media de 2 días')).toBeOnTheScreen();
  expect(screen.getByRole('button', dayButton(shiftDay(monday, 1), 'Sin check-in'))).toBeOnTheScreen();
  expect(screen.queryByRole('button', dayButton(longAgo, ''))).toBeNull();
  await press('3 meses', 'radio');
  await screen.findByRole('button', dayButton(longAgo, 'Ánimo: Bajo'));
  await press('4 semanas', 'radio');
  await press('Ver como lista');
  expect(screen.getByText('Ánimo muy bueno (5) · Energía media (3) · Descanso bueno (4)')).toBeOnTheScreen();

  await press(dayButton(monday, '.*Con nota').name);
  await screen.findByText('Viaje');
  expect(screen.getAllByRole('button', { name: /Pendiente$/ })).toHaveLength(4);
});

test('a build without the native module says that it has no reminders', async () => {
  await openAppAs(await enrol(), '/notificaciones');
  expect(screen.getByText('Aquí no hay recordatorios')).toBeOnTheScreen();
});
