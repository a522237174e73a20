import { putRow, removeRow } from '../sync/changes.js';
import { isYielding } from '../sync/stamps.js';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

// A part of the day is also its row's id, so two onboardings write the same reminder.
export const OFFERED_REMINDERS = [
  { part: 'morning', time: '08:00', enabled: false },
  { part: 'midday', time: '13:00', enabled: false },
  { part: 'evening', time: '20:00', enabled: true },
];

const offeredAs = (id) => OFFERED_REMINDERS.find(({ part }) => part === id);

/** Switching a suggested reminder off is an answer too, and is stored so that no other onboarding turns it on. */
export function reminderChanges({ part, ...answer }) {
  const { time, enabled } = offeredAs(part);
  if (!enabled && !answer.enabled) return [];
  return [putRow('Reminder', { time, enabled, days: EVERY_DAY }, part), putRow('Reminder', answer, part)];
}

const isUntouched = ({ updatedAt }) => Object.values(updatedAt).every((stamp) => parseInt(stamp, 10) === 0);
const ringsWith = ({ payload: own }, { payload: other }) =>
  own.time === other.time && own.enabled === other.enabled && own.days.every((day) => other.days.includes(day));

/**
 * Removes the reminders of onboarding that an earlier journal makes needless: the untouched suggestion, and any that
 * would ring together with one of that journal's own.
 * @param {import('../sync/merge.js').Row[]} held The Reminder rows of this device.
 * @param {import('../sync/merge.js').Row[]} earlier The rows of that journal.
 */
export function surplusReminders(held, earlier) {
  if (!earlier.some(({ table }) => table === 'Profile')) return [];
  const own = earlier.filter(({ table, payload }) => table === 'Reminder' && payload);
  return held
    .filter((row) => offeredAs(row.rowId) && !own.some(({ rowId }) => rowId === row.rowId))
    .filter((row) => isUntouched(row) || own.some((other) => ringsWith(row, other)))
    .map(({ rowId }) => removeRow('Reminder', rowId));
}

/** The same after the first sync, for an account that release 1.0 onboarded: its reminders have random ids. */
export function surplusAfterSync(held, profile) {
  if (isYielding(profile.updatedAt.onboardedAt)) return [];
  return surplusReminders(held, [profile, ...held.filter(({ rowId }) => !offeredAs(rowId))]);
}
