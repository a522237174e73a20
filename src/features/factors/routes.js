export const routes = [
  {
    name: 'Factors',
    path: 'factors',
    kind: 'page',
    load: () => import('./screens/FactorsScreen').then((m) => m.FactorsScreen),
  },
  {
    name: 'NewFactor',
    path: 'new-factor',
    kind: 'sheet',
    load: () => import('./screens/NewFactorSheet').then((m) => m.NewFactorSheet),
  },
  {
    name: 'FactorDetail',
    path: 'factors/:factorId',
    kind: 'page',
    load: () => import('./screens/FactorDetailScreen').then((m) => m.FactorDetailScreen),
  },
  {
    name: 'FactorSettings',
    path: 'factors/:factorId/edit',
    kind: 'sheet',
    load: () => import('./screens/FactorSettingsSheet').then((m) => m.FactorSettingsSheet),
  },
  {
    name: 'FactorsEditor',
    path: 'day-factors/:date',
    kind: 'page',
    load: () => import('./screens/DayFactorsScreen').then((m) => m.DayFactorsScreen),
  },
  {
    name: 'FactorEntry',
    path: 'day-factors/:date/:factorId',
    kind: 'sheet',
    load: () => import('./screens/FactorEntrySheet').then((m) => m.FactorEntrySheet),
  },
];
