import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackPage } from '@/components/ui/StackPage';
import { checkInvitation } from '@/services/signIn';
import { CodeForm } from './CodeForm';
import { formLayout } from './layout';
import { SessionEndNotice } from './SessionEndNotice';

export function WelcomeScreen({ code }: { code?: string }) {
  const { t } = useTranslation('account');
  return (
    <StackPage back={false}>
      <EmptyState drawing="welcome" heading={1} title={t('welcome.title')} text={t('welcome.text')}>
        <View style={formLayout.wide}>
          <SessionEndNotice />
          <CodeForm
            initialCode={code}
            send={checkInvitation}
            onAccepted={(codigo) => router.push({ pathname: '/entrar', params: { codigo } })}
          />
          <Button label={t('welcome.returning')} variant="outlined" onPress={() => router.push('/entrar')} />
        </View>
      </EmptyState>
    </StackPage>
  );
}
