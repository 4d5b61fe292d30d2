import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MealOption } from '@miplan/domain/records';
import { Picture } from '@/components/ui/Picture';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useSurfaces } from '@/components/ui/surfaces';
import { Text } from '@/components/ui/Text';
import { useRecipeById } from '@/hooks/useDayMeals';
import { useLocalCopy } from '@/hooks/useLocalCopy';
import { quantityText } from '@/i18n/quantity';
import { corner, space, themedStyles } from '@/theme';

/** A longer title is set smaller, or it would push the portion off a small phone's screen. */
const LARGE_TITLE_CHARS = 48;

export function RecipeHeading({ option, heading = 2 }: { option: MealOption; heading?: 1 | 2 }) {
  const { t } = useTranslation('meal');
  const styles = useStyles();
  const photoUrl = useRecipeById(option.recipeId)?.photoUrl;
  const photo = useLocalCopy(photoUrl);
  return (
    <>
      {!!photoUrl && <Picture source={photo} label={t('photoOf', { title: option.title })} />}
      <View style={styles.titles}>
        <Text
          variant={option.title.length > LARGE_TITLE_CHARS ? 'section' : 'title'}
          heading={heading}
          maxFontSizeMultiplier={1.6}
        >
          {option.title}
        </Text>
        {option.alternativeId && <Text tone="muted">{t('insteadOf', { title: option.plannedTitle })}</Text>}
      </View>
    </>
  );
}

/** It ends its page, so it is drawn after the rest. */
export function RecipeBody({ recipeId }: { recipeId: string }) {
  const { t } = useTranslation('meal');
  const styles = useStyles();
  const surfaces = useSurfaces();
  const recipe = useDeferredValue(useRecipeById(recipeId), null);
  const { ingredients = [], steps = [] } = recipe ?? {};
  return (
    <>
      {ingredients.length > 0 && <SectionTitle title={t('ingredients')} />}
      {ingredients.map(({ name, qty, unit }, index) => (
        <View key={index} accessible style={[surfaces.row, styles.ingredient]}>
          <Text style={styles.name}>{name}</Text>
          <Text tone="muted" tabular style={styles.amount}>
            {quantityText(qty, unit)}
          </Text>
        </View>
      ))}
      {steps.length > 0 && <SectionTitle title={t('steps')} />}
      {steps.map((text, index) => (
        <View key={index} accessible style={styles.step}>
          <Text variant="chip" tone="spruce" center tabular maxFontSizeMultiplier={1.3} style={styles.number}>
            {index + 1}
          </Text>
          <Text style={styles.instruction}>{text}</Text>
        </View>
      ))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  titles: { gap: 2, paddingVertical: space.xs },
  ingredient: { minHeight: 46, flexWrap: 'wrap', rowGap: 0, alignContent: 'center' },
  name: { flexGrow: 1, flexShrink: 1 },
  amount: { flexShrink: 1 },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingVertical: space.xs },
  number: {
    minWidth: 28,
    padding: space.xs,
    borderRadius: corner.round,
    overflow: 'hidden',
    backgroundColor: colors.sage,
  },
  instruction: { flex: 1, paddingTop: 3 },
}));
