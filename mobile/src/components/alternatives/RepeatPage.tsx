import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Swap } from '@miplan/domain/swapping';
import { Button } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/CheckRow';
import { GradientCard } from '@/components/ui/GradientCard';
import { Icon } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackPage } from '@/components/ui/StackPage';
import { Text } from '@/components/ui/Text';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import type { RepeatOffer } from '@/hooks/useSwapFlow';
import { fullDay } from '@/i18n/format';
import { mealOnText, servingText } from '@/i18n/optionText';
import { space } from '@/theme';
import { DishPicture } from './DishPicture';

/** The nearest meals get a row each, and all the later ones share one. */
const SINGLE_ROWS = 6;

function SwapSummary({ meal, option }: Swap) {
  const { t } = useTranslation('alternatives');
  return (
    <GradientCard style={styles.summary}>
      <View style={styles.pictures}>
        <DishPicture recipeId={meal.chosen.recipeId} size={64} style={styles.left} />
        <Icon name="arrow-forward" size={22} tone="heroCaption" />
        <DishPicture recipeId={option.recipeId} size={96} />
      </View>
      <View>
        <Text variant="section" tone="heroText" center>
          {option.title}
        </Text>
        <Text variant="caption" tone="heroCaption" center>
          {t('repeat.inPlaceOf', { title: meal.chosen.title })}
        </Text>
      </View>
    </GradientCard>
  );
}

export function RepeatPage({ offer, onDecline }: { offer: RepeatOffer; onDecline: () => void }) {
  const { t } = useTranslation('alternatives');
  const today = useCurrentDay();
  const { swap, repeats, accept } = offer;
  const [picked, setPicked] = useState<ReadonlySet<Swap>>(() => new Set(repeats));
  const singles = repeats.length > SINGLE_ROWS + 1 ? repeats.slice(0, SINGLE_ROWS) : repeats;
  const later = repeats.slice(singles.length);
  const last = later.at(-1);

  function pick(group: Swap[], checked: boolean) {
    const changed = new Set(group);
    setPicked(new Set(repeats.filter((repeat) => (changed.has(repeat) ? checked : picked.has(repeat)))));
  }

  function hintOf({ meal, option }: Swap) {
    const serving = servingText(option);
    const losesOwnChoice = meal.chosen.alternativeId && option.alternativeId;
    return losesOwnChoice ? t('repeat.replaces', { serving, title: meal.chosen.title }) : serving;
  }

  const footer = (
    <>
      <Button
        label={t('repeat.confirm', { count: picked.size })}
        icon="repeat"
        disabled={picked.size === 0}
        onPress={() => accept([...picked])}
      />
      <Button label={t('repeat.decline')} variant="outlined" onPress={onDecline} />
    </>
  );

  return (
    <StackPage title={t('repeat.done')} subtitle={mealOnText(swap.meal, today)} onBack={onDecline} footer={footer}>
      <SwapSummary {...swap} />
      <SectionTitle title={t('repeat.title')} />
      <Text tone="muted">{t('repeat.text', { count: repeats.length })}</Text>
      {singles.map((repeat) => (
        <CheckRow
          key={repeat.meal.id}
          label={mealOnText(repeat.meal, today)}
          hint={hintOf(repeat)}
          checked={picked.has(repeat)}
          onChange={(checked) => pick([repeat], checked)}
        />
      ))}
      {last && (
        <CheckRow
          label={t('repeat.later', { count: later.length })}
          hint={t('repeat.until', { day: fullDay(last.meal.date) })}
          checked={picked.has(last)}
          onChange={(checked) => pick(later, checked)}
        />
      )}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
  pictures: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  left: { opacity: 0.7 },
});
