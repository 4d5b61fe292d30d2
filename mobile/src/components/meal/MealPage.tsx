import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Day } from '@miplan/domain/days';
import { AlternativesSection } from '@/components/alternatives/AlternativesSection';
import { WithdrawnNotice } from '@/components/alternatives/WithdrawnNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureStrip } from '@/components/ui/FigureStrip';
import { LoadingState } from '@/components/ui/LoadingState';
import { StackPage } from '@/components/ui/StackPage';
import { StatusChip } from '@/components/ui/StatusChip';
import { useMeal } from '@/hooks/useDayMeals';
import { useHasSynced, useHistoryLoaded } from '@/hooks/useRecords';
import { fullDay, kcalText, sentenceCase, slotName } from '@/i18n/format';
import { LogButtons } from './LogButtons';
import { OwnLog } from './OwnLog';
import { RecipeBody, RecipeHeading } from './RecipeView';

export function MissingMeal() {
  const { t } = useTranslation('meal');
  const hasSynced = useHasSynced();
  const historyLoaded = useHistoryLoaded();
  const home = { label: t('gone.action'), onPress: () => router.dismissTo('/') };
  return (
    <StackPage>
      {hasSynced && historyLoaded ? (
        <EmptyState drawing="noPlan" heading={1} title={t('gone.title')} action={home} />
      ) : (
        <LoadingState />
      )}
    </StackPage>
  );
}

export function MealPage({ day, id }: { day: Day; id: string }) {
  const { t } = useTranslation('meal');
  const meal = useMeal(day, id);
  if (!meal) return <MissingMeal />;
  const { chosen, prescribed, log } = meal;
  const figures = [
    { value: chosen.portionText, label: t('portion') },
    { value: kcalText(chosen.kcal), label: t('energy') },
  ];
  return (
    <StackPage
      title={`${slotName(prescribed.slot)} · ${prescribed.time}`}
      subtitle={sentenceCase(fullDay(day))}
      footer={<LogButtons meal={meal} />}
    >
      <RecipeHeading option={chosen} />
      {!log && <StatusChip status="pending" />}
      <FigureStrip figures={figures} />
      <WithdrawnNotice meal={meal} />
      {log && <OwnLog meal={meal} log={log} />}
      <AlternativesSection meal={meal} />
      <RecipeBody recipeId={chosen.recipeId} />
    </StackPage>
  );
}
