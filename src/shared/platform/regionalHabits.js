import { getCalendars, getLocales } from 'expo-localization';

/** @returns {import('#core/wording/format.js').RegionalHabits} */
export function deviceHabits() {
  const [{ regionCode }] = getLocales();
  // iOS and Android both number the days from Sunday as 1.
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return { region: regionCode, twelveHours: !uses24hourClock, firstWeekday: firstWeekday - 1 };
}
