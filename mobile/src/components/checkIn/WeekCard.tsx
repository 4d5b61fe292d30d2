import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CHECK_IN_SCALES, type CheckInScale, type CheckInWeek } from '@miplan/domain/checkIns';
import { shiftDay, type Day } from '@miplan/domain/days';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { dayAndMonthShort, numberText } from '@/i18n/format';
import { corner, space, TOUCH_TARGET, useTheme } from '@/theme';
import { SCALE_COLORS, scaleName } from './scales';
import { WeekCalendar, WeekList } from './WeekDays';

/** The card's width with seven full-size targets inside its outline. */
const LEAST_WIDTH = 7 * TOUCH_TARGET + 2;

function Average({ scale, value }: { scale: CheckInScale; value: number }) {
  const { colors } = useTheme();
  return (
    <View style={styles.average}>
      <View style={[styles.dot, { backgroundColor: colors[SCALE_COLORS[scale].dot] }]} />
      <Text variant="caption" tabular>{`${scaleName(scale)} ${numberText(value, 1)}`}</Text>
    </View>
  );
}

export function WeekCard({ week, today, asList }: { week: CheckInWeek; today: Day; asList: boolean }) {
  const { t } = useTranslation('checkIn');
  const { monday, days, answered, averages } = week;
  const spare = useWindowDimensions().width - 2 * space.lg - LEAST_WIDTH;
  const Days = asList ? WeekList : WeekCalendar;
  return (
    <Card style={[styles.card, spare < 0 && { marginHorizontal: Math.max(spare / 2, -space.lg) }]}>
      <View style={[styles.line, styles.heading]}>
        <Text variant="strong" heading={2}>
          {t('history.week', { from: dayAndMonthShort(monday), to: dayAndMonthShort(shiftDay(monday, 6)) })}
        </Text>
        <Text variant="caption" tone="muted">
          {averages ? t('history.averageOf', { count: answered }) : t('history.none')}
        </Text>
      </View>
      {averages && (
        <View style={styles.line}>
          {CHECK_IN_SCALES.map((scale) => (
            <Average key={scale} scale={scale} value={averages[scale]} />
          ))}
        </View>
      )}
      <View style={styles.days}>
        <Days days={days} today={today} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: space.md, paddingBottom: space.xs, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.md,
  },
  heading: { justifyContent: 'space-between' },
  average: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: 8, height: 8, borderRadius: corner.round },
  days: { marginTop: space.xs },
});
