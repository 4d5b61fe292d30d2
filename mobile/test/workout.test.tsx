import { readFileSync } from 'node:fs';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { PixelRatio } from 'react-native';
import { act, airplaneMode, newClinic, openApp, openAppAs, press, resumeApp, screen } from './support/app';

const EMPTY = 'Tu profesional no ha añadido una rutina.';

async function withRoutine() {
  const clinic = await newClinic();
  const patient = await clinic.enrol();
  const videoUrl = await clinic.uploadMedia(readFileSync('../server/demo-media/clips/puente.mp4'));
  const path = `/pro/care-links/${patient.careLinkId}/routine`;
  const exercises = [
    { name: 'Puente', sets: 3, reps: 12, restSec: 90, videoUrl },
    { name: 'Plancha', sets: 1, reps: 1, restSec: 0, videoUrl: null },
  ];
  await clinic.call('PUT', path, { title: 'Fuerza', exercises });
  await openAppAs(patient, '/rutina');
  await screen.findByRole('heading', { name: 'Fuerza' });
  return { withdraw: () => clinic.call('DELETE', path) };
}

test('acceptance 11: with no routine, Workout says so', async () => {
  await openAppAs(await (await newClinic()).enrol(), '/rutina');
  expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
});

test('a routine published while the app is open is there when Workout opens', async () => {
  const clinic = await newClinic();
  const patient = await clinic.enrol();
  await openAppAs(patient, '/rutina');
  await screen.findByText(EMPTY);
  await press('Volver');
  const exercises = [{ name: 'Plancha', sets: 1, reps: 1, restSec: 0 }];
  await clinic.call('PUT', `/pro/care-links/${patient.careLinkId}/routine`, { title: 'Fuerza', exercises });
  await press('Rutina');
  expect(await screen.findByRole('heading', { name: 'Fuerza' })).toBeOnTheScreen();
});

test("a tap plays the exercise's video, and one that fails can be tried again", async () => {
  await withRoutine();
  expect(screen.queryByRole('button', { name: /Plancha/ })).toBeNull();
  await press(/Ver vídeo: Puente/);
  const { player } = (await screen.findByTestId('video')).props;
  expect(player).toMatchObject({ playing: true, loop: true });
  expect((await fetch(player.source)).headers.get('content-type')).toBe('video/mp4');

  act(() => player.fail());
  await press('Reintentar');
  await screen.findByTestId('video');
  await press(/Cerrar vídeo: Puente/);
  expect(screen.queryByTestId('video')).toBeNull();
});

test('large text keeps the sign that an exercise has a video', async () => {
  expect(PixelRatio.getFontScale()).toBe(2);
  await withRoutine();
  expect(screen.getAllByText(String.fromCodePoint(glyphs.play), { includeHiddenElements: true })).toHaveLength(1);
});

test('the routine can be read without signal, and goes when it is withdrawn', async () => {
  const { withdraw } = await withRoutine();
  await resumeApp();
  await airplaneMode(true);
  await openApp('/rutina');
  expect(await screen.findByText('3 series × 12 repeticiones')).toBeOnTheScreen();
  expect(screen.getByText('Descanso: 1 min 30 s')).toBeOnTheScreen();
  expect(screen.getByText('1 serie × 1 repetición')).toBeOnTheScreen();
  await press(/Ver vídeo: Puente/);
  await screen.findByText(/El vídeo necesita conexión/);

  await withdraw();
  await airplaneMode(false);
  await screen.findByText(EMPTY);
});
