import { monthOf, type DayRange } from '@miplan/domain/days';
import type { AisleLines, GroceryLine, Stock } from '@miplan/domain/groceries';
import { dayAndMonth, dayNumber, sentenceCase } from './format';
import { i18n } from './index';
import { quantityText } from './quantity';

const t = i18n.getFixedT(null, 'grocery');

/** Del 6 al 12 de enero */
export function shoppingDaysText({ from, to }: DayRange): string {
  if (from === to) return t('oneDay', { day: dayAndMonth(to) });
  return t('range', { from: monthOf(from) === monthOf(to) ? dayNumber(from) : dayAndMonth(from), to: dayAndMonth(to) });
}

export function lineAmountText(
  { qty, unit }: GroceryLine,
  { partAtHome }: Stock,
  wording: 'partAtHome' | 'shared.partAtHome' = 'partAtHome',
): string {
  const amount = quantityText(qty, unit);
  return partAtHome ? t(wording, { amount, part: quantityText(partAtHome, unit) }) : amount;
}

/** The unticked lines by aisle, as plain text. Null when there are none. */
export function shoppingMessage(range: DayRange, aisles: AisleLines[], stock: (line: GroceryLine) => Stock) {
  const lineText = (line: GroceryLine) =>
    `- ${sentenceCase(line.name)}: ${lineAmountText(line, stock(line), 'shared.partAtHome')}`;
  const parts = aisles.flatMap(({ aisle, lines }) => {
    const missing = lines.filter((line) => !stock(line).ticked);
    return missing.length > 0 ? [[t(`aisles.${aisle}`), ...missing.map(lineText)].join('\n')] : [];
  });
  if (parts.length === 0) return null;
  return [`${t('shared.title')}\n${shoppingDaysText(range)}`, ...parts].join('\n\n').replaceAll('\u00A0', ' ');
}
