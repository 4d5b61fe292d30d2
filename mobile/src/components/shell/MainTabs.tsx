import { WaitingLine } from '@/components/delivery/WaitingLine';
import { TabSet, type TabBarProps } from '@/device/navigators';
import { TABS, TabStrip } from './TabStrip';

const ROUTES = TABS.map(({ route }) => route);

function BottomBar(props: TabBarProps) {
  return (
    <>
      <WaitingLine />
      <TabStrip {...props} />
    </>
  );
}

export const MainTabs = () => <TabSet routes={ROUTES} bar={BottomBar} />;
