import * as z from 'zod/mini';
import { filledTextField } from './fields';
import { LIMITS } from './limits';

/** No 0/O or 1/I/L, which are misread when a code is copied from paper. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const CODE_LENGTH = 8;

/** Reads a typed code, or a pasted invitation link, without regard to case, spaces or hyphens. */
export function readInvitationCode(typed: string): string {
  const code = /invitacion\/([\w-]+)/i.exec(typed)?.[1] ?? typed;
  return code.replace(/[\s\u200B\u2010-\u2015-]/g, '').toUpperCase();
}

export const codeField = z.string().check(z.maxLength(500), z.overwrite(readInvitationCode));

export const emailField = z
  .string()
  .check(
    z.trim(),
    z.toLowerCase(),
    z.normalize('NFC'),
    z.maxLength(254, { error: 'must be at most 254 characters', abort: true }),
    z.regex(/^[\p{L}\d.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\d-]+(\.[\p{L}\d-]+)+$/u, 'must be an email address'),
  );

const { min, max } = LIMITS.passwordChars;

/** Any length signs in, so that a refusal tells nothing about the account. */
export const typedPasswordField = z.string().check(z.minLength(1), z.maxLength(max), z.normalize('NFC'));

export const newPasswordField = typedPasswordField.check(z.minLength(min, `must be at least ${min} characters`));

export const profileEdit = z.object({
  displayName: z.optional(filledTextField(LIMITS.nameChars)),
  password: z.optional(newPasswordField),
});

/** Whether this is the word that confirms deleting an account. */
export const confirmsDeletion = (typed: string): boolean => /^(DELETE|ELIMINAR)$/i.test(typed.trim());

export const userRecord = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  locale: z.string(),
  createdAt: z.string(),
  hasPassword: z.boolean(),
});
export type User = z.infer<typeof userRecord>;

export const careLinkRecord = z.object({
  id: z.string(),
  patientId: z.string(),
  professionalId: z.string(),
  professionalName: z.string(),
  active: z.boolean(),
});
export type CareLink = z.infer<typeof careLinkRecord>;

export const meReply = z.object({ user: userRecord, careLink: z.nullable(careLinkRecord) });

export const sessionReply = z.extend(meReply, { token: z.string() });

export const acceptReply = z.object({ careLink: careLinkRecord });

export const validateReply = z.object({ valid: z.literal(true) });

export const linkSentReply = z.object({ sent: z.literal(true) });

export const doneReply = z.object({ done: z.literal(true) });

/** `mail` says whether the server can send sign-in links. */
export const healthReply = z.object({ ok: z.literal(true), mail: z.boolean(), demo: z.boolean() });
