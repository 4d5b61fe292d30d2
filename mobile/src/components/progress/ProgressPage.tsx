import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AwaitedRecords } from '@/components/shell/AwaitedRecords';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { TabPage } from '@/components/ui/TabPage';
import { refreshRecords } from '@/hooks/actions';
import { useTracking } from '@/hooks/useTracking';
import { TrackedCharts } from './TrackedCharts';

const openTracking = () => router.push('/seguimiento');

function ProgressContent() {
  const { t } = useTranslation('progress');
  const metrics = useTracking().flatMap(({ metric, enabled }) => (enabled ? [metric] : []));
  if (metrics.length > 0) return <TrackedCharts metrics={metrics} />;
  const choose = { label: t('tracking.choose'), onPress: openTracking };
  return (
    <EmptyState drawing="chart" title={t('nothingTracked.title')} text={t('nothingTracked.text')} action={choose} />
  );
}

export function ProgressPage() {
  const { t } = useTranslation('progress');
  return (
    <TabPage
      title={t('tabs.progress', { ns: 'common' })}
      accessory={<IconButton icon="options-outline" label={t('tracking.title')} onPress={openTracking} />}
      onRefresh={refreshRecords}
    >
      <AwaitedRecords>
        <ProgressContent />
      </AwaitedRecords>
    </TabPage>
  );
}
