import { firstOfMonth, lastOfMonth, mondayOf, shiftDate } from '../basics/dates.js';

/** @typedef {{kind: 'weekly' | 'monthly', periodStart: string, periodEnd: string}} Period */

export const REPORT_KINDS = ['weekly', 'monthly'];

/** The Monday-to-Sunday week or the calendar month that holds `date`. @returns {Period} */
export function periodOf(kind, date) {
  const periodStart = kind === 'weekly' ? mondayOf(date) : firstOfMonth(date);
  return { kind, periodStart, periodEnd: kind === 'weekly' ? shiftDate(periodStart, 6) : lastOfMonth(date) };
}

export const periodBefore = ({ kind, periodStart }) => periodOf(kind, shiftDate(periodStart, -1));
export const periodAfter = ({ kind, periodEnd }) => periodOf(kind, shiftDate(periodEnd, 1));

/** A period has one report, so making it again replaces it. */
export const reportIdOf = ({ kind, periodStart }) => `${kind}/${periodStart}`;
