import { AppState } from 'react-native';
import { REMINDER_KINDS, upcomingReminders, type Reminder, type ReminderKind } from '@miplan/domain/reminders';
import { notifier } from '@/device/notifications';
import type { Alarm, Notifier } from '@/device/notifications.types';
import { i18n } from '@/i18n';
import { clockStore } from '@/stores/clock';
import { recordsStore } from '@/stores/records';
import { askedToNotify, chosenReminders, remindersStore } from '@/stores/reminders';
import { sessionStore } from '@/stores/session';
import { backgroundJob } from './backgroundJob';

/** The id holds the instant, so a new hour or time zone replaces the alarm and nothing else does. */
const alarmFor = ({ kind, atMs }: Reminder): Alarm => ({
  id: `${kind}:${atMs}`,
  atMs,
  title: i18n.t(`reminders:${kind}.title`),
  body: i18n.t(`reminders:${kind}.body`),
  channel: { id: kind, name: i18n.t(`reminders:${kind}.name`) },
});

async function reschedule(phone: Notifier) {
  const { launched, session } = sessionStore.getState();
  if (!launched) return;
  if (!session?.careLink) {
    remindersStore.setState({ pending: [], tapped: null });
    return phone.cancelAll();
  }
  const permission = await phone.permission(askedToNotify.get());
  remindersStore.setState({ permission });
  const held = await phone.pendingIds();
  const { view, historyLoaded } = recordsStore.getState();
  if (!historyLoaded) return;

  const { today } = clockStore.getState();
  const pending = permission === 'granted' ? upcomingReminders(chosenReminders.get(), view, today, Date.now()) : [];
  const alarms = pending.map(alarmFor);
  const stale = held.filter((id) => !alarms.some((alarm) => alarm.id === id));
  if (stale.length > 0) await phone.cancel(stale);
  for (const alarm of alarms) if (!held.includes(alarm.id)) await phone.schedule(alarm);
  remindersStore.setState({ pending });
}

const scheduler = backgroundJob(async () => {
  try {
    if (notifier) await reschedule(notifier);
    remindersStore.setState({ failed: false });
    return null;
  } catch (error) {
    remindersStore.setState({ failed: true });
    throw error;
  }
});

const REMINDED_BY = ['checkIns', 'metricEntries', 'metricSettings'] as const;

/** Keeps the phone's pending reminders right for as long as the app runs, signed in or not. Returns a function that stops it. */
export function keepReminders(): () => void {
  if (!notifier) return () => {};
  const run = () => void scheduler.run();
  const appState = AppState.addEventListener('change', (state) => state === 'active' && run());
  const stops = [
    () => appState.remove(),
    sessionStore.subscribe(run),
    clockStore.subscribe(run),
    recordsStore.subscribe(({ view, historyLoaded }, before) => {
      if (historyLoaded !== before.historyLoaded || REMINDED_BY.some((name) => view[name] !== before.view[name])) run();
    }),
    notifier.onTap((id) =>
      remindersStore.setState({ tapped: REMINDER_KINDS.find((kind) => id.startsWith(kind)) ?? null }),
    ),
    scheduler.cancelRetry,
  ];
  run();
  return () => stops.forEach((stop) => stop());
}

async function choose(kind: ReminderKind, change: { since: string | null } | { hour: number }) {
  const choices = chosenReminders.get();
  const saved = await chosenReminders.set({ ...choices, [kind]: { ...choices[kind], ...change } });
  await scheduler.run();
  if (!saved) throw new Error('The choice of reminders did not reach the disk');
}

/** Asks for the permission first. If it is refused the choice is kept, and takes effect once it is given. */
export async function turnReminderOn(kind: ReminderKind) {
  await notifier?.ask();
  await askedToNotify.set(true);
  await choose(kind, { since: clockStore.getState().today });
}

export const turnReminderOff = (kind: ReminderKind) => choose(kind, { since: null });

export const setReminderHour = (kind: ReminderKind, hour: number) => choose(kind, { hour });
