import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REPORT_TYPES, type ReportType } from '@miplan/domain/records';
import { Button } from '@/components/ui/Button';
import { DayField } from '@/components/ui/DayField';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Segments } from '@/components/ui/Segments';
import { StackPage } from '@/components/ui/StackPage';
import { Text } from '@/components/ui/Text';
import { savedOrTold } from '@/hooks/actions';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { useReportDraft } from '@/hooks/useReports';
import { queueReport } from '@/services/reportFiles';
import { clearReportDraft, reportDraftStore } from '@/stores/reportDraft';
import { space } from '@/theme';
import { ReportFileField } from './ReportFileField';

export function ReportForm() {
  const { t } = useTranslation('reports');
  const today = useCurrentDay();
  const { file, isReading } = useReportDraft();
  const [type, setType] = useState<ReportType>('lab');
  const [date, setDate] = useState(today);
  const [isSaving, setSaving] = useState(false);
  useEffect(() => clearReportDraft, []);

  async function save() {
    if (!file) return reportDraftStore.setState(({ fault }) => ({ fault: fault ?? { kind: 'missing' } }));
    setSaving(true);
    if (await savedOrTold(queueReport(file, { type, date }))) router.dismissTo('/informes');
    else setSaving(false);
  }

  return (
    <StackPage
      title={t('upload')}
      back="/informes"
      footer={<Button label={t('form.send')} busy={isSaving} disabled={isReading} onPress={save} />}
    >
      <View style={styles.form}>
        <View style={styles.field}>
          <Text variant="label" tone="muted" heading={2}>
            {t('form.file')}
          </Text>
          <ReportFileField />
        </View>
        <View style={styles.field}>
          <Text variant="label" tone="muted" aria-hidden>
            {t('form.type')}
          </Text>
          <Segments
            label={t('form.type')}
            options={REPORT_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
            value={type}
            onChange={setType}
          />
        </View>
        <DayField label={t('form.date')} value={date} max={today} onChange={setDate} />
      </View>
      <LeaveGuard unsaved={!!file && !isSaving} />
    </StackPage>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg }, field: { gap: 6 } });
