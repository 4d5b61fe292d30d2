import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { useNotificationPermission } from '@/hooks/useReminders';

export function DeniedHint() {
  const { t } = useTranslation('reminders');
  if (useNotificationPermission() !== 'denied') return null;
  return (
    <Banner
      icon="notifications-off-outline"
      tint="amber"
      text={t('denied.text')}
      detail={t('denied.detail')}
      action={{ label: t('denied.action'), onPress: () => void Linking.openSettings() }}
    />
  );
}
