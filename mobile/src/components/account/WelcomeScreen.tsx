import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useLinkedCode } from '@/hooks/useLinkedCode';
import { checkInvitation } from '@/services/signIn';
import { CodeForm } from './CodeForm';
import { EntryPage } from './EntryPage';
import { OpenInApp } from './OpenInApp';
import { SessionEndNotice } from './SessionEndNotice';

export function WelcomeScreen() {
  const code = useLinkedCode();
  const { t } = useTranslation('account');
  return (
    <EntryPage drawing="welcome" title={t('welcome.title')} text={t('welcome.text')}>
      <SessionEndNotice />
      {!!code && <OpenInApp path={`/invitacion/${encodeURIComponent(code)}`} variant="soft" />}
      <CodeForm
        key={code}
        initialCode={code}
        send={checkInvitation}
        onAccepted={(codigo) => router.push({ pathname: '/entrar', params: { codigo } })}
      />
      <Button label={t('welcome.returning')} variant="outlined" onPress={() => router.push('/entrar')} />
    </EntryPage>
  );
}
