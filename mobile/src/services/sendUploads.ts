import { uploadReply } from '@miplan/domain/writes';
import { files } from '@/device/files';
import { connectionStore } from '@/stores/connection';
import { hasGivenUp, outboxStore, removeUpload, saveUpload, uploadAt, type UploadEntry } from '@/stores/outbox';
import { sessionStore } from '@/stores/session';
import { backgroundJob } from './backgroundJob';
import { apiUrl, bearer, exchange, readReply, type Failure, type Reply } from './http';
import { writeSender } from './sendWrites';
import { withSession } from './signedCalls';

function transfer({ path, purpose, mime, careLinkId }: UploadEntry, token: string): Promise<Reply<unknown>> {
  return exchange(async (signal, stillAlive) => {
    const onProgress = (fraction: number) => {
      stillAlive();
      outboxStore.setState({ progress: { path, fraction } });
    };
    onProgress(0);
    const fields = { clientId: path, purpose, careLinkId };
    const upload = { url: apiUrl('/uploads'), headers: bearer(token), fields, mime, signal, onProgress };
    const answer = await files.upload(path, upload).finally(() => outboxStore.setState({ progress: null }));
    return readReply(answer, uploadReply);
  });
}

async function sendFiles(): Promise<Failure | null> {
  const { session, era } = sessionStore.getState();
  if (!session?.careLink) return null;
  let failure: Failure | null = null;
  for (const { path } of outboxStore.getState().uploads) {
    const upload = uploadAt(outboxStore.getState(), path);
    if (!upload || upload.refusal || hasGivenUp(upload)) continue;
    const wasOnline = connectionStore.getState().online;
    const reply = await withSession((token) => transfer(upload, token));
    if (sessionStore.getState().era !== era) return null;
    if (!uploadAt(outboxStore.getState(), path)) continue;
    if (reply.outcome === 'unavailable') {
      if (!wasOnline || !connectionStore.getState().online) return reply;
      await saveUpload({ ...upload, failures: upload.failures + 1 });
      failure = reply;
      continue;
    }
    await (reply.outcome === 'ok' ? removeUpload(path) : saveUpload({ ...upload, refusal: reply.code }));
    void writeSender.run();
  }
  return failure;
}

export const uploadSender = backgroundJob(sendFiles);

export async function retryUpload(path: string) {
  const upload = uploadAt(outboxStore.getState(), path);
  if (upload) await saveUpload({ ...upload, failures: 0 });
  void uploadSender.run();
}
