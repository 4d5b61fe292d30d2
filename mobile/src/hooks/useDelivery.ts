import { useStore } from 'zustand';
import { hasGivenUp, outboxStore, uploadAt } from '@/stores/outbox';
import { useWriteEntry } from './useOwnWrites';

/** Where the write with this `clientId` is: on this phone, with the server, or turned down by it. */
export function useDelivery(clientId: string | undefined): 'saved' | 'sent' | 'refused' {
  const entry = useWriteEntry(clientId);
  if (!entry) return 'sent';
  return entry.refusal ? 'refused' : 'saved';
}

type UploadStatus =
  | { state: 'sent' | 'waiting' | 'failed' }
  | { state: 'sending'; fraction: number }
  | { state: 'refused'; code: string };

export function useUploadStatus(path: string | null): UploadStatus {
  const upload = useStore(outboxStore, (outbox) => uploadAt(outbox, path));
  const fraction = useStore(outboxStore, ({ progress }) => (progress?.path === path ? progress.fraction : null));
  if (!upload) return { state: 'sent' };
  if (upload.refusal) return { state: 'refused', code: upload.refusal };
  if (fraction !== null) return { state: 'sending', fraction };
  return { state: hasGivenUp(upload) ? 'failed' : 'waiting' };
}
