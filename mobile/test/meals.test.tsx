import { shiftDay } from '@miplan/domain/days';
import { fullDay } from '@/i18n/format';
import {
  act,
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
  setPhoneClock,
  today,
  waitFor,
} from './support/app';
import { placePicture, sharp } from './support/pictures';

async function start(plan = samplePlan({ from: today(), days: 7 })) {
  const clinic = await newClinic();
  const patient = await clinic.enrol({ plan });
  await openAppAs(patient);
  const recordOn = async (day = today()) => (await clinic.record(patient.careLinkId, day, day)).days[0];
  return { clinic, patient, recordOn };
}

const card = (name) => screen.findByRole('button', { name });
const adherence = (percent) => screen.findByText(`Adherencia ${percent} %`);
const LUNCH = /^Comida · 14:00/;

test('Hoy shows four meals in time order, with the total and the next one', async () => {
  await start();
  await card(LUNCH);
  const cards = screen.getAllByRole('button', { name: /kcal, Pendiente$/ });
  expect(cards.map((each) => each.props.accessibilityLabel.replace(/\s/g, ' '))).toEqual([
    'Desayuno · 08:00, Gachas de avena, 1 ración · 350 kcal, Pendiente',
    'Comida · 14:00, Lentejas estofadas, 1 plato · 600 kcal, Pendiente',
    'Merienda · 17:30, Manzana con nueces, 1 pieza · 200 kcal, Pendiente',
    'Cena · 21:00, Merluza al horno, 1 filete · 450 kcal, Pendiente',
  ]);
  expect(screen.getByText('1600 kcal')).toBeOnTheScreen();
  expect(screen.getByText('Siguiente: Desayuno · 08:00')).toBeOnTheScreen();
  expect(screen.queryByText('Tu plan se actualizó')).toBeNull();
});

test('acceptance 4: marking lunch done raises adherence from 25 % to 50 %', async () => {
  const { recordOn } = await start();
  await press('Marcar como hecha: Desayuno');
  await screen.findByText('Registraste tu desayuno');
  await adherence(25);
  await press(LUNCH);
  expect(await screen.findByText('Sirve al momento.')).toBeOnTheScreen();
  await press('Marcar como hecha');
  await screen.findByText('Registraste tu comida');
  await screen.findByText('Hecha');
  await press('Volver');
  await card(/^Comida .* Hecha$/);
  await adherence(50);
  await waitFor(async () => expect((await recordOn()).adherence).toBe(50));
});

test('a tap is undone from its toast, and a log can be changed and cleared', async () => {
  const { recordOn } = await start();
  await press('Marcar como hecha: Cena');
  await press('Deshacer');
  await adherence(0);
  await press(LUNCH);
  await press('Omitir');
  await press('Añadir nota');
  fireEvent.changeText(await screen.findByLabelText('Nota'), ' Reunión larga ');
  await press('Guardar');
  const lunch = async () => (await recordOn()).meals[1].log;
  await waitFor(async () => expect(await lunch()).toMatchObject({ status: 'skipped', note: 'Reunión larga' }));
  await press('Quitar registro');
  await waitFor(async () => expect((await recordOn()).meals.map(({ log }) => log)).toEqual([null, null, null, null]));
});

test('yesterday is one tap away and its log stays on its own day; tomorrow cannot be logged', async () => {
  const yesterday = shiftDay(today(), -1);
  const { recordOn } = await start(samplePlan({ from: yesterday, days: 3 }));
  await press('Ayer: 4 comidas sin registrar');
  await press('Marcar como hecha: Cena');
  await waitFor(async () => expect((await recordOn(yesterday)).adherence).toBe(25));
  expect((await recordOn()).adherence).toBe(0);
  await press('Volver a hoy');
  await adherence(0);
  const tomorrow = { name: fullDay(shiftDay(today(), 1)) };
  fireEvent.press(screen.queryByRole('radio', tomorrow) ?? screen.getByRole('button', { name: 'Semana siguiente' }));
  await screen.findByRole('heading', { name: 'Mañana' });
  expect(screen.queryByRole('button', { name: /^Marcar como hecha/ })).toBeNull();
});

test('on resume the next morning Hoy is the new day', async () => {
  await start();
  await press('Marcar como hecha: Cena');
  await adherence(25);
  setPhoneClock(new Date(`${shiftDay(today(), 1)}T08:00:00`));
  await resumeApp();
  await adherence(0);
  expect(screen.getByText('Ayer: 3 comidas sin registrar')).toBeOnTheScreen();
});

test('a revision arrives on resume with its banner, and logs stay as they were', async () => {
  const { clinic, patient, recordOn } = await start();
  await press('Marcar como hecha: Desayuno');
  await waitFor(async () => expect((await recordOn()).adherence).toBe(25));
  const plan = samplePlan({ from: today(), days: 7 });
  await clinic.publish(patient.careLinkId, { ...plan, meals: plan.meals.map((meal) => ({ ...meal, kcal: 500 })) });
  await resumeApp();
  await screen.findByText('Tu plan se actualizó');
  await card(/^Desayuno .*350.kcal, Hecha$/);
  await card(/^Cena .*500.kcal, Pendiente$/);
  await press('Ocultar el aviso del plan');
  await openApp();
  await card(LUNCH);
  expect(screen.queryByText('Tu plan se actualizó')).toBeNull();
});

test.each([
  ['no plan', () => null, /^Todavía no tienes un plan/],
  ['a plan that has not started', () => samplePlan({ from: shiftDay(today(), 3), days: 2 }), /^Tu plan empieza el/],
  ['a plan that has ended', () => samplePlan({ from: shiftDay(today(), -9), days: 2 }), /^Tu plan terminó el/],
])('Hoy explains %s', async (_, plan, words) => {
  await start(plan());
  expect(await screen.findByRole('heading', { name: words })).toBeOnTheScreen();
});

describe('a photo log', () => {
  async function photographLunch() {
    hardware.camera.picture = await placePicture();
    await press(LUNCH);
    await press('Tomar foto');
    fireEvent.changeText(await screen.findByLabelText('Nota'), 'Con pan');
    await press('Guardar');
  }

  test('reaches the nutritionist at 1600 px with its note', async () => {
    const { clinic, recordOn } = await start();
    await photographLunch();
    expect(await screen.findByText('Con foto')).toBeOnTheScreen();
    await waitFor(async () => {
      const { log } = (await recordOn()).meals[1];
      expect(log).toMatchObject({ status: 'photo', note: 'Con pan' });
      const file = await fetch(`${server.url}/api/files/${log.photoPath}`, {
        headers: { authorization: `Bearer ${clinic.token}` },
      });
      expect(await sharp(Buffer.from(await file.arrayBuffer())).metadata()).toMatchObject({
        width: 1600,
        height: 1067,
      });
    });
  });

  test('offers the gallery when the camera is denied', async () => {
    await start();
    hardware.camera.granted = false;
    hardware.gallery.picture = await placePicture();
    await press(LUNCH);
    await press('Tomar foto');
    await press('Elegir de la galería');
    await press('Guardar');
    expect(await screen.findByText('Con foto')).toBeOnTheScreen();
  });

  test('counts at once, tries its upload three more times, then waits for a tap', async () => {
    const { recordOn } = await start();
    let attempts = 0;
    hardware.intercept = ({ path }, send) =>
      path === '/api/uploads' && (attempts += 1) <= 4 ? Promise.reject(new Error('Lost')) : send();
    await photographLunch();
    await waitFor(async () => expect((await recordOn()).adherence).toBe(25));
    await card('No se pudo subir. Toca para reintentar.');
    await resumeApp();
    expect(attempts).toBe(4);
    await press('No se pudo subir. Toca para reintentar.');
    await waitFor(() => expect(attempts).toBe(5));
    await waitFor(() => expect(screen.queryByText(/No se pudo subir/)).toBeNull());
  });

  test('returns to its preview when Android ended the app behind the camera', async () => {
    await start();
    hardware.camera.picture = new Promise(() => {});
    await press(LUNCH);
    await press('Tomar foto');
    hardware.camera.pending = await placePicture();
    await act(async () => {});
    await openApp();
    await screen.findByRole('heading', { name: 'Foto del plato' });
    await press('Guardar');
    expect(await screen.findByText('Registraste tu comida con foto')).toBeOnTheScreen();
  });
});
