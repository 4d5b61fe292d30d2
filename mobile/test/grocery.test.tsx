import { Share } from 'react-native';
import { noonOf, shiftDay } from '@miplan/domain/days';
import {
  airplaneMode,
  newClinic,
  openApp,
  openAppAs,
  press,
  samplePlan,
  screen,
  setPhoneClock,
  today,
  waitFor,
} from './support/app';

const line = (name, checked?) => screen.findByRole('checkbox', { name, checked });

async function openGroceries(plan) {
  const patient = await (await newClinic()).enrol({ plan });
  await openAppAs(patient, '/compra');
  return patient;
}

async function sharedText() {
  const share = jest.spyOn(Share, 'share').mockClear().mockResolvedValue({ action: 'sharedAction' });
  await press('Compartir');
  return share.mock.calls[0][0].message;
}

test('acceptance 6: oats twice at 40 g make one pantry line of 80 g, which is not shared once ticked', async () => {
  await openGroceries(samplePlan({ from: today(), days: 10 }));
  await press('3 días', 'radio');
  await line('Lentejas, 240 g');
  expect(screen.getAllByRole('checkbox', { name: /Avena/ })).toHaveLength(1);
  expect(await sharedText()).toContain('Despensa\n- Aceite de oliva: 30 ml\n- Avena: 80 g\n');

  await press('Avena, 80 g', 'checkbox');
  await line('Avena, 80 g', true);
  const text = await sharedText();
  expect(text).not.toContain('Avena');
  expect(text).toContain('Lentejas: 240 g');
});

test('amounts are summed across spellings, and different units and names stay apart', async () => {
  const plan = samplePlan({ from: today(), days: 1, alternatives: 0 });
  const items = [
    [
      ['Leche', 0.1, 'l'],
      ['Avena', 40, 'g'],
      ['Tomate', 200, 'g'],
      ['Jamón', 30, 'g'],
      ['Sal', null, 'g'],
    ],
    [
      ['Leche', 0.2, 'L'],
      ['avena ', 40, 'gramos'],
      ['Tomate', 1, 'unidad'],
      ['Jamón serrano', 20, 'g'],
    ],
    [
      ['Sal', 0, ''],
      ['Miel', 1, 'cda.'],
    ],
    [['Miel', 1, 'cucharada']],
  ];
  plan.recipes.forEach((recipe, index) => {
    recipe.ingredients = items[index].map(([name, qty, unit]) => ({ name, qty, unit, aisle: 'pantry' }));
  });
  await openGroceries(plan);
  const lines = [
    'Avena: 80 g',
    'Jamón: 30 g',
    'Jamón serrano: 20 g',
    'Leche: 0,3 l',
    'Miel: 2 cucharadas',
    'Sal: al gusto',
    'Tomate: 200 g',
    'Tomate: 1 unidad',
  ];
  for (const text of lines) await line(text.replace(':', ','));
  expect(screen.getByText(/^Tu plan termina el/)).toBeOnTheScreen();
  expect((await sharedText()).split('Despensa\n')[1]).toBe(lines.map((text) => `- ${text}`).join('\n'));
});

test('a tick made offline survives a restart and the next morning, and reaches the server', async () => {
  const start = today();
  const patient = await openGroceries(samplePlan({ from: start, days: 10 }));
  await press('3 días', 'radio');
  await airplaneMode(true);
  await press('Avena, 80 g', 'checkbox');
  await press('Lentejas, 240 g', 'checkbox');
  await line('Lentejas, 240 g', true);

  setPhoneClock(noonOf(shiftDay(start, 1)));
  await openApp('/compra');
  await line('Avena, 40 g', true);
  await line('Lentejas, 240 g · ya tienes 160 g', false);
  expect(await sharedText()).toContain('- Lentejas: 240 g (ya hay 160 g en casa)');

  await airplaneMode(false);
  await waitFor(async () => expect((await patient.call('GET', '/sync?since=0')).changes.groceryChecks).toHaveLength(2));
});

test('a line shows which meals need it', async () => {
  await openGroceries(samplePlan({ from: today(), days: 7 }));
  await press('Ver en qué comidas: Avena');
  expect(screen.getAllByText('Gachas de avena')).toHaveLength(2);
  expect(screen.getByText('Hoy · Desayuno')).toBeOnTheScreen();
  await line('Avena, 80 g', false);
});

test('a share that fails says so', async () => {
  await openGroceries(samplePlan({ from: today(), days: 1 }));
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));
  await press('Compartir');
  expect(await screen.findByText(/^No se pudo compartir/)).toBeOnTheScreen();
});

test.each([
  ['Aún no hay lista', () => undefined],
  ['Tu plan ha terminado', () => samplePlan({ from: shiftDay(today(), -5), days: 3 })],
  ['Nada que comprar', () => samplePlan({ from: shiftDay(today(), 9), days: 3 })],
])('with nothing to buy it says "%s"', async (title, plan) => {
  await openGroceries(plan());
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Compartir' })).toBeNull();
});
