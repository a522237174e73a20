export const routes = [
  { name: 'Medicines', path: 'medicines', kind: 'page' },
  { name: 'MedicinePlan', path: 'medicines/:factorId/plan', kind: 'sheet' },
  { name: 'DayDoses', path: 'doses/:date', kind: 'page' },
  { name: 'PlannedDose', path: 'doses/:date/:factorId', kind: 'sheet' },
];
