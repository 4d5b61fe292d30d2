import { Stack } from 'expo-router';
import { ChatKeeper } from '@/components/chat/ChatKeeper';
import { ReminderKeeper } from '@/components/reminders/ReminderKeeper';
import { SharedFileCatcher } from '@/components/reports/SharedFileCatcher';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function PatientLayout() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ChatKeeper />
      <ReminderKeeper />
      <SharedFileCatcher />
    </>
  );
}
