import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { DiscardDialog } from './DiscardDialog';

/** Asks before its screen is left with something `unsaved`, by its button or by the phone's own way back. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setHeld(data.action));
  if (!held) return null;

  const leave = () => {
    setHeld(null);
    navigation.dispatch(held);
  };
  return <DiscardDialog onDiscard={leave} onStay={() => setHeld(null)} />;
}
