import type * as Phone from './notifications';

// A page cannot schedule a notification for when it is closed.
export const notifier: typeof Phone.notifier = null;
