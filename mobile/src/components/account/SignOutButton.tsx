import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { savedOrTold } from '@/hooks/actions';
import { useUnsentCount } from '@/hooks/useUnsentCount';
import { signOut } from '@/services/account';
import { syncNow } from '@/services/sync';

export function SignOutButton({ variant = 'outlined' }: { variant?: 'outlined' | 'bare' }) {
  const { t } = useTranslation('account');
  const count = useUnsentCount();
  const [asking, setAsking] = useState(false);
  const [sending, setSending] = useState(false);

  async function ask() {
    setAsking(true);
    if (count === 0) return;
    setSending(true);
    await syncNow();
    setSending(false);
  }

  const isSending = sending && count > 0;
  const wouldLose = !sending && count > 0;
  const question = wouldLose ? t('signOut.unsent', { count }) : t('signOut.text');
  return (
    <>
      <Button
        label={t('signOut.label')}
        icon={variant === 'bare' ? undefined : 'log-out-outline'}
        variant={variant}
        compact={variant === 'bare'}
        onPress={ask}
      />
      <ConfirmDialog
        visible={asking}
        title={t('signOut.title')}
        text={isSending ? t('signOut.sending') : question}
        confirmLabel={t(wouldLose ? 'signOut.anyway' : 'signOut.confirm')}
        danger={wouldLose}
        busy={isSending}
        onConfirm={() => void savedOrTold(signOut())}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
