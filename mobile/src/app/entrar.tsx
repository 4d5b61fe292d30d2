import { AfterSignIn } from '@/components/account/AfterSignIn';
import { MailedLinkScreen } from '@/components/account/MailedLinkScreen';
import { SignInScreen } from '@/components/account/SignInScreen';
import { useMailedToken } from '@/hooks/useMailedToken';
import { useAccess } from '@/hooks/useSession';

export default function SignInRoute() {
  const { token, isArriving, forgetToken } = useMailedToken();
  const access = useAccess();
  if (isArriving) return null;
  if (token) return <MailedLinkScreen token={token} onDone={forgetToken} />;
  return access === 'signedOut' ? <SignInScreen /> : <AfterSignIn />;
}
