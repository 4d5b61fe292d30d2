import { AfterSignIn } from '@/components/account/AfterSignIn';
import { MailedLinkScreen } from '@/components/account/MailedLinkScreen';
import { SignInScreen } from '@/components/account/SignInScreen';
import { useMailedToken } from '@/hooks/useMailedToken';
import { useAccess } from '@/hooks/useSession';

export default function SignInRoute() {
  const [token, forgetToken] = useMailedToken();
  const access = useAccess();
  if (token) return <MailedLinkScreen key={token} token={token} onDone={forgetToken} />;
  return access === 'signedOut' ? <SignInScreen /> : <AfterSignIn />;
}
