import { router, type Href } from 'expo-router';

/** A screen opened by a link has no history to go back to. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
