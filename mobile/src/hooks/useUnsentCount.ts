import { useStore } from 'zustand';
import { fileOf } from '@miplan/domain/pendingWrites';
import { outboxStore } from '@/stores/outbox';

/** What the patient made that only this phone holds. A write and its file count once; a read receipt is not theirs. */
export const useUnsentCount = () =>
  useStore(outboxStore, ({ writes, uploads }) => {
    const made = writes.filter(({ write }) => write.kind !== 'messagesRead');
    const files = new Set(made.map(({ write }) => fileOf(write)));
    return made.length + uploads.filter(({ path }) => !files.has(path)).length;
  });
