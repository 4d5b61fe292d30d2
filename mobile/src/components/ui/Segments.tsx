import { View } from 'react-native';
import { corner, themedStyles } from '@/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few, side by side. */
export function Segments<Value extends string | number>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            haptic="tick"
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="chip" tone={chosen ? 'onFill' : 'spruce'} center>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: corner.control,
    backgroundColor: colors.sage,
  },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 6, borderRadius: corner.control - 2 },
  chosen: { backgroundColor: colors.spruce },
}));
