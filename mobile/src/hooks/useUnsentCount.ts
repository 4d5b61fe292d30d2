import { useStore } from 'zustand';
import { countChanges, outboxStore } from '@/stores/outbox';

/** What the patient made that only this phone holds. */
export const useUnsentCount = () => useStore(outboxStore, countChanges);
