import { useStore } from 'zustand';
import type { RowOf } from '@miplan/domain/changes';
import { withPending } from '@miplan/domain/pendingWrites';
import { NO_TABLES, WHOLE } from '@miplan/domain/tables';
import { outboxStore, type WriteEntry } from '@/stores/outbox';
import { useRefusedWrites } from './useOutbox';
import { useBucket } from './useRecords';

/** A collection's records and, until they are dismissed, those that refused writes would have made. */
export function useRowsWithRefused<Name extends 'messages' | 'reports'>(name: Name): RowOf<Name>[] {
  const held = useBucket(name);
  const refusedWrites = useRefusedWrites().map(({ write }) => write);
  const refused = withPending(NO_TABLES, refusedWrites)[name].get(WHOLE);
  return [...(held?.values() ?? []), ...[...(refused ?? [])].flatMap(([key, row]) => (held?.has(key) ? [] : [row]))];
}

/** The write with this `clientId`, for as long as it is in the outbox. */
export const useWriteEntry = (clientId: string | undefined): WriteEntry | undefined =>
  useStore(outboxStore, ({ writes }) => writes.find(({ write }) => write.body.clientId === clientId));
