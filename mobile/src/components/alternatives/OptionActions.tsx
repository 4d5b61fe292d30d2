import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Day } from '@miplan/domain/days';
import { isEaten } from '@miplan/domain/meals';
import type { MealOption } from '@miplan/domain/records';
import { isChosen, type Swap } from '@miplan/domain/swapping';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import type { SwapActions } from '@/hooks/useSwapFlow';
import { space, TOUCH_TARGET } from '@/theme';

interface Props extends Standing {
  option: MealOption;
  actions: SwapActions;
  compact?: boolean;
}

export interface Standing {
  date: Day;
  chosen: boolean;
  eaten: boolean;
}

/** All that an option's controls depend on, so that they are redrawn only when it changes. */
export function standingOf({ meal, option }: Swap): Standing {
  const chosen = isChosen(meal, option);
  return { date: meal.date, chosen, eaten: chosen && isEaten(meal.status) };
}

export function OptionActions({ option, date, chosen, eaten, actions, compact }: Props) {
  const { t } = useTranslation('alternatives');
  const today = useCurrentDay();
  // Side by side in equal halves, and one under the other when the text is large.
  const share = { flexGrow: 1, flexBasis: 120 * useWindowDimensions().fontScale, maxWidth: '100%' } as const;
  const button = (action: 'ate' | 'choose' | 'backToOriginal') => ({
    label: t(action),
    spokenLabel: t('about', { label: t(action), subject: option.title }),
    style: share,
    compact,
  });
  return (
    <View style={styles.actions}>
      {date <= today && !eaten && <Button {...button('ate')} variant="soft" onPress={() => actions.eat(option)} />}
      {chosen ? (
        <View style={[share, styles.mark]}>
          <Icon name="checkmark-circle" />
          <Text variant="chip" tone="spruce">
            {t(eaten ? 'eaten' : 'chosen')}
          </Text>
        </View>
      ) : (
        <Button
          {...button(option.alternativeId ? 'choose' : 'backToOriginal')}
          onPress={() => actions.choose(option)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  mark: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
