import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { BarMeter } from '@/components/ui/BarMeter';
import { Text } from '@/components/ui/Text';
import { savedOrTold } from '@/hooks/actions';
import { useUploadStatus } from '@/hooks/useDelivery';
import { errorText } from '@/i18n/errorText';
import { retryUpload } from '@/services/sendUploads';

/** How a file's upload is going. Nothing once the server has it. */
export function UploadLine({ path }: { path: string }) {
  const { t } = useTranslation('delivery');
  const status = useUploadStatus(path);
  switch (status.state) {
    case 'sent':
      return null;
    case 'sending':
      return <BarMeter label={t('upload.sending')} value={status.fraction} />;
    case 'waiting':
      return (
        <Text variant="caption" tone="muted">
          {t('upload.waiting')}
        </Text>
      );
    case 'failed':
      return (
        <Banner icon="refresh" tint="error" text={t('upload.failed')} onPress={() => savedOrTold(retryUpload(path))} />
      );
    case 'refused':
      return <Banner icon="alert-circle-outline" tint="error" text={t('refused')} detail={errorText(status.code)} />;
  }
}
