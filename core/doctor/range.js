import { daysBetween, shiftDate } from '../basics/dates.js';

const RANGE_WEEKS = [2, 4, 12];
export const MAX_RANGE_YEARS = 10;
const LEAD_IN_DAYS = 150;

/** @typedef {{from: string, to: string}} Range Both days included. */

export const rangeLength = ({ from, to }) => daysBetween(from, to) + 1;
export const isInRange = (date, { from, to }) => date >= from && date <= to;

/** @returns {Range} */
export const lastWeeks = (weeks, today) => ({ from: shiftDate(today, 1 - 7 * weeks), to: today });

/** Earlier days tell when a medicine began and how things were before. The next day holds doses taken after midnight. */
export const daysToRead = ({ from, to }) => ({ from: shiftDate(from, -LEAD_IN_DAYS), to: shiftDate(to, 1) });

/**
 * The ranges to choose from, by a number of weeks or a name, and the one to begin with. A journal younger than the
 * longest begins with all of itself, since the days before it would be printed as gaps.
 * @returns {{presets: Map<number | 'wholeJournal', Range>, opening: number | 'wholeJournal'}}
 */
export function rangesToOffer(firstDate, today) {
  const presets = new Map(RANGE_WEEKS.map((weeks) => [weeks, lastWeeks(weeks, today)]));
  const from = firstDate ?? today;
  const weeks = RANGE_WEEKS.find((each) => from >= presets.get(each).from) ?? RANGE_WEEKS.at(-1);
  if (weeks === RANGE_WEEKS[0] || from <= presets.get(weeks).from) return { presets, opening: weeks };
  return { presets: presets.set('wholeJournal', { from, to: today }), opening: 'wholeJournal' };
}

/** @returns {'reversed' | 'future' | 'tooLong' | null} */
export function rangeProblem(range, today) {
  if (range.from > range.to) return 'reversed';
  if (range.to > today) return 'future';
  return rangeLength(range) > Math.ceil(MAX_RANGE_YEARS * 365.25) ? 'tooLong' : null;
}
