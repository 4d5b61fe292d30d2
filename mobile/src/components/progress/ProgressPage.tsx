import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FirstSync } from '@/components/shell/FirstSync';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { TabPage } from '@/components/ui/TabPage';
import { refreshRecords } from '@/hooks/actions';
import { useHasSynced, useHistoryLoaded } from '@/hooks/useRecords';
import { useTracking } from '@/hooks/useTracking';
import { TrackedCharts } from './TrackedCharts';

const openTracking = () => router.push('/seguimiento');

function ProgressContent() {
  const { t } = useTranslation('progress');
  const hasSynced = useHasSynced();
  const historyLoaded = useHistoryLoaded();
  const metrics = useTracking().flatMap(({ metric, enabled }) => (enabled ? [metric] : []));

  if (!hasSynced) return <FirstSync />;
  if (!historyLoaded) return <LoadingState />;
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
      <ProgressContent />
    </TabPage>
  );
}
