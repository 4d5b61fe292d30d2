import { NavigationContext } from 'expo-router/react-navigation';
import { use, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { afterPaint } from '@/device/afterPaint';

const late = new Set<() => void>();

function tellLate() {
  const listeners = [...late];
  late.clear();
  for (const listener of listeners) listener();
}

/** As zustand's `useStore`, but a covered screen follows a change only after the screen in front has shown it. */
export function useScreenStore<State, Part>(store: StoreApi<State>, select: (state: State) => Part): Part {
  const screen = use(NavigationContext);
  const subscribe = (listener: () => void) => {
    const stop = store.subscribe(() => {
      if (!screen || screen.isFocused()) return listener();
      if (late.size === 0) afterPaint(tellLate);
      late.add(listener);
    });
    return () => {
      late.delete(listener);
      stop();
    };
  };
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
