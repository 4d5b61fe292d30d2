import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { haptics } from '@/device/haptics';
import { onSpaceBar } from '@/device/keys';
import { TOUCH_TARGET, useCalmMotion } from '@/theme';

/** What the kit's parts take to offer one labelled action. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action, Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  haptic?: keyof typeof haptics | 'none';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. Never put one inside another. */
export function Tappable({ label, onPress, role = 'button', haptic = 'press', disabled, style, ...rest }: Props) {
  const calm = useCalmMotion();

  function press() {
    if (haptic !== 'none') haptics[haptic]();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      {...(role !== 'button' && !disabled && onSpaceBar(press))}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !calm && styles.shrunk,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.85 },
  shrunk: { transform: [{ scale: 0.96 }] },
  disabled: { opacity: 0.5 },
});
