import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { dayAdherence } from '@miplan/domain/adherence';
import type { Day } from '@miplan/domain/days';
import { totalKcal, type DayMeal } from '@miplan/domain/meals';
import { BarMeter } from '@/components/ui/BarMeter';
import { GradientCard } from '@/components/ui/GradientCard';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { HeroWater } from '@/components/water/HeroWater';
import { openMeal } from '@/hooks/openMeal';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { numberText, percentText, slotName } from '@/i18n/format';
import { corner, space, themedStyles, TOUCH_TARGET } from '@/theme';

const FIGURES_WIDTH = 118;
const NARROW_WIDTH = 360;

function NextMeal({ meal, isToday }: { meal: DayMeal | undefined; isToday: boolean }) {
  const { t } = useTranslation('today');
  const styles = useStyles();
  if (!meal) {
    return (
      <View style={styles.next}>
        <Icon name="checkmark-done" tone="heroProgress" />
        <Text variant="caption" tone="heroCaption" style={styles.words}>
          {t('allLogged')}
        </Text>
      </View>
    );
  }
  const when = `${t(isToday ? 'next' : 'unlogged')}: ${slotName(meal.prescribed.slot)} · ${meal.prescribed.time}`;
  return (
    <Tappable label={`${when}, ${meal.chosen.title}`} onPress={() => openMeal(meal)} style={styles.next}>
      <View style={styles.words}>
        <Text variant="caption" tone="heroCaption">
          {when}
        </Text>
        <Text variant="chip" tone="heroText" numberOfLines={1}>
          {meal.chosen.title}
        </Text>
      </View>
      <Icon name="chevron-forward" tone="heroCaption" />
    </Tappable>
  );
}

export function DaySummary({ day, meals }: { day: Day; meals: readonly DayMeal[] }) {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const today = useCurrentDay();
  const { width, fontScale } = useWindowDimensions();
  const adherence = day <= today ? dayAdherence(meals) : null;
  return (
    <GradientCard>
      <View style={styles.top}>
        <View style={[styles.figures, { flexBasis: FIGURES_WIDTH * fontScale }]}>
          <Text variant="hero" tone="heroText" style={width < NARROW_WIDTH && styles.narrowTotal}>
            {meals.length > 0 ? numberText(totalKcal(meals), 0) : '–'}
            <Text variant="strong" tone="heroCaption">
              {` ${t('kcal')}`}
            </Text>
          </Text>
          {adherence === null ? (
            <Text variant="caption" tone="heroCaption">
              {meals.length > 0 ? t('planned', { count: meals.length }) : t('noMeals')}
            </Text>
          ) : (
            <>
              <Text variant="caption" tone="heroCaption">
                {`${t('adherence')} `}
                <Text variant="chip" tone="heroText" tabular>
                  {percentText(adherence)}
                </Text>
              </Text>
              <BarMeter label={t('adherence')} value={adherence / 100} tone="heroProgress" track="heroTrack" />
            </>
          )}
        </View>
        {day <= today && <HeroWater day={day} />}
      </View>
      {adherence !== null && <NextMeal meal={meals.find((meal) => !meal.log)} isToday={day === today} />}
    </GradientCard>
  );
}

const useStyles = themedStyles((colors) => ({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: space.md },
  figures: { flexGrow: 1, flexShrink: 1, gap: 6 },
  next: {
    minHeight: TOUCH_TARGET + 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: corner.control,
    backgroundColor: colors.heroInset,
  },
  narrowTotal: { fontSize: 30, lineHeight: 36 },
  words: { flex: 1 },
}));
