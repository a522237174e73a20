import { daysBetween, shiftDate } from '../basics/dates.js';

// People miss a day or two of a period. A mark this soon after the last one continues that period.
const LONGEST_GAP_IN_A_PERIOD = 7;
/** Past this, a period was probably not logged, and counting on would mislead. */
export const LONGEST_COUNTED_CYCLE = 90;

/**
 * The first day of each cycle, from the days marked as menstruating and the user's corrections.
 * @param {{date: string, menstruating?: boolean, cycleDay?: number}[]} logs In date order.
 */
export function periodStarts(logs) {
  const starts = [];
  let lastMarked = null;
  for (const { date, menstruating, cycleDay } of logs) {
    if (cycleDay != null) {
      const corrected = shiftDate(date, 1 - cycleDay);
      while (starts.length > 0 && daysBetween(starts.at(-1), corrected) <= LONGEST_GAP_IN_A_PERIOD) starts.pop();
      starts.push(corrected);
      if (lastMarked === null || lastMarked < corrected) lastMarked = corrected;
    } else if (menstruating && (lastMarked === null || daysBetween(lastMarked, date) > LONGEST_GAP_IN_A_PERIOD)) {
      starts.push(date);
    }
    if (menstruating) lastMarked = date;
  }
  return starts;
}

/** The cycle day on `date`, or null when no recent period is known. */
export function cycleDayOn(date, starts) {
  const start = starts.findLast((candidate) => candidate <= date);
  const day = start && daysBetween(start, date) + 1;
  return day <= LONGEST_COUNTED_CYCLE ? day : null;
}
