import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mondayOf, shiftDay, type Day } from '@miplan/domain/days';
import { CheckInPrompt } from '@/components/checkIn/CheckInPrompt';
import { NotSentList } from '@/components/delivery/NotSentList';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { TabPage } from '@/components/ui/TabPage';
import { refreshRecords } from '@/hooks/actions';
import { useResumedPhotoLog } from '@/hooks/mealPhotoDraft';
import { useDayMeals } from '@/hooks/useDayMeals';
import { useShownDay } from '@/hooks/useShownDay';
import { fullDay, monthAndYear, relativeDay, sentenceCase, weekdayAndNumber } from '@/i18n/format';
import { space } from '@/theme';
import { DaySummary } from './DaySummary';
import { DishCard } from './DishCard';
import { PlanNews, UnloggedYesterday } from './HomeNotices';
import { NoMeals } from './NoMeals';
import { Sideways } from './Sideways';
import { WeekStrip } from './WeekStrip';

function DayContent({ day, isToday, onSelect }: { day: Day; isToday: boolean; onSelect: (day: Day) => void }) {
  const meals = useDayMeals(day);
  return (
    <>
      {(isToday || meals.length > 0) && <DaySummary day={day} meals={meals} />}
      <NotSentList />
      <PlanNews />
      {isToday && <CheckInPrompt />}
      {isToday && <UnloggedYesterday today={day} onSelect={onSelect} />}
      {/* Keyed by place, so that another day reuses the cards. */}
      {meals.map(({ id }, place) => (
        <DishCard key={place} day={day} id={id} />
      ))}
      {meals.length === 0 && <NoMeals day={day} onSelect={onSelect} />}
    </>
  );
}

export function DayPage() {
  const { t } = useTranslation('today');
  const { day, today, range, select } = useShownDay();
  useResumedPhotoLog();
  const title = relativeDay(day, today, weekdayAndNumber);
  const stepWeek = (step: number) => select(shiftDay(day, 7 * step));
  const monday = mondayOf(day);
  const controls = (
    <View style={styles.controls}>
      {day !== today && <Chip label={t('title')} spokenLabel={t('backToToday')} onPress={() => select(today)} />}
      <IconButton
        icon="chevron-back"
        label={t('previousWeek')}
        disabled={monday <= range.from}
        onPress={() => stepWeek(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('nextWeek')}
        disabled={shiftDay(monday, 6) >= range.to}
        onPress={() => stepWeek(1)}
      />
    </View>
  );
  return (
    <TabPage
      title={sentenceCase(title)}
      subtitle={sentenceCase(title === weekdayAndNumber(day) ? monthAndYear(day) : fullDay(day))}
      accessory={controls}
      onRefresh={refreshRecords}
    >
      <Sideways onSwipe={stepWeek}>
        <WeekStrip day={day} range={range} onSelect={select} />
      </Sideways>
      <Sideways grow onSwipe={(step) => select(shiftDay(day, step))}>
        <DayContent day={day} isToday={day === today} onSelect={select} />
      </Sideways>
    </TabPage>
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row', gap: space.xs } });
