import { useTranslation } from 'react-i18next';
import { StackPage } from '@/components/ui/StackPage';
import { TopicCard } from './TopicCard';

export function DisclaimerScreen() {
  const { t } = useTranslation('more');
  return (
    <StackPage title={t('rows.notice.label')} back="/mas">
      <TopicCard
        icon="call-outline"
        tint="amber"
        title={t('notice.emergency.title')}
        text={t('notice.emergency.text')}
      />
      <TopicCard icon="information-circle-outline" title={t('notice.device.title')} text={t('notice.device.text')} />
      <TopicCard icon="restaurant-outline" title={t('notice.plan.title')} text={t('notice.plan.text')} />
    </StackPage>
  );
}
