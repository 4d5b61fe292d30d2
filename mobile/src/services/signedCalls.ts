import { sessionStore } from '@/stores/session';
import { callApi, NO_ANSWER, type Failure, type JsonCall, type Reply } from './http';
import { endSession, updateAccount } from './phoneData';

/** A 401 signs the patient out and a "no care link" 403 clears the content. Says whether it was one of them. */
async function obeyGate(failure: Failure): Promise<boolean> {
  const { session } = sessionStore.getState();
  if (failure.code === 'unauthorized' || failure.code === 'account_deleted') await endSession(failure.code);
  else if (failure.code === 'no_care_link' && session) await updateAccount({ user: session.user, careLink: null });
  else return false;
  return true;
}

/**
 * Runs an exchange with the session's token. Being turned away at the gate is never a refusal of what was sent,
 * and a reply meant for whoever was signed in before is dropped.
 */
export async function withSession<Value>(run: (token: string) => Promise<Reply<Value>>): Promise<Reply<Value>> {
  const { session, era } = sessionStore.getState();
  if (!session) return NO_ANSWER;
  const reply = await run(session.token);
  if (sessionStore.getState().era !== era) return NO_ANSWER;
  return reply.outcome === 'refused' && (await obeyGate(reply)) ? { outcome: 'unavailable', code: reply.code } : reply;
}

export const callSigned = <Value>(call: JsonCall<Value>) => withSession((token) => callApi(call, token));
