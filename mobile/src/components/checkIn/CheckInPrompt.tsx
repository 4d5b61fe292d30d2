import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CHECK_IN_SCALES } from '@miplan/domain/checkIns';
import type { CheckIn } from '@miplan/domain/records';
import { Banner } from '@/components/ui/Banner';
import { useSurfaces } from '@/components/ui/surfaces';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useCheckIn } from '@/hooks/useCheckIn';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useHasSynced } from '@/hooks/useRecords';
import { promptHiddenOn } from '@/stores/checkInDrafts';
import { space, useLargeText } from '@/theme';
import { DeliveryLine, useCheckInDelivery } from './DeliveryLine';
import { answersText } from './scales';
import { StopDrawing } from './StopDrawing';

const openForm = () => router.navigate('/check-in');

function SavedSummary({ checkIn }: { checkIn: CheckIn }) {
  const { t } = useTranslation('checkIn');
  const { row } = useSurfaces();
  const isTextLarge = useLargeText();
  const delivery = useCheckInDelivery(checkIn).text;
  const label = t('prompt.edit', { answers: answersText(checkIn), delivery });
  return (
    <Tappable label={label} onPress={openForm} style={[row, isTextLarge && styles.stacked]}>
      <View style={styles.words}>
        <Text variant="chip">{t('prompt.summary')}</Text>
        <DeliveryLine checkIn={checkIn} lines={2} />
      </View>
      <View style={styles.drawings}>
        {CHECK_IN_SCALES.map((scale) => (
          <StopDrawing key={scale} scale={scale} value={checkIn[scale]} size={32} chosen />
        ))}
      </View>
    </Tappable>
  );
}

/** On Hoy: the day's invitation to check in, and then what was answered. */
export function CheckInPrompt() {
  const { t } = useTranslation('checkIn');
  const today = useCurrentDay();
  const { saved, changed } = useCheckIn(today);
  const isHidden = useLocalValue(promptHiddenOn) === today;
  const hasSynced = useHasSynced();
  if (saved) return <SavedSummary checkIn={saved} />;
  if (isHidden || !hasSynced) return null;
  return (
    <Banner
      icon="happy-outline"
      text={t('title.today')}
      detail={t(changed ? 'prompt.draft' : 'prompt.detail')}
      onPress={openForm}
      onDismiss={() => void promptHiddenOn.set(today)}
      dismissLabel={t('prompt.dismiss')}
    />
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  words: { flexGrow: 1, flexShrink: 1 },
  drawings: { flexDirection: 'row', gap: space.xs },
});
