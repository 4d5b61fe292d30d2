/** What outlives the app on a phone, and the world around it. The fakes in `__mocks__` read and write it. */
export function newHardware(address = 'http://miplan.test') {
  return {
    /** The app's server address. The test network leads it to the real server. */
    address,
    files: new Map<string, Uint8Array>(),
    keychain: new Map<string, string>(),
    /** Runs before each change to storage. It may throw, or return a number of bytes after which a write is torn. */
    beforeStorage: (_action: string, _uri: string): number | void => {},
    online: true,
    networkListeners: new Set<() => void>(),
    /** Stands between the app and the server. */
    intercept: (_request: { method: string; path: string }, send: () => Promise<Response>) => send(),
    camera: { granted: true, picture: null as string | null, pending: null as string | null },
    gallery: { picture: null as string | null },
  };
}

export const hardware = newHardware();
