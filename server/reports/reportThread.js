import { reportFor } from '#core/reports/index.js';

/** The reports as they will be stored, which is without what JSON cannot hold. */
export const workOutReports = ({ journal, periods }) =>
  JSON.parse(JSON.stringify(periods.map((period) => reportFor(journal, period))));
