import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useProfessionalName } from '@/hooks/useSession';
import { EntryPage } from './EntryPage';
import { SignedInAs } from './SignedInAs';
import { SignOutButton } from './SignOutButton';

/** An invitation link opened by a patient who has a nutritionist: most often their own link, a second time. */
export function AlreadyLinkedScreen() {
  const { t } = useTranslation('account');
  const name = useProfessionalName();
  return (
    <EntryPage
      drawing="welcome"
      title={t('linked.title')}
      text={t('linked.text', { name })}
      link={<SignOutButton variant="bare" />}
    >
      <Button label={t('linked.open')} onPress={() => router.dismissTo('/')} />
      <SignedInAs />
    </EntryPage>
  );
}
