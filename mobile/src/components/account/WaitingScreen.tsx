import { useTranslation } from 'react-i18next';
import { useLinkedCode } from '@/hooks/useLinkedCode';
import { acceptInvitation } from '@/services/signIn';
import { CodeForm } from './CodeForm';
import { EntryPage } from './EntryPage';
import { SignedInAs } from './SignedInAs';
import { SignOutButton } from './SignOutButton';

export function WaitingScreen() {
  const code = useLinkedCode();
  const { t } = useTranslation('account');
  return (
    <EntryPage
      drawing="waiting"
      title={t('waiting.title')}
      text={t('waiting.text')}
      link={<SignOutButton variant="bare" />}
    >
      <CodeForm key={code} initialCode={code} send={acceptInvitation} />
      <SignedInAs />
    </EntryPage>
  );
}
