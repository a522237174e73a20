import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localDate } from '#core/dates.js';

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
