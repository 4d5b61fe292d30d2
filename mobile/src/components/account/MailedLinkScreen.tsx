import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { InputField } from '@/components/ui/InputField';
import { openInInstalledApp } from '@/device/installedApp';
import { useAttempt } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import { errorText } from '@/i18n/errorText';
import { signIn } from '@/services/signIn';
import { EntryPage } from './EntryPage';
import { FaultBanner } from './FaultBanner';
import { OpenInApp } from './OpenInApp';
import { passwordFault } from './passwordFault';
import { SignOutButton } from './SignOutButton';

interface Props {
  token: string;
  /** The link was spent, or set aside. */
  onDone: () => void;
}

/** Only a press spends the link, since mail scanners open links and run their scripts. */
export function MailedLinkScreen({ token, onDone }: Props) {
  const { t } = useTranslation('account');
  const session = useSession();
  const { busy, fault, attempt, clearFault } = useAttempt();
  /** Null until the server asks for one. */
  const [password, setPassword] = useState<string | null>(null);
  const [typingFault, setTypingFault] = useState<string | null>(null);
  if (fault === 'password_required' && password === null) setPassword('');

  function enter() {
    const found = password === null ? null : passwordFault(password);
    setTypingFault(found);
    if (found) return;
    void attempt(async () => {
      const reply = await signIn({ linkToken: token, password: password ?? undefined });
      if (reply.outcome === 'ok') onDone();
      return reply;
    });
  }

  function edit(text: string) {
    setPassword(text);
    setTypingFault(null);
    clearFault();
  }

  if (session && !busy) {
    return (
      <EntryPage drawing="welcome" title={t('link.signedInTitle')} text={t('link.signedInText', session.user)}>
        <Button label={t('link.stay')} onPress={onDone} />
        <SignOutButton />
      </EntryPage>
    );
  }
  if (fault === 'link_gone') {
    return (
      <EntryPage drawing="waiting" title={t('link.goneTitle')} text={errorText(fault)}>
        <Button label={t('link.another')} onPress={onDone} />
      </EntryPage>
    );
  }

  const offersApp = !!openInInstalledApp && password === null;
  const isAboutPassword = fault === 'password_required' || fault === 'wrong_credentials';
  return (
    <EntryPage
      drawing="welcome"
      title={t('link.title')}
      text={password === null ? t('link.text') : errorText('password_required')}
    >
      {offersApp && <OpenInApp path={`/entrar?token=${token}`} variant="filled" />}
      {password !== null && (
        <InputField
          password
          label={t('signIn.password')}
          hint={t('link.passwordHint')}
          value={password}
          onChangeText={edit}
          error={fault === 'wrong_credentials' ? t('link.wrongPassword') : typingFault}
          autoFocus
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={enter}
        />
      )}
      <FaultBanner code={isAboutPassword ? null : fault} />
      <Button
        label={t(offersApp ? 'link.here' : 'signIn.submit')}
        variant={offersApp ? 'outlined' : 'filled'}
        busy={busy}
        onPress={enter}
      />
    </EntryPage>
  );
}
