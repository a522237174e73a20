export { chartColumns, daysPerColumn } from './columns.js';
export { REPORT_KINDS, periodAfter, periodBefore, periodOf, reportIdOf } from './periods.js';
export { describeReport, reportFor } from './wording.js';
