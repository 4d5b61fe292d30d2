import { Redirect, useLocalSearchParams } from 'expo-router';
import { readInvitationCode } from '@miplan/domain/accounts';
import { AlreadyLinkedScreen } from '@/components/account/AlreadyLinkedScreen';
import { useHome } from '@/hooks/useSession';

export default function InvitationRoute() {
  const { code } = useLocalSearchParams();
  const home = useHome();
  if (home === '/') return <AlreadyLinkedScreen />;
  return <Redirect href={{ pathname: home, params: { codigo: readInvitationCode(String(code)) } }} />;
}
