import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localDate } from '#core/dates.js';
import { timeNowOn } from '#core/journal/timeOfDay.js';
import { deviceTimeZone } from '../platform/timeZone';

// Polled, since one timer set for midnight would miss a change of clock or time zone.
const CHECK_EVERY_MS = 5000;

function subscribe(check) {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const subscription = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The device's date, kept current while the app stays open. */
export const useToday = () => useSyncExternalStore(subscribe, () => localDate());

/** The clock's `HH:mm` while `date` is today, and otherwise null. */
export const useTimeNowOn = (date) => useSyncExternalStore(subscribe, () => timeNowOn(date));

export const useTimeZone = () => useSyncExternalStore(subscribe, deviceTimeZone);
