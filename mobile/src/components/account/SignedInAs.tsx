import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/useSession';

export function SignedInAs() {
  const { t } = useTranslation('account');
  return (
    <Text variant="caption" tone="muted" center>
      {t('waiting.as', { email: useSession()?.user.email ?? '' })}
    </Text>
  );
}
