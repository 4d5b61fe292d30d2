import { useState, type ComponentProps } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InputField } from '@/components/ui/InputField';
import { useAttempt } from '@/hooks/useAttempt';
import type { Reply } from '@/services/http';
import { showToast } from '@/stores/toast';
import { FaultBanner } from './FaultBanner';
import { formLayout } from './layout';

interface Props {
  input: Omit<ComponentProps<typeof InputField>, 'value'>;
  /** What the field shows when nothing is being typed. */
  initial?: string;
  typed: string | null;
  onType: (typed: string | null) => void;
  faultOf: (typed: string) => string | null;
  save: (typed: string) => Promise<Reply<unknown>>;
  saveLabel: string;
  savedText: string;
}

/** One field of the profile, saved by itself. */
export function ProfileField({ input, initial = '', typed, onType, faultOf, save, saveLabel, savedText }: Props) {
  const [tried, setTried] = useState(false);
  const { busy, fault, attempt } = useAttempt();
  const value = typed ?? initial;

  async function submit() {
    setTried(true);
    if (faultOf(value) || !(await attempt(() => save(value)))) return;
    onType(null);
    setTried(false);
    showToast({ text: savedText });
  }

  return (
    <Card style={formLayout.fields}>
      <InputField
        {...input}
        value={value}
        onChangeText={onType}
        error={tried ? faultOf(value) : null}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FaultBanner code={fault} />
      <Button label={saveLabel} variant={typed === null ? 'outlined' : 'filled'} busy={busy} onPress={submit} />
    </Card>
  );
}
