import { StyleSheet, View } from 'react-native';
import { corner, useLargeText, useTheme } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { TINTS, type Tint } from './tints';

/** Decoration, which gives way to large text. */
export function IconDisc({ icon, tint = 'sage' }: { icon: Glyph; tint?: Tint }) {
  const { colors } = useTheme();
  if (useLargeText()) return null;
  return (
    <View style={[styles.disc, { backgroundColor: colors[TINTS[tint].fill] }]}>
      <Icon name={icon} tone={TINTS[tint].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 40, height: 40, borderRadius: corner.round, alignItems: 'center', justifyContent: 'center' },
});
