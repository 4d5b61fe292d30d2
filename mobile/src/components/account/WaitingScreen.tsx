import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackPage } from '@/components/ui/StackPage';
import { acceptInvitation } from '@/services/signIn';
import { CodeForm } from './CodeForm';
import { formLayout } from './layout';

export function WaitingScreen({ code }: { code?: string }) {
  const { t } = useTranslation('account');
  return (
    <StackPage back={false}>
      <EmptyState drawing="waiting" heading={1} title={t('waiting.title')} text={t('waiting.text')}>
        <View style={formLayout.wide}>
          <CodeForm initialCode={code} send={acceptInvitation} />
        </View>
      </EmptyState>
    </StackPage>
  );
}
