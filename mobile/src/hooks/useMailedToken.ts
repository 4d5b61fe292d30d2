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
  // The router drops the fragment of a miplan:// link, so a browser hands the token over in the query.
  const { '#': fragment, token: handedOver } = useLocalSearchParams<{ '#'?: string; token?: string }>();
  const inAddress = /^token=([\w-]+)/.exec(fragment ?? '')?.[1] ?? handedOver;
  const [token, setToken] = useState(carried);
  useEffect(dropCarried, []);
  useFocusEffect(() => {
    if (inAddress) reopenWithout(inAddress);
  });
  return { token, isArriving: !!inAddress, forgetToken: () => setToken(null) };
}
