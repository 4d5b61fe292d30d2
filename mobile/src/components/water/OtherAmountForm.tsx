import { LIMITS } from '@miplan/domain/limits';
import { readMillilitres } from '@miplan/domain/typedNumbers';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { InputField } from '@/components/ui/InputField';
import { useAmountForm } from '@/hooks/useAmountForm';
import { drinkOrRefusal } from '@/hooks/useWater';

export function OtherAmountForm({ onAdded }: { onAdded: () => void }) {
  const { t } = useTranslation('water');
  const { field, send } = useAmountForm(async (typed) => {
    const reading = readMillilitres(typed);
    if ('fault' in reading) return t(`faults.${reading.fault}`, LIMITS.waterEntryMl);
    const outcome = await drinkOrRefusal(reading.value);
    if ('refusal' in outcome) return outcome.refusal;
    onAdded();
    return null;
  });
  return (
    <>
      <InputField label={t('amount')} suffix="ml" inputMode="numeric" autoFocus {...field} />
      <Button label={t('add')} variant="soft" onPress={send} />
    </>
  );
}
