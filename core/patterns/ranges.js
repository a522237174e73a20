import { daysBetween, shiftDate } from '../basics/dates.js';

/** @typedef {30 | 90 | 365 | 'all'} Span The last so many days, or all time. */

const YEAR = 365;

const lengthOf = (firstDate, today) => daysBetween(firstDate ?? today, today) + 1;

/** The spans to offer. A year is one of them only once all time is longer. @returns {Span[]} */
export const spansFor = (firstDate, today) => [30, 90, ...(lengthOf(firstDate, today) > YEAR ? [YEAR] : []), 'all'];

/** The longest useful span: the shortest that holds the whole journal, but at most a year, since what is tolerated changes. */
export function openingSpan(firstDate, today) {
  const length = lengthOf(firstDate, today);
  return length > YEAR ? YEAR : spansFor(firstDate, today).find((span) => span === 'all' || span >= length);
}

/** A span's days, but none before the journal began. @param {Span} span */
export function rangeOfSpan(span, firstDate, today) {
  const length = Math.min(span === 'all' ? Infinity : span, Math.max(1, lengthOf(firstDate, today)));
  return { from: shiftDate(today, 1 - length), to: today };
}

/** The range that Insights opens on. Whatever must agree with Insights looks at this one. */
export const openingRange = (firstDate, today) => rangeOfSpan(openingSpan(firstDate, today), firstDate, today);
