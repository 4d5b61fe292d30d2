import { useLocalSearchParams } from 'expo-router';
import { SignInScreen } from '@/components/account/SignInScreen';

export default function SignInRoute() {
  const { codigo } = useLocalSearchParams<{ codigo?: string }>();
  return <SignInScreen code={codigo} />;
}
