import { View } from 'react-native';
import { corner, themedStyles } from '@/theme';
import type { Glyph } from './Icon';
import { IconDisc } from './IconDisc';
import { RowText } from './RowText';
import { useSurfaces } from './surfaces';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  hint?: string;
  icon?: Glyph;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function ToggleRow({ label, hint, icon, value, onChange, disabled }: Props) {
  const styles = useStyles();
  const { row } = useSurfaces();
  return (
    <Tappable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      haptic="tick"
      onPress={() => onChange(!value)}
      style={row}
    >
      {icon && <IconDisc icon={icon} />}
      <RowText label={label} hint={hint} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.inset,
  },
  trackOn: { borderColor: colors.olive, backgroundColor: colors.olive },
  thumb: { width: 16, height: 16, marginLeft: 5, borderRadius: corner.round, backgroundColor: colors.fieldOutline },
  thumbOn: { width: 22, height: 22, marginLeft: 22, backgroundColor: colors.onFill },
}));
