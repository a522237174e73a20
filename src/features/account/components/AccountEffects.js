import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { putRow } from '#core/sync/changes.js';
import { useGo, useTimeZone } from '@/shared/hooks';
import { showNotice } from '@/shared/notices';
import { Reminders } from '@/shared/platform/reminders';
import { setClockTo } from '@/shared/platform/timeZone';
import { useProfile, useRecords, useStore } from '@/storage';
import { useReminderPermission } from '../hooks/useReminderPermission';
import { applyReminders } from '../services/reminderSchedule';

const LAST_ZONE = 'lastTimeZone';

function useScheduledReminders() {
  const { t } = useTranslation('account');
  const reminders = useRecords('Reminder');
  const permission = useReminderPermission();

  useEffect(() => {
    if (!reminders || !permission) return;
    applyReminders(permission === 'granted' ? reminders : [], t('reminder', { returnObjects: true })).catch(() =>
      showNotice({ message: t('remindersFailed'), tone: 'error' }),
    );
  }, [reminders, permission, t]);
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

/** Keeps the clock, the phone's reminders and the profile's time zone in step. Draws nothing. */
export function AccountEffects() {
  const timeZone = useTimeZone();
  const store = useStore();
  useEffect(() => setClockTo(timeZone, store), [timeZone, store]);
  useScheduledReminders();
  useReportedZone(timeZone);
  useTodayOnTap();
  return null;
}
