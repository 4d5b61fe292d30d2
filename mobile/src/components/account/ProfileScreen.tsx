import { useTranslation } from 'react-i18next';
import { newPasswordField, profileEdit } from '@miplan/domain/accounts';
import { LIMITS } from '@miplan/domain/limits';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackPage } from '@/components/ui/StackPage';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/useSession';
import { errorText } from '@/i18n/errorText';
import { saveProfile } from '@/services/account';
import { passwordFault } from './passwordFault';
import { ProfileField } from './ProfileField';

export function ProfileScreen() {
  const { t } = useTranslation('account');
  const session = useSession();
  if (!session) return null;
  const { user, careLink } = session;

  function nameFault(displayName: string) {
    if (profileEdit.safeParse({ displayName }).success) return null;
    return displayName.trim() ? t('profile.longName', { max: LIMITS.nameChars }) : t('profile.noName');
  }

  const newPasswordFault = (password: string) =>
    passwordFault(password) ?? (newPasswordField.safeParse(password).success ? null : errorText('weak_password'));

  return (
    <StackPage title={t('profile.title')} back="/mas">
      <Card>
        <Text variant="label" tone="muted">
          {t('signIn.email')}
        </Text>
        <Text selectable>{user.email}</Text>
        <Text variant="label" tone="muted">
          {t('profile.professional')}
        </Text>
        <Text>{careLink?.professionalName}</Text>
      </Card>
      <ProfileField
        input={{ label: t('profile.name'), hint: t('profile.nameHint'), autoComplete: 'name', autoCapitalize: 'words' }}
        initial={user.displayName}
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
        faultOf={newPasswordFault}
        save={(password) => saveProfile({ password })}
        saveLabel={t('profile.savePassword')}
        savedText={t('profile.passwordSaved')}
      />
    </StackPage>
  );
}
