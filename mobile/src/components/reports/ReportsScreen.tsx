import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Report } from '@miplan/domain/records';
import { FirstSync } from '@/components/shell/FirstSync';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackPage } from '@/components/ui/StackPage';
import { refreshRecords, savedOrTold } from '@/hooks/actions';
import { useDrawnRows } from '@/hooks/useDrawnRows';
import { useHasSynced } from '@/hooks/useRecords';
import { useReports } from '@/hooks/useReports';
import { useProfessionalName } from '@/hooks/useSession';
import { removeReport } from '@/services/reportFiles';
import { showToast } from '@/stores/toast';
import { ReportRow } from './ReportRow';
import { reportName } from './reportWords';

const ROWS_ON_A_SCREEN = 7;

export function ReportsScreen() {
  const { t } = useTranslation(['reports', 'common']);
  const reports = useReports();
  const drawn = useDrawnRows(reports, ROWS_ON_A_SCREEN);
  const hasSynced = useHasSynced();
  const name = useProfessionalName();
  const [doomed, setDoomed] = useState<Report | null>(null);

  async function remove(report: Report) {
    setDoomed(null);
    if (await savedOrTold(removeReport(report))) showToast({ text: t('removed') });
  }

  return (
    <StackPage
      title={t('title')}
      subtitle={t('sharedWith', { name })}
      back="/mas"
      onRefresh={refreshRecords}
      footer={
        <Button label={t('upload')} icon="cloud-upload-outline" onPress={() => router.navigate('/informes/subir')} />
      }
    >
      {drawn.map((report) => (
        <ReportRow key={report.id} report={report} onRemove={() => setDoomed(report)} />
      ))}
      {reports.length === 0 &&
        (hasSynced ? <EmptyState drawing="reports" title={t('empty.title')} text={t('empty.text')} /> : <FirstSync />)}
      {doomed && (
        <ConfirmDialog
          title={t('confirm.title')}
          text={t('confirm.text', { name: reportName(doomed) })}
          confirmLabel={t('common:delete')}
          danger
          onConfirm={() => remove(doomed)}
          onCancel={() => setDoomed(null)}
        />
      )}
    </StackPage>
  );
}
