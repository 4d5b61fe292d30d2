import { recordsStore } from '@/stores/records';
import { newClinic, openAppAs, samplePlan, screen, today, waitFor } from './support/app';

test('a signed-in patient opens on Hoy', async () => {
  const clinic = await newClinic();
  const patient = await clinic.enrol({ plan: samplePlan({ from: today(), days: 7 }) });
  await openAppAs(patient);
  expect(screen.getByRole('heading', { name: 'Hoy' })).toBeOnTheScreen();
  await waitFor(() => expect(recordsStore.getState().view.meals.size).toBe(7));
});
