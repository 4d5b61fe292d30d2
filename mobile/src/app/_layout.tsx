import { Stack } from 'expo-router';
import { AppFrame } from '@/components/shell/AppFrame';
import { ScreenStack, StackScreen } from '@/device/navigators';
import { useLaunch } from '@/hooks/useLaunch';
import { useAccess } from '@/hooks/useSession';
import { Look, useSystemLook } from '@/theme';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** A screen that is closed to this person gives way to the first one listed that is open. The unlisted ones are public. */
export default function RootLayout() {
  const ready = useLaunch();
  const access = useAccess();
  const look = useSystemLook();
  return (
    <Look value={look}>
      <AppFrame ready={ready}>
        <ScreenStack>
          <Stack.Protected guard={access === 'linked'}>
            <StackScreen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={access === 'waiting'}>
            <StackScreen name="esperando" />
          </Stack.Protected>
          <Stack.Protected guard={access === 'signedOut'}>
            <StackScreen name="bienvenida" />
          </Stack.Protected>
        </ScreenStack>
      </AppFrame>
    </Look>
  );
}
