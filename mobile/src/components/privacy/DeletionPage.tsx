import { useTranslation } from 'react-i18next';
import { SignedInAs } from '@/components/account/SignedInAs';
import { SignInForm } from '@/components/account/SignInForm';
import { SignOutButton } from '@/components/account/SignOutButton';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackPage } from '@/components/ui/StackPage';
import { Text } from '@/components/ui/Text';
import { deletionErrand } from '@/device/deletionErrand';
import { useSession, useSessionEnd } from '@/hooks/useSession';
import { DeletionRow } from './DeletionRow';
import { ErasureCard } from './ErasureCard';

/** The public page for deleting an account without the app. */
export function DeletionPage() {
  const { t } = useTranslation('privacy');
  const session = useSession();
  if (useSessionEnd() === 'account_deleted') {
    return (
      <StackPage back={false}>
        <EmptyState drawing="planEnded" heading={1} title={t('page.doneTitle')} text={t('page.doneText')} />
      </StackPage>
    );
  }
  return (
    <StackPage title={t('page.title')} back={false}>
      <ErasureCard />
      {session ? (
        <>
          <DeletionRow email={session.user.email} />
          <SignOutButton />
          <SignedInAs />
        </>
      ) : (
        <Card>
          <Text variant="section" heading={2}>
            {t('page.signIn')}
          </Text>
          <Text tone="muted">{t('page.signInText')}</Text>
          <SignInForm onLinkSent={deletionErrand.begin} />
        </Card>
      )}
    </StackPage>
  );
}
