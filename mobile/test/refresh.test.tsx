import { messageReader } from '@/services/chatHistory';
import { recordReader } from '@/services/pullRecords';
import { writeSender } from '@/services/sendWrites';
import { newClinic, openAppAs, resumeApp, samplePlan, screen, today, waitFor } from './support/app';
import { sockets } from './support/network';

async function openChattingApp() {
  const clinic = await newClinic();
  const patient = await clinic.enrol();
  const say = (text) => clinic.call('POST', `/pro/care-links/${patient.careLinkId}/messages`, { text });
  await openAppAs(patient);
  await screen.findByText(/Todavía no tienes un plan/);
  await say('Hola');
  await screen.findByRole('tab', { name: /Chat, 1/ });
  return { clinic, patient, say };
}

afterEach(() => jest.restoreAllMocks());

test('a message from the nutritionist brings the plan that it tells of', async () => {
  const { clinic, patient, say } = await openChattingApp();
  await clinic.publish(patient.careLinkId, samplePlan({ from: today(), days: 1 }));
  await say('Ya tienes tu plan');
  await screen.findByRole('button', { name: /^Cena · 21:00/ });
});

test('coming back to the app makes one request when nothing changed', async () => {
  await openChattingApp();
  await Promise.all([recordReader.run(), messageReader.run()]);
  const before = new Set(sockets);
  const fetched = jest.spyOn(globalThis, 'fetch');
  const becameReady = jest.spyOn(writeSender, 'run');
  await resumeApp();
  await waitFor(() => expect([...sockets].some((socket) => !before.has(socket))).toBe(true));
  // Once for the resume, and once for the new socket.
  await waitFor(() => expect(becameReady).toHaveBeenCalledTimes(2));
  await waitFor(() => expect(fetched).toHaveBeenCalled());
  await Promise.all(fetched.mock.results.map(({ value }) => value));
  await messageReader.run();
  expect(fetched.mock.calls.map(([url]) => new URL(url).pathname)).toEqual(['/api/sync']);
});

test('a new socket tells of a message that the resume did not read', async () => {
  const { say } = await openChattingApp();
  jest.spyOn(recordReader, 'run').mockResolvedValue(null);
  for (const socket of sockets) socket.pause();
  await say('¿Qué tal?');
  await resumeApp();
  await screen.findByRole('tab', { name: /Chat, 2/ });
});
