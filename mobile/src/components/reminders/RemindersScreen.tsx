import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { remindedMetrics } from '@miplan/domain/reminders';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkRow } from '@/components/ui/LinkRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackPage } from '@/components/ui/StackPage';
import { Text } from '@/components/ui/Text';
import { useTable } from '@/hooks/useRecords';
import { useNotificationPermission, useSchedulingFailed } from '@/hooks/useReminders';
import { DeniedHint } from './DeniedHint';
import { ReminderRows } from './ReminderRows';

export function RemindersScreen() {
  const { t } = useTranslation('reminders');
  const permission = useNotificationPermission();
  const failed = useSchedulingFailed();
  const tracked = remindedMetrics(useTable('metricSettings'));
  return (
    <StackPage title={t('title')} back="/mas">
      {permission === 'unavailable' ? (
        <EmptyState drawing="waiting" title={t('unavailable.title')} text={t('unavailable.text')} />
      ) : (
        <>
          <Text tone="muted">{t('privacy')}</Text>
          <DeniedHint />
          {failed && <Banner icon="alert-circle" tint="error" text={t('failed')} />}
          <SectionTitle title={t('checkIn.section')} />
          <ReminderRows kind="checkIn" />
          <SectionTitle title={t('metrics.section')} />
          <ReminderRows kind="metrics" />
          <LinkRow
            icon="options-outline"
            label={t('tracking.label')}
            hint={t('tracking.count', { count: tracked.length })}
            onPress={() => router.navigate('/seguimiento')}
          />
        </>
      )}
    </StackPage>
  );
}
