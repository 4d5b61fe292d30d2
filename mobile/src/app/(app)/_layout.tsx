import { ChatKeeper } from '@/components/chat/ChatKeeper';
import { ReminderKeeper } from '@/components/reminders/ReminderKeeper';
import { SharedFileCatcher } from '@/components/reports/SharedFileCatcher';
import { ScreenStack } from '@/device/navigators';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function PatientLayout() {
  return (
    <>
      <ScreenStack />
      <ChatKeeper />
      <ReminderKeeper />
      <SharedFileCatcher />
    </>
  );
}
