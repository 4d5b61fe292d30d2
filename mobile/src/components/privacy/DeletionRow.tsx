import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmsDeletion } from '@miplan/domain/accounts';
import { FaultBanner } from '@/components/account/FaultBanner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { InputField } from '@/components/ui/InputField';
import { LinkRow } from '@/components/ui/LinkRow';
import { useAttempt } from '@/hooks/useAttempt';
import { deleteAccount } from '@/services/account';

export function DeletionRow({ email }: { email: string }) {
  const { t } = useTranslation('privacy');
  const [asking, setAsking] = useState(false);
  return (
    <>
      <LinkRow
        danger
        icon="trash-outline"
        label={t('deletion.label')}
        hint={t('deletion.hint')}
        onPress={() => setAsking(true)}
      />
      {asking && <DeletionDialog email={email} onCancel={() => setAsking(false)} />}
    </>
  );
}

function DeletionDialog({ email, onCancel }: { email: string; onCancel: () => void }) {
  const { t } = useTranslation('privacy');
  const [word, setWord] = useState('');
  const [tried, setTried] = useState(false);
  const { busy, fault, attempt } = useAttempt();
  const confirmed = confirmsDeletion(word);

  function confirm() {
    setTried(true);
    if (confirmed) void attempt(deleteAccount);
  }

  return (
    <ConfirmDialog
      danger
      title={t('deletion.title')}
      text={t('deletion.text', { email })}
      confirmLabel={t('deletion.confirm')}
      busy={busy}
      onConfirm={confirm}
      // Closing would not call back a request that has left.
      onCancel={() => busy || onCancel()}
    >
      <InputField
        label={t('deletion.word')}
        hint={t('deletion.wordHint')}
        value={word}
        onChangeText={setWord}
        error={tried && !confirmed ? t('deletion.wrongWord') : null}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FaultBanner code={fault} />
    </ConfirmDialog>
  );
}
