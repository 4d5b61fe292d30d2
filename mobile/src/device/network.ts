import NetInfo from '@react-native-community/netinfo';

/** Reports whether the phone has a network, now and on each change. Returns a function that stops it. */
export function watchNetwork(listener: (online: boolean) => void): () => void {
  // Left on, the reachability check would call Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
