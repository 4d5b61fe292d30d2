import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE_MS } from '@miplan/domain/days';
import { afterAll, expect, test } from 'vitest';
import { newEmail } from '../../testing/clinic';
import { mailedLink } from '../../testing/mailbox';
import { startSmtp } from '../../testing/smtp';
import { expectRefusal, PASSWORD as password, stageForFile } from './stage';

const mailDir = mkdtempSync(join(tmpdir(), 'miplan-mail-'));
afterAll(() => rmSync(mailDir, { recursive: true }));
const smtp = await startSmtp(mailDir);
const env = { SMTP_URL: smtp.url, PUBLIC_URL: 'https://plan.example.org', LOG_LEVEL: 'silent' };
const { clinic, clock, send, as, operator, signIn, enrol, changeCaller } = await stageForFile({ env });

const tokenIn = (link) => link.split('#token=')[1];
const issued = async (email) => tokenIn((await operator('POST', '/admin/sign-in-links', { email })).link);

async function mailed(email, code) {
  await signIn({ email, code });
  return tokenIn(await mailedLink(mailDir, email));
}

/** Its invitation named no address, so nothing shows that the address is its own. */
async function untrustedAccount() {
  const email = newEmail();
  return { email, ...(await signIn({ email, password, code: (await clinic.invite()).code })) };
}

test('a request answers 202 for any address, and mails a link to the public address', async () => {
  for (const email of [newEmail(), (await enrol()).email]) {
    const response = await send('POST', '/auth/link', { body: { email } });
    expect([response.status, await response.json()]).toEqual([202, { sent: true }]);
    expect(await mailedLink(mailDir, email)).toMatch(/^https:\/\/plan\.example\.org\/entrar#token=[\w-]{43}$/);
  }
});

test('a link signs in a new address once, even when pressed twice at once', async () => {
  const email = newEmail();
  const linkToken = await mailed(email);
  const tries = await Promise.allSettled([signIn({ linkToken }), signIn({ linkToken })]);
  expect(tries.flatMap(({ value }) => value ?? [])).toMatchObject([{ user: { email }, careLink: null }]);
  await expectRefusal(signIn({ linkToken }), 410, 'link_gone');
});

test('a link lasts 10 minutes', async () => {
  const [first, second] = [await mailed(newEmail()), await mailed(newEmail())];
  clock.advance(10 * MINUTE_MS - 1);
  await signIn({ linkToken: first });
  clock.advance(1);
  await expectRefusal(signIn({ linkToken: second }), 410, 'link_gone');
});

test('the invitation survives the mailbox; one revoked meanwhile leaves the patient waiting', async () => {
  const [kept, revoked] = [await clinic.invite(), await clinic.invite()];
  const [first, second] = [await mailed(newEmail(), kept.code), await mailed(newEmail(), revoked.code)];
  await clinic.call('DELETE', `/pro/invitations/${revoked.code}`);
  expect((await signIn({ linkToken: first })).careLink.id).toBe(kept.careLinkId);
  expect((await signIn({ linkToken: second })).careLink).toBeNull();
});

test('a bad code is refused before any mail goes out', async () => {
  const before = readdirSync(mailDir);
  await expectRefusal(signIn({ email: newEmail(), code: 'ZZZZZZZZ' }), 404, 'invitation_unknown');
  expect(readdirSync(mailDir)).toEqual(before);
});

test('a link to an untrusted address also needs the password, once', async () => {
  const { email, token, user } = await untrustedAccount();
  const linkToken = await mailed(email);
  await expectRefusal(signIn({ linkToken }), 401, 'password_required');
  await expectRefusal(signIn({ linkToken, password: 'otra clave más' }), 401, 'wrong_credentials');
  expect((await signIn({ linkToken, password })).user).toEqual(user);
  expect((await signIn({ linkToken: await mailed(email) })).user).toEqual(user);
  expect((await as(token)('GET', '/me')).user.hasPassword).toBe(true);
});

test("an account's first link, without the password, voids that password and its sessions", async () => {
  const { email, call } = await enrol();
  const owner = as((await signIn({ linkToken: await mailed(email) })).token);
  await expectRefusal(call('GET', '/me'), 401, 'unauthorized');
  await expectRefusal(signIn({ email, password }), 401, 'wrong_credentials');

  await owner('PATCH', '/me', { password });
  await signIn({ linkToken: await mailed(email) });
  expect((await owner('GET', '/me')).user.hasPassword).toBe(true);
});

test("the operator's link asks for no password", async () => {
  const { email, user } = await untrustedAccount();
  expect((await signIn({ linkToken: await issued(email) })).user.id).toBe(user.id);
});

test("the operator's link does not make an address trusted", async () => {
  const email = newEmail();
  await signIn({ linkToken: await issued(email) });
  await expectRefusal(signIn({ linkToken: await mailed(email) }), 401, 'password_required');
});

test('an address gets five links in 15 minutes, whoever asks', async () => {
  const email = newEmail();
  for (let count = 0; count < 5; count += 1) await signIn({ email });
  changeCaller();
  await expectRefusal(signIn({ email }), 429, 'throttled');
});

test('a caller gets thirty unused links in 15 minutes', async () => {
  await Promise.all(Array.from({ length: 30 }, () => signIn({ email: newEmail() })));
  await expectRefusal(signIn({ email: newEmail() }), 429, 'throttled');
});

test('an address cannot carry a second recipient or a header', async () => {
  for (const email of ['a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', '<a@example.com>']) {
    await expectRefusal(signIn({ email }), 400, 'invalid_input', 'email');
  }
});

test('a recipient that the mail server refuses is a fault of the address, unless it only says "later"', async () => {
  const refusal = await signIn({ email: 'refuse-550@example.com' }).catch((error) => error);
  expect(refusal).toMatchObject({
    status: 400,
    faults: [{ place: 'email', message: 'is refused by the mail server' }],
  });
  await expectRefusal(signIn({ email: 'refuse-451@example.com' }), 503, 'unavailable', 'try again');
  expect(await mailed(newEmail())).toHaveLength(43);
});

test('a mail server that has gone away is a passing fault', async () => {
  await smtp.close();
  await expectRefusal(signIn({ email: newEmail() }), 503, 'unavailable', 'mail');
});
