import Constants from 'expo-constants';

/** The build's own setting or, in development, the computer that serves the bundle. */
export function serverAddress(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  const { apiUrl, apiPort } = (extra ?? {}) as { apiUrl?: string; apiPort?: number };
  if (apiUrl) return apiUrl.replace(/\/(api\/?)?$/, '');
  if (!hostUri) throw new Error('This build has no server address: set MIPLAN_API_URL when building it.');
  return `http://${hostUri.replace(/:\d+$/, '')}:${apiPort}`;
}
