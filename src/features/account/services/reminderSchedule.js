import { Reminders } from '@/shared/platform/reminders';
import { createSerial } from '@/storage/serial';

const inTurn = createSerial();

// Reminders at the same time, as two devices may have made, ring once.
function daysByTime(reminders) {
  const merged = new Map();
  for (const { time, days } of reminders.filter((reminder) => reminder.enabled)) {
    merged.set(time, new Set([...(merged.get(time) ?? []), ...days]));
  }
  return merged;
}

/** Makes the phone's notifications match these Reminder records. */
export const applyReminders = (reminders, wording) =>
  inTurn(async () => {
    for (const id of await Reminders.scheduled()) await Reminders.cancel(id);
    for (const [time, days] of daysByTime(reminders)) await Reminders.schedule(time, [...days], wording);
  });
