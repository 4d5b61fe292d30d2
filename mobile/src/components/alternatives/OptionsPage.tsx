import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { searchDish } from '@miplan/domain/dishes';
import type { DayMeal } from '@miplan/domain/meals';
import { isChosen, OPTIONS_WITHOUT_SEARCH } from '@miplan/domain/swapping';
import { recipeIn } from '@miplan/domain/tables';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack } from '@/components/ui/goBack';
import { InputField } from '@/components/ui/InputField';
import { StackPage } from '@/components/ui/StackPage';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { useDrawnRows } from '@/hooks/useDrawnRows';
import { useNamesAtHome } from '@/hooks/useGroceries';
import { useLastEaten, useMealOptions } from '@/hooks/useMealOptions';
import { useTable } from '@/hooks/useRecords';
import { useSwapFlow } from '@/hooks/useSwapFlow';
import { mealOnText } from '@/i18n/optionText';
import { space } from '@/theme';
import { AskInChat } from './AskInChat';
import { CorrectionDialog } from './CorrectionDialog';
import { standingOf } from './OptionActions';
import { OptionCard } from './OptionCard';
import { optionSlug } from './paths';
import { RepeatPage } from './RepeatPage';
import { WithdrawnNotice } from './WithdrawnNotice';

const CARDS_ON_A_SCREEN = 3;

export function OptionsPage({ meal }: { meal: DayMeal }) {
  const { t } = useTranslation('alternatives');
  const today = useCurrentDay();
  const recipes = useTable('recipes');
  const options = useMealOptions(meal);
  const atHome = useNamesAtHome();
  const lastEaten = useLastEaten(meal);
  const flow = useSwapFlow(meal, goBack);
  const [typed, setTyped] = useState('');

  const canSearch = options.length > OPTIONS_WITHOUT_SEARCH;
  const query = canSearch ? typed.trim() : '';
  const matches = options.filter((option) => searchDish(recipeIn({ recipes }, option.recipeId), query));
  const drawn = useDrawnRows(matches, CARDS_ON_A_SCREEN);
  if (flow.offer) return <RepeatPage offer={flow.offer} onDecline={goBack} />;

  return (
    <StackPage title={t('title')} subtitle={mealOnText(meal, today)}>
      <WithdrawnNotice meal={meal} />
      {!options.some((option) => isChosen(meal, option)) && (
        <Banner
          icon="checkmark-circle-outline"
          text={t('withdrawn.logged', { title: meal.chosen.title })}
          detail={t('withdrawn.loggedDetail')}
        />
      )}
      {canSearch && (
        <InputField
          label={t('search.label')}
          placeholder={t('search.label')}
          hideLabel
          icon="search"
          enterKeyHint="search"
          autoCorrect={false}
          clearButtonMode="while-editing"
          value={typed}
          onChangeText={setTyped}
        />
      )}
      {matches.length > 0 ? (
        <View id="meal-options" role="list" style={styles.list}>
          {drawn.map((option) => (
            <OptionCard
              key={optionSlug(option)}
              prescribed={meal.prescribed}
              option={option}
              actions={flow.actions}
              atHome={atHome}
              lastEaten={lastEaten.get(option.recipeId)}
              query={query}
              {...standingOf({ meal, option })}
            />
          ))}
        </View>
      ) : (
        <EmptyState
          drawing="basket"
          title={t('search.nothing')}
          text={t('search.nothingText', { query })}
          action={{ label: t('search.clear'), onPress: () => setTyped('') }}
        />
      )}
      <AskInChat meal={meal} />
      <CorrectionDialog question={flow.question} />
    </StackPage>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm, marginBottom: space.sm } });
