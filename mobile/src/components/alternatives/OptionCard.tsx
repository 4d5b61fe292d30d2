import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Day } from '@miplan/domain/days';
import { foodsOf, type Food } from '@miplan/domain/dishes';
import { isChosen, type Swap } from '@miplan/domain/swapping';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { useRecipeById } from '@/hooks/useDayMeals';
import type { SwapFlow } from '@/hooks/useSwapFlow';
import { kcalText } from '@/i18n/format';
import { kcalDifferenceText, lastEatenText, servingText } from '@/i18n/optionText';
import { corner, space, themedStyles } from '@/theme';
import { DishPicture } from './DishPicture';
import { OptionActions } from './OptionActions';
import { OptionFacts, type Fact } from './OptionFacts';
import { openComparison } from './paths';

interface Props extends Swap {
  flow: SwapFlow;
  atHome: ReadonlySet<string>;
  lastEaten: Day | undefined;
  /** The ingredients by which a search found it. */
  found: readonly Food[];
}

export function OptionCard({ meal, option, flow, atHome, lastEaten, found }: Props) {
  const { t } = useTranslation('alternatives');
  const styles = useStyles();
  const today = useCurrentDay();
  const foods = foodsOf(useRecipeById(option.recipeId));
  const stock = { ticked: foods.filter(({ plain }) => atHome.has(plain)).length, total: foods.length };
  const tag = option.alternativeId ? kcalDifferenceText(option.kcal - meal.prescribed.kcal) : t('original');

  const facts: Fact[] = [];
  if (foods.length > 0) facts.push({ icon: stock.ticked ? 'home' : 'home-outline', text: t('atHome', stock) });
  if (lastEaten) facts.push({ icon: 'time-outline', text: lastEatenText(lastEaten, today) });
  if (found.length > 0) {
    facts.push({ icon: 'search', text: t('search.has', { foods: found.map(({ name }) => name).join(', ') }) });
  }

  return (
    <Card role="listitem" style={[styles.card, isChosen(meal, option) && styles.chosen]}>
      <Tappable
        label={[option.title, servingText(option), tag, ...facts.map(({ text }) => text)].join(', ')}
        accessibilityHint={t('open')}
        onPress={() => openComparison(meal, option)}
        style={styles.summary}
      >
        <View style={styles.dish}>
          <DishPicture recipeId={option.recipeId} size={80} />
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
      <OptionActions meal={meal} option={option} flow={flow} compact />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: space.md, gap: 10 },
  chosen: { borderColor: colors.spruce, boxShadow: `0 0 0 1px ${colors.spruce}` },
  summary: { gap: space.sm, borderRadius: corner.control },
  dish: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2, marginRight: -space.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
}));
