import { MINUTE_MS } from '@miplan/domain/days';
import type * as phone from './deletionErrand';

const KEY = 'miplan-deletion-errand';
const LASTS_MS = 15 * MINUTE_MS;

export const deletionErrand: typeof phone.deletionErrand = {
  begin: () => localStorage.setItem(KEY, String(Date.now())),
  take() {
    const begunMs = Number(localStorage.getItem(KEY));
    localStorage.removeItem(KEY);
    return Date.now() - begunMs < LASTS_MS;
  },
};
