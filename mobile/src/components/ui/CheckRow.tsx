import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space } from '@/theme';
import { Icon } from './Icon';
import { RowText } from './RowText';
import { useSurfaces } from './surfaces';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  hint?: string;
  /** By default the label, then the hint. */
  spokenLabel?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Strikes the label through while it is ticked. */
  strike?: boolean;
  /** A control of its own at the row's end. */
  accessory?: ReactNode;
}

export function CheckRow({ label, hint, spokenLabel, checked, onChange, strike, accessory }: Props) {
  const { row } = useSurfaces();
  return (
    <View style={[row, styles.frame]}>
      <Tappable
        role="checkbox"
        label={spokenLabel ?? (hint ? `${label}, ${hint}` : label)}
        aria-checked={checked}
        haptic="tick"
        onPress={() => onChange(!checked)}
        style={[row, styles.box]}
      >
        <Icon name={checked ? 'checkbox' : 'square-outline'} size={26} tone={checked ? 'olive' : 'fieldOutline'} />
        <RowText label={label} hint={hint} struck={strike && checked} mostScale={accessory ? 1.4 : undefined} />
      </Tappable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0, paddingVertical: 0, paddingHorizontal: 0, paddingRight: space.xs },
  box: { flex: 1, borderWidth: 0, borderRadius: corner.control - 1 },
});
