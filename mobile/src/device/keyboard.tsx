import type { PropsWithChildren } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  useKeyboardState,
} from 'react-native-keyboard-controller';

export function KeyboardRoot({ children }: PropsWithChildren) {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/** Fills the window, less what the keyboard covers. */
export function AboveKeyboard({ children }: PropsWithChildren) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Scrolls the focused field to at least `clearance` above the keyboard. */
export function FormScroll({ clearance, ...scroll }: ScrollViewProps & { clearance: number }) {
  return <KeyboardAwareScrollView bottomOffset={clearance} {...scroll} />;
}

export const useKeyboardOpen = (): boolean => useKeyboardState((keyboard) => keyboard.isVisible);

const styles = StyleSheet.create({ fill: { flex: 1 } });
