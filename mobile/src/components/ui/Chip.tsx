import { StyleSheet, View } from 'react-native';
import { corner, space, TOUCH_TARGET, useTheme } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';

interface Props {
  label: string;
  spokenLabel?: string;
  icon?: Glyph;
  tint?: Tint;
  /** Makes it a button: a full-size target around the small pill. */
  onPress?: () => void;
}

export function Chip({ label, spokenLabel, icon, tint = 'sage', onPress }: Props) {
  const { colors } = useTheme();
  const { fill, ink } = TINTS[tint];
  const pill = (
    <View style={[styles.pill, onPress && styles.roomy, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={onPress ? 16 : 14} tone={ink} />}
      <Text variant={onPress ? 'chip' : 'label'} tone={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Tappable label={spokenLabel ?? label} onPress={onPress} style={styles.target}>
      {pill}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: corner.round,
  },
  roomy: { paddingHorizontal: space.md, paddingVertical: 6 },
  label: { flexShrink: 1 },
  target: { alignSelf: 'flex-start', maxWidth: '100%', justifyContent: 'center', borderRadius: TOUCH_TARGET / 2 },
});
