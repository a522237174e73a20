/**
 * What a report takes from the journal's tables that have no date. Only a change to one of `fields` can alter a report.
 * With `usedThrough`, a row counts only on the days whose entries name it in that field.
 * Any change to a table that is missing here makes all of the account's reports again.
 * @type {Record<string, {fields: string[], usedThrough?: string}>}
 */
export const UNDATED_INPUTS = {
  Profile: { fields: ['locale', 'tracksCycle', 'dietSince'] },
  Factor: { fields: ['name', 'kind'], usedThrough: 'factorId' },
  MedicinePlan: { fields: [] },
  Tolerance: { fields: [] },
  Reintroduction: { fields: [] },
  ReintroCheck: { fields: [] },
};
