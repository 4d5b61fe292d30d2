import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Exercise } from '@miplan/domain/records';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { amountText } from '@/i18n/format';
import { corner, space } from '@/theme';
import { ExerciseVideo } from './ExerciseVideo';

interface Props {
  exercise: Exercise;
  isPlaying: boolean;
  onToggle: () => void;
}

/** 45 s, 2 min, 1 min 30 s */
function restText(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  return [minutes > 0 && amountText(minutes, 'min'), seconds % 60 > 0 && amountText(seconds % 60, 's')]
    .filter(Boolean)
    .join(' ');
}

export function ExerciseCard({ exercise: { name, sets, reps, restSec, videoUrl }, isPlaying, onToggle }: Props) {
  const { t } = useTranslation('workout');
  const effort = `${t('sets', { count: sets })} × ${t('reps', { count: reps })}`;
  const rest = restSec > 0 ? t('rest', { time: restText(restSec) }) : t('noRest');
  const words = (
    <View style={styles.words}>
      <Text variant="strong">{name}</Text>
      <Text tabular>{effort}</Text>
      <Text variant="caption" tone="muted">
        {videoUrl ? rest : `${rest} · ${t('noVideo')}`}
      </Text>
    </View>
  );

  return (
    <Card>
      {videoUrl ? (
        <Tappable
          label={`${t(isPlaying ? 'hideVideo' : 'showVideo', { name })}. ${effort}. ${rest}`}
          aria-expanded={isPlaying}
          onPress={onToggle}
          style={styles.row}
        >
          {words}
          <IconDisc icon={isPlaying ? 'chevron-up' : 'play'} tint={isPlaying ? 'sage' : 'olive'} essential />
        </Tappable>
      ) : (
        words
      )}
      {isPlaying && !!videoUrl && <ExerciseVideo videoUrl={videoUrl} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: corner.control },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
