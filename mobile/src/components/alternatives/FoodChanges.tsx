import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { compareFoods, FOOD_CHANGES } from '@miplan/domain/dishes';
import type { MealOption } from '@miplan/domain/records';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useRecipeById } from '@/hooks/useDayMeals';
import { useNamesAtHome } from '@/hooks/useGroceries';
import { space, useLargeText } from '@/theme';
import { DishPicture } from './DishPicture';
import { OptionFacts } from './OptionFacts';

const ICONS = { adds: 'add-circle-outline', drops: 'remove-circle-outline', shares: 'link-outline' } as const;

/** The ingredients that `option` adds to `other`, drops from it and shares with it. */
export function FoodChanges({ option, other }: { option: MealOption; other: MealOption }) {
  const { t } = useTranslation('alternatives');
  const changes = compareFoods(useRecipeById(option.recipeId), useRecipeById(other.recipeId));
  const isTextLarge = useLargeText();
  const atHome = useNamesAtHome();
  const hasAnyAtHome = FOOD_CHANGES.some((change) => changes[change].some(({ plain }) => atHome.has(plain)));
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        {!isTextLarge && <DishPicture recipeId={other.recipeId} size={40} />}
        <Text variant="strong" heading={2} style={styles.title}>
          {t('compare.against', { title: other.title })}
        </Text>
      </View>
      {FOOD_CHANGES.map((change) => {
        const label = t(`compare.${change}`);
        const foods = changes[change];
        const spoken = foods.map(({ name, plain }) => (atHome.has(plain) ? t('compare.foodAtHome', { name }) : name));
        const subject = spoken.join(', ') || t('compare.nothing');
        return (
          <View key={change} accessible role="group" aria-label={t('about', { label, subject })} style={styles.group}>
            <View style={styles.line}>
              <Icon name={ICONS[change]} size={18} />
              <Text variant="chip" tone="spruce">
                {label}
              </Text>
              {foods.length === 0 && (
                <Text variant="caption" tone="muted">
                  {subject}
                </Text>
              )}
            </View>
            {foods.length > 0 && (
              <View style={styles.foods}>
                {foods.map(({ plain, name }) => (
                  <Chip
                    key={plain}
                    label={name}
                    icon={atHome.has(plain) ? 'home' : undefined}
                    tint={change === 'drops' ? 'neutral' : 'sage'}
                  />
                ))}
              </View>
            )}
          </View>
        );
      })}
      {hasAnyAtHome && <OptionFacts facts={[{ icon: 'home', text: t('compare.homeKey') }]} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  group: { gap: 6 },
  foods: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
