import { MainTabs } from '@/components/shell/MainTabs';
import { useRow } from '@/hooks/useRecords';

export default function TabsRoute() {
  return <MainTabs unreadChat={useRow('threads')?.patientUnread} />;
}
