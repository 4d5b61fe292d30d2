import Constants from 'expo-constants';
import type * as phone from './serverAddress';

/** The server that serves the browser build is its API too; in development Expo serves it from another port. */
export const serverAddress: typeof phone.serverAddress = () =>
  __DEV__ ? `http://${location.hostname}:${Constants.expoConfig?.extra?.apiPort}` : location.origin;
