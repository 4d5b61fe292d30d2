import { FULL_DAY_MS } from '@miplan/domain/days';
import { LIMITS } from '@miplan/domain/limits';
import { afterPaint } from '@/device/afterPaint';
import { disk } from '@/device/disk';
import { files } from '@/device/files';
import { sessionToken } from '@/device/sessionToken';
import { clockStore } from '@/stores/clock';
import { setDocumentOwner } from '@/stores/documents';
import { forgetLocalValues, loadLocalValues } from '@/stores/localValues';
import { forgetOutbox, loadOutbox } from '@/stores/outbox';
import { eraseRecords, forgetRecords, loadRecords } from '@/stores/records';
import { beginEra, loadAccount, saveAccount, sessionStore, type Session } from '@/stores/session';
import { removeFilesExcept } from './keptFiles';

// What the phone holds for a patient, and when it lets go of it.

async function openFor(session: Session) {
  beginEra();
  setDocumentOwner(session.user.id);
  const [loadHistory] = await Promise.all([loadRecords(clockStore.getState().today), loadOutbox(), loadLocalValues()]);
  sessionStore.setState({ launched: true, session, endedBy: null });
  afterPaint(loadHistory);
}

function close(endedBy: 'unauthorized' | 'account_deleted' | null) {
  beginEra();
  setDocumentOwner(null);
  sessionStore.setState({ launched: true, session: null, endedBy });
  forgetOutbox();
  forgetRecords();
  forgetLocalValues();
}

// The account goes first: if the app is killed halfway, the next launch finds none and erases again.
async function eraseEverything() {
  await disk.clear('account');
  await sessionToken.remove();
  await Promise.all([eraseRecords(), disk.clear('outbox'), disk.clear('local'), files.clear()]);
}

export async function restoreSession() {
  const { account, token } = await loadAccount();
  if (account?.state === 'signedIn' && token) return openFor({ token, user: account.user, careLink: account.careLink });
  if (account?.state === 'signedIn') {
    await saveAccount({ state: 'waitingForOwner', userId: account.user.id, sinceMs: Date.now() });
  }
  const waitedMs = account?.state === 'waitingForOwner' ? Date.now() - account.sinceMs : 0;
  // This also drops a token that the iOS keychain kept from an earlier install.
  if (!account || waitedMs > LIMITS.unsentWriteDays * FULL_DAY_MS) await eraseEverything();
  else await Promise.all([sessionToken.remove(), eraseRecords()]);
  close(null);
}

/** Another browser tab may have signed in or out since this one last looked. */
export async function followOtherTabs() {
  const { session, era } = sessionStore.getState();
  const token = await sessionToken.read();
  if (token !== (session?.token ?? null) && sessionStore.getState().era === era) await restoreSession();
}

export async function startSession(session: Session) {
  const { account } = await loadAccount();
  const owner = account?.state === 'signedIn' ? account.user.id : account?.userId;
  close(null);
  await (owner === session.user.id ? eraseRecords() : eraseEverything());
  await saveAccount({ state: 'signedIn', user: session.user, careLink: session.careLink });
  await sessionToken.write(session.token);
  await openFor(session);
}

/** Unsent writes outlive only a session that the server ended: they wait for the same user. */
export async function endSession(endedBy: 'unauthorized' | 'account_deleted' | null) {
  const { session } = sessionStore.getState();
  const clearing = endedBy === 'unauthorized' && session ? removeFilesExcept([]) : null;
  close(endedBy);
  if (!clearing || !session) return eraseEverything();
  await Promise.all([sessionToken.remove(), eraseRecords(), clearing]);
  await saveAccount({ state: 'waitingForOwner', userId: session.user.id, sinceMs: Date.now() });
}

export async function clearContent() {
  beginEra();
  await Promise.all([eraseRecords(), removeFilesExcept([])]);
}

/** Takes the server's word on the user and their care link. Content never outlives its link. */
export async function updateAccount({ user, careLink }: Omit<Session, 'token'>) {
  const { session } = sessionStore.getState();
  if (!session || JSON.stringify([user, careLink]) === JSON.stringify([session.user, session.careLink])) return;
  const clearing = careLink?.id === session.careLink?.id ? null : clearContent();
  sessionStore.setState({ session: { ...session, user, careLink } });
  await Promise.all([clearing, saveAccount({ state: 'signedIn', user, careLink })]);
}
