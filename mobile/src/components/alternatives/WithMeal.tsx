import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayMeal } from '@miplan/domain/meals';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack } from '@/components/ui/goBack';
import { LoadingState } from '@/components/ui/LoadingState';
import { StackPage } from '@/components/ui/StackPage';
import { useDayMeals } from '@/hooks/useDayMeals';
import { useHasSynced, useHistoryLoaded } from '@/hooks/useRecords';

export function GonePage({ what }: { what: 'meal' | 'option' }) {
  const { t } = useTranslation('alternatives');
  const hasSynced = useHasSynced();
  const isLoaded = useHistoryLoaded();
  const back = { label: t('gone.back'), onPress: goBack };
  return (
    <StackPage title={t('title')}>
      {hasSynced && isLoaded ? (
        <EmptyState drawing="waiting" title={t(`gone.${what}`)} text={t('gone.text')} action={back} />
      ) : (
        <LoadingState />
      )}
    </StackPage>
  );
}

/** Draws `page` for the meal that the route names. */
export function WithMeal({ page: Page }: { page: ComponentType<{ meal: DayMeal }> }) {
  const { day, id } = useLocalSearchParams<{ day: string; id: string }>();
  const meal = useDayMeals(day).find((candidate) => candidate.id === id);
  return meal ? <Page meal={meal} /> : <GonePage what="meal" />;
}
