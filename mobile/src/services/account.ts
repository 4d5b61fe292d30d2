import { doneReply, meReply } from '@miplan/domain/accounts';
import { sessionStore } from '@/stores/session';
import { callApi } from './http';
import { endSession, updateAccount } from './phoneData';
import { callSigned } from './signedCalls';

export async function saveProfile(edit: { displayName: string } | { password: string }) {
  const reply = await callSigned({ method: 'PATCH', path: '/me', body: edit, reply: meReply });
  if (reply.outcome === 'ok') await updateAccount(reply.value);
  return reply;
}

/** Needs no connection: the phone forgets the token whether or not the server hears of it. */
export function signOut(): Promise<void> {
  void callApi({ method: 'POST', path: '/auth/sign-out', reply: doneReply }, sessionStore.getState().session?.token);
  return endSession(null);
}

export async function deleteAccount() {
  const reply = await callSigned({ method: 'DELETE', path: '/me', reply: doneReply });
  if (reply.outcome === 'ok') await endSession('account_deleted');
  return reply;
}
