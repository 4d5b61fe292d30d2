import type { Day } from '@miplan/domain/days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { RingMeter } from '@/components/ui/RingMeter';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { savedOrTold } from '@/hooks/actions';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { drinkOrRefusal, mlText, useDayWater } from '@/hooks/useWater';
import { i18n } from '@/i18n';
import { numberText } from '@/i18n/format';
import { undoDrink } from '@/services/waterLogging';
import { showToast } from '@/stores/toast';
import { corner, space, themedStyles } from '@/theme';
import { GLASS_ML } from './amounts';
import { DrinkSheet } from './DrinkSheet';
import { StreakLine } from './StreakLine';

const RING_SIZE = 70;

/** The ring grows with its text, as far as the hero of a small phone has room. */
const MOST_SCALE = 1.4;

async function drinkGlass() {
  const outcome = await drinkOrRefusal(GLASS_ML);
  if ('refusal' in outcome) return showToast({ text: outcome.refusal });
  showToast({
    text: i18n.t('added', { ns: 'water', amount: mlText(GLASS_ML) }),
    action: { label: i18n.t('undo'), onPress: () => void savedOrTold(undoDrink(outcome.drink)) },
  });
}

export function HeroWater({ day }: { day: Day }) {
  const { t } = useTranslation('water');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isToday = day === useCurrentDay();
  const { drunk, goal } = useDayWater(day);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const label = t('ring', { drunk: mlText(drunk), goal: mlText(goal) });
  const size = RING_SIZE * Math.min(Math.max(1, fontScale), MOST_SCALE);
  const ring = (
    <RingMeter label={label} value={drunk / goal} size={size} thickness={6} tone="heroWater" track="heroTrack">
      <Text variant="chip" tone="heroText" tabular maxFontSizeMultiplier={MOST_SCALE}>
        {numberText(drunk, 0)}
      </Text>
      <Text variant="caption" tone="heroCaption" maxFontSizeMultiplier={MOST_SCALE} style={styles.unit}>
        ml
      </Text>
    </RingMeter>
  );
  if (!isToday) return ring;

  return (
    <View style={styles.water}>
      <View style={styles.controls}>
        <Tappable label={label} accessibilityHint={t('ringHint')} onPress={() => setIsSheetOpen(true)}>
          <View aria-hidden>{ring}</View>
        </Tappable>
        <Tappable label={t('addAmount', { ml: GLASS_ML })} onPress={drinkGlass} style={styles.glass}>
          <Text variant="label" tone="heroTo" center maxFontSizeMultiplier={MOST_SCALE} style={styles.glassText}>
            {t('addAmount', { ml: GLASS_ML }).replace(' ', '\n')}
          </Text>
        </Tappable>
      </View>
      <StreakLine tone="heroCaption" />
      {isSheetOpen && <DrinkSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  water: { maxWidth: '100%', alignItems: 'center', gap: space.xs },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: 6 },
  unit: { marginTop: -space.xs },
  glass: {
    minWidth: 48,
    minHeight: 48,
    justifyContent: 'center',
    padding: 6,
    borderRadius: corner.round,
    backgroundColor: colors.heroWater,
  },
  glassText: { lineHeight: 14 },
}));
