import { View } from 'react-native';
import { corner, space, themedStyles } from '@/theme';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  options: readonly number[];
  textOf: (option: number) => string;
  value: number;
  onPick: (option: number) => void;
  onClose: () => void;
}

/** One choice among many short ones, such as an hour or a year. */
export function ChoiceSheet({ title, options, textOf, value, onPick, onClose }: Props) {
  const styles = useStyles();
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {options.map((option) => (
          <Tappable
            key={option}
            role="radio"
            label={textOf(option)}
            aria-checked={option === value}
            haptic="tick"
            onPress={() => onPick(option)}
            style={[styles.option, option === value && styles.chosen]}
          >
            <Text variant="chip" tone={option === value ? 'onFill' : 'spruce'} center tabular>
              {textOf(option)}
            </Text>
          </Tappable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    minWidth: '22%',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.control,
    backgroundColor: colors.sage,
  },
  chosen: { backgroundColor: colors.spruce },
}));
