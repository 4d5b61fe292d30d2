import { router, useFocusEffect } from 'expo-router';
import { deletionErrand } from '@/device/deletionErrand';
import { useHome } from '@/hooks/useSession';

/** Leaves Sign-in for what the patient came to do. Unlike a redirect, it reuses a screen that is already open. */
export function AfterSignIn() {
  const home = useHome();
  useFocusEffect(() => router.dismissTo(deletionErrand.take() ? '/eliminar-cuenta' : home));
  return null;
}
