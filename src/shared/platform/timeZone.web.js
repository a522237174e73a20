export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

// A browser's clock follows the zone by itself.
export const setClockTo = () => {};
