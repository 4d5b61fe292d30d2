import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { StackPage } from '@/components/ui/StackPage';
import { useLinkedCode } from '@/hooks/useLinkedCode';
import { formLayout } from './layout';
import { SignInForm } from './SignInForm';

export function SignInScreen() {
  const code = useLinkedCode();
  const { t } = useTranslation('account');
  return (
    <StackPage title={t(code ? 'signIn.invitedTitle' : 'signIn.title')} back="/bienvenida">
      <View style={formLayout.fields}>
        {!!code && (
          <Banner icon="checkmark-circle-outline" text={t('signIn.invited')} detail={t('signIn.invitedDetail')} />
        )}
        <SignInForm code={code} />
      </View>
    </StackPage>
  );
}
