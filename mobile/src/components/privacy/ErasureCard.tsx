import { useTranslation } from 'react-i18next';
import { TopicCard } from '@/components/more/TopicCard';

export function ErasureCard() {
  const { t } = useTranslation('privacy');
  return <TopicCard icon="hourglass-outline" title={t('erasure.title')} text={t('erasure.text')} />;
}
