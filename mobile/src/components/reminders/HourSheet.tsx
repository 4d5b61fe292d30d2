import { View } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { corner, space, themedStyles } from '@/theme';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export const hourText = (hour: number) => `${String(hour).padStart(2, '0')}:00`;

interface Props {
  title: string;
  hour: number;
  onPick: (hour: number) => void;
  onClose: () => void;
}

export function HourSheet({ title, hour, onPick, onClose }: Props) {
  const styles = useStyles();
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {HOURS.map((option) => (
          <Tappable
            key={option}
            role="radio"
            label={hourText(option)}
            aria-checked={option === hour}
            haptic="tick"
            onPress={() => onPick(option)}
            style={[styles.hour, option === hour && styles.chosen]}
          >
            <Text variant="chip" tone={option === hour ? 'onFill' : 'spruce'} center tabular>
              {hourText(option)}
            </Text>
          </Tappable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  hour: {
    flexGrow: 1,
    minWidth: '22%',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.control,
    backgroundColor: colors.sage,
  },
  chosen: { backgroundColor: colors.spruce },
}));
