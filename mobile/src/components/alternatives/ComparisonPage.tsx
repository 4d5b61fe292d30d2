import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { DayMeal } from '@miplan/domain/meals';
import { dayKcalWith, isChosen, type Swap } from '@miplan/domain/swapping';
import { RecipeBody, RecipeHeading } from '@/components/meal/RecipeView';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureStrip } from '@/components/ui/FigureStrip';
import { goBack } from '@/components/ui/goBack';
import { StackPage } from '@/components/ui/StackPage';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { useDayMeals } from '@/hooks/useDayMeals';
import { useLastEaten, useMealOptions, useOriginalOption } from '@/hooks/useMealOptions';
import { useSwapFlow } from '@/hooks/useSwapFlow';
import { numberText } from '@/i18n/format';
import { lastEatenText, mealOnText, signedNumber } from '@/i18n/optionText';
import { CorrectionDialog } from './CorrectionDialog';
import { FoodChanges } from './FoodChanges';
import { OptionActions, standingOf } from './OptionActions';
import { OptionFacts, type Fact } from './OptionFacts';
import { closeComparison, optionSlug, optionsPath } from './paths';
import { RepeatPage } from './RepeatPage';

function Figures({ meal, option }: Swap) {
  const { t } = useTranslation('alternatives');
  const today = useCurrentDay();
  const dayMeals = useDayMeals(meal.date);
  const lastEaten = useLastEaten(meal).get(option.recipeId);
  const chosen = isChosen(meal, option);

  const facts: Fact[] = [{ icon: 'restaurant-outline', text: option.portionText }];
  if (lastEaten) facts.push({ icon: 'time-outline', text: lastEatenText(lastEaten, today) });

  const difference = { value: signedNumber(option.kcal - meal.prescribed.kcal), label: t('compare.difference') };
  const figures = [
    { value: numberText(option.kcal), label: t('compare.kcal') },
    ...(option.alternativeId ? [difference] : []),
    {
      value: numberText(dayKcalWith(dayMeals, { meal, option })),
      label: t(chosen ? 'compare.day' : 'compare.dayIfChosen'),
    },
  ];
  return (
    <>
      <OptionFacts facts={facts} />
      <FigureStrip figures={figures} />
    </>
  );
}

function MissingOption({ meal }: { meal: DayMeal }) {
  const { t } = useTranslation('alternatives');
  const list = optionsPath(meal);
  const toList = { label: t('gone.action'), onPress: () => goBack(list) };
  return (
    <StackPage back={list}>
      <EmptyState drawing="noPlan" heading={1} title={t('gone.title')} action={toList} />
    </StackPage>
  );
}

export function ComparisonPage({ meal }: { meal: DayMeal }) {
  const { t } = useTranslation('alternatives');
  const slug = useLocalSearchParams<{ option: string }>().option;
  const today = useCurrentDay();
  const option = useMealOptions(meal).find((candidate) => optionSlug(candidate) === slug);
  const original = useOriginalOption(meal);
  const flow = useSwapFlow(meal, closeComparison);
  if (flow.offer) return <RepeatPage offer={flow.offer} onDecline={closeComparison} />;
  if (!option) return <MissingOption meal={meal} />;

  // An alternative is compared with the original, and the original with what has replaced it.
  const other = option.alternativeId ? original : meal.chosen;
  return (
    <StackPage
      title={t(option.alternativeId ? 'alternative' : 'original')}
      subtitle={mealOnText(meal, today)}
      back={optionsPath(meal)}
      footer={<OptionActions option={option} actions={flow.actions} {...standingOf({ meal, option })} />}
    >
      <RecipeHeading option={option} />
      <Figures meal={meal} option={option} />
      {other.recipeId !== option.recipeId && <FoodChanges option={option} other={other} />}
      <RecipeBody recipeId={option.recipeId} />
      <CorrectionDialog question={flow.question} />
    </StackPage>
  );
}
