import { TABLES } from '#core/schema/tables.js';
import { createDice } from '../journal/dice.js';

/** A simulated journal's days as records by table, for `toSyncOps`. */
export function dayRecordsOf({ days }) {
  const { uuid } = createDice(1);
  const records = { DayLog: [], Meal: [], MealItem: [], Symptom: [], FactorValue: [], Dose: [] };
  function add(table, fields) {
    const id = TABLES[table].idFrom?.(fields) ?? uuid();
    records[table].push({ id, ...fields });
    return id;
  }
  for (const day of days) {
    const dayLogId = add('DayLog', day.log);
    for (const { items, ...meal } of day.meals) {
      const mealId = add('Meal', { dayLogId, ...meal });
      items.forEach((item, position) => add('MealItem', { mealId, position, ...item }));
    }
    for (const table of ['Symptom', 'FactorValue', 'Dose']) {
      for (const record of day[TABLES[table].list]) add(table, { dayLogId, ...record });
    }
  }
  return records;
}
