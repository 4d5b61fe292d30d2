import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { corner, TOUCH_TARGET, type ColorRole } from '@/theme';
import { CONTROL_TONES, useControlFills, type ControlVariant } from './controlLooks';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';

interface Props extends ComponentProps<typeof Tappable> {
  icon: Glyph;
  variant?: ControlVariant;
  tone?: ColorRole;
}

export function IconButton({ icon, variant = 'outlined', tone, style, ...control }: Props) {
  const fills = useControlFills();
  return (
    <Tappable style={[styles.round, fills[variant], style]} {...control}>
      <Icon name={icon} size={22} tone={tone ?? CONTROL_TONES[variant]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: corner.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
