import { mean, toTenths } from '../basics/arithmetic.js';
import { BAD_DAY_INTENSITY } from '../journal/days.js';

const MOST_COLUMNS = 45;
const MANY_BAD_DAYS = 0.4;

/** One, or as many whole weeks as keep a chart's columns wide enough to see. */
export const daysPerColumn = (dayCount) => (dayCount <= MOST_COLUMNS ? 1 : 7 * Math.ceil(dayCount / 7 / MOST_COLUMNS));

/**
 * A report's days as chart columns: each has the average of `field`, and is marked if many of its days were bad.
 * @param {import('./stats.js').ReportStats['days']} days
 */
export function chartColumns(days, field) {
  const size = daysPerColumn(days.length);
  const columns = [];
  for (let end = days.length; end > 0; end -= size) {
    const some = days.slice(Math.max(0, end - size), end);
    const [values, worsts] = [field, 'worst'].map((name) => some.flatMap((day) => day[name] ?? []));
    columns.unshift({
      date: some[0].date,
      value: values.length > 1 ? toTenths(mean(values)) : (values[0] ?? null),
      marked: mean(worsts.map((worst) => Number(worst >= BAD_DAY_INTENSITY))) >= MANY_BAD_DAYS,
    });
  }
  return columns;
}
