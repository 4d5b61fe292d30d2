import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkInWeeks, type CheckInWeek } from '@miplan/domain/checkIns';
import { daysFrom, mondayOf, type Day } from '@miplan/domain/days';
import { WHOLE } from '@miplan/domain/tables';
import { AwaitedRecords } from '@/components/shell/AwaitedRecords';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Segments } from '@/components/ui/Segments';
import { StackPage } from '@/components/ui/StackPage';
import { Text } from '@/components/ui/Text';
import { refreshRecords } from '@/hooks/actions';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { useDrawnRows } from '@/hooks/useDrawnRows';
import { useTable } from '@/hooks/useRecords';
import { WeekCard } from './WeekCard';

const WEEKS_IN = { fourWeeks: 4, threeMonths: 13 };
const WEEKS_AT_A_TIME = 2;

function Weeks({ weeks, today, asList }: { weeks: CheckInWeek[]; today: Day; asList: boolean }) {
  const drawn = useDrawnRows(weeks, WEEKS_AT_A_TIME);
  return drawn.map((week) => <WeekCard key={week.monday} week={week} today={today} asList={asList} />);
}

export function CheckInHistory() {
  const { t } = useTranslation('checkIn');
  const today = useCurrentDay();
  const checkIns = useTable('checkIns');
  const [span, setSpan] = useState<keyof typeof WEEKS_IN>('fourWeeks');
  const [asList, setAsList] = useState(false);
  const firstDay = [...checkIns.keys()].reduce((first, day) => (day < first ? day : first), today);
  const weeksSinceFirst = daysFrom(mondayOf(firstDay), mondayOf(today)) / 7;
  const weeks = checkInWeeks((day) => checkIns.get(day)?.get(WHOLE), today, Math.min(WEEKS_IN[span], weeksSinceFirst));
  const isEmpty = checkIns.size === 0;

  return (
    <StackPage
      title={t('history.title')}
      subtitle={t('history.subtitle')}
      back="/check-in"
      onRefresh={refreshRecords}
      accessory={
        !isEmpty && (
          <IconButton
            icon={asList ? 'calendar-outline' : 'list-outline'}
            label={t(asList ? 'history.asCalendar' : 'history.asList')}
            onPress={() => setAsList(!asList)}
          />
        )
      }
    >
      <AwaitedRecords>
        {isEmpty ? (
          <EmptyState
            drawing="checkIn"
            title={t('history.emptyTitle')}
            text={t('history.emptyText')}
            action={{ label: t('history.start'), onPress: () => router.dismissTo('/check-in') }}
          />
        ) : (
          <>
            <Segments
              label={t('history.span')}
              options={(['fourWeeks', 'threeMonths'] as const).map((value) => ({
                value,
                label: t(`history.${value}`),
              }))}
              value={span}
              onChange={setSpan}
            />
            {!asList && (
              <Text variant="caption" tone="muted">
                {t('history.key')}
              </Text>
            )}
            <Weeks key={String(asList)} weeks={weeks} today={today} asList={asList} />
          </>
        )}
      </AwaitedRecords>
    </StackPage>
  );
}
