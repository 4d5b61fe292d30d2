import { useEffect, useState } from 'react';
import { copyAtHand, localCopy } from '@/services/pictures';
import { useIsConnected } from './useConnection';

/** What to draw for a recipe's `photoUrl` or a patient's file path. Null while it loads, or when it is out of reach. */
export function useLocalCopy(source: string | null | undefined): string | null {
  const [copy, setCopy] = useState<{ source: string; uri: string } | null>(null);
  const atHand = source ? copyAtHand(source) : null;
  const uri = copy && copy.source === source ? copy.uri : atHand;
  const isConnected = useIsConnected();
  useEffect(() => {
    if (!source || uri) return;
    let isWanted = true;
    void localCopy(source).then((found) => isWanted && found && setCopy({ source, uri: found }));
    return () => {
      isWanted = false;
    };
  }, [source, uri, isConnected]);
  return uri;
}
