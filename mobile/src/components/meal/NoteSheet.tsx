import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { charCount } from '@miplan/domain/fields';
import { LIMITS } from '@miplan/domain/limits';
import { FaultBanner } from '@/components/account/FaultBanner';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { InputField } from '@/components/ui/InputField';

interface Props {
  title: string;
  note: string;
  onChangeNote: (note: string) => void;
  unsaved: boolean;
  onSave: () => Promise<boolean>;
  onClose: () => void;
  children?: ReactNode;
}

export function NoteSheet({ title, note, onChangeNote, unsaved, onSave, onClose, children }: Props) {
  const { t } = useTranslation(['meal', 'common']);
  const [stage, setStage] = useState<'editing' | 'saving' | 'failed'>('editing');

  async function save() {
    setStage('saving');
    if (await onSave()) onClose();
    else setStage('failed');
  }

  const isTooLong = charCount(note) > LIMITS.noteChars;
  const saveButton = <Button label={t('common:save')} onPress={save} busy={stage === 'saving'} disabled={isTooLong} />;
  return (
    <FormSheet title={title} unsaved={unsaved} onClose={onClose} footer={saveButton}>
      {children}
      <InputField
        label={t('note')}
        hint={t('noteHint')}
        value={note}
        onChangeText={onChangeNote}
        limit={LIMITS.noteChars}
        multiline
      />
      {stage === 'failed' && <FaultBanner code="phone_storage" />}
    </FormSheet>
  );
}
