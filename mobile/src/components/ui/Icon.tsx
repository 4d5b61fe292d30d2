import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { Text } from 'react-native';
import { styleFor, useTheme, type ColorRole } from '@/theme';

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
    <Text aria-hidden allowFontScaling={false} style={lookOf(size, colors[tone])}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const lookOf = styleFor((size: number, color: string) => ({
  width: size,
  height: size,
  color,
  fontFamily: 'ionicons',
  fontSize: size,
  lineHeight: size,
  textAlign: 'center',
  userSelect: 'none',
  includeFontPadding: false,
}));
