import { openChatSocket } from '@/services/chatSocket';
import { NO_ANSWER, PATIENCE_MS } from '@/services/http';

const QUIET_MS = 25_000;
const MESSAGE = { kind: 'message', body: { clientId: '6f1c7a52-3b0e-4c7d-9a41-0d2f8e5b7c13', text: 'Hola' } };

/** A line that stays open and says only what the test makes it say, as one through a dead Wi-Fi does. */
function dial() {
  const line = { said: [], send: (text) => line.said.push(JSON.parse(text).type), close: jest.fn() };
  jest.spyOn(globalThis, 'WebSocket').mockImplementation(() => line);
  const onClosed = jest.fn();
  const socket = openChatSocket('token', { onReady() {}, onChanges() {}, onClosed });
  line.onopen();
  return { line, socket, onClosed, hear: (frame) => line.onmessage({ data: JSON.stringify(frame) }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a line that never becomes ready is given up', () => {
  const { onClosed } = dial();
  jest.advanceTimersByTime(PATIENCE_MS - 1);
  expect(onClosed).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(onClosed).toHaveBeenCalledTimes(1);
});

test('a quiet line is pinged, kept while it answers and closed when it stops', () => {
  const { line, hear, onClosed } = dial();
  hear({ type: 'ready' });
  jest.advanceTimersByTime(QUIET_MS + PATIENCE_MS - 1);
  expect(line.said).toEqual(['auth', 'ping']);

  hear({ type: 'pong' });
  jest.advanceTimersByTime(QUIET_MS + PATIENCE_MS - 1);
  expect(line.said).toEqual(['auth', 'ping', 'ping']);
  expect(onClosed).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  expect(line.close).toHaveBeenCalledTimes(1);
  expect(onClosed).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('a message with no acknowledgement closes the line and is left to be sent again', async () => {
  const { line, socket, hear, onClosed } = dial();
  hear({ type: 'ready' });
  const reply = socket.send(MESSAGE);
  jest.advanceTimersByTime(PATIENCE_MS - 1);
  hear({ type: 'pong' });
  expect(line.said).toEqual(['auth', 'message']);
  expect(onClosed).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  expect(await reply).toEqual(NO_ANSWER);
  expect(onClosed).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});
