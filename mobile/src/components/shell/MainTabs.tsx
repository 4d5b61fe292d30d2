import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { WaitingLine } from '@/components/delivery/WaitingLine';
import { TABS, TabStrip } from './TabStrip';

// Already so on phones. In a browser it takes the closed tabs out of the page, and so out of the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

export function MainTabs({ unreadChat = 0 }: { unreadChat?: number }) {
  return (
    <Tabs
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => (
        <>
          <WaitingLine />
          <TabStrip {...bar} unreadChat={unreadChat} />
        </>
      )}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
