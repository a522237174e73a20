import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localDate } from '#core/basics/dates.js';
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

/** What `read()` gives, kept current as time passes. */
export const useClock = (read) => useSyncExternalStore(subscribe, read);

/** The device's date, kept current while the app stays open. */
export const useToday = () => useClock(() => localDate());

/** The clock's `HH:mm` while `date` is today, and otherwise null. */
export const useTimeNowOn = (date) => useClock(() => timeNowOn(date));

export const useTimeZone = () => useClock(deviceTimeZone);
