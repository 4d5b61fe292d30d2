import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isEaten, type DayMeal } from '@miplan/domain/meals';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { logMealAs } from '@/hooks/mealLogActions';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { weekdayAndNumber } from '@/i18n/format';
import { space } from '@/theme';
import { PhotoLogButton } from './PhotoLogButton';

export function LogButtons({ meal }: { meal: DayMeal }) {
  const { t } = useTranslation('meal');
  const today = useCurrentDay();
  if (meal.date > today) {
    return (
      <Text tone="muted" center>
        {t('future', { day: weekdayAndNumber(meal.date) })}
      </Text>
    );
  }
  return (
    <>
      {!isEaten(meal.status) && (
        <Button label={t('markDone')} icon="checkmark" onPress={() => logMealAs(meal, 'done')} />
      )}
      <View style={styles.row}>
        <PhotoLogButton meal={meal} style={styles.half} />
        {meal.status !== 'skipped' && (
          <Button
            label={t('skip')}
            icon="remove-circle-outline"
            variant="outlined"
            onPress={() => logMealAs(meal, 'skipped')}
            style={styles.half}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, paddingHorizontal: space.sm },
});
