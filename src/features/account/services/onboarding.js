import { putRow } from '#core/sync/changes.js';
import { changesForChoices } from '@/features/factors';
import { EVERY_DAY } from './reminderSchedule';

export const FIRST_ANSWERS = {
  conditions: [],
  consentedAt: null,
  tracksCycle: false,
  factors: [],
  reminders: [
    { part: 'morning', time: '08:00', enabled: false },
    { part: 'midday', time: '13:00', enabled: false },
    { part: 'evening', time: '20:00', enabled: true },
  ],
};

/** What the first step still needs, if anything. @returns {'condition' | 'consent' | null} */
export function missingAnswer({ conditions, consentedAt }) {
  if (conditions.length === 0) return 'condition';
  return consentedAt ? null : 'consent';
}

/** Saved as one action, so that an onboarding left half done stores and sends nothing. */
export function onboardingChanges({ conditions, consentedAt, tracksCycle, factors, reminders }, { locale, timeZone }) {
  const onboardedAt = new Date().toISOString();
  return [
    putRow('Profile', { conditions, consentedAt, tracksCycle, locale, timeZone, onboardedAt }),
    ...changesForChoices(factors),
    ...reminders
      .filter((reminder) => reminder.enabled)
      .map(({ time }) => putRow('Reminder', { time, days: EVERY_DAY, enabled: true })),
  ];
}
