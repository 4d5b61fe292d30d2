import { useStore } from 'zustand';
import { connectionStore } from '@/stores/connection';

/** Whether the server is within reach, as far as the phone and the last call can tell. */
export const useIsConnected = () => useStore(connectionStore, ({ online, reachable }) => online && reachable);
