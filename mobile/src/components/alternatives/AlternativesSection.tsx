import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DayMeal } from '@miplan/domain/meals';
import { Button } from '@/components/ui/Button';
import { LinkRow } from '@/components/ui/LinkRow';
import { useOriginalOption } from '@/hooks/useMealOptions';
import { useSwapFlow } from '@/hooks/useSwapFlow';
import { corner, space, themedStyles, useLargeText } from '@/theme';
import { AskInChat } from './AskInChat';
import { CorrectionDialog } from './CorrectionDialog';
import { DishPicture } from './DishPicture';
import { openOptions } from './paths';

const PREVIEWS = 3;

export function AlternativesSection({ meal }: { meal: DayMeal }) {
  const { t } = useTranslation('alternatives');
  const styles = useStyles();
  const isTextLarge = useLargeText();
  const original = useOriginalOption(meal);
  const flow = useSwapFlow(meal);
  const { alternatives } = meal.prescribed;
  const previews = (
    <View style={styles.previews}>
      {alternatives.slice(0, PREVIEWS).map(({ id, recipeId }) => (
        <DishPicture key={id} recipeId={recipeId} size={36} style={styles.preview} />
      ))}
    </View>
  );
  return (
    <>
      {alternatives.length > 0 ? (
        <LinkRow
          icon="swap-horizontal"
          label={t('title')}
          hint={t('approved', { count: alternatives.length })}
          trailing={isTextLarge ? undefined : previews}
          onPress={() => openOptions(meal)}
        />
      ) : (
        <AskInChat meal={meal} />
      )}
      {meal.chosen.alternativeId !== null && (
        <Button
          label={t('backToOriginal')}
          icon="arrow-undo-outline"
          variant="outlined"
          compact
          onPress={() => flow.actions.choose(original)}
        />
      )}
      <CorrectionDialog question={flow.question} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  previews: { flexDirection: 'row', paddingLeft: space.md },
  preview: { marginLeft: -space.md, borderRadius: corner.round, borderWidth: 2, borderColor: colors.card },
}));
