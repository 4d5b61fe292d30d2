import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '@miplan/domain/limits';
import { readMillilitres } from '@miplan/domain/typedNumbers';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { Icon } from '@/components/ui/Icon';
import { InputField } from '@/components/ui/InputField';
import { RingMeter } from '@/components/ui/RingMeter';
import { Text } from '@/components/ui/Text';
import { announceShown } from '@/device/announce';
import { useAmountForm } from '@/hooks/useAmountForm';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { drinkOrRefusal, mlText, useDayWater } from '@/hooks/useWater';
import { errorText } from '@/i18n/errorText';
import { clockTime } from '@/i18n/format';
import { undoDrink, type Drink } from '@/services/waterLogging';
import { space } from '@/theme';
import { BOTTLE_ML, GLASS_ML } from './amounts';
import { StreakLine } from './StreakLine';

/** Today's water. A toast would be hidden beneath the sheet, so it says everything itself. */
export function DrinkSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('water');
  const { drunk, goal, last } = useDayWater(useCurrentDay());
  const [refusal, setRefusal] = useState<string | null>(null);
  const [isTyping, setIsTyping] = useState(false);

  const other = useAmountForm(async (typed) => {
    const reading = readMillilitres(typed);
    if ('fault' in reading) return t(`faults.${reading.fault}`, LIMITS.waterEntryMl);
    const outcome = await drinkOrRefusal(reading.value);
    if ('refusal' in outcome) return outcome.refusal;
    setIsTyping(false);
    return null;
  });

  async function drink(ml: number) {
    const outcome = await drinkOrRefusal(ml);
    setRefusal('refusal' in outcome ? outcome.refusal : null);
    if ('drink' in outcome) announceShown(t('added', { amount: mlText(ml) }));
  }

  function undo(entry: Drink) {
    setRefusal(null);
    undoDrink(entry).catch(() => setRefusal(errorText('phone_storage')));
  }

  return (
    <FormSheet title={t('title')} unsaved={other.field.value !== ''} onClose={onClose}>
      <View style={styles.total}>
        <RingMeter label={t('title')} value={drunk / goal} size={88} thickness={9} tone="water" track="waterSoft">
          <Icon name="water" size={28} tone="water" />
        </RingMeter>
        <View role="status" style={styles.figures}>
          <Text variant="title" tabular>
            {mlText(drunk)}
          </Text>
          <Text tone="muted">{t('ofGoal', { goal: mlText(goal) })}</Text>
          <StreakLine />
        </View>
      </View>
      {refusal && <Banner icon="information-circle-outline" tint="error" text={refusal} />}
      <View style={styles.amounts}>
        {[GLASS_ML, BOTTLE_ML].map((ml) => (
          <Button key={ml} label={t('addAmount', { ml })} onPress={() => drink(ml)} style={styles.amount} />
        ))}
      </View>
      {isTyping ? (
        <>
          <InputField label={t('amount')} suffix="ml" inputMode="numeric" autoFocus {...other.field} />
          <Button label={t('add')} variant="soft" onPress={other.send} />
        </>
      ) : (
        <Button label={t('otherAmount')} variant="outlined" onPress={() => setIsTyping(true)} />
      )}
      <Button
        label={
          last ? t('undoLast', { amount: mlText(last.ml), time: clockTime(last.at) }) : t('undo', { ns: 'common' })
        }
        icon="arrow-undo-outline"
        variant="bare"
        compact
        disabled={!last}
        onPress={() => last && undo(last)}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.lg, marginBottom: space.sm },
  figures: { flexShrink: 1 },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  amount: { flexGrow: 1 },
});
