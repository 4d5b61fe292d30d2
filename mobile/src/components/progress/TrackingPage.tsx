import { FREQUENCIES } from '@miplan/domain/records';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeniedHint } from '@/components/reminders/DeniedHint';
import { LinkRow } from '@/components/ui/LinkRow';
import { Segments } from '@/components/ui/Segments';
import { StackPage } from '@/components/ui/StackPage';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { savedOrTold } from '@/hooks/actions';
import { useTracking, type Tracking } from '@/hooks/useTracking';
import { submit } from '@/services/submit';
import { space } from '@/theme';
import { METRIC_LOOKS } from './metricLooks';
import { metricName } from './metricWords';

function MetricChoice({ tracking }: { tracking: Tracking }) {
  const { t } = useTranslation('progress');
  const name = metricName(tracking.metric);
  const change = (part: Partial<Tracking>) =>
    savedOrTold(submit({ kind: 'metricSetting', body: { ...tracking, ...part } }));
  return (
    <View style={styles.choice}>
      <ToggleRow
        label={name}
        icon={METRIC_LOOKS[tracking.metric].icon}
        value={tracking.enabled}
        onChange={(enabled) => change({ enabled })}
      />
      {tracking.enabled && (
        <Segments
          label={t('tracking.frequencyOf', { metric: name })}
          options={FREQUENCIES.map((value) => ({ value, label: t(`tracking.frequencies.${value}`) }))}
          value={tracking.frequency}
          onChange={(frequency) => change({ frequency })}
        />
      )}
    </View>
  );
}

export function TrackingPage() {
  const { t } = useTranslation('progress');
  const settings = useTracking();
  return (
    <StackPage title={t('tracking.title')} back="/progreso">
      <Text tone="muted">{t('tracking.intro')}</Text>
      <DeniedHint />
      <LinkRow
        icon="notifications-outline"
        label={t('tracking.notifications')}
        hint={t('tracking.notificationsHint')}
        onPress={() => router.push('/notificaciones')}
      />
      {settings.map((tracking) => (
        <MetricChoice key={tracking.metric} tracking={tracking} />
      ))}
    </StackPage>
  );
}

const styles = StyleSheet.create({ choice: { gap: space.xs, marginTop: space.md } });
