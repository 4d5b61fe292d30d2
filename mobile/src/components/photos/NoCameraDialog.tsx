import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { PhotoPicking } from '@/hooks/usePhotoPicker';

export function NoCameraDialog({ picker }: { picker: PhotoPicking }) {
  const { t } = useTranslation('delivery');
  return (
    <ConfirmDialog
      visible={picker.cameraDenied}
      title={t('noCamera.title')}
      text={t('noCamera.text')}
      confirmLabel={t('noCamera.gallery')}
      onConfirm={picker.fromGallery}
      onCancel={picker.dismissDenial}
    />
  );
}
