import { useStore } from 'zustand';
import { clockStore } from '@/stores/clock';

/** The date on the phone. It changes at midnight and on resume. */
export const useCurrentDay = () => useStore(clockStore, ({ today }) => today);
