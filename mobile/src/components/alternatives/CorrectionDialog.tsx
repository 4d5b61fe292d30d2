import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import type { SwapFlow } from '@/hooks/useSwapFlow';

export function CorrectionDialog({ question }: Pick<SwapFlow, 'question'>) {
  const { t } = useTranslation('alternatives');
  if (!question) return null;
  const { meal, option } = question.swap;
  return (
    <ConfirmDialog
      title={t('correct.title')}
      text={t('correct.text', { eaten: meal.chosen.title, title: option.title })}
      confirmLabel={t('correct.confirm')}
      onConfirm={question.confirm}
      onCancel={question.cancel}
    >
      {!!(meal.log?.photoPath || meal.log?.note) && <Text tone="muted">{t('correct.keeps')}</Text>}
    </ConfirmDialog>
  );
}
