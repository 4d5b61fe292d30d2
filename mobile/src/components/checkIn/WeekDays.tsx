import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHECK_IN_SCALES, type CheckInWeek } from '@miplan/domain/checkIns';
import type { Day } from '@miplan/domain/days';
import { Icon } from '@/components/ui/Icon';
import { RowText } from '@/components/ui/RowText';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { i18n } from '@/i18n';
import { dayNumber, fullDay, sentenceCase, weekdayAbbreviation, weekdayAndNumber } from '@/i18n/format';
import { corner, space, themedStyles } from '@/theme';
import { DayDots, DOTS_HEIGHT } from './DayDots';
import { answersText, scaleName, stopWord } from './scales';

interface Props {
  days: CheckInWeek['days'];
  today: Day;
}

function opening({ day, checkIn }: CheckInWeek['days'][number]) {
  const answers = checkIn ? answersText(checkIn) : i18n.t('checkIn:history.none');
  const note = checkIn?.note ? [i18n.t('checkIn:history.hasNote')] : [];
  return {
    label: [sentenceCase(fullDay(day)), answers, ...note].join('. '),
    onPress: () => router.navigate(`/check-in/${day}`),
  };
}

export function WeekCalendar({ days, today }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.week}>
      {days.map(({ day, checkIn }) => {
        const date = (
          <Text
            variant={day === today ? 'label' : 'caption'}
            tone={checkIn ? 'ink' : 'muted'}
            center
            tabular
            maxFontSizeMultiplier={1.4}
          >
            {`${weekdayAbbreviation(day)}\n${dayNumber(day)}`}
          </Text>
        );
        if (day > today && !checkIn) {
          return (
            <View key={day} aria-hidden style={styles.cell}>
              {date}
            </View>
          );
        }
        return (
          <Tappable key={day} {...opening({ day, checkIn })} style={[styles.cell, day === today && styles.today]}>
            {date}
            <View style={styles.marks}>{checkIn ? <DayDots answers={checkIn} /> : <View style={styles.gap} />}</View>
            <View style={styles.note}>
              {!!checkIn?.note && <Icon name="document-text-outline" size={12} tone="muted" />}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

/** The calendar's text equivalent. */
export function WeekList({ days, today }: Props) {
  const { t } = useTranslation('checkIn');
  const styles = useStyles();
  const past = days.filter(({ day, checkIn }) => day <= today || checkIn).reverse();
  return past.map(({ day, checkIn }) => (
    <Tappable key={day} {...opening({ day, checkIn })} style={styles.row}>
      <RowText
        label={sentenceCase(weekdayAndNumber(day))}
        tone={checkIn ? 'ink' : 'muted'}
        hint={
          checkIn
            ? CHECK_IN_SCALES.map(
                (scale) => `${scaleName(scale)} ${stopWord(scale, checkIn[scale]).toLowerCase()} (${checkIn[scale]})`,
              ).join(' · ')
            : t('history.none')
        }
      />
      {!!checkIn?.note && <Icon name="document-text-outline" size={16} tone="muted" />}
      <Icon name="chevron-forward" tone="muted" />
    </Tappable>
  ));
}

const useStyles = themedStyles((colors) => ({
  week: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.xs, borderRadius: corner.control },
  today: { backgroundColor: colors.inset },
  marks: { height: DOTS_HEIGHT, justifyContent: 'center' },
  gap: { width: 10, height: 2, borderRadius: 1, backgroundColor: colors.controlOutline },
  note: { height: 12 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
}));
