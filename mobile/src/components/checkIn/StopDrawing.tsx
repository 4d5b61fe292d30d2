import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { CheckInScale } from '@miplan/domain/checkIns';
import { useTheme } from '@/theme';
import { SCALE_COLORS } from './scales';
import { STOP_SHAPES } from './stopShapes';

interface Props {
  scale: CheckInScale;
  value: number;
  size: number;
  /** Sets it on a disc of the scale's colour, as a given answer. */
  chosen?: boolean;
}

const SHARE_OF_DISC = 0.7;

export function StopDrawing({ scale, value, size, chosen }: Props) {
  const { colors } = useTheme();
  const color = colors[SCALE_COLORS[scale].ink];
  const ink = chosen ? colors.onFill : color;
  const side = chosen ? Math.round(size * SHARE_OF_DISC) : size;
  const [line, solid] = STOP_SHAPES[scale][value - 1] ?? [];
  return (
    <View aria-hidden style={chosen && { padding: (size - side) / 2, borderRadius: size, backgroundColor: color }}>
      <Svg width={side} height={side} viewBox="0 0 32 32">
        <Path d={line} fill="none" stroke={ink} strokeWidth={1.8} strokeLinecap="round" strokeLinejoin="round" />
        {!!solid && <Path d={solid} fill={ink} fillRule="evenodd" />}
      </Svg>
    </View>
  );
}
