import type { Day } from '@miplan/domain/days';
import { lazy, Suspense, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { dayWithYear } from '@/i18n/format';
import { corner, space, themedStyles } from '@/theme';
import { Icon } from './Icon';
import { LoadingState } from './LoadingState';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

const DayCalendar = lazy(() => import('./DayCalendar'));

/** The library's header and six weeks. */
const CALENDAR_HEIGHT = 436;

interface Props {
  label: string;
  value: Day;
  onChange: (day: Day) => void;
  /** The last day that can be picked. */
  max: Day;
}

export function DayField({ label, value, onChange, max }: Props) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function pick(day: Day) {
    setIsOpen(false);
    onChange(day);
  }

  return (
    <View style={styles.field}>
      <Text variant="label" tone="muted" aria-hidden>
        {label}
      </Text>
      <Tappable label={`${label}: ${dayWithYear(value)}`} onPress={open} style={styles.box}>
        <Text style={styles.value}>{dayWithYear(value)}</Text>
        <Icon name="calendar-outline" />
      </Tappable>
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <View style={styles.calendar}>
          <Suspense fallback={<LoadingState />}>
            <DayCalendar value={value} max={max} onPick={pick} />
          </Suspense>
        </View>
      </Sheet>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: corner.control,
    backgroundColor: colors.card,
  },
  value: { flex: 1 },
  // Seven days need the whole width of a small phone.
  calendar: { height: CALENDAR_HEIGHT, marginHorizontal: -space.lg },
}));
