import { Navigator, TabRouter } from 'expo-router';
import { useState, type ComponentProps, type ReactNode } from 'react';
import type * as Phone from './navigators';

// In a browser expo-router's own stack and tabs drop a covered screen's layout and scroll position, and bring headers
// and animations that the app does not show. These keep a covered screen as it is: index.html styles the classes.

export const StackScreen = Navigator.Screen;

function Screens({ isDrawn, children }: { isDrawn?: (key: string) => boolean; children?: ReactNode }) {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  const screens = state.routes.map(({ key }, index) => (
    <div key={key} className="screen" aria-hidden={index !== state.index}>
      {isDrawn?.(key) !== false && descriptors[key]?.render()}
    </div>
  ));
  return (
    <NavigationContent>
      <div className="screens">{screens}</div>
      {children}
    </NavigationContent>
  );
}

export const ScreenStack: typeof Phone.ScreenStack = ({ children }) => (
  <Navigator>
    {children}
    <Screens />
  </Navigator>
);

function OpenedTabs({ bar: Bar }: Pick<ComponentProps<typeof Phone.TabSet>, 'bar'>) {
  const { state, navigation } = Navigator.useContext();
  const current = state.routes[state.index];
  const [opened, setOpened] = useState([current?.key]);
  if (!opened.includes(current?.key)) setOpened([...opened, current?.key]);
  return (
    <Screens isDrawn={(key) => opened.includes(key)}>
      <Bar openRoute={current?.name} open={navigation.navigate} />
    </Screens>
  );
}

export const TabSet: typeof Phone.TabSet = ({ routes, bar }) => (
  <Navigator router={TabRouter}>
    {routes.map((route) => (
      <Navigator.Screen key={route} name={route} />
    ))}
    <OpenedTabs bar={bar} />
  </Navigator>
);
