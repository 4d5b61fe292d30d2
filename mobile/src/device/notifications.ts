import type * as Notifee from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';
import type { Notifier } from './notifications.types';

/** From Android 13, a permission that was never asked for reads as denied. */
const STARTS_DENIED = Platform.OS === 'android' && Platform.Version >= 33;

/** The default is the launcher's icon, which the status bar draws as a blank shape. `app.config.ts` adds this one. */
const ANDROID_MARK = { smallIcon: 'notification_icon', color: '#47682C' };

function notifierOn({ default: notifee, AuthorizationStatus, EventType, TriggerType }: typeof Notifee): Notifier {
  return {
    async permission(askedBefore) {
      const { authorizationStatus: status } = await notifee.getNotificationSettings();
      if (status === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
      if (status !== AuthorizationStatus.DENIED) return 'granted';
      return STARTS_DENIED && !askedBefore ? 'unasked' : 'denied';
    },
    ask: async () => void (await notifee.requestPermission()),
    pendingIds: notifee.getTriggerNotificationIds,
    async schedule({ id, atMs, title, body, channel }) {
      await notifee.createChannel(channel);
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          android: { channelId: channel.id, ...ANDROID_MARK, pressAction: { id: 'default' } },
          ios: { sound: 'default' },
        },
        { type: TriggerType.TIMESTAMP, timestamp: atMs },
      );
    },
    cancel: notifee.cancelTriggerNotifications,
    cancelAll: () => notifee.cancelAllNotifications(),
    onTap(listener) {
      // The tap that launches the app can arrive both as an event and as the initial notification.
      let lastId: string | undefined;
      const tapped = (id: string | undefined) => {
        if (id && id !== lastId) listener((lastId = id));
      };
      const onEvent = ({ type, detail }: Notifee.Event) => {
        if (type === EventType.PRESS) tapped(detail.notification?.id);
      };
      notifee.onBackgroundEvent(async (event) => onEvent(event));
      void notifee.getInitialNotification().then((initial) => tapped(initial?.notification.id));
      return notifee.onForegroundEvent(onEvent);
    },
  };
}

/** Null in a build without Notifee's native module, such as Expo Go, where merely importing it is fatal. */
export const notifier: Notifier | null = NativeModules.NotifeeApiModule
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    notifierOn(require('@notifee/react-native'))
  : null;
