import { getCalendars } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(check) {
  const subscription = AppState.addEventListener('change', check);
  return () => subscription.remove();
}

/** The device's zone, such as `Europe/Berlin`, read again each time the app comes to the front. */
export const useTimeZone = () => useSyncExternalStore(subscribe, () => getCalendars()[0].timeZone);
