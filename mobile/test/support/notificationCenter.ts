import { DeviceEventEmitter, NativeModules } from 'react-native';

// Stands in for Notifee's native module, so that the library's own JavaScript checks every call.
// Import it before the app: a build without that module has no reminders.

export const [NOT_ASKED, DENIED, GRANTED] = [-1, 0, 1];
const PRESS = 1;

const untouched = () => ({
  status: NOT_ASKED,
  /** What the patient will answer to the system's question. */
  answer: GRANTED,
  pending: [],
  channels: new Set(),
  launchedBy: null,
  isBroken: false,
});

export const center = untouched();

afterEach(() => Object.assign(center, untouched()));

const settings = async () => ({ authorizationStatus: center.status });
const cancel = async (ids) => void (center.pending = center.pending.filter(({ id }) => ids && !ids.includes(id)));

NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 34,
  addListener() {},
  removeListeners() {},
  getNotificationSettings: settings,
  requestPermission() {
    if (center.status === NOT_ASKED) center.status = center.answer;
    return settings();
  },
  createChannel: async ({ id }) => void center.channels.add(id),
  async createTriggerNotification(notification, { timestamp }) {
    if (center.isBroken) throw new Error('The system refused');
    if (notification.android && !center.channels.has(notification.android.channelId)) throw new Error('No channel');
    center.pending.push({ ...notification, at: new Date(timestamp) });
  },
  getTriggerNotificationIds: async () => center.pending.map(({ id }) => id),
  cancelAllNotifications: () => cancel(),
  cancelAllNotificationsWithIds: cancel,
  cancelTriggerNotificationsWithIds: cancel,
  getInitialNotification: async () => center.launchedBy && { notification: center.launchedBy },
};

export function tapNotification(notification) {
  DeviceEventEmitter.emit('app.notifee.notification-event', { type: PRESS, detail: { notification } });
}
