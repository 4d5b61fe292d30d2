import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './es/account';
import { alternatives } from './es/alternatives';
import { chat } from './es/chat';
import { checkIn } from './es/checkIn';
import { common } from './es/common';
import { delivery } from './es/delivery';
import { errors } from './es/errors';
import { grocery } from './es/grocery';
import { meal } from './es/meal';
import { more } from './es/more';
import { privacy } from './es/privacy';
import { progress } from './es/progress';
import { reminders } from './es/reminders';
import { reports } from './es/reports';
import { today } from './es/today';
import { water } from './es/water';
import { workout } from './es/workout';

const es = {
  account,
  alternatives,
  chat,
  checkIn,
  common,
  delivery,
  errors,
  grocery,
  meal,
  more,
  privacy,
  progress,
  reminders,
  reports,
  today,
  water,
  workout,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof es;
  }
}

/** For code outside components, which use `useTranslation`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'es',
  fallbackLng: false,
  defaultNS: 'common',
  resources: { es },
  initAsync: false,
  // React shows every string as text.
  interpolation: { escapeValue: false },
});
