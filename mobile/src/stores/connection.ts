import { create } from 'zustand';

interface ConnectionState {
  /** The phone says that it has a network. */
  online: boolean;
  /** The last call got our API's answer. */
  reachable: boolean;
}

export const connectionStore = create<ConnectionState>(() => ({ online: true, reachable: true }));
