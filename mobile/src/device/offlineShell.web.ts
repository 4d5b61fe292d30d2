import type * as Phone from './offlineShell';

export const keepShellOffline: typeof Phone.keepShellOffline = () => {
  // Browsers offer service workers only over HTTPS and on loopback; without one the app still works online.
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => {});
};
