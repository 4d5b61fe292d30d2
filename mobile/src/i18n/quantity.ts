import { i18n } from '.';
import { amountText } from './format';

/** A missing or zero quantity has no number. */
export const quantityText = (qty: number | null, unit: string): string =>
  qty ? amountText(qty, unit).trim() : i18n.t('toTaste', { ns: 'meal' });
