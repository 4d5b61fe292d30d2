import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { newPasswordField, profileEdit } from '@miplan/domain/accounts';
import { LIMITS } from '@miplan/domain/limits';
import { Card } from '@/components/ui/Card';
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
      <Card style={formLayout.fields}>
        <Detail label={t('signIn.email')} value={user.email} />
        <Detail label={t('profile.professional')} value={careLink?.professionalName} />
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
