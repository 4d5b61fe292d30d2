import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { serverFrame } from '@miplan/domain/chatFrames';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { expectRefusal, JPEG, PASSWORD, PDF, stageForFile } from './stage';

const { as, clinic, enrol, header, openSocket, signIn } = await stageForFile();
const span = ({ messages, more }) => [messages[0]?.seq, messages.at(-1)?.seq, more];

describe('messages', () => {
  test('text stays as it was typed, and both sides read the same thread', async () => {
    const { write, call, pro, upload } = await enrol();
    const text = `<b>¿Y "esto"?</b>\n'; drop table messages; -- \u001b[31m 🥗`;
    const imagePath = await upload('chat', JPEG);
    await write('POST', '/messages', { text });
    await write('POST', '/messages', { imagePath });
    const answer = { clientId: randomUUID(), text: 'Sí' };
    await Promise.all([pro('POST', '/messages', answer), pro('POST', '/messages', answer)]);
    const { messages } = await call('GET', '/messages');
    expect(messages).toMatchObject([
      { seq: 1, senderRole: 'patient', text, imagePath: null },
      { seq: 2, text: null, imagePath },
      { seq: 3, senderRole: 'professional', text: 'Sí' },
    ]);
    expect((await pro('GET', '/messages')).messages).toEqual(messages);
  });

  test('a message needs a text of up to 4,000 characters, or an uploaded picture', async () => {
    const { write, upload } = await enrol();
    const send = (fields) => write('POST', '/messages', fields);
    await send({ text: '🙂'.repeat(4000) });
    await expectRefusal(send({ text: 'a'.repeat(4001) }), 400, 'invalid_input', '4000');
    await expectRefusal(send({ text: ' \n' }), 400, 'invalid_input', 'needs a text');
    await expectRefusal(send({ imagePath: randomUUID() }), 404, 'unknown_file');
    await expectRefusal(send({ imagePath: await upload('report', PDF) }), 404, 'unknown_file');
  });

  test('concurrent messages are numbered with no gaps, and come in pages of 50', async () => {
    const { write, call, pro } = await enrol();
    const exchange = () => [write('POST', '/messages', { text: 'Hola' }), pro('POST', '/messages', { text: 'Hola' })];
    await Promise.all(Array.from({ length: 30 }, exchange).flat());
    const pages = {
      '': [11, 60, true],
      'before=11': [1, 10, false],
      'after=0': [1, 50, true],
      'after=50': [51, 60, false],
      'after=60': [undefined, undefined, false],
      'before=1': [undefined, undefined, false],
    };
    for (const [query, page] of Object.entries(pages))
      expect(span(await call('GET', `/messages?${query}`))).toEqual(page);
    expect((await call('GET', '/messages')).messages).toHaveLength(50);
  });

  test('a read mark covers only what was received, never goes back and never passes the end', async () => {
    const { write, call, pro, careLinkId } = await enrol();
    const unread = async () =>
      (await clinic.call('GET', '/pro/care-links')).careLinks.find(({ id }) => id === careLinkId).unread;
    await write('POST', '/messages', { text: 'Hola' });
    for (const text of ['Uno', 'Dos']) await pro('POST', '/messages', { text });
    await write('POST', '/messages/read', { upTo: 2 });
    const { threads } = await write('POST', '/messages/read', { upTo: 1 });
    expect(threads).toMatchObject([{ patientReadUpTo: 2, patientUnread: 1 }]);
    const { messages, readUpTo } = await pro('GET', '/messages');
    expect([readUpTo, ...messages.map(({ readAt }) => readAt !== null)]).toEqual([2, false, true, false]);

    expect(await unread()).toBe(1);
    await pro('POST', '/messages/read', { upTo: 99 });
    expect([await unread(), (await call('GET', '/messages')).readUpTo]).toEqual([0, 3]);
  });
});

describe('the socket', () => {
  test('it acknowledges a stored message, and shares clientIds with POST /messages', async () => {
    const { token, call } = await enrol();
    const { say, next } = await openSocket(token);
    const message = { ...header(), text: 'Hola' };
    say({ type: 'message', ...message });
    const ack = serverFrame.parse(await next('ack'));
    expect((await call('GET', '/messages')).messages).toMatchObject([{ clientId: ack.clientId, text: 'Hola' }]);
    expect((await call('POST', '/messages', message)).messages).toEqual(ack.messages);
    say({ type: 'message', ...message });
    expect(await next('ack')).toEqual(ack);
  });

  test('messages keep their order, even when sent before the answer to auth', async () => {
    const { token, call } = await enrol();
    const { say, next } = await openSocket();
    const texts = Array.from({ length: 12 }, (_, index) => `Mensaje ${index}`);
    say({ type: 'auth', token });
    for (const text of texts) say({ type: 'message', ...header(), text });
    for (const text of texts) expect((await next('ack')).messages).toMatchObject([{ text }]);
    expect((await call('GET', '/messages')).messages.map(({ text }) => text)).toEqual(texts);
  });

  test("messages and read marks reach the patient's phones, and nobody else's", async () => {
    const [{ token, pro }, stranger] = [await enrol(), await enrol()];
    const [phone, tablet, other] = await Promise.all([token, token, stranger.token].map((own) => openSocket(own)));
    await pro('POST', '/messages', { text: 'Hola' });
    for (const { next } of [phone, tablet]) expect((await next('message')).message.text).toBe('Hola');
    phone.say({ type: 'read', ...header(), upTo: 1 });
    expect((await tablet.next('read')).threads).toMatchObject([{ patientUnread: 0 }]);
    await pro('POST', '/messages/read');
    expect((await tablet.next('read')).readUpTo).toBe(1);
    other.say({ type: 'ping' });
    await other.next('pong');
    expect(other.frames).toEqual([]);
  });

  test('a ping gets one pong, after the answers to the frames before it', async () => {
    const { say, frames } = await openSocket((await enrol()).token);
    say({ type: 'read', ...header(), upTo: 0 });
    say({ type: 'ping' });
    await expect.poll(() => frames.length).toBe(2);
    expect(frames.map((frame) => serverFrame.parse(frame).type)).toEqual(['ack', 'pong']);
  });

  test("a phone that stops answering the server's pings is dropped, and one that answers is kept", async () => {
    const { token } = await enrol();
    vi.useFakeTimers({ toFake: ['setInterval'] });
    onTestFinished(() => vi.useRealTimers());
    const [awake, silent] = [await openSocket(token), await openSocket(token, { autoPong: false })];
    for (let beat = 0; beat < 2; beat += 1) {
      vi.advanceTimersByTime(30_000);
      await once(awake.socket, 'ping');
      // The server reads this after the pong that its ping got.
      awake.say({ type: 'ping' });
      await awake.next('pong');
    }
    expect(await silent.closed).toBe(1006);
  });

  test('a refused frame names its clientId and leaves the socket open', async () => {
    const { say, next } = await openSocket((await enrol()).token);
    const message = { type: 'message', ...header(), text: 'Hola' };
    say({ ...message, careLinkId: randomUUID() });
    expect(await next('error')).toMatchObject({ clientId: message.clientId, status: 409 });
    for (const frame of ['{', 'null', { type: 'shout' }, { type: 'auth' }, { ...message, text: 7 }]) {
      say(frame);
      expect((await next('error')).status).toBe(400);
    }
    say(message);
    expect((await next('ack')).messages).toMatchObject([{ seq: 1 }]);
  });

  test("its first frame must carry a patient's token", async () => {
    const waiting = await enrol();
    await waiting.pro('DELETE');
    for (const [frame, code] of [
      [{ type: 'message', ...header(), text: 'Hola' }, 4401],
      [{ type: 'ping' }, 4401],
      [{ type: 'auth', token: clinic.token }, 4401],
      [{ type: 'auth', token: waiting.token }, 4403],
      ['hola', 4400],
      ['a'.repeat(64 * 1024 + 1), 1009],
    ]) {
      const { say, closed } = await openSocket();
      say(frame);
      expect(await closed).toBe(code);
    }
  });

  const changePassword = async ({ email }) =>
    as((await signIn({ email, password: PASSWORD })).token)('PATCH', '/me', { password: 'la clave nueva' });

  test.each([
    ['signing out', ({ call }) => call('POST', '/auth/sign-out'), 4401, 'unauthorized'],
    ['a new password on another phone', changePassword, 4401, 'unauthorized'],
    ['deleting the account', ({ call }) => call('DELETE', '/me'), 4401, 'account_deleted'],
    ['ending the care link', ({ pro }) => pro('DELETE'), 4403, 'no_care_link'],
  ])('%s closes it', async (_name, end, closeCode, cause) => {
    const patient = await enrol();
    const { next, closed } = await openSocket(patient.token);
    await end(patient);
    expect([(await next('error')).error.code, await closed]).toEqual([cause, closeCode]);
  });
});
