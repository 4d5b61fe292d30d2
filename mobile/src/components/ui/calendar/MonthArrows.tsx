import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WEEKDAY_INITIALS } from '@/i18n/es/calendar';
import { space } from '@/theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** The room that the library leaves above a month's first week. Its own title is drawn at the left of the arrows. */
const HEIGHTS = { arrows: 68, initials: 44 };

export const getCalendarHeaderHeight = () => HEIGHTS.arrows + HEIGHTS.initials;

export default function MonthArrows({ onPrev, onNext }: { onPrev: () => void; onNext: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.arrows}>
        <IconButton icon="chevron-back" label={t('calendar.previous')} onPress={onPrev} />
        <IconButton icon="chevron-forward" label={t('calendar.next')} onPress={onNext} />
      </View>
      <View aria-hidden style={styles.initials}>
        {WEEKDAY_INITIALS.map((initial) => (
          <Text key={initial} variant="label" tone="muted" center style={styles.initial}>
            {initial}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  arrows: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    right: space.lg,
    height: HEIGHTS.arrows,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  initials: {
    position: 'absolute',
    top: HEIGHTS.arrows,
    width: '100%',
    height: HEIGHTS.initials,
    flexDirection: 'row',
    alignItems: 'center',
  },
  initial: { flex: 1 },
});
