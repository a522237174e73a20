import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { putRow } from '#core/changes.js';
import { useGo } from '@/shared/hooks';
import { showNotice } from '@/shared/notices';
import { Reminders } from '@/shared/platform/reminders';
import { useProfile, useRecords, useStore } from '@/storage';
import { useReminderPermission } from '../hooks/useReminderPermission';
import { useTimeZone } from '../hooks/useTimeZone';
import { applyReminders } from '../services/reminderSchedule';

const LAST_ZONE = 'lastTimeZone';

function useScheduledReminders(timeZone) {
  const { t } = useTranslation('account');
  const reminders = useRecords('Reminder');
  const permission = useReminderPermission();

  // Android sets each alarm for an instant, so a new time zone needs new alarms.
  useEffect(() => {
    if (!reminders || !permission) return;
    applyReminders(permission === 'granted' ? reminders : [], t('reminder', { returnObjects: true })).catch(() =>
      showNotice({ message: t('remindersFailed'), tone: 'error' }),
    );
  }, [reminders, permission, timeZone, t]);
}

function useTodayOnTap() {
  const go = useGo();
  useEffect(() => Reminders.onTap(() => go('Today', {})), [go]);
}

// A device reports its zone only when its own has changed. Comparing with the profile instead would
// have a phone abroad and a tablet at home overwrite each other for ever.
async function reportZone(store, timeZone) {
  if ((await store.local.get(LAST_ZONE)) === timeZone) return;
  await store.commit([putRow('Profile', { timeZone })]);
  await store.local.set(LAST_ZONE, timeZone);
}

function useReportedZone(timeZone) {
  const store = useStore();
  const profileArrived = Boolean(useProfile()?.onboardedAt);
  useEffect(() => {
    // A failed write is tried again at the next start.
    if (profileArrived && timeZone) reportZone(store, timeZone).catch(() => {});
  }, [store, profileArrived, timeZone]);
}

/** Keeps the phone's reminders and the profile's time zone in step. Draws nothing. */
export function AccountEffects() {
  const timeZone = useTimeZone();
  useScheduledReminders(timeZone);
  useReportedZone(timeZone);
  useTodayOnTap();
  return null;
}
