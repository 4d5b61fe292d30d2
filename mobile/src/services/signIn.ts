import { acceptReply, healthReply, linkSentReply, sessionReply, validateReply } from '@miplan/domain/accounts';
import { sessionStore } from '@/stores/session';
import { callApi } from './http';
import { startSession, updateAccount } from './phoneData';
import { callSigned } from './signedCalls';

export const checkInvitation = (code: string) =>
  callApi({ method: 'POST', path: '/invitations/validate', body: { code }, reply: validateReply });

export async function acceptInvitation(code: string) {
  const reply = await callSigned({ method: 'POST', path: '/invitations/accept', body: { code }, reply: acceptReply });
  const { session } = sessionStore.getState();
  if (reply.outcome === 'ok' && session) await updateAccount({ user: session.user, careLink: reply.value.careLink });
  return reply;
}

type Proof = { email: string; password: string; code?: string } | { linkToken: string; password?: string };

export async function signIn(proof: Proof) {
  const reply = await callApi({ method: 'POST', path: '/auth/link', body: proof, reply: sessionReply });
  if (reply.outcome === 'ok') await startSession(reply.value);
  return reply;
}

/** The server keeps the code with the link, so the invitation survives the trip through the mailbox. */
export const mailSignInLink = (email: string, code?: string) =>
  callApi({ method: 'POST', path: '/auth/link', body: { email, code }, reply: linkSentReply });

export const readServerHealth = () => callApi({ method: 'GET', path: '/health', reply: healthReply });
