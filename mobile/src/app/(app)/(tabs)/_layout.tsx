import { MainTabs } from '@/components/shell/MainTabs';

export default function TabsRoute() {
  return <MainTabs />;
}
