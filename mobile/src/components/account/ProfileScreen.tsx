import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { newPasswordField, profileEdit } from '@miplan/domain/accounts';
import { LIMITS } from '@miplan/domain/limits';
import { Card } from '@/components/ui/Card';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackPage } from '@/components/ui/StackPage';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/useSession';
import { errorText } from '@/i18n/errorText';
import { saveProfile } from '@/services/account';
import { formLayout } from './layout';
import { passwordFault } from './passwordFault';
import { ProfileField } from './ProfileField';

function Detail({ label, value }: { label: string; value: string | undefined }) {
  return (
    <View>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation('account');
  const session = useSession();
  const [name, setName] = useState<string | null>(null);
  const [password, setPassword] = useState<string | null>(null);
  if (!session) return null;
  const { user, careLink } = session;

  function nameFault(displayName: string) {
    if (profileEdit.safeParse({ displayName }).success) return null;
    return displayName.trim() ? t('profile.longName', { max: LIMITS.nameChars }) : t('profile.noName');
  }

  const newPasswordFault = (typed: string) =>
    passwordFault(typed) ?? (newPasswordField.safeParse(typed).success ? null : errorText('weak_password'));

  return (
    <StackPage title={t('profile.title')} back="/mas">
      <Card style={formLayout.fields}>
        <Detail label={t('signIn.email')} value={user.email} />
        <Detail label={t('profile.professional')} value={careLink?.professionalName} />
      </Card>
      <ProfileField
        input={{ label: t('profile.name'), hint: t('profile.nameHint'), autoComplete: 'name', autoCapitalize: 'words' }}
        initial={user.displayName}
        typed={name}
        onType={setName}
        faultOf={nameFault}
        save={(displayName) => saveProfile({ displayName })}
        saveLabel={t('profile.saveName')}
        savedText={t('profile.nameSaved')}
      />
      <SectionTitle title={t(user.hasPassword ? 'profile.changePassword' : 'profile.createPassword')} />
      <ProfileField
        input={{
          label: t('profile.newPassword'),
          hint: t('profile.passwordHint', LIMITS.passwordChars),
          autoComplete: 'new-password',
          password: true,
        }}
        typed={password}
        onType={setPassword}
        faultOf={newPasswordFault}
        save={(typed) => saveProfile({ password: typed })}
        saveLabel={t('profile.savePassword')}
        savedText={t('profile.passwordSaved')}
      />
      <LeaveGuard unsaved={!!password || (name !== null && name !== user.displayName)} />
    </StackPage>
  );
}
