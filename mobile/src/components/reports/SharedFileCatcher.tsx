import { router } from 'expo-router';
import { useSharedFiles } from '@/device/sharedFiles';
import { draftOutsideFile } from '@/services/reportFiles';

/** Opens the upload form with a file that another app has shared. */
export function SharedFileCatcher() {
  useSharedFiles((file) => {
    void draftOutsideFile(file);
    router.navigate('/informes/subir');
  });
  return null;
}
