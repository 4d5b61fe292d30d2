import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHECK_IN_SCALES } from '@miplan/domain/checkIns';
import type { CheckIn } from '@miplan/domain/records';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { corner, space, themedStyles } from '@/theme';
import { DeliveryLine } from './DeliveryLine';
import { SCALE_COLORS, scaleName, stopWord } from './scales';
import { StopDrawing } from './StopDrawing';

export function GivenAnswers({ checkIn }: { checkIn: CheckIn }) {
  const { t } = useTranslation('checkIn');
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.answers}>
        {CHECK_IN_SCALES.map((scale) => (
          <View key={scale} accessible style={styles.answer}>
            <Text variant="label" tone="muted">
              {scaleName(scale)}
            </Text>
            <StopDrawing scale={scale} value={checkIn[scale]} size={56} chosen />
            <Text variant="chip" tone={SCALE_COLORS[scale].ink}>
              {stopWord(scale, checkIn[scale])}
            </Text>
            <Text variant="caption" tone="muted">
              {t('outOfFive', { value: checkIn[scale] })}
            </Text>
          </View>
        ))}
      </View>
      {!!checkIn.note && (
        <View style={styles.note}>
          <Text variant="label" tone="muted">
            {t('note.label')}
          </Text>
          <Text selectable>{checkIn.note}</Text>
        </View>
      )}
      <View style={styles.marks}>
        <DeliveryLine checkIn={checkIn} />
        {checkIn.late && <Chip tint="neutral" label={t('day.late')} />}
        {checkIn.edited && <Chip tint="neutral" label={t('day.edited')} />}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.md },
  answers: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  answer: { flexGrow: 1, minWidth: '33%', alignItems: 'center', gap: space.xs },
  note: { gap: 2, padding: space.md, borderRadius: corner.control, backgroundColor: colors.inset },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
}));
