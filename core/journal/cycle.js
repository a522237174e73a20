import { daysBetween, shiftDate } from '../basics/dates.js';

// People miss a day or two of a period. A mark this soon after the last one continues that period.
const LONGEST_GAP_IN_A_PERIOD = 7;
/** Past this, a period was probably not logged, and counting on would mislead. */
export const LONGEST_COUNTED_CYCLE = 90;
const SHORTEST_CYCLE = 18;
const SECOND_MARK_WITHIN_DAYS = 2;

/** One day of bleeding in the middle of a cycle is spotting, even if it was marked as menstruating. */
function isLoneEarlyMark(logs, index, cycleStart) {
  const { date } = logs[index];
  const follows = (later) => later.menstruating && daysBetween(date, later.date) <= SECOND_MARK_WITHIN_DAYS;
  const isLone = !logs.slice(index + 1, index + 1 + SECOND_MARK_WITHIN_DAYS).some(follows);
  return isLone && cycleStart !== undefined && daysBetween(cycleStart, date) < SHORTEST_CYCLE;
}

/**
 * The first day of each cycle, from the days marked as menstruating and the user's corrections. A period that begins
 * on a day that was typed as day 28 ends that cycle, and is day 1 of the next.
 * @param {{date: string, menstruating?: boolean, cycleDay?: number}[]} logs In date order.
 */
export function periodStarts(logs) {
  const starts = [];
  let lastMarked = null;
  logs.forEach(({ date, menstruating, cycleDay }, index) => {
    if (cycleDay != null) {
      const corrected = shiftDate(date, 1 - cycleDay);
      while (starts.length > 0 && daysBetween(starts.at(-1), corrected) <= LONGEST_GAP_IN_A_PERIOD) starts.pop();
      starts.push(corrected);
      if (lastMarked === null || lastMarked < corrected) lastMarked = corrected;
    }
    if (!menstruating) return;
    if (lastMarked === null || daysBetween(lastMarked, date) > LONGEST_GAP_IN_A_PERIOD) {
      if (isLoneEarlyMark(logs, index, starts.at(-1))) return;
      starts.push(date);
    }
    lastMarked = date;
  });
  return starts;
}

/** The cycle day on `date`, or null when no recent period is known. */
export function cycleDayOn(date, starts) {
  const start = starts.findLast((candidate) => candidate <= date);
  const day = start && daysBetween(start, date) + 1;
  return day <= LONGEST_COUNTED_CYCLE ? day : null;
}

/** A day has at most one of these two marks. */
export const BLEEDING = ['menstruating', 'spotting'];
export const bleedingOf = (log) => BLEEDING.find((mark) => log[mark]) ?? null;
export const bleedingAnswer = (chosen) => Object.fromEntries(BLEEDING.map((mark) => [mark, mark === chosen || null]));
