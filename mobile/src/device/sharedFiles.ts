import { useShareIntent } from 'expo-share-intent';
import { useEffect, useEffectEvent } from 'react';
import type { OutsideFile } from './documentPicker';

/** Calls `onFile` once for each file that another app shares with this one. */
export function useSharedFiles(onFile: (file: OutsideFile) => void): void {
  const { shareIntent, resetShareIntent } = useShareIntent();
  const take = useEffectEvent((file: OutsideFile) => {
    resetShareIntent();
    onFile(file);
  });
  const shared = shareIntent.files?.[0];

  useEffect(() => {
    if (shared) take({ uri: shared.path, name: shared.fileName ?? '', mime: shared.mimeType ?? '' });
  }, [shared]);
}
