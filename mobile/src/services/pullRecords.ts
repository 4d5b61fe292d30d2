import { syncReply } from '@miplan/domain/changes';
import { confirmRecords, recordsStore } from '@/stores/records';
import { sessionStore } from '@/stores/session';
import { backgroundJob } from './backgroundJob';
import type { Failure } from './http';
import { clearContent, updateAccount } from './phoneData';
import { keepComingPictures } from './pictures';
import { callSigned } from './signedCalls';

async function pull(): Promise<Failure | null> {
  while (sessionStore.getState().session && recordsStore.getState().historyLoaded) {
    const { position } = recordsStore.getState();
    const query = position ? `since=${position.cursor}&source=${encodeURIComponent(position.source)}` : 'since=0';
    const reply = await callSigned({ method: 'GET', path: `/sync?${query}`, reply: syncReply });
    if (reply.outcome !== 'ok') return reply.code === 'no_care_link' ? null : reply;
    const { user, careLink, source, cursor, reset, more, changes } = reply.value;
    const { era } = sessionStore.getState();
    await updateAccount({ user, careLink });
    // The server counts revs anew, as after a restore, so none that the phone holds can be compared with them.
    if (reset && recordsStore.getState().position) await clearContent();
    if (sessionStore.getState().era !== era) continue;
    if (cursor !== position?.cursor || reset) await confirmRecords(changes, { source, cursor });
    if (more) continue;
    void keepComingPictures();
    break;
  }
  return null;
}

/** Reads whatever changed on the server since the last time. */
export const recordReader = backgroundJob(pull);
