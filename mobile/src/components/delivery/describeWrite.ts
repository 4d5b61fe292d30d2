import { dayOf } from '@miplan/domain/days';
import { METRIC_RANGES } from '@miplan/domain/metrics';
import type { PendingWrite } from '@miplan/domain/pendingWrites';
import { i18n } from '@/i18n';
import { amountText, dayAndMonth } from '@/i18n/format';

const t = i18n.getFixedT(null, 'delivery', 'what');

/** A write in the patient's words, enough to make it again. */
export function describeWrite(write: PendingWrite): string {
  switch (write.kind) {
    case 'mealLog': {
      const status = i18n.t(`status.${write.body.status}`).toLowerCase();
      return t('mealLog', { title: write.option.title, day: dayAndMonth(write.date), status });
    }
    case 'choice':
      return t('choice', { title: write.title, day: dayAndMonth(write.date) });
    case 'checkIn': {
      const { date, mood, energy, rest } = write.body;
      return t('checkIn', { day: dayAndMonth(date), mood, energy, rest });
    }
    case 'water':
      return t('water', { day: dayAndMonth(dayOf(write.body.at)), amount: amountText(write.body.ml, 'ml') });
    case 'waterUndo':
      return t('waterUndo', { day: dayAndMonth(write.date) });
    case 'metricEntry': {
      const { date, metric, value } = write.body;
      return t('metricEntry', { day: dayAndMonth(date), amount: amountText(value, METRIC_RANGES[metric].unit) });
    }
    case 'report':
      return t('report', { day: dayAndMonth(write.body.date) });
    default:
      return t(write.kind);
  }
}

export function typedIn({ body }: PendingWrite): string | null | undefined {
  if ('note' in body) return body.note;
  return 'text' in body ? body.text : null;
}
