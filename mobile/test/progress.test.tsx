import { mondayOf, shiftDay } from '@miplan/domain/days';
// Compiled now, since on a cold cache that takes longer than a test waits.
import '@/components/progress/SeriesPlot';
import '@/components/ui/DayCalendar';
import { drinkOn } from '../../testing/drinks';
import {
  airplaneMode,
  fireEvent,
  newClinic,
  openAppAs,
  press,
  samplePlan,
  screen,
  setPhoneClock,
  today,
  waitFor,
  within,
} from './support/app';

const daysAgo = (count) => shiftDay(today(), -count);
const chart = (metric) => screen.findByRole('img', { name: new RegExp(`^Gráfica de ${metric}`) });

/** No layout runs under the presets, so the chart is told its width. */
async function drawnMarks(metric) {
  const frame = await chart(metric);
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 320, height: 156 } } });
  return waitFor(() => within(frame).UNSAFE_getAllByType('RNSVGPath'));
}

async function saveWeight(typed) {
  await press('Añadir registro: Peso');
  fireEvent.changeText(await screen.findByLabelText('Peso'), typed);
  await press('Guardar');
}

test('lines, bars and dots are drawn, and three months reach further back', async () => {
  const patient = await (await newClinic()).enrol();
  for (const [ago, value] of Object.entries({ 60: 80, 10: 75, 0: 74.5 })) {
    await patient.write('POST', '/metric-entries', { metric: 'weight', date: daysAgo(ago), value });
  }
  await patient.write('POST', '/checkins', { date: daysAgo(1), mood: 4, energy: 3, rest: 2 });
  await drinkOn(patient, daysAgo(2), 1000);
  await drinkOn(patient, daysAgo(1), 2000);
  await drinkOn(patient, today(), 250);
  await openAppAs(patient, '/progreso');

  expect(await drawnMarks('peso')).toHaveLength(['line', 'dot', 'dot'].length);
  expect(await drawnMarks('agua')).toHaveLength(['bar', 'bar', 'bar', 'goal'].length);
  expect(await drawnMarks('ánimo')).toHaveLength(1);
  expect(await chart('agua')).toHaveAccessibleName(/Promedio hasta ayer: 1500\sml, en 2 días/);
  expect(await chart('peso')).toHaveAccessibleName(/De 75\skg .* a 74,5\skg/);

  await press('3 meses', 'radio');
  await screen.findByText(/^De 80\skg .* a 74,5\skg/);
});

test("the week's adherence averages the days that have passed", async () => {
  const monday = mondayOf(daysAgo(7));
  const clinic = await newClinic();
  const patient = await clinic.enrol({ plan: samplePlan({ from: monday, days: 7 }) });
  const { days } = await clinic.record(patient.careLinkId, monday, monday);
  for (const { id } of days[0].meals.slice(1)) {
    await patient.write('POST', '/meal-logs', { plannedMealId: id, planVersion: 1, status: 'done' });
  }
  setPhoneClock(new Date(`${shiftDay(monday, 2)}T12:00`));
  await openAppAs(patient, '/progreso');
  expect(await screen.findByText(/^38\s%$/)).toBeOnTheScreen();
});

test('a weight typed offline shows at once, and a second one for the date replaces it', async () => {
  const clinic = await newClinic();
  const patient = await clinic.enrol();
  await openAppAs(patient, '/progreso');
  await screen.findByRole('heading', { name: 'Peso' });
  await airplaneMode(true);

  await saveWeight(' 93,5 kg');
  await screen.findByText(/^Un registro: 93,5\skg/);
  await saveWeight('301');
  await screen.findByText('El valor debe estar entre 20 y 300 kg.');
  await press('Cerrar');
  await press('Añadir registro: Peso');
  expect(screen.getByLabelText('Peso')).toHaveDisplayValue('301');
  await press('Cerrar');
  await saveWeight('92.8');
  await screen.findByText(/^Un registro: 92,8\skg/);

  await airplaneMode(false);
  await waitFor(async () => {
    const { metrics } = await clinic.record(patient.careLinkId, today(), today());
    expect(metrics).toMatchObject([{ metric: 'weight', value: 92.8 }]);
  });
});

test('the day picked in the calendar is the day stored', async () => {
  const clinic = await newClinic();
  const patient = await clinic.enrol();
  setPhoneClock(new Date('2026-06-20T00:30'));
  await openAppAs(patient, '/progreso');
  await press('Añadir registro: Cintura');
  await press('Fecha: 20 de junio de 2026');
  // The months are drawn once the calendar knows its size.
  const sizer = await waitFor(() => screen.UNSAFE_root.find(({ type }) => type.name === 'AutoSizer').children[0]);
  fireEvent(sizer, 'layout', { nativeEvent: { layout: { width: 390, height: 436 } } });
  expect(await screen.findByRole('radio', { name: 'sábado 20 de junio de 2026, hoy' })).toBeChecked();
  expect(screen.queryByLabelText('2025')).toBeNull();
  await press('lunes 15 de junio de 2026', 'radio');
  fireEvent.changeText(screen.getByLabelText('Cintura'), '82');
  await press('Guardar');
  await waitFor(async () => {
    const { metrics } = await clinic.record(patient.careLinkId, '2026-06-01', '2026-06-30');
    expect(metrics).toMatchObject([{ metric: 'waist', date: '2026-06-15', value: 82 }]);
  });
});

test('tracking settings reach the server and decide which charts show', async () => {
  const patient = await (await newClinic()).enrol();
  await openAppAs(patient, '/progreso');
  await screen.findByRole('heading', { name: 'Cadera' });
  await press('Ajustes de seguimiento');
  await press('Cadera', 'switch');
  fireEvent.press(within(screen.getByLabelText('Frecuencia: Peso')).getByRole('radio', { name: 'Diaria' }));
  await waitFor(async () =>
    expect((await patient.call('GET', '/metrics')).settings.slice(0, 3)).toMatchObject([
      { metric: 'weight', enabled: true, frequency: 'daily' },
      { metric: 'waist', enabled: true },
      { metric: 'hip', enabled: false },
    ]),
  );

  await press('Volver');
  await screen.findByRole('heading', { name: 'Cintura' });
  expect(screen.queryByRole('heading', { name: 'Cadera' })).toBeNull();
});

test.each([
  ['Registrar comidas', 'heading', 'Hoy'],
  ['Añadir registro: Agua', 'button', 'Otra cantidad'],
  ['Añadir registro: Ánimo', 'button', 'Guardar'],
])('%s leads to where that is recorded', async (button, role, name) => {
  await openAppAs(await (await newClinic()).enrol(), '/progreso');
  await press(button);
  expect(await screen.findByRole(role, { name })).toBeOnTheScreen();
});
