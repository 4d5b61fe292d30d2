import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../ChoiceSheet';

interface Props {
  selectingYear: boolean;
  selectedYear: number;
  startYear: number;
  endYear: number;
  /** Also closes the list. */
  onPressYear: (year: number) => void;
}

export default function YearSheet({ selectingYear, selectedYear, startYear, endYear, onPressYear }: Props) {
  const { t } = useTranslation();
  if (!selectingYear) return null;
  return (
    <ChoiceSheet
      title={t('calendar.year')}
      options={Array.from({ length: endYear - startYear + 1 }, (_, yearsAgo) => endYear - yearsAgo)}
      textOf={String}
      value={selectedYear}
      onPick={onPressYear}
      onClose={() => onPressYear(selectedYear)}
    />
  );
}
