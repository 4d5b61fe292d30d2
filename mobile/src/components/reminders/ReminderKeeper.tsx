export function ReminderKeeper() {
  return null;
}
