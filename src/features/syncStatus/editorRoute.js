const EDITORS = {
  Profile: () => ['Settings'],
  DayLog: ({ date }) => ['Today', { date }],
  Meal: ({ id, dayLogId }) => ['MealEditor', { date: dayLogId, mealId: id }],
  Symptom: ({ id, dayLogId }) => ['SymptomEditor', { date: dayLogId, symptomId: id }],
  Factor: ({ id }) => ['FactorDetail', { factorId: id }],
  FactorValue: ({ dayLogId }) => ['FactorsEditor', { date: dayLogId }],
  Dose: ({ dayLogId }) => ['FactorsEditor', { date: dayLogId }],
  Tolerance: ({ foodId }) => ['FoodDetail', { foodId }],
  Reintroduction: () => ['Reintroductions'],
  Reminder: () => ['Settings'],
  Appointment: () => ['DoctorPrep'],
  Question: () => ['DoctorPrep'],
};

/** The route name and params at which a row is edited. A deleted row, or a child without its parent, has none. */
export const editorRoute = ({ table, rowId, payload }) => payload && EDITORS[table]?.({ id: rowId, ...payload });
