import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { corner, space, TOUCH_TARGET, useTheme, type ColorRole } from '@/theme';
import { CONTROL_TONES, useControlFills, type ControlVariant } from './controlLooks';
import { Icon, type Glyph } from './Icon';
import { Tappable, type Action } from './Tappable';
import { Text } from './Text';

interface Props extends Action {
  /** The accessible name, where the visible label alone would be ambiguous. */
  spokenLabel?: string;
  variant?: ControlVariant;
  tone?: ColorRole;
  icon?: Glyph;
  /** Shows a spinner and ignores presses, keeping the focus. */
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spokenLabel,
  onPress,
  variant = 'filled',
  tone,
  icon,
  busy,
  disabled,
  compact,
  style,
}: Props) {
  const { colors } = useTheme();
  const fills = useControlFills();
  const ink = tone ?? CONTROL_TONES[variant];
  return (
    <Tappable
      label={spokenLabel ?? label}
      onPress={() => busy || onPress()}
      aria-busy={busy}
      disabled={disabled}
      style={[styles.button, compact && styles.compact, fills[variant], style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon name={icon} tone={ink} />}
      <Text variant={compact ? 'chip' : 'strong'} tone={ink} center style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.control,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md, paddingVertical: space.xs, gap: 6 },
  label: { flexShrink: 1 },
});
