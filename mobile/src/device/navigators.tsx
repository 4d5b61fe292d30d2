import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

export const StackScreen = Stack.Screen;

// On iOS a drag anywhere would otherwise go back, and sliders and rows are dragged too. The screen's edge still does.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function ScreenStack({ children }: { children?: ReactNode }) {
  return <Stack screenOptions={STACK_OPTIONS}>{children}</Stack>;
}

export interface TabBarProps {
  openRoute: string | undefined;
  open: (route: string) => void;
}

interface TabSetProps {
  routes: readonly string[];
  bar: (props: TabBarProps) => ReactNode;
}

/** A tab is drawn when it is first opened, and kept from then on. */
export function TabSet({ routes, bar: Bar }: TabSetProps) {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => <Bar openRoute={state.routes[state.index]?.name} open={navigation.navigate} />}
    >
      {routes.map((route) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
