import { useStore } from 'zustand';
import { sessionStore } from '@/stores/session';

export const useSession = () => useStore(sessionStore, ({ session }) => session);

export const useProfessionalName = () =>
  useStore(sessionStore, ({ session }) => session?.careLink?.professionalName ?? '');

export const useAccess = (): 'signedOut' | 'waiting' | 'linked' =>
  useStore(sessionStore, ({ session }) => {
    if (!session) return 'signedOut';
    return session.careLink ? 'linked' : 'waiting';
  });

const HOMES = { signedOut: '/bienvenida', waiting: '/esperando', linked: '/' } as const;

/** The first screen that this person may see. */
export const useHome = () => HOMES[useAccess()];

export const useSessionEnd = () => useStore(sessionStore, ({ endedBy }) => endedBy);
