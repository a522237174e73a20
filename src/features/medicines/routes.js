const screen = (name) => () => import('./screens').then((screens) => screens[name]);

export const routes = [
  { name: 'Medicines', path: 'medicines', kind: 'page', load: screen('MedicinesScreen') },
  { name: 'MedicinePlan', path: 'medicines/:factorId/plan', kind: 'sheet', load: screen('PlanSheet') },
  { name: 'DayDoses', path: 'doses/:date', kind: 'page', load: screen('DayDosesScreen') },
  { name: 'PlannedDose', path: 'doses/:date/:factorId', kind: 'sheet', load: screen('PlannedDoseSheet') },
];
