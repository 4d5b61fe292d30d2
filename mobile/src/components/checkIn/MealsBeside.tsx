import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Day } from '@miplan/domain/days';
import { RowText } from '@/components/ui/RowText';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StatusChip } from '@/components/ui/StatusChip';
import { useSurfaces } from '@/components/ui/surfaces';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useDayMeals } from '@/hooks/useDayMeals';
import { slotName } from '@/i18n/format';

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
          onPress={() => router.navigate(`/comida/${day}/${id}`)}
          style={row}
        >
          <RowText label={slotName(prescribed.slot)} hint={chosen.title} />
          <View>
            <StatusChip status={status} />
          </View>
        </Tappable>
      ))}
    </>
  );
}
