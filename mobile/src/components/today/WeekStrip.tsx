import { useTranslation } from 'react-i18next';
import { Animated, useWindowDimensions, View } from 'react-native';
import { daysFrom, listDays, mondayOf, shiftDay, type Day, type DayRange } from '@miplan/domain/days';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useSprung } from '@/components/ui/useSprung';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { useDayMeals } from '@/hooks/useDayMeals';
import { dayNumber, fullDay, sentenceCase, weekdayAbbreviation } from '@/i18n/format';
import { COLUMN_WIDTH, corner, space, themedStyles, TOUCH_TARGET, useTheme } from '@/theme';

const CELL_INSET = 2;

interface CellProps {
  day: Day;
  selected: boolean;
  disabled: boolean;
  onSelect: (day: Day) => void;
}

function DayCell({ day, selected, disabled, onSelect }: CellProps) {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const { colors } = useTheme();
  const today = useCurrentDay();
  const meals = useDayMeals(day);
  const loggable = day <= today ? meals : [];
  const logged = loggable.filter((meal) => meal.log).length;
  const dot = selected ? colors.onFill : colors.olive;
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      label={day === today ? t('dayToday', { day: fullDay(day) }) : fullDay(day)}
      accessibilityHint={loggable.length > 0 ? t('dayLogged', { logged, count: loggable.length }) : undefined}
      disabled={disabled}
      haptic="tick"
      onPress={() => onSelect(day)}
      style={styles.target}
    >
      <View style={[styles.cell, (selected || day === today) && styles.outlined]}>
        <Text variant="caption" tone={selected ? 'onFill' : 'muted'} maxFontSizeMultiplier={1.3}>
          {sentenceCase(weekdayAbbreviation(day))}
        </Text>
        <Text variant="strong" tone={selected ? 'onFill' : 'ink'} tabular maxFontSizeMultiplier={1.3}>
          {dayNumber(day)}
        </Text>
        <View style={styles.dots}>
          {loggable.map(({ id, log }) => (
            <View key={id} style={[styles.dot, { backgroundColor: dot }, !log && styles.faint]} />
          ))}
        </View>
      </View>
    </Tappable>
  );
}

/** The selected day's week. A dot is a meal, solid once it is logged. */
export function WeekStrip({ day, range, onSelect }: { day: Day; range: DayRange; onSelect: (day: Day) => void }) {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const monday = mondayOf(day);
  // On a narrow phone the strip runs into the page's padding, so that each day is still a full-size target.
  const inner = Math.min(width, COLUMN_WIDTH) - 2 * (space.lg - CELL_INSET);
  const cellWidth = Math.max(TOUCH_TARGET, inner / 7);
  const slide = useSprung(daysFrom(monday, day) * cellWidth);

  return (
    <View role="radiogroup" aria-label={t('days')} style={[styles.strip, { width: cellWidth * 7 }]}>
      <Animated.View
        style={[styles.block, { width: cellWidth - 2 * CELL_INSET, transform: [{ translateX: slide }] }]}
      />
      {listDays({ from: monday, to: shiftDay(monday, 6) }).map((each, weekday) => (
        <DayCell
          key={weekday}
          day={each}
          selected={each === day}
          disabled={each < range.from || each > range.to}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row', alignSelf: 'center' },
  block: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: CELL_INSET,
    borderRadius: corner.control,
    backgroundColor: colors.spruce,
  },
  target: { flex: 1, paddingHorizontal: CELL_INSET, borderRadius: corner.control },
  cell: {
    alignItems: 'center',
    paddingVertical: 5,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  outlined: { borderColor: colors.spruce },
  dots: { flexDirection: 'row', gap: 2, height: 6, alignItems: 'center' },
  dot: { width: 4, height: 4, borderRadius: 2 },
  faint: { opacity: 0.25 },
}));
