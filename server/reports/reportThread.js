import { byField } from '#core/journal/days.js';
import { reportFor } from '#core/reports/index.js';

/** The reports as they will be stored, which is without what JSON cannot hold. */
export function workOutReports({ journal, periods }) {
  // Ties would follow the user's order of the factors, and moving one would then alter years of reports.
  const factors = [...journal.factors].sort(byField('id'));
  return JSON.parse(JSON.stringify(periods.map((period) => reportFor({ ...journal, factors }, period))));
}
