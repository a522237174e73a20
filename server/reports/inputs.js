/**
 * What a report takes from the journal's tables that have no date. With `fields`, it reads no others.
 * With `usedThrough`, a row counts only on the days whose entries hold its id in that field, or its own value of it.
 * With `testIdIn`, it counts only on the days of that reintroduction, since a check-in makes its day a logged one.
 * Any change to a table that is missing here makes all of the account's reports again.
 * @type {Record<string, {fields?: string[], usedThrough?: string, testIdIn?: (rowId: string) => string}>}
 */
export const UNDATED_INPUTS = {
  Profile: { fields: ['locale', 'tracksCycle', 'dietSince'] },
  Factor: { fields: ['name', 'kind'], usedThrough: 'factorId' },
  MedicinePlan: { usedThrough: 'factorId' },
  Phase: { fields: ['kind', 'startsOn', 'endsOn', 'removedDietDate'] },
  TestResult: { fields: [] },
  Tolerance: { fields: [] },
  Reintroduction: { fields: ['startDate', 'days'], testIdIn: (rowId) => rowId },
  ReintroCheck: { fields: ['ate'], testIdIn: (rowId) => rowId.slice(0, rowId.lastIndexOf('/')) },
};
