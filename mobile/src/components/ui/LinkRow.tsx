import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { IconDisc } from './IconDisc';
import { RowText } from './RowText';
import { useSurfaces } from './surfaces';
import { Tappable, type Action } from './Tappable';

interface Props extends Action {
  icon: Glyph;
  hint?: string;
  danger?: boolean;
  /** Replaces the chevron. It must not be a control. */
  trailing?: ReactNode;
}

export function LinkRow({ icon, label, hint, danger, trailing, onPress }: Props) {
  return (
    <Tappable label={label} accessibilityHint={hint} onPress={onPress} style={[useSurfaces().row, styles.roomy]}>
      <IconDisc icon={icon} tint={danger ? 'error' : 'sage'} />
      <RowText label={label} hint={hint} tone={danger ? 'red' : 'ink'} />
      {trailing ?? <Icon name="chevron-forward" tone="muted" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({ roomy: { paddingVertical: space.md } });
