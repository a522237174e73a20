import { daysBetween, shiftDate } from '../basics/dates.js';

export const RANGE_WEEKS = [2, 4, 12];
export const MAX_RANGE_YEARS = 10;
const LEAD_IN_DAYS = 150;

/** @typedef {{from: string, to: string}} Range Both days included. */

export const rangeLength = ({ from, to }) => daysBetween(from, to) + 1;
export const isInRange = (date, { from, to }) => date >= from && date <= to;

/** @returns {Range} */
export const lastWeeks = (weeks, today) => ({ from: shiftDate(today, 1 - 7 * weeks), to: today });

/** Earlier days tell when a medicine began and how things were before. The next day holds doses taken after midnight. */
export const daysToRead = ({ from, to }) => ({ from: shiftDate(from, -LEAD_IN_DAYS), to: shiftDate(to, 1) });

/** The fewest weeks that hold a young journal whole, so that its summary is not mostly gaps. */
export const weeksToOffer = (firstDate, today) =>
  RANGE_WEEKS.find((weeks) => (firstDate ?? today) >= lastWeeks(weeks, today).from) ?? RANGE_WEEKS.at(-1);

/** @returns {'reversed' | 'future' | 'tooLong' | null} */
export function rangeProblem(range, today) {
  if (range.from > range.to) return 'reversed';
  if (range.to > today) return 'future';
  return rangeLength(range) > Math.ceil(MAX_RANGE_YEARS * 365.25) ? 'tooLong' : null;
}
