import { create } from 'zustand';
import { announceShown } from '@/device/announce';

const TOAST_MS = 5000;

export interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** How far down the window the open page's content ends: the toast sits on that line. */
  floor?: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  useToastStore.setState({ toast: null });
}

/** Shows one line for a few seconds, in place of any earlier one. */
export function showToast(toast: Toast): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, TOAST_MS);
  useToastStore.setState({ toast });
  announceShown(toast.text);
}

export const setToastFloor = (floor: number): void => useToastStore.setState({ floor });
