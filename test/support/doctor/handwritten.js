import { shiftDate } from '#core/basics/dates.js';
import { catalogueFactor } from '#core/factors/index.js';
import { DEVICE_TABLES, TABLES } from '#core/schema/tables.js';

const FIRST_DATE = '2026-03-02';

/** The date that many days after FIRST_DATE. */
export const dayAt = (offset) => shiftDate(FIRST_DATE, offset);
export const firstDays = (count) => ({ from: dayAt(0), to: dayAt(count - 1) });
export const offsets = (count, step = 1, first = 0) =>
  Array.from({ length: count }, (_, index) => first + index * step);

/** Records by table, written entry by entry. Days are given as offsets from FIRST_DATE. */
export function handwritten(profile = {}) {
  const records = Object.fromEntries(DEVICE_TABLES.map((table) => [table, []]));
  function add(table, fields) {
    const id = TABLES[table].idFrom?.(fields) ?? `${table}-${String(records[table].length).padStart(5, '0')}`;
    records[table].push({ id, ...fields });
    return records[table].at(-1);
  }
  function tracked(factorId) {
    if (!records.Factor.some(({ id }) => id === factorId)) records.Factor.push(catalogueFactor(factorId));
    return factorId;
  }
  add('Profile', profile);

  return {
    records,
    add,
    log: (day, fields) => add('DayLog', { date: dayAt(day), ...fields }),
    symptom: (day, type, intensity = 2, onset = '15:00', more) =>
      add('Symptom', { dayLogId: dayAt(day), type, intensity, onset, ...more }),
    /** `items` are food ids, or the fields of a MealItem. */
    meal(day, time, items, more) {
      const meal = add('Meal', { dayLogId: dayAt(day), type: 'lunch', time, source: 'manual', ...more });
      items.forEach((item, position) =>
        add('MealItem', { mealId: meal.id, position, ...(typeof item === 'string' ? { foodId: item } : item) }),
      );
    },
    factor: (day, factorId, present, more) =>
      add('FactorValue', { dayLogId: dayAt(day), factorId: tracked(factorId), present, ...more }),
    dose: (day, factorId, more) => add('Dose', { dayLogId: dayAt(day), factorId: tracked(factorId), ...more }),
  };
}
