import { shiftDay } from '@miplan/domain/days';
import { outboxStore } from '@/stores/outbox';
import { recordsStore } from '@/stores/records';
import {
  airplaneMode,
  hardware,
  killApp,
  newClinic,
  openApp,
  openAppAs,
  press,
  resumeApp,
  samplePlan,
  screen,
  today,
  waitFor,
} from './support/app';
import { placePicture } from './support/pictures';

const stored = (part) => [...hardware.files.keys()].filter((uri) => uri.includes(part));

async function start(plan = samplePlan({ from: today(), days: 7 })) {
  const clinic = await newClinic();
  const patient = await clinic.enrol({ plan });
  await openAppAs(patient);
  await screen.findByText('1600 kcal');
  await waitFor(() => expect(stored('cache/index')).toHaveLength(2));
  const adherence = async () => (await clinic.record(patient.careLinkId, today(), today())).days[0].adherence;
  return { clinic, patient, adherence };
}

const outboxEmpties = () => waitFor(() => expect(outboxStore.getState().writes).toEqual([]));

test('a cold start with no network shows the plan, its recipes and pictures, and takes logs', async () => {
  const clinic = await newClinic();
  const plan = samplePlan({ from: today(), days: 7 });
  plan.recipes.find(({ key }) => key === 'lentejas').photoUrl = await clinic.uploadMedia(
    hardware.files.get(await placePicture()),
  );
  const patient = await clinic.enrol({ plan });
  await openAppAs(patient);
  await waitFor(() => expect(stored('files/recipe-')).toHaveLength(1));
  await airplaneMode(true);

  await openApp();
  await press('Marcar como hecha: Desayuno');
  await press(/^Comida · 14:00/);
  expect(await screen.findByText('Zanahoria')).toBeOnTheScreen();
  expect(JSON.stringify((await screen.findByLabelText('Foto de Lentejas estofadas')).props.source)).toContain(
    stored('files/recipe-')[0],
  );
  await press('Marcar como hecha');
  await screen.findByText('Guardado en este teléfono');

  await openApp();
  await screen.findByText('Adherencia 50 %');
  await screen.findByText('2 cambios guardados en este teléfono, por enviar');
  await airplaneMode(false);
  await outboxEmpties();
  expect((await clinic.record(patient.careLinkId, today(), today())).days[0].adherence).toBe(50);
});

test('ticks stay when an older, slow read answers', async () => {
  await start();
  let answer;
  const released = new Promise((resolve) => (answer = resolve));
  const { position } = recordsStore.getState();
  await press('Marcar como hecha: Desayuno');
  await press('Deshacer');
  await outboxEmpties();
  let isRead = false;
  hardware.intercept = async ({ path }, send) => {
    const reply = await send();
    if (path.startsWith('/api/sync')) await ((isRead = true), released);
    return reply;
  };
  await resumeApp();
  await waitFor(() => expect(isRead).toBe(true));
  for (const slot of ['Desayuno', 'Comida', 'Cena']) await press(`Marcar como hecha: ${slot}`);
  await outboxEmpties();
  answer();
  await waitFor(() => expect(recordsStore.getState().position.cursor).toBeGreaterThan(position.cursor));
  expect(screen.getByText('Adherencia 75 %')).toBeOnTheScreen();
});

test('when the server hangs the cache opens, and a write outlasts the time-out and a restart', async () => {
  const { adherence } = await start();
  hardware.intercept = () => new Promise(() => {});
  await openApp();
  await press('Marcar como hecha: Cena');
  let attempts = 0;
  hardware.intercept = () => Promise.reject(new Error(`Attempt ${(attempts += 1)} is lost`));
  await waitFor(() => expect(attempts).toBeGreaterThan(0));
  await openApp();
  await screen.findByText('1 cambio guardado en este teléfono, por enviar');
  hardware.intercept = (_, send) => send();
  await resumeApp();
  await waitFor(async () => expect(await adherence()).toBe(25));
});

test('a write whose reply is lost shows no error and leaves the queue', async () => {
  const { adherence } = await start();
  let lost = 0;
  hardware.intercept = async ({ method }, send) => {
    const reply = await send();
    return method === 'POST' && (lost += 1) === 1 ? Promise.reject(new Error('Lost')) : reply;
  };
  await press('Marcar como hecha: Cena');
  await waitFor(() => expect(lost).toBe(2));
  await outboxEmpties();
  expect(await adherence()).toBe(25);
  expect(screen.queryByText('No enviado')).toBeNull();
});

test('a write made for an earlier nutritionist is shown as not sent until it is dismissed', async () => {
  const { clinic, patient } = await start();
  await airplaneMode(true);
  await press('Marcar como hecha: Cena');
  await clinic.call('DELETE', `/pro/care-links/${patient.careLinkId}`);
  const other = await newClinic();
  const { code } = await other.invite();
  await patient.call('POST', '/invitations/accept', { code });
  await airplaneMode(false);
  await screen.findByText('Lo anotaste para tu nutricionista anterior.');
  await screen.findByText('Todavía no tienes un plan');
  await openApp();
  await press(/^Descartar: Merluza al horno/);
  await outboxEmpties();
});

test('a full disk says so, and shows nothing as saved', async () => {
  const { adherence } = await start();
  hardware.beforeStorage = (action) => (action === 'write' ? 10 : undefined);
  await press('Marcar como hecha: Cena');
  await screen.findByText(/^No se pudo guardar en este teléfono/);
  expect(screen.getByText('Adherencia 0 %')).toBeOnTheScreen();
  hardware.beforeStorage = () => {};
  await press('Marcar como hecha: Cena');
  await waitFor(async () => expect(await adherence()).toBe(25));
});

test('a damaged cache is fetched again, and a damaged outbox uses its other copy', async () => {
  const { adherence } = await start(samplePlan({ from: shiftDay(today(), -70), days: 77 }));
  await airplaneMode(true);
  await press('Marcar como hecha: Cena');
  await screen.findByText('Adherencia 25 %');
  killApp();
  const damaged = [...stored('cache/meals_'), ...stored('outbox/write-').filter((uri) => uri.endsWith('.a'))];
  for (const uri of damaged) hardware.files.set(uri, hardware.files.get(uri).subarray(0, 40));
  await airplaneMode(false);
  await openApp();
  await screen.findByText('Adherencia 25 %');
  expect(recordsStore.getState().view.meals.size).toBe(77);
  await waitFor(async () => expect(await adherence()).toBe(25));
});
