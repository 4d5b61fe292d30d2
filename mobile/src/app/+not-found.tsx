import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackPage } from '@/components/ui/StackPage';

export default function UnknownRoute() {
  const { t } = useTranslation();
  return (
    <StackPage back={false}>
      <EmptyState
        drawing="offline"
        heading={1}
        title={t('notFound.title')}
        text={t('notFound.text')}
        action={{ label: t('goHome'), onPress: () => router.replace('/') }}
      />
    </StackPage>
  );
}
