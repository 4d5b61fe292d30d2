import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { announce } from '@/device/announce';
import { i18n } from '@/i18n';
import { submit } from '@/services/submit';
import { useRow } from './useRecords';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInForeground = () => AppState.currentState !== 'background';

/** Marks the messages up to `shownUpTo` as read while the patient has the chat in front of them. */
export function useReadMarks(shownUpTo: number) {
  const thread = useRow('threads');
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(watchAppState, isInForeground) && isFocused;
  const unread = thread && shownUpTo > thread.patientReadUpTo ? thread.patientUnread : 0;
  const marked = useRef(0);

  useEffect(() => {
    if (!isInFront || unread === 0 || marked.current === shownUpTo) return;
    marked.current = shownUpTo;
    announce(i18n.t('fresh', { ns: 'chat', count: unread }));
    submit({ kind: 'messagesRead', body: { upTo: shownUpTo } }).catch(() => (marked.current = 0));
  }, [isInFront, unread, shownUpTo]);
}
