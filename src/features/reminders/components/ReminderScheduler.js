import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { localDate, localTime } from '#core/basics/dates.js';
import { factorName } from '#core/factors/catalogue.js';
import { DAY_TABLES, emptyDay } from '#core/journal/days.js';
import { notificationsFor } from '#core/reminders/notifications.js';
import { reminderSeries } from '#core/reminders/series.js';
import { useGo, useTimeZone, useToday } from '@/shared/hooks';
import { showNotice } from '@/shared/notices';
import { Reminders } from '@/shared/platform/reminders';
import { useStore } from '@/storage';
import { useReminderPermission } from '../hooks/useReminderPermission';
import { holdOnly } from '../services/heldNotifications';

const TABLES = ['Reminder', 'Factor', 'MedicinePlan', ...DAY_TABLES];
// A start or a tap is drawn first, and a burst of taps is scheduled once.
const WAIT_MS = 400;

async function wantedNotifications(store, t) {
  const [date, time] = [localDate(), localTime()];
  const journal = await store.journal({ from: date, to: date });
  const reminders = await store.records('Reminder');
  const nameOf = (factorId) =>
    factorName(
      journal.factors.find(({ id }) => id === factorId),
      t,
    );
  const gentle = t('account:reminder', { returnObjects: true });
  const ofDoses = (named) => ({
    ...gentle,
    title: t('reminder.title'),
    body: t(named.length > 0 ? 'reminder.named' : 'reminder.body', { names: named.map(nameOf).join(', ') }),
  });

  const series = reminderSeries({ ...journal, reminders }, journal.days[0] ?? emptyDay(date), time);
  return notificationsFor(series).map(({ about, named, ...when }) => ({
    ...when,
    wording: about === 'doses' ? ofDoses(named) : gentle,
  }));
}

/** Keeps the phone's notifications in step with the reminders, the plans and today's entries. Draws nothing. */
export function ReminderScheduler() {
  const { t } = useTranslation('medicines');
  const store = useStore();
  const go = useGo();
  const permission = useReminderPermission();
  const today = useToday();
  const timeZone = useTimeZone();
  const [refused, setRefused] = useState(false);

  useEffect(() => Reminders.onTap(() => go('Today', {})), [go]);

  useEffect(() => {
    if (refused) showNotice({ message: t('account:remindersFailed'), tone: 'error' });
  }, [refused, t]);

  useEffect(() => {
    if (!permission) return undefined;
    let timer;
    let ended = false;

    async function schedule() {
      clearTimeout(timer);
      try {
        const wanted = permission === 'granted' ? await wantedNotifications(store, t) : [];
        // Signing out has cleared the phone's notifications by now.
        if (!ended && !store.isClosed()) await holdOnly(wanted);
      } catch {
        setRefused(!store.isClosed());
      }
    }
    function scheduleSoon() {
      clearTimeout(timer);
      timer = setTimeout(schedule, WAIT_MS);
    }

    scheduleSoon();
    const unwatch = store.watch(TABLES, scheduleSoon, { from: today, to: today });
    // Timers stop in the background, and a tick is often the last thing that is done in the app.
    const subscription = AppState.addEventListener('change', schedule);
    return () => {
      ended = true;
      clearTimeout(timer);
      unwatch();
      subscription.remove();
    };
  }, [store, permission, today, timeZone, t]);

  return null;
}
