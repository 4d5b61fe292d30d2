import { View } from 'react-native';
import { CHECK_IN_SCALES, type Answers } from '@miplan/domain/checkIns';
import { corner, styleFor, themedStyles, useTheme } from '@/theme';
import { SCALE_COLORS } from './scales';

const DOT = 8;
const STEP = 7;
export const DOTS_HEIGHT = DOT + 4 * STEP;

/** Three stems, in the form's order, each with its dot at the answer's height. */
export function DayDots({ answers }: { answers: Answers }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.stems}>
      {CHECK_IN_SCALES.map((scale) => (
        <View key={scale} style={styles.stem}>
          <View style={dotAt(answers[scale], colors[SCALE_COLORS[scale].dot])} />
        </View>
      ))}
    </View>
  );
}

const dotAt = styleFor((answer: number, color: string) => ({
  position: 'absolute',
  left: 1 - DOT / 2,
  bottom: (answer - 1) * STEP,
  width: DOT,
  height: DOT,
  borderRadius: corner.round,
  backgroundColor: color,
}));

const useStyles = themedStyles((colors) => ({
  stems: { flexDirection: 'row', gap: DOT },
  stem: { width: 2, height: DOTS_HEIGHT, borderRadius: 1, backgroundColor: colors.controlOutline },
}));
