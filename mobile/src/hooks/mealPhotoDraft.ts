import { useEffect } from 'react';
import * as z from 'zod/mini';
import { LIMITS } from '@miplan/domain/limits';
import { recoverPhoto, shrinkPhoto } from '@/device/photos';
import { localValue } from '@/stores/localValues';
import { openMeal } from './openMeal';

/** The photo log in the making. `uri` is null while the camera is open. */
export const mealPhotoDraft = localValue(
  'meal-photo',
  z.nullable(z.object({ date: z.string(), id: z.string(), uri: z.nullable(z.string()), note: z.string() })),
  null,
);

async function resumePhotoLog() {
  const draft = mealPhotoDraft.get();
  if (!draft) return;
  let photo = await recoverPhoto();
  // Reading the earlier picture again tells whether the system has kept its temporary file.
  if (photo.outcome !== 'picked' && draft.uri) photo = await shrinkPhoto(draft.uri, LIMITS.photoEdgePx);
  await mealPhotoDraft.set(photo.outcome === 'picked' ? { ...draft, uri: photo.uri } : null);
  if (photo.outcome === 'picked') openMeal(draft);
}

/** Returns to the preview when the app was ended in the middle of a photo log, as Android does to free memory. */
export function useResumedPhotoLog() {
  useEffect(() => void resumePhotoLog(), []);
}
