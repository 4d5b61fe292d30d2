import { expect, test } from 'vitest';
import { CODE_ALPHABET, emailField, newPasswordField, readInvitationCode, typedPasswordField } from './accounts';

test.each([
  'ABCD2345',
  ' abcd-2345\n',
  'AB CD\u00a023\u201345',
  'https://plan.example.org/invitacion/ABCD2345?de=correo',
  'Tu enlace: miplan://invitacion/abcd-2345.',
])('%j is the code ABCD2345', (typed) => expect(readInvitationCode(typed)).toBe('ABCD2345'));

test('codes have no look-alikes', () => expect(CODE_ALPHABET).not.toMatch(/[01ILO]/));

test.each([
  [' Ana.Ruiz+plan@Example.COM ', 'ana.ruiz+plan@example.com'],
  ['begon\u0303a@example.com', 'begoña@example.com'],
  ['ana@example', undefined],
  ['ana ruiz@example.com', undefined],
  ['ana@example.com,luis@example.com', undefined],
  [`${'a'.repeat(250)}@example.com`, undefined],
])('the address %j is read as %j', (typed, email) => expect(emailField.safeParse(typed).data).toBe(email));

test('only a new password needs 8 characters, and its spaces count', () => {
  expect([typedPasswordField, newPasswordField].map((field) => field.safeParse('corta').success)).toEqual([
    true,
    false,
  ]);
  expect(newPasswordField.parse(' una clave ')).toBe(' una clave ');
});
