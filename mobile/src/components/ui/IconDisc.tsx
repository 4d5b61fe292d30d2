import { StyleSheet, View } from 'react-native';
import { corner, useLargeText, useTheme } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { TINTS, type Tint } from './tints';

interface Props {
  icon: Glyph;
  tint?: Tint;
  /** It says something that the text does not. Any other disc is decoration, and gives way to large text. */
  essential?: boolean;
}

export function IconDisc({ icon, tint = 'sage', essential }: Props) {
  const { colors } = useTheme();
  if (useLargeText() && !essential) return null;
  return (
    <View style={[styles.disc, { backgroundColor: colors[TINTS[tint].fill] }]}>
      <Icon name={icon} tone={TINTS[tint].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 40, height: 40, borderRadius: corner.round, alignItems: 'center', justifyContent: 'center' },
});
