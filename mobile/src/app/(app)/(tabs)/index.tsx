import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/ui/TabPage';

export default function TodayRoute() {
  const { t } = useTranslation();
  return <TabPage title={t('tabs.today')} />;
}
