import { center, DENIED, GRANTED, tapNotification } from './support/notificationCenter';
import { Linking, Platform } from 'react-native';
import { localDay, shiftDay } from '@miplan/domain/days';
import { METRICS } from '@miplan/domain/records';
import { endSession } from '@/services/phoneData';
import {
  act,
  hardware,
  killApp,
  newClinic,
  openApp,
  openAppAs,
  press,
  resumeApp,
  screen,
  setPhoneClock,
  today,
  waitFor,
} from './support/app';

const START = today();
const CHECK_IN = 'Recordatorio del check-in';
const TRACKING = 'Recordatorio de seguimiento';

const day = (count) => shiftDay(START, count);
const daysFromTo = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => day(first + index));
const expectPending = (days, hour = 20) =>
  waitFor(() =>
    expect(center.pending.map(({ at }) => `${localDay(at)} ${at.getHours()}`).sort()).toEqual(
      days.map((due) => `${due} ${hour}`),
    ),
  );

async function openSettings() {
  setPhoneClock(new Date(`${START}T06:00`));
  const clinic = await newClinic();
  const patient = await clinic.enrol();
  await openAppAs(patient, '/notificaciones');
  return { clinic, patient };
}

async function withCheckInReminder() {
  const opened = await openSettings();
  await press(CHECK_IN, 'switch');
  await expectPending(daysFromTo(0, 28));
  return opened;
}

test("on Android a reminder names the app's own small icon", async () => {
  await withCheckInReminder();
  expect(center.pending[0].android?.smallIcon).toBe(Platform.select({ android: 'notification_icon' }));
});

test('check-in 9: the reminder takes the chosen hour, skips an answered day and is refilled', async () => {
  const { patient } = await withCheckInReminder();
  await press('Hora del check-in: 20:00');
  await press('07:00', 'radio');
  await expectPending(daysFromTo(0, 28), 7);
  await screen.findByText('Próximo aviso: hoy');

  await patient.write('POST', '/checkins', { date: START, mood: 1, energy: 1, rest: 1 });
  await resumeApp();
  await expectPending(daysFromTo(1, 28), 7);
  await screen.findByText('Próximo aviso: mañana');

  setPhoneClock(new Date(`${day(3)}T08:00`));
  await resumeApp();
  await expectPending(daysFromTo(4, 31), 7);

  await press(CHECK_IN, 'switch');
  await expectPending([]);
});

test('check-in 9: a tap opens the form, with the app running or closed', async () => {
  await withCheckInReminder();
  await act(async () => tapNotification(center.pending[0]));
  expect(await screen.findByRole('adjustable', { name: 'Ánimo' })).toBeOnTheScreen();

  center.launchedBy = center.pending[1];
  await openApp();
  expect(await screen.findByRole('adjustable', { name: 'Ánimo' })).toBeOnTheScreen();
});

test('metric reminders follow the frequency, are not doubled by launches, and end with the metric', async () => {
  const { patient } = await openSettings();
  const track = (metric, enabled) => patient.write('PUT', '/metric-settings', { metric, enabled, frequency: 'weekly' });
  expect(screen.getByRole('switch', { name: TRACKING })).not.toBeChecked();
  for (const metric of METRICS) await track(metric, metric === 'weight' || metric === 'waist');
  await resumeApp();
  await press(TRACKING, 'switch');
  const weekly = [0, 7, 14, 21, 28].map(day);
  await expectPending(weekly, 8);
  expect(center.pending[0]).toMatchObject({ title: 'Mi Plan', body: 'Hoy tienes algo por anotar.' });

  await openApp();
  await openApp('/notificaciones');
  await screen.findByText('Próximo aviso: hoy');
  await expectPending(weekly, 8);

  for (const metric of ['weight', 'waist']) await track(metric, false);
  await resumeApp();
  await screen.findByText('No sigues ninguna, así que no habrá avisos');
  await expectPending([]);
});

test('a refused permission leaves reminders off with a hint, until it is given', async () => {
  center.answer = DENIED;
  const openPhoneSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openSettings();
  expect(screen.queryByText('Los recordatorios están apagados')).toBeNull();
  await press(CHECK_IN, 'switch');
  await press('Abrir ajustes');
  expect(openPhoneSettings).toHaveBeenCalled();
  expect(screen.getByRole('switch', { name: CHECK_IN })).not.toBeChecked();
  expect(center.pending).toEqual([]);

  center.status = GRANTED;
  await resumeApp();
  await expectPending(daysFromTo(0, 28));
  expect(screen.queryByText('Los recordatorios están apagados')).toBeNull();

  center.status = DENIED;
  await openApp('/seguimiento');
  await screen.findByText('Los recordatorios están apagados');
  await expectPending([]);
});

test('a phone that cannot schedule says so, and the app tries again', async () => {
  center.isBroken = true;
  await openSettings();
  await press(CHECK_IN, 'switch');
  await screen.findByText(/no pudo programar/);
  center.isBroken = false;
  await expectPending(daysFromTo(0, 28));
  await waitFor(() => expect(screen.queryByText(/no pudo programar/)).toBeNull());
});

test('signing out cancels every reminder', async () => {
  await withCheckInReminder();
  await act(() => endSession(null));
  await expectPending([]);
});

test('the end of the care link cancels every reminder', async () => {
  const { clinic, patient } = await withCheckInReminder();
  await clinic.call('DELETE', `/pro/care-links/${patient.careLinkId}`);
  await resumeApp();
  await expectPending([]);
});

test('a launch that finds nobody signed in cancels every reminder', async () => {
  await withCheckInReminder();
  killApp();
  hardware.keychain.clear();
  expect(center.pending).toHaveLength(29);
  await openApp();
  await expectPending([]);
});
