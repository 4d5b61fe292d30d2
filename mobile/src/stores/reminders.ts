import * as z from 'zod/mini';
import { create } from 'zustand';
import { NO_REMINDERS, reminderChoices, type Reminder, type ReminderKind } from '@miplan/domain/reminders';
import { notifier } from '@/device/notifications';
import type { NotificationPermission } from '@/device/notifications.types';
import { localValue } from './localValues';

export const chosenReminders = localValue('reminders', reminderChoices, NO_REMINDERS);

export const askedToNotify = localValue('asked-to-notify', z.boolean(), false);

interface RemindersState {
  permission: NotificationPermission | 'unavailable';
  /** What the phone has accepted, soonest first. */
  pending: Reminder[];
  /** The last attempt to schedule them failed. */
  failed: boolean;
  /** A tapped reminder whose screen has not opened yet. */
  tapped: ReminderKind | null;
}

export const remindersStore = create<RemindersState>(() => ({
  permission: notifier ? 'unasked' : 'unavailable',
  pending: [],
  failed: false,
  tapped: null,
}));
