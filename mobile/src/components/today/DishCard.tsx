import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Day } from '@miplan/domain/days';
import { isEaten, type DayMeal } from '@miplan/domain/meals';
import { AlternativesChip } from '@/components/alternatives/AlternativesChip';
import { WithdrawnNotice } from '@/components/alternatives/WithdrawnNotice';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Picture } from '@/components/ui/Picture';
import { StatusChip } from '@/components/ui/StatusChip';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { logMealAs } from '@/hooks/mealLogActions';
import { openMeal } from '@/hooks/openMeal';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { useMeal, useRecipeById } from '@/hooks/useDayMeals';
import { useLocalCopy } from '@/hooks/useLocalCopy';
import { kcalText, slotName } from '@/i18n/format';
import { corner, space, themedStyles, useLargeText } from '@/theme';

function Tick({ meal }: { meal: DayMeal }) {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const slot = slotName(meal.prescribed.slot);
  if (!isEaten(meal.status)) {
    const log = () => logMealAs(meal, 'done');
    return (
      <IconButton
        icon="checkmark"
        label={t('markDone', { slot })}
        tone="fieldOutline"
        haptic="none"
        onPress={log}
        style={styles.unticked}
      />
    );
  }
  // A stray tap must not take a photo or a note with it.
  if (meal.log?.photoPath || meal.log?.note) {
    return (
      <IconButton icon="checkmark" label={t('seeLog', { slot })} variant="filled" onPress={() => openMeal(meal)} />
    );
  }
  const clear = () => logMealAs(meal, 'pending');
  return <IconButton icon="checkmark" label={t('clearLog', { slot })} variant="filled" haptic="none" onPress={clear} />;
}

function MealCard({ meal }: { meal: DayMeal }) {
  const { t } = useTranslation(['meal', 'common']);
  const styles = useStyles();
  const today = useCurrentDay();
  const isTextLarge = useLargeText();
  const { chosen, prescribed, log, status } = meal;
  const recipe = useRecipeById(chosen.recipeId);
  const picture = useLocalCopy(status === 'photo' ? log?.photoPath : recipe?.photoUrl);
  const when = `${slotName(prescribed.slot)} · ${prescribed.time}`;
  const insteadOf = chosen.alternativeId && t('insteadOf', { title: chosen.plannedTitle });
  const serving = `${chosen.portionText} · ${kcalText(chosen.kcal)}`;
  const spoken = [when, chosen.title, insteadOf, serving, t(`common:status.${status}`)].filter(Boolean).join(', ');
  const open = () => openMeal(meal);
  return (
    <Card style={styles.card}>
      <Pressable accessible={false} tabIndex={-1} onPress={open} style={styles.content}>
        <View style={styles.row}>
          <Tappable label={spoken} onPress={open} style={[styles.row, styles.dish]}>
            {!isTextLarge && <Picture source={picture} label={null} size={52} />}
            <View style={styles.words}>
              <Text variant="label" tone="muted" tabular>
                {when}
              </Text>
              <Text variant="strong" numberOfLines={isTextLarge ? 4 : 3}>
                {chosen.title}
              </Text>
              {insteadOf && (
                <Text variant="caption" tone="muted" numberOfLines={2}>
                  {insteadOf}
                </Text>
              )}
              <Text variant="caption" tone="muted">
                {serving}
              </Text>
            </View>
          </Tappable>
          {meal.date <= today && <Tick meal={meal} />}
        </View>
        {!!meal.withdrawnTitle && (
          <View style={styles.notice}>
            <WithdrawnNotice meal={meal} />
          </View>
        )}
        <View style={styles.chips}>
          <View aria-hidden>
            <StatusChip status={status} />
          </View>
          <AlternativesChip meal={meal} />
        </View>
      </Pressable>
      <View style={styles.edge} />
    </Card>
  );
}

/** Reads its own meal, so that a log redraws one card. */
export function DishCard({ day, id }: { day: Day; id: string }) {
  const meal = useMeal(day, id);
  return meal && <MealCard meal={meal} />;
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 0, overflow: 'hidden' },
  edge: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4, backgroundColor: colors.spruce },
  content: { paddingLeft: space.lg, paddingRight: space.md, paddingTop: space.md, paddingBottom: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  dish: { flex: 1, borderRadius: corner.control },
  notice: { marginTop: space.sm },
  words: { flex: 1 },
  unticked: { borderWidth: 1.5, borderColor: colors.fieldOutline },
  chips: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));
