import { LIMITS } from '@miplan/domain/limits';
import type { Report } from '@miplan/domain/records';
import { i18n } from '@/i18n';
import { errorText } from '@/i18n/errorText';
import { dayWithYear, fileSizeText } from '@/i18n/format';
import type { FileFault } from '@/stores/reportDraft';

const t = i18n.getFixedT(null, 'reports');

/** Análisis del 13 de enero de 2027 */
export const reportName = ({ type, date }: Report): string =>
  t('named', { type: t(`types.${type}`), date: dayWithYear(date) });

/** PDF · 1,7 MB */
export const fileFacts = ({ mime, sizeBytes }: Pick<Report, 'mime' | 'sizeBytes'>): string =>
  `${t(mime === 'application/pdf' ? 'formats.pdf' : 'formats.picture')} · ${fileSizeText(sizeBytes)}`;

export const SIZE_LIMIT = fileSizeText(LIMITS.uploadBytes);

const TENTH_OF_MB = 1024 ** 2 / 10;

export function faultText(fault: FileFault): string {
  if (fault.kind === 'unreadable' || fault.kind === 'tooManyPixels') return errorText(fault.kind);
  if (fault.kind !== 'tooLarge') return t(`faults.${fault.kind}`);
  // A file just past the limit must not be said to weigh the limit itself.
  const size = fileSizeText(Math.max(fault.sizeBytes, LIMITS.uploadBytes + TENTH_OF_MB));
  return t('faults.tooLarge', { size, limit: SIZE_LIMIT });
}
