import { daysFrom, noonOf, type Day, type Moment } from '@miplan/domain/days';
import type { Slot } from '@miplan/domain/records';
import { getLocales } from 'expo-localization';
import { MONTHS, NEAR_DAYS, WEEKDAYS } from './es/calendar';
import { i18n } from './index';

const REGION = getLocales().find((locale) => locale.languageCode === 'es')?.regionCode;
const LUNCH_IS_COMIDA = REGION === 'ES' || REGION === 'MX';
const KB = 1024;

export const sentenceCase = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** miércoles */
export const weekdayName = (day: Day): string => WEEKDAYS[noonOf(day).getDay()] ?? '';

/** mié */
export const weekdayAbbreviation = (day: Day): string => weekdayName(day).slice(0, 3);

export const dayNumber = (day: Day): number => Number(day.slice(8, 10));

const monthName = (day: Day): string => MONTHS[Number(day.slice(5, 7)) - 1] ?? '';

/** miércoles 13 */
export const weekdayAndNumber = (day: Day): string => `${weekdayName(day)} ${dayNumber(day)}`;

/** 13 de enero */
export const dayAndMonth = (day: Day): string => `${dayNumber(day)} de ${monthName(day)}`;

/** 13 ene */
export const dayAndMonthShort = (day: Day): string => `${dayNumber(day)} ${monthName(day).slice(0, 3)}`;

/** miércoles 13 de enero */
export const fullDay = (day: Day): string => `${weekdayName(day)} ${dayAndMonth(day)}`;

/** 13 de enero de 2027 */
export const dayWithYear = (day: Day): string => `${dayAndMonth(day)} de ${day.slice(0, 4)}`;

/** enero de 2027 */
export const monthAndYear = (day: Day): string => `${monthName(day)} de ${day.slice(0, 4)}`;

/** hoy, ayer or mañana; any other day as `otherwise` writes it. */
export const relativeDay = (day: Day, today: Day, otherwise = fullDay): string =>
  NEAR_DAYS[daysFrom(today, day)] ?? otherwise(day);

/** 21:30, on this phone's clock. */
export const clockTime = (moment: Moment): string => new Date(moment).toTimeString().slice(0, 5);

// Making a formatter costs far more than using one.
const numberFormats: Intl.NumberFormat[] = [];

export function numberText(value: number, maxDecimals = 2): string {
  numberFormats[maxDecimals] ??= new Intl.NumberFormat(REGION ? `es-${REGION}` : 'es', {
    maximumFractionDigits: maxDecimals,
  });
  return numberFormats[maxDecimals].format(value);
}

/** 72,5 kg, never split across lines. */
export const amountText = (value: number, unit: string, maxDecimals?: number): string =>
  `${numberText(value, maxDecimals)}\u00A0${unit}`;

export const kcalText = (kcal: number): string => amountText(kcal, 'kcal', 0);

/** Takes 0 to 100. */
export const percentText = (percent: number): string => amountText(percent, '%', 0);

export const fileSizeText = (bytes: number): string =>
  bytes < KB * KB ? amountText(Math.ceil(bytes / KB), 'kB', 0) : amountText(bytes / KB / KB, 'MB', 1);

export const slotName = (slot: Slot): string =>
  i18n.t(`slots.${slot === 'lunch' && LUNCH_IS_COMIDA ? 'middayMeal' : slot}`);
