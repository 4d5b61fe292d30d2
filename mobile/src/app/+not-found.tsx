import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackPage } from '@/components/ui/StackPage';
import { useHome } from '@/hooks/useSession';

export default function UnknownRoute() {
  const { t } = useTranslation();
  const home = useHome();
  return (
    <StackPage back={false}>
      <EmptyState
        drawing="offline"
        heading={1}
        title={t('notFound.title')}
        text={t('notFound.text')}
        action={{ label: t('goHome'), onPress: () => router.dismissTo(home) }}
      />
    </StackPage>
  );
}
