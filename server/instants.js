export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The form in which instants are stored and sent. */
export const instantAt = (milliseconds) => new Date(milliseconds).toISOString();
