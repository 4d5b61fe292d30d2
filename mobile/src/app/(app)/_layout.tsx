import { Stack } from 'expo-router';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function PatientLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
