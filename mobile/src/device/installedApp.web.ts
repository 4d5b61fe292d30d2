import Constants from 'expo-constants';
import type * as phone from './installedApp';

export const openInInstalledApp: typeof phone.openInInstalledApp = matchMedia('(pointer: coarse)').matches
  ? (path) => location.assign(`${Constants.expoConfig?.scheme}://${path}`)
  : null;
