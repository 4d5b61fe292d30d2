import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { useSessionEnd } from '@/hooks/useSession';

export function SessionEndNotice() {
  const { t } = useTranslation('account');
  const endedBy = useSessionEnd();
  if (!endedBy) return null;
  return (
    <View role="alert">
      <Banner icon="information-circle-outline" tint="amber" text={t(`ended.${endedBy}`)} />
    </View>
  );
}
