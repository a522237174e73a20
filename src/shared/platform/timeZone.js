import { getCalendars } from 'expo-localization';
import { restartApp } from './restart';

/** Such as `Europe/Berlin`. */
export const deviceTimeZone = () => getCalendars()[0].timeZone;

const STARTED_IN = deviceTimeZone();

/** Hermes keeps the UTC offset that it started with, so after a flight new entries would get the old zone's time. */
export function setClockTo(timeZone, store) {
  if (timeZone !== STARTED_IN) restartApp(store);
}
