import { FULL_DAY_MS, MINUTE_MS } from '@miplan/domain/days';
import { describe, expect, test } from 'vitest';
import { newEmail, openClinic } from '../../testing/clinic';
import { authenticate } from '../src/accounts/sessions';
import { expectRefusal, PASSWORD as password, stageForFile } from './stage';

const { server, clinic, clock, send, as, anyone, operator, signIn, enrol, tables, changeCaller } = await stageForFile();
const validate = (code, headers) => anyone('POST', '/invitations/validate', { code }, headers);
const statusOf = async (code) =>
  (await clinic.call('GET', '/pro/invitations')).invitations.find((invitation) => invitation.code === code).status;

describe('invitations', () => {
  test('a code has 8 characters with no look-alikes, and tells nothing about anyone', async () => {
    const { code, link } = await clinic.invite({ patientEmail: newEmail() });
    expect(code).toMatch(/^[^01ILO]{8}$/);
    expect(link).toBe(`${server.url}/invitacion/${code}`);
    for (const typed of [code, ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase(), link]) {
      expect(await validate(typed)).toEqual({ valid: true });
    }
    await expectRefusal(validate('ZZZZZZZZ'), 404, 'invitation_unknown');
  });

  test('one lasts 14 days, unless it says otherwise', async () => {
    await expectRefusal(clinic.invite({ expiresAt: '9999-12-31T23:00:00-06:00' }), 400, 'invalid_input', 'too far');
    const [usual, long] = [await clinic.invite(), await clinic.invite({ expiresAt: '2027-03-01T00:00:00+01:00' })];
    clock.advance(14 * FULL_DAY_MS - 1);
    await validate(usual.code);
    clock.advance(1);
    await expectRefusal(validate(usual.code), 410, 'invitation_gone');
    await expectRefusal(signIn({ email: newEmail(), password, code: usual.code }), 410, 'invitation_gone');
    expect([await statusOf(usual.code), await statusOf(long.code)]).toEqual(['expired', 'pending']);
  });

  test('an unused one can be revoked, and an accepted one cannot', async () => {
    const [unused, used] = [await clinic.invite(), await clinic.invite()];
    await signIn({ email: newEmail(), password, code: used.code });
    await clinic.call('DELETE', `/pro/invitations/${unused.code}`);
    await expectRefusal(clinic.call('DELETE', `/pro/invitations/${used.code}`), 409, 'already_linked');
    expect([await statusOf(unused.code), await statusOf(used.code)]).toEqual(['revoked', 'accepted']);
    for (const { code } of [unused, used]) await expectRefusal(validate(code), 410, 'invitation_gone');
  });

  test('another professional cannot tell a real code from a made-up one', async () => {
    const revoke = (code) => other('DELETE', `/pro/invitations/${code}`).catch((refusal) => ({ ...refusal }));
    const other = as((await openClinic(server)).token);
    expect(await revoke((await clinic.invite()).code)).toEqual(await revoke('ZZZZZZZZ'));
  });

  test('of several people who accept at once, one gets the link and the others get no account', async () => {
    const { code } = await clinic.invite();
    const before = (await tables()).users.length;
    const tries = await Promise.allSettled([1, 2, 3, 4].map(() => signIn({ email: newEmail(), password, code })));
    expect(tries.map(({ reason }) => reason?.status ?? 200).sort()).toEqual([200, 410, 410, 410]);
    expect((await tables()).users).toHaveLength(before + 1);
  });

  test('one that names an address is for that address, and a mismatch does not spend it', async () => {
    const email = newEmail();
    const { code, careLinkId } = await clinic.invite({ patientEmail: email });
    await expectRefusal(signIn({ email: newEmail(), password, code }), 409, 'invitation_for_another_address');
    const session = await signIn({ email: ` ${email.toUpperCase()} `, password, code });
    expect(session).toMatchObject({ user: { email }, careLink: { id: careLinkId, professionalName: clinic.name } });
  });

  test('a patient has one active link: the same code again succeeds, another waits for the first to end', async () => {
    const [first, second] = [await clinic.invite(), await clinic.invite()];
    const call = as((await signIn({ email: newEmail(), password, code: first.code })).token);
    const accept = ({ code }) => call('POST', '/invitations/accept', { code });
    expect((await accept(first)).careLink.id).toBe(first.careLinkId);
    await expectRefusal(accept(second), 409, 'already_linked');
    await clinic.call('DELETE', `/pro/care-links/${first.careLinkId}`);
    expect((await call('GET', '/me')).careLink).toBeNull();
    await expectRefusal(accept(first), 410, 'invitation_gone');
    expect((await accept(second)).careLink.id).toBe(second.careLinkId);
  });
});

describe('passwords and sessions', () => {
  test('an unknown address and a wrong password get the same answer', async () => {
    const answerTo = async (email, code) => {
      const response = await send('POST', '/auth/link', { body: { email, password: 'otra clave más', code } });
      return [response.status, await response.json()];
    };
    const { email } = await enrol();
    expect(await answerTo(email)).toMatchObject([401, { error: { code: 'wrong_credentials' } }]);
    for (const code of [undefined, 'ZZZZZZZZ']) {
      expect(await answerTo(email, code)).toEqual(await answerTo(newEmail(), code));
    }
  });

  test("a valid code does not replace an account's password, and a short one spends no code", async () => {
    const [{ email }, { code }] = [await enrol(), await clinic.invite()];
    await expectRefusal(signIn({ email, password: 'otra clave más', code }), 401, 'wrong_credentials');
    await expectRefusal(signIn({ email: newEmail(), password: 'corta', code }), 422, 'weak_password', '8');
    expect(await statusOf(code)).toBe('pending');
  });

  test('accents match in either Unicode form', async () => {
    const account = { email: 'begoña@example.com', password: 'contraseña' };
    const { user } = await signIn({ ...account, code: (await clinic.invite()).code });
    const again = await signIn({ email: account.email.normalize('NFD'), password: account.password.normalize('NFD') });
    expect(again.user.id).toBe(user.id);
  });

  test('setting a password ends the other sessions, and setting a name does not', async () => {
    const { email, call } = await enrol();
    const other = as((await signIn({ email, password })).token);
    await call('PATCH', '/me', { displayName: ' Ana ' });
    expect((await other('GET', '/me')).user.displayName).toBe('Ana');
    await call('PATCH', '/me', { password: 'la clave nueva' });
    await expectRefusal(other('GET', '/me'), 401, 'unauthorized');
    await expectRefusal(signIn({ email, password }), 401, 'wrong_credentials');
    expect((await signIn({ email, password: 'la clave nueva' })).user).toEqual((await call('GET', '/me')).user);
  });

  test('signing out ends that session alone', async () => {
    const { email, call } = await enrol();
    const other = as((await signIn({ email, password })).token);
    await call('POST', '/auth/sign-out');
    await expectRefusal(call('GET', '/me'), 401, 'unauthorized');
    expect((await other('GET', '/me')).user.email).toBe(email);
  });

  test('a session expires after 90 idle days, and use keeps it alive', async () => {
    const [busy, idle] = [await enrol(), await enrol()];
    clock.advance(89 * FULL_DAY_MS);
    await busy.call('GET', '/me');
    clock.advance(2 * FULL_DAY_MS);
    await busy.call('GET', '/me');
    await expectRefusal(idle.call('GET', '/me'), 401, 'unauthorized');
  });

  test('tokens, links and passwords are stored only as hashes', async () => {
    const { token, email } = await enrol();
    const { link } = await operator('POST', '/admin/sign-in-links', { email });
    const stored = JSON.stringify(await tables());
    for (const secret of [token, password, clinic.token, link.split('=')[1]]) expect(stored).not.toContain(secret);
  });

  test("the operator can replace a professional's token", async () => {
    const { id, token, call } = await openClinic(server);
    const replaced = await operator('POST', `/admin/professionals/${id}/token`);
    expect(replaced.token).not.toBe(token);
    await expectRefusal(call('GET', '/pro/care-links'), 401, 'unauthorized');
    expect(await as(replaced.token)('GET', '/pro/care-links')).toEqual({ careLinks: [] });
  });

  test('without SMTP the server says so, and mails nothing', async () => {
    expect((await anyone('GET', '/health')).mail).toBe(false);
    await expectRefusal(signIn({ email: newEmail() }), 409, 'mail_unavailable');
  });
});

describe('throttles', () => {
  test('ten wrong passwords close an address for 15 minutes, whoever calls', async () => {
    const { email } = await enrol();
    for (let count = 0; count < 10; count += 1) {
      changeCaller();
      await expectRefusal(signIn({ email, password: `intento ${count}` }), 401, 'wrong_credentials');
    }
    const response = await send('POST', '/auth/link', { body: { email, password } });
    expect([response.status, response.headers.get('retry-after')]).toEqual([429, '900']);
    clock.advance(15 * MINUTE_MS);
    expect((await signIn({ email, password })).user.email).toBe(email);
  });

  test('thirty wrong codes stop a caller, and right ones do not count', async () => {
    const { code } = await clinic.invite();
    for (let count = 0; count < 30; count += 1) {
      await validate(code);
      await expectRefusal(validate('ZZZZZZZZ'), 404, 'invitation_unknown');
    }
    await expectRefusal(validate(code), 429, 'throttled');
    await expectRefusal(signIn({ email: newEmail(), password, code }), 429, 'throttled');
    changeCaller();
    expect(await validate(code)).toEqual({ valid: true });
  });

  test('an IPv6 network is one caller, whatever it claims before the proxy', async () => {
    const from = (host) => ({ 'x-forwarded-for': `192.0.2.${host}, 2001:db8:ffff:1::${host}` });
    for (let host = 1; host <= 30; host += 1) await validate('ZZZZZZZZ', from(host)).catch(() => {});
    await expectRefusal(validate('ZZZZZZZZ', from(31)), 429, 'throttled');
  });

  test('wrong passwords sent all at once are counted too', async () => {
    const { email } = await enrol();
    const tries = await Promise.allSettled(Array.from({ length: 16 }, () => signIn({ email, password: 'no es' })));
    expect(tries.filter(({ reason }) => reason.status === 401)).toHaveLength(10);
  });
});

test('requests that arrive together each get their own account, or their own refusal', async () => {
  const patients = [await enrol(), await enrol(), await enrol()];
  const tokens = [...patients, { token: 'unknown' }, ...patients].map(({ token }) => token);
  const emails = await Promise.all(
    tokens.map((token) =>
      authenticate(server.services, token).then(
        ({ user }) => user.email,
        ({ code }) => code,
      ),
    ),
  );
  const own = patients.map(({ email }) => email);
  expect(emails).toEqual([...own, 'unauthorized', ...own]);
});
