import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { readInvitationCode } from '@miplan/domain/accounts';
import { Button } from '@/components/ui/Button';
import { InputField } from '@/components/ui/InputField';
import { useAttempt } from '@/hooks/useAttempt';
import { errorText } from '@/i18n/errorText';
import type { Reply } from '@/services/http';
import { FaultBanner } from './FaultBanner';
import { formLayout } from './layout';

interface Props {
  initialCode?: string;
  send: (code: string) => Promise<Reply<unknown>>;
  onAccepted?: (code: string) => void;
}

export function CodeForm({ initialCode = '', send, onAccepted }: Props) {
  const { t } = useTranslation(['account', 'common']);
  const [typed, setTyped] = useState(initialCode);
  const [missing, setMissing] = useState(false);
  const { busy, fault, attempt, clearFault } = useAttempt();
  // The server calls a very long paste bad input; to the patient it is one more wrong code.
  const codeFault = fault === 'invalid_input' ? 'invitation_unknown' : fault?.startsWith('invitation_') ? fault : null;

  async function submit() {
    const code = readInvitationCode(typed);
    setMissing(!code);
    if (code && (await attempt(() => send(code)))) onAccepted?.(code);
  }

  function edit(text: string) {
    setTyped(text.includes('/') && text.length > typed.length + 1 ? readInvitationCode(text) : text);
    setMissing(false);
    clearFault();
  }

  return (
    <View style={formLayout.fields}>
      <InputField
        label={t('code.label')}
        hint={t('code.hint')}
        icon="key-outline"
        value={typed}
        onChangeText={edit}
        error={missing ? t('code.missing') : codeFault && errorText(codeFault)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FaultBanner code={codeFault ? null : fault} />
      <Button label={t('common:continue')} busy={busy} onPress={submit} />
    </View>
  );
}
