import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

/** Carries the token from the screen that a link opened to the one that replaces it. */
let carried: string | null = null;

function reopenWithout(token: string) {
  carried = token;
  router.replace('/entrar');
}

function dropCarried() {
  carried = null;
}

/** Takes a sign-in link's token out of the address, where the browser's history would keep it. */
export function useMailedToken() {
  const fragment = useLocalSearchParams<{ '#'?: string }>()['#'];
  const inAddress = /^token=([\w-]+)/.exec(fragment ?? '')?.[1];
  const [token, setToken] = useState(carried);
  useEffect(dropCarried, []);
  useFocusEffect(() => {
    if (inAddress) reopenWithout(inAddress);
  });
  return { token, isArriving: !!inAddress, forgetToken: () => setToken(null) };
}
