export const routes = [
  { name: 'Factors', path: 'factors', kind: 'page' },
  { name: 'NewFactor', path: 'new-factor', kind: 'sheet' },
  { name: 'FactorDetail', path: 'factors/:factorId', kind: 'page' },
  { name: 'FactorSettings', path: 'factors/:factorId/edit', kind: 'sheet' },
  { name: 'FactorsEditor', path: 'day-factors/:date', kind: 'page' },
  { name: 'FactorEntry', path: 'day-factors/:date/:factorId', kind: 'sheet' },
];
