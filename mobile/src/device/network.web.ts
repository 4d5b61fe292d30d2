import type * as phone from './network';

export const watchNetwork: typeof phone.watchNetwork = (listener) => {
  const report = () => listener(navigator.onLine);
  const events = ['online', 'offline'];
  for (const event of events) window.addEventListener(event, report);
  report();
  return () => events.forEach((event) => window.removeEventListener(event, report));
};
