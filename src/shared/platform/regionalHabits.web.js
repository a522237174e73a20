// In a browser, expo-localization gives null for both the clock and the first weekday.
export function deviceHabits() {
  const clock = new Intl.DateTimeFormat(undefined, { hour: 'numeric', timeZone: 'UTC' }).resolvedOptions();
  // eslint-disable-next-line no-restricted-properties -- Hermes never runs this file
  const locale = new Intl.Locale(clock.locale).maximize();
  // Intl numbers the days from Monday as 1. Older browsers have a property for this, and some have nothing.
  const week = locale.getWeekInfo?.() ?? locale.weekInfo ?? { firstDay: locale.region === 'US' ? 7 : 1 };
  return { region: locale.region, twelveHours: clock.hour12, firstWeekday: week.firstDay % 7 };
}
