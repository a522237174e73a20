import { shiftDate } from '#core/basics/dates.js';
import { assembleJournal } from '#core/journal/days.js';

/**
 * Records from a short description of each day from `from` on, for tests of exact counts. A null day is not logged.
 * A day is DayLog fields, and: `meals: {'19:00': ['rice']}`, `bad: '21:00'` or `mild: '09:00'` for a symptom's onset,
 * `factors: {coffee: true | false | amount | time}`, `doses: {painkiller: time | null}` and `leftover: true`.
 */
export function writtenRecords(from, days) {
  const records = { DayLog: [], Meal: [], MealItem: [], Symptom: [], FactorValue: [], Dose: [] };
  days.forEach((day, index) => {
    if (!day) return;
    const { meals = {}, bad, mild, factors = {}, doses = {}, leftover, ...log } = day;
    const date = shiftDate(from, index);
    const add = (table, name, fields) => records[table].push({ id: `${date}/${name}`, dayLogId: date, ...fields });

    records.DayLog.push({ id: date, date, ...log });
    for (const [time, foods] of Object.entries(meals)) {
      add('Meal', time, { type: 'snack', time, source: 'manual', freshness: leftover ? 'leftover' : null });
      const mealId = records.Meal.at(-1).id;
      foods.forEach((food, position) => {
        const named = typeof food === 'string' ? { foodId: food } : food;
        records.MealItem.push({ id: `${mealId}/${position}`, mealId, position, ...named });
      });
    }
    if (bad) add('Symptom', 'bad', { type: 'headache', intensity: 4, onset: bad });
    if (mild) add('Symptom', 'mild', { type: 'bloating', intensity: 3, onset: mild });
    for (const [factorId, value] of Object.entries(factors)) {
      const detail = { number: { amount: value }, string: { time: value } }[typeof value];
      add('FactorValue', factorId, { factorId, present: Boolean(value), ...detail });
    }
    for (const [factorId, time] of Object.entries(doses)) add('Dose', factorId, { factorId, time });
  });
  return records;
}

/** Those days as a journal, with the range that they cover. `more` holds other tables' records. */
export function writtenJournal(days, more = {}, from = '2026-03-02') {
  const journal = assembleJournal({ ...writtenRecords(from, days), ...more });
  return { journal, range: { from, to: shiftDate(from, days.length - 1) } };
}

export const repeated = (count, ...days) => Array.from({ length: count }, () => days).flat();
