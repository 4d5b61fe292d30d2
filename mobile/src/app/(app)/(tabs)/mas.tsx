import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/ui/TabPage';

export default function MoreRoute() {
  const { t } = useTranslation();
  return <TabPage title={t('tabs.more')} />;
}
