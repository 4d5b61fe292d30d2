import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TopicCard } from '@/components/more/TopicCard';
import { LinkRow } from '@/components/ui/LinkRow';
import { StackPage } from '@/components/ui/StackPage';
import { openServerPage } from '@/device/serverPage';
import { useHome, useSession } from '@/hooks/useSession';
import { DeletionRow } from './DeletionRow';
import { ErasureCard } from './ErasureCard';

export function PrivacyScreen() {
  const { t } = useTranslation('privacy');
  const session = useSession();
  const home = useHome();
  const [openedSignedIn] = useState(!!session);
  // Welcome says why the session ended.
  if (openedSignedIn && !session) return <Redirect href={home} />;
  return (
    <StackPage title={t('title')} back={home}>
      <TopicCard icon="eye-outline" title={t('readers.title')} text={t('readers.text')} />
      <TopicCard icon="lock-closed-outline" title={t('storage.title')} text={t('storage.text')} />
      <ErasureCard />
      {session && <DeletionRow email={session.user.email} />}
      <LinkRow
        icon="globe-outline"
        label={t('page.open')}
        hint={t('page.openHint')}
        onPress={() => void openServerPage('/eliminar-cuenta')}
      />
    </StackPage>
  );
}
