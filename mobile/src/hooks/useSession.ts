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
