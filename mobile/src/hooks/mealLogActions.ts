import type { DayMeal, MealStatus } from '@miplan/domain/meals';
import { haptics } from '@/device/haptics';
import { i18n } from '@/i18n';
import { slotName } from '@/i18n/format';
import { logIntent, restoreLogIntent } from '@/services/mealLogging';
import { submit, submitWithFile } from '@/services/submit';
import { showToast } from '@/stores/toast';
import { savedOrTold } from './actions';

async function withUndo(meal: DayMeal, said: MealStatus | 'note' | 'photoRemoved', saving: Promise<unknown>) {
  if (!(await savedOrTold(saving))) return false;
  haptics.success();
  showToast({
    text: i18n.t(`logged.${said}`, { ns: 'meal', slot: slotName(meal.prescribed.slot).toLowerCase() }),
    action: { label: i18n.t('undo'), onPress: () => void savedOrTold(submit(restoreLogIntent(meal))) },
  });
  return true;
}

export const logMealAs = (meal: DayMeal, status: Exclude<MealStatus, 'photo'>) =>
  withUndo(meal, status, submit(logIntent(meal, { status })));

export const saveMealNote = (meal: DayMeal, note: string) =>
  withUndo(meal, 'note', submit(logIntent(meal, { status: meal.status, note })));

export const removeMealPhoto = (meal: DayMeal) =>
  withUndo(meal, 'photoRemoved', submit(logIntent(meal, { status: meal.status, photoPath: null })));

export function logMealWithPhoto(meal: DayMeal, uri: string, note: string) {
  const intentFor = (photoPath: string) => logIntent(meal, { status: 'photo', photoPath, note });
  return withUndo(meal, 'photo', submitWithFile({ uri, mime: 'image/jpeg', purpose: 'meal' }, intentFor));
}
