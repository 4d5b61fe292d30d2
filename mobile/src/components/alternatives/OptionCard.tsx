import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Day } from '@miplan/domain/days';
import { foodsOf, searchDish } from '@miplan/domain/dishes';
import type { MealOption, PrescribedMeal } from '@miplan/domain/records';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { useRecipeById } from '@/hooks/useDayMeals';
import type { SwapActions } from '@/hooks/useSwapFlow';
import { kcalText } from '@/i18n/format';
import { kcalDifferenceText, lastEatenText, servingText } from '@/i18n/optionText';
import { corner, space, themedStyles, useLargeText } from '@/theme';
import { DishPicture } from './DishPicture';
import { OptionActions, type Standing } from './OptionActions';
import { OptionFacts, type Fact } from './OptionFacts';
import { openComparison } from './paths';

interface Props extends Standing {
  prescribed: PrescribedMeal;
  option: MealOption;
  actions: SwapActions;
  atHome: ReadonlySet<string>;
  lastEaten: Day | undefined;
  /** The search that it matches. */
  query: string;
}

export const OptionCard = memo(function OptionCard(props: Props) {
  const { prescribed, option, actions, atHome, lastEaten, query, ...standing } = props;
  const { t } = useTranslation('alternatives');
  const styles = useStyles();
  const today = useCurrentDay();
  const isTextLarge = useLargeText();
  const recipe = useRecipeById(option.recipeId);
  const foods = foodsOf(recipe);
  const found = searchDish(recipe, query) ?? [];
  const stock = { ticked: foods.filter(({ plain }) => atHome.has(plain)).length, total: foods.length };
  const tag = option.alternativeId ? kcalDifferenceText(option.kcal - prescribed.kcal) : t('original');

  const facts: Fact[] = [];
  if (foods.length > 0) facts.push({ icon: stock.ticked ? 'home' : 'home-outline', text: t('atHome', stock) });
  if (lastEaten) facts.push({ icon: 'time-outline', text: lastEatenText(lastEaten, today) });
  if (found.length > 0) {
    facts.push({ icon: 'search', text: t('search.has', { foods: found.map(({ name }) => name).join(', ') }) });
  }

  return (
    <Card role="listitem" style={[styles.card, standing.chosen && styles.chosen]}>
      <Tappable
        label={[option.title, servingText(option), tag, ...facts.map(({ text }) => text)].join(', ')}
        accessibilityHint={t('open')}
        onPress={() => openComparison(prescribed, option)}
        style={styles.summary}
      >
        <View style={styles.dish}>
          {!isTextLarge && <DishPicture recipeId={option.recipeId} size={80} />}
          <View style={styles.words}>
            <Text variant="strong">{option.title}</Text>
            <Text variant="caption" tone="muted">
              {option.portionText}
            </Text>
            <View style={styles.figures}>
              <Text variant="chip" tabular>
                {kcalText(option.kcal)}
              </Text>
              <Chip label={tag} tint="neutral" />
            </View>
          </View>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </View>
        <OptionFacts facts={facts} />
      </Tappable>
      <OptionActions option={option} actions={actions} {...standing} compact />
    </Card>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { padding: space.md, gap: 10 },
  chosen: { borderColor: colors.spruce, boxShadow: `0 0 0 1px ${colors.spruce}` },
  summary: { gap: space.sm, borderRadius: corner.control },
  dish: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2, marginRight: -space.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
}));
