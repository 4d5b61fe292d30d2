import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

/** Takes a sign-in link's token out of the address, where history and screenshots would keep it. */
export function useMailedToken(): [token: string | null, forget: () => void] {
  const fragment = useLocalSearchParams<{ '#'?: string }>()['#'];
  const arrived = /^token=([\w-]+)/.exec(fragment ?? '')?.[1];
  const [token, setToken] = useState<string | null>(null);
  if (arrived && arrived !== token) setToken(arrived);
  useEffect(() => {
    if (fragment) router.setParams({ '#': undefined });
  }, [fragment]);
  return [arrived ?? token, () => setToken(null)];
}
