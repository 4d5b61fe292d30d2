import { readFileSync } from 'node:fs';
import { shiftDay } from '@miplan/domain/days';
import { fullDay, weekdayName } from '@/i18n/format';
import { chatDraft } from '@/stores/chatDraft';
import {
  airplaneMode,
  fireEvent,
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

const LUNCH_CHIP = /^\d+ alternativas?: (Almuerzo|Comida)$/;
const LENTILS = 'Lentejas estofadas';
const CHICKEN = 'Pollo con arroz';
const SALAD = 'Ensalada de garbanzos';

const day = (offset) => shiftDay(today(), offset);
const shown = async (text) => expect((await screen.findAllByText(text)).length).toBeGreaterThan(0);
const cards = () =>
  screen.getAllByHintText('Ver y comparar').map(({ props }) => props.accessibilityLabel.replaceAll('\u00A0', ' '));

async function enrol(plan = samplePlan({ from: today(), days: 1 })) {
  const clinic = await newClinic();
  const patient = await clinic.enrol({ plan });
  const { meals } = (await patient.call('GET', '/sync?since=0')).changes;
  const lunch = (offset = 0) => meals.find(({ date, slot }) => date === day(offset) && slot === 'lunch');
  const lunches = async () =>
    (await clinic.record(patient.careLinkId, plan.startDate, plan.endDate)).days.map(({ meals }) => meals[1]);
  return {
    patient,
    lunches,
    open: (url) => openAppAs(patient, url),
    pathOf: (page, offset = 0) => `/${page}/${day(offset)}/${lunch(offset).id}`,
    serverHas: (...expected) => waitFor(async () => expect(await lunches()).toMatchObject(expected)),
    log: (offset, fields) =>
      patient.write('POST', '/meal-logs', {
        plannedMealId: lunch(offset).id,
        planVersion: 1,
        status: 'done',
        ...fields,
      }),
    chickenId: (offset) => lunch(offset).alternatives[0].id,
    withdrawChicken: () =>
      clinic.publish(patient.careLinkId, {
        ...plan,
        meals: plan.meals.map((meal) => ({
          ...meal,
          alternatives: meal.alternatives.filter(({ recipe }) => recipe !== 'pollo'),
        })),
      }),
  };
}

const having = (title, status = 'pending') => ({ status, chosen: { title } });

test("acceptance 5: a chosen alternative changes the card, the day's kcal and Compra", async () => {
  const { open, serverHas } = await enrol();
  await open('/');
  await shown(/^1\.?600/);
  await shown('Sin alternativas');
  await press(LUNCH_CHIP);
  await press(`Elegir: ${CHICKEN}`);
  await shown(`En lugar de ${LENTILS}`);
  await shown(/^1\.?560/);
  await press('Compra', 'tab');
  await screen.findByRole('checkbox', { name: 'Pollo, 150 g' });
  expect(screen.queryByRole('checkbox', { name: /Lentejas/ })).toBeNull();
  await serverHas(having(CHICKEN));

  await press('Deshacer');
  await screen.findByRole('checkbox', { name: 'Lentejas, 80 g' });
  await serverHas(having(LENTILS));
});

test('the list has the original first, with kcal differences, what is at home and when a dish was eaten', async () => {
  const { open, pathOf, patient, log, chickenId } = await enrol(samplePlan({ from: day(-3), days: 4 }));
  await log(-3, { alternativeId: chickenId(-3) });
  const tick = { itemKey: 'aceite de oliva|ml', rangeStart: today(), rangeEnd: today(), qty: 10, haveAtHome: true };
  await patient.write('PUT', '/grocery-checks', tick);
  await open(pathOf('alternativas'));
  await shown(SALAD);
  expect(cards()).toEqual([
    `${LENTILS}, 1 plato · 600 kcal, Original, 1 de 3 en casa`,
    `${CHICKEN}, 1 ración · 560 kcal, −40 kcal, 1 de 3 en casa, La comiste el ${weekdayName(day(-3))}`,
    `${SALAD}, 1 ración · 630 kcal, +30 kcal, 0 de 2 en casa`,
  ]);
  expect(screen.getAllByText('Elegida')).toHaveLength(1);
  expect(screen.queryByRole('button', { name: /^Volver al original/ })).toBeNull();
  expect(screen.queryByLabelText('Buscar por plato o ingrediente')).toBeNull();
});

test('looking at a comparison chooses nothing, and choosing from it returns to the meal', async () => {
  const { open, pathOf, serverHas } = await enrol();
  await open(pathOf('comida'));
  await press('Alternativas');
  await press(new RegExp(`^${CHICKEN}, `));
  for (const change of ['Añade: Pollo, Arroz', 'Quita: Lentejas, Zanahoria', 'Comparte: Aceite de oliva']) {
    expect(await screen.findByLabelText(change)).toBeOnTheScreen();
  }
  await shown(/^1\.?560$/);
  await shown('Sirve al momento.');
  await serverHas(having(LENTILS));

  await press(`Elegir: ${CHICKEN}`);
  await shown(`En lugar de ${LENTILS}`);
  await serverHas(having(CHICKEN));
  await press('Volver al original');
  await serverHas(having(LENTILS));
});

test('"Comí esta" chooses and logs a past meal in one write, and undo takes both back', async () => {
  const { open, pathOf, serverHas, patient } = await enrol(samplePlan({ from: day(-1), days: 1 }));
  await open(pathOf('alternativas', -1));
  await press(`Comí esta: ${SALAD}`);
  await screen.findByRole('button', { name: 'Deshacer' });
  await serverHas(having(SALAD, 'done'));
  const [state] = (await patient.call('GET', '/sync?since=0')).changes.mealStates;
  expect(state.choiceStamp.clientId).toBe(state.logStamp.clientId);
  await press('Deshacer');
  await serverHas(having(LENTILS));
});

test('swapping a logged meal asks first, and keeps its photo and note', async () => {
  const { open, pathOf, serverHas, patient, log } = await enrol();
  const photoPath = await patient.upload('meal', readFileSync('../server/demo-media/dishes/salmorejo.webp'));
  await log(0, { status: 'photo', photoPath, note: 'Sin pan' });
  const logged = (title) => ({ ...having(title, 'photo'), log: { photoPath, note: 'Sin pan' } });
  await open(pathOf('alternativas'));
  await press(`Elegir: ${CHICKEN}`);
  await press('Cancelar');
  expect(screen.getByRole('button', { name: `Elegir: ${CHICKEN}` })).toBeOnTheScreen();
  await serverHas(logged(LENTILS));

  await press(`Elegir: ${CHICKEN}`);
  await press('Corregir registro');
  await serverHas(logged(CHICKEN));
  await press('Deshacer');
  await serverHas(logged(LENTILS));
});

test('a future swap repeats on the picked meals, each with its portion, and one undo reverts them all', async () => {
  const plan = samplePlan({ from: today(), days: 5 });
  plan.meals.find(({ date, slot }) => date === day(2) && slot === 'lunch').alternatives[0].portionText = '2 raciones';
  const { open, pathOf, serverHas, log } = await enrol(plan);
  await log(0);
  await open(pathOf('alternativas', 1));
  await shown(CHICKEN);
  expect(screen.queryByRole('button', { name: /^Comí esta/ })).toBeNull();
  await press(`Elegir: ${CHICKEN}`);
  await press(new RegExp(fullDay(day(3))), 'checkbox');
  await press('Repetir en 2 comidas');
  await shown(`${CHICKEN}, en 3 comidas`);
  const larger = { chosen: { title: CHICKEN, portionText: '2 raciones' } };
  await serverHas(having(LENTILS, 'done'), having(CHICKEN), larger, having(LENTILS), having(CHICKEN));

  await press('Deshacer');
  await serverHas(having(LENTILS, 'done'), ...Array(4).fill(having(LENTILS)));
});

test('undoing a swap takes away the offer to repeat it', async () => {
  const { open, pathOf } = await enrol(samplePlan({ from: today(), days: 12 }));
  await open(pathOf('alternativas'));
  await press(`Elegir: ${CHICKEN}`);
  await screen.findByRole('checkbox', { name: /^Las 5 siguientes/, checked: true });
  await press('Deshacer');
  await screen.findByRole('button', { name: `Elegir: ${CHICKEN}` });
  expect(screen.queryByText('¿Repetir el cambio?')).toBeNull();
});

test('a long list is searched by dish or ingredient, ignoring accents', async () => {
  const { open, pathOf } = await enrol(samplePlan({ from: today(), days: 1, alternatives: 6 }));
  await open(pathOf('alternativas'));
  const search = async (text) =>
    fireEvent.changeText(await screen.findByLabelText('Buscar por plato o ingrediente'), text);
  await search('OPCION 6');
  expect(cards()).toEqual([expect.stringMatching(/^Opción 6/)]);
  await search('pepino');
  expect(cards()).toEqual([expect.stringMatching(/^Ensalada de garbanzos.*Lleva: Pepino$/)]);
  await search('pizza');
  await press('Ver todas');
  await waitFor(() => expect(cards()).toHaveLength(7));
});

describe.each([
  ['online', false],
  ['offline', true],
])('when a revision withdraws an option picked %s', (_, offline) => {
  async function pickThenWithdraw(action, status) {
    const world = await enrol();
    await world.open('/');
    await press(LUNCH_CHIP);
    await airplaneMode(offline);
    await press(`${action}: ${CHICKEN}`);
    await shown(`En lugar de ${LENTILS}`);
    if (!offline) await world.serverHas(having(CHICKEN, status));
    await world.withdrawChicken();
    await airplaneMode(false);
    await resumeApp();
    return world;
  }

  test('an unlogged meal returns to the original, with a notice until it is dismissed', async () => {
    const { serverHas, pathOf } = await pickThenWithdraw('Elegir', 'pending');
    const notice = `${CHICKEN} ya no es una alternativa`;
    await shown(notice);
    await shown(/^1\.?600/);
    await serverHas(having(LENTILS));
    await openApp(pathOf('alternativas'));
    await shown(notice);
    await press('Descartar aviso');
    await waitFor(() => expect(screen.queryByText(notice)).toBeNull());
  });

  test('a logged meal keeps what was eaten', async () => {
    const { serverHas } = await pickThenWithdraw('Comí esta', 'done');
    await serverHas(having(CHICKEN, 'done'));
    await press(/^1 alternativa: (Almuerzo|Comida)$/);
    await shown(/Tu registro se conserva/);
  });
});

test('"Ninguna me sirve" opens the chat with a draft that names the meal', async () => {
  const { open } = await enrol();
  await open('/');
  await press(LUNCH_CHIP);
  await press('Ninguna me sirve');
  const draft = new RegExp(`${LENTILS} \\((almuerzo|comida) del ${fullDay(today())}\\)`);
  await screen.findByRole('tab', { name: /^Chat/, selected: true });
  expect(chatDraft.get()).toMatch(draft);
});

test('a link to a meal that is not in the plan says so', async () => {
  await (await enrol()).open('/alternativas/ayer/nada');
  await shown('Esta comida ya no está en tu plan');
});
