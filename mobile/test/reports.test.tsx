import { shareWithApp } from 'expo-share-intent';
import { LIMITS } from '@miplan/domain/limits';
import { outboxStore } from '@/stores/outbox';
import { redirectSystemPath } from '@/app/+native-intent';
import { pdfOfSize } from '../../testing/pdf';
import {
  act,
  airplaneMode,
  hardware,
  newClinic,
  openApp,
  openAppAs,
  press,
  screen,
  today,
  waitFor,
} from './support/app';
import { otherApps } from './support/otherApps';
import { placePicture } from './support/pictures';

const MB = 1024 ** 2;
const EMPTY = 'Aún no has subido informes';

async function patientAt(url) {
  const patient = await (await newClinic()).enrol();
  await openAppAs(patient, url);
  return { patient, stored: async () => (await patient.call('GET', '/reports')).reports };
}

function placeFile(name, bytes) {
  hardware.files.set(`file:///cache/${name}`, bytes);
  return `file:///cache/${name}`;
}

async function pickFile(bytes, name = 'analisis.pdf', mimeType = 'application/pdf') {
  otherApps.document = { uri: placeFile(name, bytes), name, mimeType };
  await press('Elegir un archivo');
}

async function upload() {
  await screen.findByRole('button', { name: 'Quitar el archivo' });
  await press('Subir');
  await screen.findByRole('button', { name: /^Abrir: / });
}

const delivered = () => waitFor(() => expect(outboxStore.getState()).toMatchObject({ writes: [], uploads: [] }));

test('acceptance 10: a 20 MB PDF is refused, and a 2 MB one uploads and appears in Reports', async () => {
  const { stored } = await patientAt('/informes');
  await press('Subir informe');
  await pickFile(pdfOfSize(20 * MB));
  await screen.findByText('El archivo pesa 20 MB y el máximo es de 15 MB.');
  await press('Subir');
  expect(outboxStore.getState().uploads).toEqual([]);

  const { promise: isReleased, resolve: release } = gate();
  hardware.intercept = ({ path }, send) => (path === '/api/uploads' ? isReleased.then(send) : send());
  await pickFile(pdfOfSize(2 * MB));
  await upload();
  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  release();
  await delivered();
  expect(screen.getByText('PDF · 2 MB')).toBeOnTheScreen();
  expect(await stored()).toMatchObject([{ type: 'lab', date: today(), mime: 'application/pdf', sizeBytes: 2 * MB }]);
});

function gate() {
  let resolve;
  return { promise: new Promise((open) => (resolve = open)), resolve };
}

test('the limit is 15 MB to the byte, and a file that cannot be a report is told why', async () => {
  const { stored } = await patientAt('/informes/subir');
  await press('Subir');
  await screen.findByText('Elige primero un archivo o toma una foto.');
  await pickFile(pdfOfSize(LIMITS.uploadBytes + 1));
  await screen.findByText('El archivo pesa 15,1 MB y el máximo es de 15 MB.');
  await pickFile(Buffer.from('Hola'), 'notas.txt', 'text/plain');
  await screen.findByText('Ese archivo no es un PDF ni una imagen.');
  await pickFile(Buffer.alloc(0));
  await screen.findByText('Ese archivo está vacío o no se pudo leer.');
  await pickFile(Buffer.from('Hola'), 'rota.jpg', 'image/jpeg');
  await screen.findByText(/No se pudo abrir esa imagen/);
  await pickFile(pdfOfSize(LIMITS.uploadBytes));
  await upload();
  await delivered();
  expect(await stored()).toMatchObject([{ sizeBytes: LIMITS.uploadBytes }]);
});

test('a file that only calls itself a PDF stays in the list as not sent, until it is deleted', async () => {
  await patientAt('/informes/subir');
  await pickFile(Buffer.from('No soy un PDF'));
  await upload();
  await screen.findByText('No enviado. No se puede usar este tipo de archivo.');
  await press(/^Eliminar: /);
  await press('Eliminar');
  await screen.findByText(EMPTY);
  await delivered();
});

test('with the camera denied, a picture from the gallery is uploaded as a scale report', async () => {
  const { stored } = await patientAt('/informes/subir');
  hardware.camera.granted = false;
  hardware.gallery.picture = await placePicture();
  await press('Tomar foto');
  await press('Elegir de la galería');
  await press('Báscula', 'radio');
  await upload();
  await delivered();
  expect(await stored()).toMatchObject([{ type: 'scale', mime: 'image/jpeg' }]);
});

test('a report from another phone is downloaded and opened, and deleting it asks first', async () => {
  const patient = await (await newClinic()).enrol();
  const bytes = pdfOfSize(5000);
  await patient.write('POST', '/reports', {
    type: 'lab',
    date: '2026-06-15',
    filePath: await patient.upload('report', bytes),
  });
  await openAppAs(patient, '/informes');
  otherApps.viewed = [];
  await press('Abrir: Análisis del 15 de junio de 2026');
  await waitFor(() => expect(otherApps.viewed).toMatchObject([{ mime: 'application/pdf' }]));
  const [{ uri }] = otherApps.viewed;
  expect(uri).toMatch(/informe-2026-06-15\.pdf$/);
  expect(bytes.equals(hardware.files.get(uri))).toBe(true);

  await press(/^Eliminar: /);
  await press('Cancelar');
  await press(/^Eliminar: /);
  await press('Eliminar');
  await screen.findByText(EMPTY);
  await delivered();
  expect((await patient.call('GET', '/reports')).reports).toEqual([]);
});

test('without signal a report waits through a restart, and one deleted meanwhile is never sent', async () => {
  const { stored } = await patientAt('/informes');
  await screen.findByText(EMPTY);
  await airplaneMode(true);
  for (const type of ['Análisis', 'Otro']) {
    await press('Subir informe');
    await pickFile(pdfOfSize(5000));
    await press(type, 'radio');
    await screen.findByText('analisis.pdf');
    await press('Subir');
    await screen.findByRole('button', { name: new RegExp(`^Abrir: ${type}`) });
  }
  await openApp('/informes');
  await press(/^Eliminar: Análisis/);
  await press('Eliminar');
  await screen.findByText('Informe eliminado');

  const posts = [];
  hardware.intercept = ({ method, path }, send) => (method !== 'GET' && posts.push(path), send());
  await airplaneMode(false);
  await delivered();
  expect(await stored()).toMatchObject([{ type: 'other' }]);
  expect(posts).toEqual(['/api/uploads', '/api/reports']);
});

test('a file shared from another app lands in the form, also when it names no type', async () => {
  const { stored } = await patientAt('/');
  const path = placeFile('Laboratorio.PDF', pdfOfSize(5000));
  act(() => shareWithApp({ path, fileName: 'Laboratorio.PDF', mimeType: 'application/octet-stream' }));
  await screen.findByText('Laboratorio.PDF');
  await upload();
  await delivered();
  expect(await stored()).toMatchObject([{ mime: 'application/pdf', sizeBytes: 5000 }]);
});

test.each([
  ['miplan://dataUrl=miplanShareKey#file', true, '/'],
  ['miplan://dataUrl=miplanShareKey#media', false, null],
  ['miplan://invitacion/ABCD2345', true, 'miplan://invitacion/ABCD2345'],
])('the link %s (at launch: %s) leads to %s', (path, initial, route) => {
  expect(redirectSystemPath({ path, initial })).toBe(route);
});
