import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '@miplan/domain/limits';
import { NoCameraDialog } from '@/components/photos/NoCameraDialog';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { LinkRow } from '@/components/ui/LinkRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Picture } from '@/components/ui/Picture';
import { RowText } from '@/components/ui/RowText';
import { useSurfaces } from '@/components/ui/surfaces';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useReportDraft } from '@/hooks/useReports';
import { draftPhoto, draftPickedDocument } from '@/services/reportFiles';
import { clearReportDraft } from '@/stores/reportDraft';
import { faultText, fileFacts, SIZE_LIMIT } from './reportWords';

export function ReportFileField() {
  const { t } = useTranslation('reports');
  const surfaces = useSurfaces();
  const { file, fault, isReading } = useReportDraft();
  const picker = usePhotoPicker(draftPhoto, LIMITS.reportEdgePx);

  if (isReading) return <LoadingState label={t('form.reading')} />;
  if (file) {
    const preview = file.mime === 'image/jpeg' ? file.uri : null;
    return (
      <View style={surfaces.row}>
        <Picture source={preview} label={null} size={52} fallbackIcon="document-text-outline" />
        <RowText label={file.name || t('form.photo')} hint={fileFacts(file)} />
        <IconButton icon="close" label={t('form.change')} variant="soft" onPress={clearReportDraft} />
      </View>
    );
  }
  return (
    <>
      {fault && <Banner icon="alert-circle-outline" tint="error" text={faultText(fault)} />}
      <LinkRow
        icon="document-attach-outline"
        label={t('form.pick')}
        hint={t('form.pickHint', { limit: SIZE_LIMIT })}
        onPress={draftPickedDocument}
      />
      <LinkRow icon="images-outline" label={t('form.gallery')} onPress={picker.fromGallery} />
      <LinkRow icon="camera-outline" label={t('form.camera')} onPress={picker.fromCamera} />
      <NoCameraDialog picker={picker} />
    </>
  );
}
