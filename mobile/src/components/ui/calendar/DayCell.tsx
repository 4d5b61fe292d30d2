import { localDay } from '@miplan/domain/days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayWithYear, weekdayName } from '@/i18n/format';
import { corner, themedStyles, TOUCH_TARGET } from '@/theme';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface Props {
  year: number;
  /** From 0. */
  month: number;
  day: number;
  selected: boolean;
  isToday: boolean;
  disabled: boolean;
  onPressDate: (date: Date) => void;
}

export const EmptyDay = () => <View style={useStyles().cell} />;

export default function DayCell({ year, month, day, selected, isToday, disabled, onPressDate }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = new Date(year, month, day, 12);
  const name = `${weekdayName(localDay(date))} ${dayWithYear(localDay(date))}`;
  return (
    <View style={styles.cell}>
      <Tappable
        role="radio"
        label={isToday ? t('calendar.today', { day: name }) : name}
        aria-checked={selected}
        disabled={disabled}
        haptic="tick"
        onPress={() => onPressDate(date)}
        style={[styles.disc, isToday && styles.today, selected && styles.chosen]}
      >
        <Text tone={selected ? 'onFill' : 'ink'} center tabular maxFontSizeMultiplier={1.5}>
          {day}
        </Text>
      </Tappable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { flex: 1, alignItems: 'center' },
  disc: { width: TOUCH_TARGET, justifyContent: 'center', borderRadius: corner.round },
  today: { borderWidth: 1, borderColor: colors.spruce },
  chosen: { backgroundColor: colors.spruce },
}));
