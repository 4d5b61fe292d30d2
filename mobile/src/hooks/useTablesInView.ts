import { useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useState } from 'react';
import type { Collection } from '@miplan/domain/changes';
import type { Tables } from '@miplan/domain/tables';
import { recordsStore } from '@/stores/records';

/**
 * The records for something slow to draw, of which only the `watched` collections are kept up to date. They follow a
 * change without holding up the tap that made it, and not at all while another screen is in front.
 */
export function useTablesInView(watched: readonly Collection[]): Tables {
  const [tables, setTables] = useState(() => recordsStore.getState().view);
  useFocusEffect(
    useCallback(() => {
      const follow = ({ view }: { view: Tables }) =>
        startTransition(() => setTables((held) => (watched.every((name) => held[name] === view[name]) ? held : view)));
      follow(recordsStore.getState());
      return recordsStore.subscribe(follow);
    }, [watched]),
  );
  return tables;
}
