import { daysFrom, type Day } from '@miplan/domain/days';
import type { DayMeal } from '@miplan/domain/meals';
import type { MealOption } from '@miplan/domain/records';
import { dayAndMonth, dayWithYear, fullDay, kcalText, numberText, relativeDay, slotName, weekdayName } from './format';
import { i18n } from './index';

const t = i18n.getFixedT(null, 'alternatives');

/** Cena · mañana */
export const mealOnText = ({ prescribed, date }: DayMeal, today: Day): string =>
  t('mealOn', { slot: slotName(prescribed.slot), day: relativeDay(date, today) });

/** 1 plato · 600 kcal */
export const servingText = ({ portionText, kcal }: MealOption): string => `${portionText} · ${kcalText(kcal)}`;

const signOf = (difference: number) => ['−', '', '+'][Math.sign(difference) + 1];

export const signedNumber = (difference: number): string => signOf(difference) + numberText(Math.abs(difference), 0);

export const kcalDifferenceText = (difference: number): string =>
  difference === 0 ? t('sameKcal') : signOf(difference) + kcalText(Math.abs(difference));

/** La comiste el martes */
export function lastEatenText(day: Day, today: Day): string {
  const daysAgo = daysFrom(day, today);
  const longAgo = daysAgo > 300 ? dayWithYear : dayAndMonth;
  const named = daysAgo < 7 ? weekdayName : longAgo;
  return t('lastEaten', { when: relativeDay(day, today, () => t('onDay', { day: named(day) })) });
}

export function askDraft({ prescribed, date, chosen }: DayMeal): string {
  const meal = { dish: chosen.plannedTitle, slot: slotName(prescribed.slot).toLowerCase(), day: fullDay(date) };
  return t(prescribed.alternatives.length > 0 ? 'ask.noneDraft' : 'ask.otherDraft', meal);
}
