import * as z from 'zod/mini';
import { canAnswerFor, checkInDraft, type CheckInDraft } from '@miplan/domain/checkIns';
import type { Day } from '@miplan/domain/days';
import { clockStore } from './clock';
import { localValue } from './localValues';

export const checkInDrafts = localValue('check-in-drafts', z.record(z.string(), checkInDraft), {});

/** The day on which the patient last hid the check-in's banner. */
export const promptHiddenOn = localValue('check-in-hidden-on', z.string(), '');

/** Drafts of days that can no longer be answered go too. */
function draftsExcept(day: Day) {
  const { today } = clockStore.getState();
  const others = Object.entries(checkInDrafts.get()).filter(([other]) => other !== day && canAnswerFor(other, today));
  return Object.fromEntries(others);
}

export function changeDraft(day: Day, change: CheckInDraft) {
  void checkInDrafts.set({ ...draftsExcept(day), [day]: { ...checkInDrafts.get()[day], ...change } });
}

export const dropDraft = (day: Day) => void checkInDrafts.set(draftsExcept(day));
