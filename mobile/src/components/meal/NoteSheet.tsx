import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { charCount } from '@miplan/domain/fields';
import { LIMITS } from '@miplan/domain/limits';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { InputField } from '@/components/ui/InputField';
import { Sheet } from '@/components/ui/Sheet';
import { errorText } from '@/i18n/errorText';

interface Props {
  title: string;
  note: string;
  onChangeNote: (note: string) => void;
  /** Closing would lose something, so it asks first. */
  unsaved: boolean;
  onSave: () => Promise<boolean>;
  onClose: () => void;
  children?: ReactNode;
}

export function NoteSheet({ title, note, onChangeNote, unsaved, onSave, onClose, children }: Props) {
  const { t } = useTranslation(['meal', 'common']);
  const [stage, setStage] = useState<'editing' | 'saving' | 'failed' | 'asking'>('editing');

  async function save() {
    setStage('saving');
    if (await onSave()) onClose();
    else setStage('failed');
  }

  const isTooLong = charCount(note) > LIMITS.noteChars;
  const saveButton = <Button label={t('common:save')} onPress={save} busy={stage === 'saving'} disabled={isTooLong} />;
  return (
    <Sheet title={title} onClose={unsaved ? () => setStage('asking') : onClose} footer={saveButton}>
      {children}
      <InputField
        label={t('note')}
        hint={t('noteHint')}
        value={note}
        onChangeText={onChangeNote}
        limit={LIMITS.noteChars}
        multiline
      />
      {stage === 'failed' && <Banner icon="alert-circle-outline" tint="error" text={errorText('phone_storage')} />}
      <ConfirmDialog
        visible={stage === 'asking'}
        title={t('discard.title')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={onClose}
        onCancel={() => setStage('editing')}
      />
    </Sheet>
  );
}
