import { randomUUID } from 'node:crypto';
import type { User } from '../domain/src/accounts';
import { localMoment, type Day } from '../domain/src/days';

// Tests assert on replies directly, so these are left as JSON.parse gives them.
type Json = ReturnType<typeof JSON.parse>;
type Call = (method: string, path: string, body?: unknown) => Promise<Json>;

interface InvitationOptions {
  patientEmail?: string;
  expiresAt?: string;
}

interface Invitation {
  code: string;
  link: string;
  careLinkId: string;
}

export interface Patient {
  email: string;
  password: string;
  token: string;
  user: User;
  careLinkId: string;
  call: Call;
  /** As `call`, adding a new `clientId` and the present moment. */
  write(method: string, path: string, fields: object): Promise<Json>;
  /** Gives the file's path. */
  upload(purpose: 'meal' | 'chat' | 'report', bytes: Uint8Array, name?: string): Promise<string>;
}

/** `path` is under `/api`. Gives the reply's JSON; a refusal throws, with its `status` and `code`. */
export function apiCaller(url: string, token?: string): Call {
  return async (method, path, body) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const text = await response.text();
    const reply = text ? JSON.parse(text) : undefined;
    if (response.ok) return reply;
    const refusal = new Error(`${method} ${path} answered ${response.status}: ${text}`);
    throw Object.assign(refusal, { status: response.status, code: reply?.error?.code });
  };
}

function formWith(fields: Record<string, string>, bytes: Uint8Array, name: string): FormData {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  form.append('file', new Blob([new Uint8Array(bytes)]), name);
  return form;
}

export const newEmail = () => `paciente-${randomUUID().slice(0, 8)}@example.com`;

async function signUp(url: string, { code, careLinkId }: Invitation, email: string): Promise<Patient> {
  const password = 'una clave de prueba';
  const { token, user } = await apiCaller(url)('POST', '/auth/link', { email, password, code });
  const call = apiCaller(url, token);
  return {
    email,
    password,
    token,
    user,
    careLinkId,
    call,
    write: (method, path, fields) =>
      call(method, path, { clientId: randomUUID(), at: localMoment(new Date()), ...fields }),
    upload: async (purpose, bytes, name = 'file') =>
      (await call('POST', '/uploads', formWith({ clientId: randomUUID(), purpose }, bytes, name))).path,
  };
}

/** A new professional on a running server. Clinics never see each other, so tests can share one server. */
export async function openClinic({ url, adminToken }: { url: string; adminToken: string }, name = 'Marta Prueba') {
  const professional = await apiCaller(url, adminToken)('POST', '/admin/professionals', { name });
  const call = apiCaller(url, professional.token);
  const invite = (options: InvitationOptions = {}): Promise<Invitation> => call('POST', '/pro/invitations', options);
  const publish = (careLinkId: string, plan: object) => call('PUT', `/pro/care-links/${careLinkId}/plan`, plan);

  return {
    id: professional.id as string,
    token: professional.token as string,
    name,
    call,
    invite,
    publish,
    record: (careLinkId: string, from: Day, to: Day) =>
      call('GET', `/pro/care-links/${careLinkId}/record?from=${from}&to=${to}`),
    /** Gives the URL for a recipe's `photoUrl` or an exercise's `videoUrl`. */
    uploadMedia: async (bytes: Uint8Array, fileName = 'file'): Promise<string> =>
      (await call('POST', '/pro/media', formWith({}, bytes, fileName))).url,
    /** A patient who has accepted an invitation, with `plan` published. */
    async enrol({ plan, email = newEmail() }: { plan?: object; email?: string } = {}): Promise<Patient> {
      const invitation = await invite({ patientEmail: email });
      if (plan) await publish(invitation.careLinkId, plan);
      return signUp(url, invitation, email);
    },
  };
}

export type Clinic = Awaited<ReturnType<typeof openClinic>>;
