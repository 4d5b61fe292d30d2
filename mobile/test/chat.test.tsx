import { LIMITS } from '@miplan/domain/limits';
import { outboxStore } from '@/stores/outbox';
import {
  act,
  airplaneMode,
  fireEvent,
  hardware,
  newClinic,
  openApp,
  openAppAs,
  press,
  resumeApp,
  screen,
  waitFor,
} from './support/app';
import { sockets } from './support/network';
import { placePicture, sharp } from './support/pictures';

async function conversation() {
  const clinic = await newClinic();
  const patient = await clinic.enrol();
  const path = `/pro/care-links/${patient.careLinkId}/messages`;
  const say = (text) => clinic.call('POST', path, { text });
  return {
    clinic,
    patient,
    say,
    async sayMany(from, to) {
      for (let number = from; number <= to; number += 1) await say(`Mensaje ${number}`);
    },
    readAll: () => clinic.call('POST', `${path}/read`, {}),
    thread: () => clinic.call('GET', path),
  };
}

const field = () => screen.getByLabelText('Mensaje');

async function write(text) {
  fireEvent.changeText(field(), text);
  await press('Enviar');
  await waitFor(() => expect(field()).toHaveDisplayValue(''));
}

const listed = () => screen.getByLabelText('Mensajes').props.data.map(({ text }) => text);
const numbered = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => `Mensaje ${to - index}`);
const outboxIsEmpty = () => waitFor(() => expect(outboxStore.getState().writes).toEqual([]));

/** Resolves once a message from the nutritionist has come in, which shows that the socket is ready. */
async function greeted({ say }) {
  await screen.findByText('Aún no hay mensajes');
  await say('Hola');
  await screen.findByText('Hola');
  await outboxIsEmpty();
}

test('acceptance 9: a message written in airplane mode is pending, and is then sent exactly once', async () => {
  const { patient, thread } = await conversation();
  await openAppAs(patient, '/chat');
  await screen.findByText('Aún no hay mensajes');
  await airplaneMode(true);
  await write('  ¿Puedo cenar más tarde?\n');
  expect(screen.getByText('Pendiente')).toBeOnTheScreen();

  await openApp('/chat');
  expect(await screen.findByText('Pendiente')).toBeOnTheScreen();
  expect((await thread()).messages).toEqual([]);

  await airplaneMode(false);
  await screen.findByText('Enviado');
  await resumeApp();
  await outboxIsEmpty();
  expect(listed()).toEqual(['¿Puedo cenar más tarde?']);
  expect((await thread()).messages).toMatchObject([{ text: '¿Puedo cenar más tarde?', senderRole: 'patient' }]);
});

test('a message goes over the socket, and shows as read once the nutritionist has read it', async () => {
  const chat = await conversation();
  await openAppAs(chat.patient, '/chat');
  await greeted(chat);
  const posts = [];
  hardware.intercept = ({ method, path }, send) => (method === 'POST' && posts.push(path), send());
  await write('Buenos días');
  await screen.findByText('Enviado');
  await chat.readAll();
  await screen.findByText('Leído');
  expect(posts).toEqual([]);
});

test('a message whose socket drops before the acknowledgement is stored once', async () => {
  const chat = await conversation();
  await openAppAs(chat.patient, '/chat');
  await greeted(chat);
  const [socket] = sockets;
  socket.onmessage = () => socket.terminate();
  await write('Una sola vez');
  await screen.findByText('Enviado');
  await outboxIsEmpty();
  expect((await chat.thread()).messages.map(({ text }) => text)).toEqual(['Hola', 'Una sola vez']);
});

test('after a dropped socket the app reconnects by itself and reads what it missed', async () => {
  const chat = await conversation();
  await openAppAs(chat.patient, '/chat');
  await greeted(chat);
  sockets.forEach((socket) => socket.terminate());
  await chat.say('Mientras tanto');
  await screen.findByText('Mientras tanto');
  await chat.say('Y ahora');
  await screen.findByText('Y ahora');
  expect(sockets.size).toBe(1);
});

test('the tab counts unread messages until the chat is opened, and again once it is left', async () => {
  const { patient, say, thread } = await conversation();
  await say('Primero');
  await openAppAs(patient);
  await screen.findByRole('tab', { name: 'Chat, 1 sin leer' });
  await say('Segundo');
  await screen.findByRole('tab', { name: 'Chat, 2 sin leer' });
  expect((await thread()).readUpTo).toBe(0);

  await press('Chat, 2 sin leer', 'tab');
  await screen.findByRole('tab', { name: 'Chat' });
  await waitFor(async () => expect((await thread()).readUpTo).toBe(2));

  await press('Hoy', 'tab');
  await say('Tercero');
  await screen.findByRole('tab', { name: 'Chat, 1 sin leer' });
});

test('history starts at the latest page, goes back a page at a time, and catches up with no gap', async () => {
  const { patient, sayMany } = await conversation();
  await sayMany(1, 60);
  await openAppAs(patient, '/chat');
  await screen.findByText('Mensaje 60');
  expect(listed()).toEqual(numbered(11, 60));
  await press('Ver mensajes anteriores');
  await waitFor(() => expect(listed()).toEqual(numbered(1, 60)));
  expect(screen.queryByText('Ver mensajes anteriores')).toBeNull();

  await airplaneMode(true);
  await sayMany(61, 115);
  await openApp('/chat');
  await write('Mío');
  await waitFor(() => expect(listed()).toEqual(['Mío', ...numbered(1, 60)]));
  await airplaneMode(false);
  await waitFor(() => expect(listed()).toEqual(['Mío', ...numbered(1, 115)]));
});

test('a picture is shrunk and sent with the text as its caption, from the gallery when the camera is denied', async () => {
  const { patient, thread } = await conversation();
  hardware.camera.granted = false;
  await openAppAs(patient, '/chat');
  hardware.gallery.picture = await placePicture();
  await press('Adjuntar una foto');
  await press('Tomar foto');
  await press(/Elegir de la galería/);
  await screen.findByText('Foto lista para enviar');
  await write('Mi cena');
  await screen.findByText('Enviado');

  const [message] = (await thread()).messages;
  expect(message.text).toBe('Mi cena');
  const headers = { authorization: `Bearer ${patient.token}` };
  const file = await fetch(`${hardware.address}/api/files/${message.imagePath}`, { headers });
  expect(await sharp(Buffer.from(await file.arrayBuffer())).metadata()).toMatchObject({ width: 1600, height: 1067 });
});

test('a picture that fails to upload asks for a tap, and holds up no other message', async () => {
  const { patient, thread } = await conversation();
  await openAppAs(patient, '/chat');
  hardware.intercept = ({ path }, send) => (path === '/api/uploads' ? Promise.reject(new Error('Reset')) : send());
  hardware.gallery.picture = await placePicture();
  await press('Adjuntar una foto');
  await press('Galería');
  await screen.findByText('Foto lista para enviar');
  await write('Con foto');
  await write('Sin foto');
  await screen.findByText('Enviado');
  await screen.findByText('No se pudo subir. Toca para reintentar.');

  hardware.intercept = (_, send) => send();
  await press(/No se pudo subir/);
  await outboxIsEmpty();
  expect((await thread()).messages.map(({ text }) => text)).toEqual(['Sin foto', 'Con foto']);
});

test('a refused message stays in the thread with its text until it is dismissed', async () => {
  const { patient } = await conversation();
  await openAppAs(patient, '/chat');
  const refusal = () => Response.json({ error: { code: 'storage_quota', message: '' } }, { status: 413 });
  hardware.intercept = async ({ path }, send) => (path === '/api/uploads' ? refusal() : send());
  hardware.gallery.picture = await placePicture();
  await press('Adjuntar una foto');
  await press('Galería');
  await screen.findByText('Foto lista para enviar');
  await write('No cabe');
  await screen.findByText('No enviado');

  await openApp('/chat');
  expect(await screen.findByText('No cabe')).toBeOnTheScreen();
  expect(screen.getByText('Llegaste al límite de espacio para archivos.')).toBeOnTheScreen();
  await press('Descartar mensaje');
  await screen.findByText('Aún no hay mensajes');
});

test('a blank or overlong message cannot be sent, and the draft outlives the app', async () => {
  const { patient } = await conversation();
  await openAppAs(patient, '/chat');
  fireEvent.changeText(field(), ' \n ');
  expect(screen.getByRole('button', { name: 'Enviar' })).toBeDisabled();
  const overlong = 'a'.repeat(LIMITS.messageChars + 2);
  await act(async () => fireEvent.changeText(field(), overlong));
  expect(screen.getByText('Sobran 2 caracteres')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enviar' })).toBeDisabled();
  await openApp('/chat');
  expect(field()).toHaveDisplayValue(overlong);
});

test('when the nutritionist ends the link, the open chat closes at once', async () => {
  const chat = await conversation();
  await openAppAs(chat.patient, '/chat');
  await greeted(chat);
  await chat.clinic.call('DELETE', `/pro/care-links/${chat.patient.careLinkId}`);
  await screen.findByText('Esperando invitación');
  expect(screen.queryByText('Hola')).toBeNull();
});
