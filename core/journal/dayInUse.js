import { localDate } from '../basics/dates.js';

const LONGEST_PAUSE_MS = 5 * 60_000;

/** The clock's date, except that midnight waits for a pause, so that one evening's answers stay on one day. */
export function trackDayInUse(now = () => new Date()) {
  let lastUse;
  const dayInUse = () => (Math.abs(now() - lastUse.at) < LONGEST_PAUSE_MS ? lastUse.date : localDate(now()));
  const noteUse = () => void (lastUse = { at: now(), date: dayInUse() });
  const catchUp = () => void (lastUse = { at: now(), date: localDate(now()) });
  catchUp();
  return { dayInUse, noteUse, catchUp };
}
