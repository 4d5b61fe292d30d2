import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Day } from '@miplan/domain/days';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StatusChip } from '@/components/ui/StatusChip';
import { useSurfaces } from '@/components/ui/surfaces';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { openMeal } from '@/hooks/openMeal';
import { useDayMeals } from '@/hooks/useDayMeals';
import { slotName } from '@/i18n/format';
import { space } from '@/theme';

/** The day's meals as they were logged, with no comment on them. */
export function MealsBeside({ day }: { day: Day }) {
  const { t } = useTranslation(['checkIn', 'common']);
  const { row } = useSurfaces();
  const meals = useDayMeals(day);
  return (
    <>
      <SectionTitle title={t('day.meals')} />
      {meals.length === 0 && <Text tone="muted">{t('day.noMeals')}</Text>}
      {meals.map(({ id, prescribed, chosen, status }) => (
        <Tappable
          key={id}
          label={`${slotName(prescribed.slot)}: ${chosen.title}. ${t(`common:status.${status}`)}`}
          onPress={() => openMeal({ date: day, id })}
          style={[row, styles.meal]}
        >
          <View style={styles.heading}>
            <Text variant="strong">{slotName(prescribed.slot)}</Text>
            <StatusChip status={status} />
          </View>
          <Text variant="caption" tone="muted">
            {chosen.title}
          </Text>
        </Tappable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  meal: { flexDirection: 'column', alignItems: 'stretch', gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
});
