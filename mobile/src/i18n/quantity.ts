import { measuredQty, shownAmount, unitAfter } from '@miplan/domain/units';
import { i18n } from '.';
import { amountText } from './format';

/** 2 cucharadas. A missing or zero quantity has no number. */
export function quantityText(qty: number | null, unit: string): string {
  const measured = measuredQty({ qty, unit });
  if (measured === null) return i18n.t('toTaste', { ns: 'meal' });
  return amountText(shownAmount(measured, unit), unitAfter(measured, unit)).trim();
}
