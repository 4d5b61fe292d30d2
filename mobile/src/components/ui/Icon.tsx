import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { StyleSheet, Text } from 'react-native';
import { useTheme, type ColorRole } from '@/theme';

export type Glyph = keyof typeof glyphs;

interface Props {
  name: Glyph;
  size?: number;
  tone?: ColorRole;
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'spruce' }: Props) {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { color: colors[tone], fontSize: size, lineHeight: size, width: size, height: size }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: 'ionicons', textAlign: 'center', userSelect: 'none', includeFontPadding: false },
});
