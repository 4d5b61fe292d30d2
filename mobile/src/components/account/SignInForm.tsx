import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { emailField } from '@miplan/domain/accounts';
import { LIMITS } from '@miplan/domain/limits';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { InputField } from '@/components/ui/InputField';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/hooks/useAttempt';
import { useServerMail } from '@/hooks/useServerMail';
import { errorText } from '@/i18n/errorText';
import { mailSignInLink, signIn } from '@/services/signIn';
import { FaultBanner } from './FaultBanner';
import { formLayout } from './layout';
import { passwordFault } from './passwordFault';

interface Props {
  /** A valid invitation, with which a new address gets an account. */
  code?: string;
  onLinkSent?: () => void;
}

type Way = 'password' | 'link';

const FIELD_AT_FAULT: Record<string, 'email' | 'password'> = {
  invitation_for_another_address: 'email',
  wrong_credentials: 'password',
  weak_password: 'password',
};

export function SignInForm({ code, onLinkSent }: Props) {
  const { t } = useTranslation('account');
  const hasMail = useServerMail();
  const passwordInput = useRef<TextInput>(null);
  const [typed, setTyped] = useState({ email: '', password: '' });
  const [tried, setTried] = useState<Way | null>(null);
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { busy, fault, attempt, clearFault } = useAttempt();

  const { password } = typed;
  const email = emailField.safeParse(typed.email).data;
  const field = fault ? FIELD_AT_FAULT[fault] : undefined;
  const refusal = fault && errorText(fault);
  const emailError = tried && !email ? t('signIn.badEmail') : null;
  const passwordError = tried === 'password' ? passwordFault(password) : null;

  function edit(change: Partial<typeof typed>) {
    setTyped((before) => ({ ...before, ...change }));
    setSentTo(null);
    if (!busy) setTried(null);
    clearFault();
  }

  function enter() {
    setTried('password');
    if (email && !passwordFault(password)) void attempt(() => signIn({ email, password, code }));
  }

  async function sendLink() {
    setTried('link');
    setSentTo(null);
    if (!email || !(await attempt(() => mailSignInLink(email, code)))) return;
    setSentTo(email);
    onLinkSent?.();
  }

  return (
    <View style={formLayout.fields}>
      <InputField
        label={t('signIn.email')}
        value={typed.email}
        onChangeText={(text) => edit({ email: text })}
        error={field === 'email' ? refusal : emailError}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <InputField
        ref={passwordInput}
        password
        label={t('signIn.password')}
        hint={code && t('signIn.newPasswordHint', LIMITS.passwordChars)}
        value={password}
        onChangeText={(text) => edit({ password: text })}
        error={field === 'password' ? refusal : passwordError}
        autoComplete={code ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={enter}
      />
      <FaultBanner code={field ? null : fault} />
      <Button label={t('signIn.submit')} busy={busy && tried === 'password'} onPress={enter} />
      {hasMail !== null && (
        <Text variant="caption" tone="muted" center>
          {t(hasMail ? 'signIn.orLink' : 'signIn.noMail')}
        </Text>
      )}
      {sentTo && (
        <View role="alert">
          <Banner icon="mail-open-outline" text={t('sent.title')} detail={t('sent.text', { email: sentTo })} />
        </View>
      )}
      {hasMail && (
        <Button
          label={t('signIn.sendLink')}
          icon="mail-outline"
          variant="outlined"
          busy={busy && tried === 'link'}
          onPress={sendLink}
        />
      )}
    </View>
  );
}
