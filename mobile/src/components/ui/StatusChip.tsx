import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';

const LOOKS = {
  pending: { icon: 'time-outline', tint: 'neutral' },
  done: { icon: 'checkmark-circle', tint: 'sage' },
  photo: { icon: 'camera', tint: 'sage' },
  skipped: { icon: 'remove-circle-outline', tint: 'amber' },
} as const;

/** A meal's status as a word and an icon, never as colour alone. */
export function StatusChip({ status }: { status: keyof typeof LOOKS }) {
  const { t } = useTranslation();
  return <Chip label={t(`status.${status}`)} {...LOOKS[status]} />;
}
