import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { deviceTimeZone } from '@/shared/platform/timeZone';

// A phone learns its new zone some moments after airplane mode ends, often with the app in front.
const CHECK_EVERY_MS = 15_000;

function subscribe(check) {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const subscription = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The device's zone, kept current while the app stays open. */
export const useTimeZone = () => useSyncExternalStore(subscribe, deviceTimeZone);
