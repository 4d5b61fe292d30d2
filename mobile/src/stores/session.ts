import * as z from 'zod/mini';
import { create } from 'zustand';
import { meReply, type CareLink, type User } from '@miplan/domain/accounts';
import { sessionToken } from '@/device/sessionToken';
import { loadDocument, saveDocument } from './documents';

export interface Session {
  token: string;
  user: User;
  careLink: CareLink | null;
}

interface SessionState {
  launched: boolean;
  session: Session | null;
  /** Why the patient was signed out, when it was not by choice. */
  endedBy: 'unauthorized' | 'account_deleted' | null;
  /** Rises whenever the phone changes whose records it holds. A reply from an earlier era is dropped. */
  era: number;
}

export const sessionStore = create<SessionState>(() => ({ launched: false, session: null, endedBy: null, era: 0 }));

export const beginEra = () => sessionStore.setState(({ era }) => ({ era: era + 1 }));

/** After a 401 only the user's id is kept, so that their unsent writes can wait for them. */
const accountDocument = z.discriminatedUnion('state', [
  z.extend(meReply, { state: z.literal('signedIn') }),
  z.object({ state: z.literal('waitingForOwner'), userId: z.string(), sinceMs: z.number() }),
]);
type StoredAccount = z.infer<typeof accountDocument>;

export const saveAccount = (account: StoredAccount) => saveDocument('account', 'account', account);

export async function loadAccount(): Promise<{ account: StoredAccount | undefined; token: string | null }> {
  const [account, token] = await Promise.all([
    loadDocument('account', 'account', accountDocument),
    sessionToken.read(),
  ]);
  return { account, token };
}
