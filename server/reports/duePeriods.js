import { shiftDate } from '#core/basics/dates.js';
import { PATTERN_LOOKBACK_DAYS } from '#core/patterns/index.js';
import { REPORT_KINDS, periodAfter, periodOf, reportIdOf } from '#core/reports/index.js';
import { giveWay } from '../jobs/giveWay.js';
import { rowsOf } from '../sync/rows.js';
import { changedDates, loggedDates } from './changedDates.js';

/** An earlier date is a typing error, and gets no report. */
export const EARLIEST_REPORT_DATE = '1900-01-01';

/** The weeks and months that hold one of these dates, which are in order. */
const periodsHolding = (dates) =>
  REPORT_KINDS.flatMap((kind) => {
    const periods = [];
    for (const date of dates) if (!(date <= periods.at(-1)?.periodEnd)) periods.push(periodOf(kind, date));
    return periods;
  });

const periodsEndedSince = (date, today) =>
  REPORT_KINDS.flatMap((kind) => {
    const periods = [];
    for (let period = periodOf(kind, date); period.periodEnd < today; period = periodAfter(period))
      periods.push(period);
    return periods;
  });

async function reportedPeriods(db, userId) {
  const reports = await rowsOf(db, userId).select('key').where('tableName', '=', 'Report').execute();
  // A key ends in the report's id, which is its kind and first day.
  return reports.map(({ key }) => periodOf(...key.split('/').slice(-2)));
}

function readsOneOf(dates, { periodStart, periodEnd }) {
  const latest = dates.findLast((date) => date <= periodEnd);
  return latest !== undefined && (latest >= periodStart || shiftDate(latest, PATTERN_LOOKBACK_DAYS) >= periodStart);
}

/**
 * The finished periods whose report is missing or may be out of date, latest first. Every period since the account was
 * made has a report, and so has each earlier one with an entry.
 * @param {import('../account/users.js').User & {checkedHead: number | null, madeUntil: string | null}} user
 */
export async function duePeriods(db, user, { today, dateAt }) {
  const changed = user.madeUntil ? await changedDates(db, user, user.checkedHead) : null;
  const dates = (changed ?? (await loggedDates(db, user)))
    .filter((date) => date >= EARLIEST_REPORT_DATE && date < today)
    .sort();
  const withEntries = periodsHolding(dates).filter(({ periodEnd }) => periodEnd < today);
  const periods = [...withEntries, ...periodsEndedSince(user.madeUntil ?? dateAt(Date.parse(user.createdAt)), today)];

  // Everyday logging is in no finished period, so no report has read it yet.
  if (!changed || withEntries.length > 0) {
    await giveWay();
    const reported = await reportedPeriods(db, user.id);
    periods.push(...reported.filter((period) => !changed || readsOneOf(dates, period)));
  }
  const distinct = new Map(periods.map((period) => [reportIdOf(period), period]));
  return [...distinct.values()].sort((a, b) => (a.periodEnd < b.periodEnd ? 1 : -1));
}
