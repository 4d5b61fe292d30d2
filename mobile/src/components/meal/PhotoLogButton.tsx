import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { DayMeal } from '@miplan/domain/meals';
import { NoCameraDialog } from '@/components/photos/NoCameraDialog';
import { Button } from '@/components/ui/Button';
import { Picture } from '@/components/ui/Picture';
import { logMealWithPhoto } from '@/hooks/mealLogActions';
import { mealPhotoDraft } from '@/hooks/mealPhotoDraft';
import { useLocalValue } from '@/hooks/useLocalValue';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { NoteSheet } from './NoteSheet';

/** The camera, then a preview with an optional note. */
export function PhotoLogButton({ meal, style }: { meal: DayMeal; style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('meal');
  const stored = useLocalValue(mealPhotoDraft);
  const draft =
    stored?.id === meal.id && stored.uri
      ? stored
      : { date: meal.date, id: meal.id, uri: null, note: meal.log?.note ?? '' };
  const picker = usePhotoPicker((uri) => mealPhotoDraft.set({ ...draft, uri }));
  const { uri, note } = draft;

  function openCamera() {
    void mealPhotoDraft.set(draft);
    void picker.fromCamera();
  }

  return (
    <>
      <Button
        label={t(meal.log?.photoPath ? 'preview.retake' : 'takePhoto')}
        icon="camera-outline"
        variant="outlined"
        onPress={openCamera}
        style={style}
      />
      {uri ? (
        <NoteSheet
          title={t('preview.title')}
          note={note}
          onChangeNote={(typed) => mealPhotoDraft.set({ ...draft, note: typed })}
          unsaved
          onSave={() => logMealWithPhoto(meal, uri, note)}
          onClose={() => mealPhotoDraft.set(null)}
        >
          <Picture source={uri} label={t('log.photo')} height={240} fit="contain" />
          <Button
            label={t('preview.retake')}
            icon="camera-reverse-outline"
            variant="bare"
            compact
            onPress={openCamera}
          />
          <NoCameraDialog picker={picker} />
        </NoteSheet>
      ) : (
        <NoCameraDialog picker={picker} />
      )}
    </>
  );
}
