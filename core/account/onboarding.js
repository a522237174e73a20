import { changesForChoices } from '../factors/managing.js';
import { putRow, removeRow, yielding } from '../sync/changes.js';

// Onboarding may run for a journal that exists already: on a second device that is offline, or before a restore.
// So all that it writes yields to the user's edits. Its defaults are written first and its answers on top, which
// stamps an answer later than any default.

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

// A part of the day is also its row's id, so two onboardings write the same reminder.
const OFFERED_REMINDERS = [
  { part: 'morning', time: '08:00', enabled: false },
  { part: 'midday', time: '13:00', enabled: false },
  { part: 'evening', time: '20:00', enabled: true },
];

export const FIRST_ANSWERS = {
  conditions: [],
  consentedAt: null,
  tracksCycle: false,
  factors: [],
  reminders: OFFERED_REMINDERS,
};

/** What the first step still needs, if anything. @returns {'condition' | 'consent' | null} */
export function missingAnswer({ conditions, consentedAt }) {
  if (conditions.length === 0) return 'condition';
  return consentedAt ? null : 'consent';
}

const offeredAs = (id) => OFFERED_REMINDERS.find(({ part }) => part === id);

/** Switching a suggested reminder off is an answer too, and is stored so that no other onboarding turns it on. */
function reminderChanges({ part, ...answer }) {
  const { time, enabled } = offeredAs(part);
  if (!enabled && !answer.enabled) return [];
  return [putRow('Reminder', { time, enabled, days: EVERY_DAY }, part), putRow('Reminder', answer, part)];
}

/** Leaves out what has reached this device since onboarding began, as a change yields only to edits it has not seen. */
function fillingGaps(changes, held) {
  return changes.map((change) => {
    const record = held[change.table]?.find(({ id }) => id === change.rowId);
    const missing = Object.entries(change.fields).filter(([field]) => record?.[field] == null);
    return { ...change, fields: Object.fromEntries(missing) };
  });
}

/**
 * Saved as one action, so that an onboarding left half done stores and sends nothing.
 * @param {typeof FIRST_ANSWERS & {locale: string}} answers
 * @param {{locale: string, timeZone: string}} device What the device is set to.
 * @param {Record<string, object[]>} [held] The Profile, Factor and Reminder records on this device.
 */
export function onboardingChanges({ factors, reminders, ...profile }, device, held = {}) {
  const changes = [
    putRow('Profile', { ...device, tracksCycle: FIRST_ANSWERS.tracksCycle }),
    putRow('Profile', { ...profile, onboardedAt: new Date().toISOString() }),
    ...changesForChoices(factors),
    ...reminders.flatMap(reminderChanges),
  ];
  return yielding(fillingGaps(changes, held));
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
