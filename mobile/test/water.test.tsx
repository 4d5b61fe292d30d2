import { shiftDay } from '@miplan/domain/days';
import { drinkAlmostFourDays, drinkOn } from '../../testing/drinks';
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

async function enrol() {
  const clinic = await newClinic();
  const patient = await clinic.enrol({ plan: samplePlan({ from: shiftDay(today(), -3), days: 7 }) });
  const expectStored = (ml, day = today()) =>
    waitFor(async () => expect((await clinic.record(patient.careLinkId, day, day)).days[0].waterMl).toBe(ml));
  return { patient, expectStored };
}

const ring = (ml) => new RegExp(`^Agua: ${ml}\\sml de 2000\\sml$`);

async function addOtherAmount(typed) {
  fireEvent.changeText(await screen.findByLabelText('Cantidad de agua'), typed);
  await press('Añadir');
}

test('acceptance 7: the glass that meets the goal adds today to the streak', async () => {
  const { patient, expectStored } = await enrol();
  await drinkAlmostFourDays(patient, today());
  await openAppAs(patient);
  await screen.findByText('Racha: 3 días');

  await press('+250 ml');
  await screen.findByText('Racha: 4 días');
  await expectStored(2000);

  await press('Deshacer');
  await screen.findByText('Racha: 3 días');
  await expectStored(1750);
});

test('acceptance 8: 4000 ml is refused with its range', async () => {
  const { patient, expectStored } = await enrol();
  await openAppAs(patient);
  await press(ring(0));
  await press('Otra cantidad');

  await addOtherAmount('4000');
  await screen.findByText('La cantidad debe estar entre 1 y 3000 ml.');
  expect(screen.getByLabelText('Cantidad de agua')).toHaveDisplayValue('4000');

  await addOtherAmount('1,500');
  await expectStored(1500);
});

test('an amount that the day has no room for is refused, with the room that is left', async () => {
  const { patient } = await enrol();
  await drinkOn(patient, today(), 3000, 3000, 3000, 700);
  await openAppAs(patient);
  await press(ring(9700));
  await press('+500 ml');
  expect(await screen.findByText(/^Un día admite hasta 10.000\sml\. Hoy caben 300\sml más\.$/)).toBeOnTheScreen();
});

test('water and its undo work offline, survive a restart and arrive once', async () => {
  const { patient, expectStored } = await enrol();
  await drinkOn(patient, today(), 100);
  await openAppAs(patient);
  await press(ring(100));
  await airplaneMode(true);
  await press(/^Deshacer: 100/);
  await press('+500 ml');
  await screen.findByRole('button', { name: /^Deshacer: 500/ });

  await openApp();
  await screen.findByRole('button', { name: ring(500) });
  await airplaneMode(false);
  await expectStored(500);
});

test('a phone that cannot save says so in the sheet, and keeps the amount', async () => {
  const { patient, expectStored } = await enrol();
  await openAppAs(patient);
  await press(ring(0));
  await press('Otra cantidad');
  hardware.beforeStorage = () => {
    throw new Error('No space left on device');
  };
  await addOtherAmount('330');
  await screen.findByText(/espacio/);

  hardware.beforeStorage = () => {};
  await press('Añadir');
  await expectStored(330);
});

test("the next morning the ring is empty, and last night's water stays on its day", async () => {
  const { patient, expectStored } = await enrol();
  const [yesterday, morning] = [shiftDay(today(), -1), new Date(`${today()}T08:00`)];
  setPhoneClock(new Date(`${yesterday}T23:00`));
  await openAppAs(patient);
  await press(ring(0));
  await press('Otra cantidad');
  await addOtherAmount('1750');
  await press('Cerrar');
  await screen.findByRole('button', { name: ring(1750) });

  setPhoneClock(morning);
  await resumeApp();
  await screen.findByRole('button', { name: ring(0) });
  await expectStored(1750, yesterday);
});
