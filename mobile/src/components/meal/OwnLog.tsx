import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayMeal } from '@miplan/domain/meals';
import type { MealLog } from '@miplan/domain/records';
import { UploadLine } from '@/components/delivery/UploadLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { logMealAs, removeMealPhoto, saveMealNote } from '@/hooks/mealLogActions';
import { useDelivery } from '@/hooks/useDelivery';
import { useLocalCopy } from '@/hooks/useLocalCopy';
import { space } from '@/theme';
import { NoteSheet } from './NoteSheet';

/** What the patient logged for a meal, and the ways to change it. */
export function OwnLog({ meal, log }: { meal: DayMeal; log: MealLog }) {
  const { t } = useTranslation(['meal', 'delivery']);
  const photo = useLocalCopy(log.photoPath);
  const delivery = useDelivery(log.clientId);
  const [typed, setTyped] = useState<string | null>(null);
  const savedNote = log.note ?? '';
  const small = { variant: 'soft', compact: true, style: styles.action } as const;
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="section" heading={2}>
            {t('log.title')}
          </Text>
          <Text variant="caption" tone="muted">
            {t(`delivery:${delivery}`)}
          </Text>
        </View>
        <StatusChip status={meal.status} />
      </View>
      {log.photoPath && (
        <>
          <Picture source={photo} label={t('log.photo')} height={180} fallbackIcon="image-outline" />
          <UploadLine path={log.photoPath} />
        </>
      )}
      {log.note && <Text>{log.note}</Text>}
      <View style={styles.row}>
        <Button {...small} label={t(log.note ? 'log.editNote' : 'log.addNote')} onPress={() => setTyped(savedNote)} />
        {log.photoPath && <Button {...small} label={t('log.removePhoto')} onPress={() => removeMealPhoto(meal)} />}
        <Button {...small} label={t('log.clear')} onPress={() => logMealAs(meal, 'pending')} />
      </View>
      {typed !== null && (
        <NoteSheet
          title={t('log.title')}
          note={typed}
          onChangeNote={setTyped}
          unsaved={typed !== savedNote}
          onSave={() => saveMealNote(meal, typed)}
          onClose={() => setTyped(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
  action: { flexGrow: 1 },
});
