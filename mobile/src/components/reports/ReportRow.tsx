import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Report, ReportType } from '@miplan/domain/records';
import { UploadLine } from '@/components/delivery/UploadLine';
import type { Glyph } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { useSurfaces } from '@/components/ui/surfaces';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useUploadStatus } from '@/hooks/useDelivery';
import { useWriteEntry } from '@/hooks/useOwnWrites';
import { errorText } from '@/i18n/errorText';
import { dayWithYear } from '@/i18n/format';
import { openReport } from '@/services/reportFiles';
import { showToast } from '@/stores/toast';
import { corner, space, useTheme } from '@/theme';
import { fileFacts, reportName } from './reportWords';
import { SwipeToDelete } from './SwipeToDelete';

const ICONS: Record<ReportType, Glyph> = {
  lab: 'flask-outline',
  scale: 'scale-outline',
  other: 'document-text-outline',
};

export function ReportRow({ report, onRemove }: { report: Report; onRemove: () => void }) {
  const { t } = useTranslation('reports');
  const { colors } = useTheme();
  const surfaces = useSurfaces();
  const [isOpening, setOpening] = useState(false);
  const name = reportName(report);

  async function open() {
    if (isOpening) return;
    setOpening(true);
    const outcome = await openReport(report);
    setOpening(false);
    if (outcome !== 'opened') showToast({ text: t(outcome) });
  }

  return (
    <SwipeToDelete onSwiped={onRemove}>
      <View style={[surfaces.row, styles.stacked]}>
        <View style={styles.line}>
          <Tappable
            label={t('open', { name })}
            accessibilityHint={fileFacts(report)}
            aria-busy={isOpening}
            onPress={open}
            style={[styles.line, styles.fill]}
          >
            <IconDisc icon={ICONS[report.type]} />
            <View style={styles.fill}>
              <Text variant="strong">{t(`types.${report.type}`)}</Text>
              <Text variant="caption">{dayWithYear(report.date)}</Text>
              <Text variant="caption" tone="muted">
                {fileFacts(report)}
              </Text>
            </View>
            {isOpening && <ActivityIndicator aria-hidden color={colors.olive} />}
          </Tappable>
          <IconButton icon="trash-outline" label={t('remove', { name })} variant="bare" onPress={onRemove} />
        </View>
        <ReportDelivery report={report} />
      </View>
    </SwipeToDelete>
  );
}

function ReportDelivery({ report }: { report: Report }) {
  const { t } = useTranslation('reports');
  const entry = useWriteEntry(report.id);
  const upload = useUploadStatus(report.filePath);
  if (!entry) return null;
  if (!entry.refusal && upload.state !== 'sent') return <UploadLine path={report.filePath} />;
  return (
    <Text variant="caption" tone={entry.refusal ? 'red' : 'muted'}>
      {entry.refusal ? t('refused', { reason: errorText(entry.refusal) }) : t('saved', { ns: 'delivery' })}
    </Text>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: space.sm, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: corner.control },
  fill: { flex: 1 },
});
