import type { Collection, RowOf } from '@miplan/domain/changes';
import { rowAt, WHOLE, type Bucket, type Tables } from '@miplan/domain/tables';
import { recordsStore } from '@/stores/records';
import { useScreenStore } from './useScreenStore';

// Every hook here gives confirmed records with the queued writes on top, and redraws only when its own part changes.

export const useTable = <Name extends Collection>(name: Name): Tables[Name] =>
  useScreenStore(recordsStore, ({ view }) => view[name]);

/** One day's records of a collection, or all of a collection that has no dates. */
export const useBucket = <Name extends Collection>(name: Name, bucket: string = WHOLE): Bucket<Name> | undefined =>
  useScreenStore(recordsStore, ({ view }) => view[name].get(bucket));

export const useRow = <Name extends Collection>(name: Name, bucket?: string, key?: string): RowOf<Name> | undefined =>
  useScreenStore(recordsStore, ({ view }) => rowAt(view, name, bucket, key));

/** False until the server has been read once: an empty screen is then still loading, not empty. */
export const useHasSynced = () => useScreenStore(recordsStore, ({ position }) => position !== null);

/** False for a moment after launch, while only the weeks around today are in memory. */
export const useHistoryLoaded = () => useScreenStore(recordsStore, ({ historyLoaded }) => historyLoaded);
