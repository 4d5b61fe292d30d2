import { NO_TABLES } from '@miplan/domain/tables';
import { afterPaint } from '@/device/afterPaint';
import { endSession, restoreSession } from '@/services/phoneData';
import { loadPageIndex } from '@/stores/recordPages';
import { recordsStore } from '@/stores/records';
import { fireEvent, killApp, newClinic, openAppAs, press, samplePlan, screen, today, waitFor } from './support/app';

const enrol = async (plan) => (await newClinic()).enrol({ plan });

test('every one of 20 alternatives is drawn, and the last can be chosen', async () => {
  const patient = await enrol(samplePlan({ from: today(), days: 1, alternatives: 20 }));
  await openAppAs(patient);
  await press('20 alternativas: Cena');
  await screen.findByRole('button', { name: 'Elegir: Opción 20' });
  expect(screen.getAllByRole('button', { name: /^Elegir: / })).toHaveLength(20);
  await press('Elegir: Opción 20');
  await screen.findByRole('button', { name: /^Cena · 21:00, Opción 20, En lugar de Merluza al horno/ });
});

test('two quick taps on a choice make one swap and go back one screen', async () => {
  const patient = await enrol(samplePlan({ from: today(), days: 1 }));
  await openAppAs(patient);
  await press(/^Cena · 21:00/);
  await press('Alternativas');
  const [first, second] = await screen.findAllByRole('button', { name: /^Elegir: / });
  fireEvent.press(first);
  fireEvent.press(second);
  await screen.findByRole('heading', { name: 'Cena · 21:00' });
  await screen.findByRole('heading', { name: 'Tortilla de espinacas' });
});

test('signing out before the history has loaded leaves no records in memory', async () => {
  const patient = await enrol(samplePlan({ from: today(), days: 1 }));
  await openAppAs(patient);
  await screen.findByRole('button', { name: /^Cena · 21:00/ });
  await waitFor(async () => expect(await loadPageIndex()).toBeDefined());
  killApp();
  await restoreSession();
  expect(recordsStore.getState().view.meals.size).toBe(1);
  await endSession(null);
  await new Promise(afterPaint);
  expect(recordsStore.getState().view).toEqual(NO_TABLES);
});
