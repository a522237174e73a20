import { changesForChoices } from '../factors/managing.js';
import { putRow, yielding } from '../sync/changes.js';
import { OFFERED_REMINDERS, reminderChanges } from './reminders.js';

// Onboarding may run for a journal that exists already: on a second device that is offline, or before a restore.
// So all that it writes yields to the user's edits. Its defaults are written first and its answers on top, which
// stamps an answer later than any default.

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
