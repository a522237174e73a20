import { SYMPTOM_TYPES } from '#core/schema/choices.js';
import { IN_LIST } from '../rows.js';

// Counted in logged days and not by the calendar, so that habits survive a long break from the journal.
const startOfLast = (days) =>
  `coalesce((SELECT date FROM DayLog ORDER BY date DESC LIMIT 1 OFFSET ${days - 1}), '0000-01-01')`;

const edgeDate = (edge) => async (store) =>
  (await store.list(['date'], `SELECT ${edge}(date) AS date FROM DayLog`))[0].date;

/** Both are null while the journal is empty. */
export const readFirstDate = edgeDate('min');
export const readLatestDate = edgeDate('max');

export const readLastNights = (store, days, lastDate) =>
  store.list(
    ['date', 'sleepHours'],
    `SELECT date, sleepHours FROM DayLog WHERE date BETWEEN ${startOfLast(days)} AND ? AND sleepHours IS NOT NULL`,
    [lastDate],
  );

/**
 * Today's entries are listed but not counted, so that chips keep their places while a day is filled in.
 * Nor are all-day ones, which "Same as yesterday" offers.
 */
export const readSymptomUse = (store, days, today) =>
  store.list(
    ['type', 'label', 'uses'],
    `SELECT type, label, sum(dayLogId < ? AND allDay IS NOT 1) AS uses FROM Symptom
     WHERE dayLogId >= ${startOfLast(days)} AND type ${IN_LIST} GROUP BY type, label`,
    [today, JSON.stringify(SYMPTOM_TYPES)],
  );

export const readCycleMarks = (store, from, to) =>
  store.query(
    'SELECT date, menstruating, cycleDay FROM DayLog WHERE date BETWEEN ? AND ? AND (menstruating OR cycleDay) ORDER BY date',
    [from, to],
  );

// One dish's name can stand for several recipes, of which only some hold what is looked for.
const WORDING = "freeText || coalesce(recipes, '')";

/** Every wording that the user has typed for a food or a symptom. */
export async function readTypedNames(store) {
  const foods = await store.query(
    `SELECT DISTINCT freeText, recipes, ${WORDING} AS wording FROM MealItem WHERE freeText IS NOT NULL`,
    [],
  );
  return {
    foods: foods.map((food) => ({ ...food, recipes: JSON.parse(food.recipes) })),
    symptoms: await store.query(
      "SELECT DISTINCT type, label FROM Symptom WHERE type = 'other' AND label IS NOT NULL",
      [],
    ),
  };
}

/** Meal items and symptoms on the latest `limit` days that have one, newest day first. */
export async function readOccurrences(store, { foodIds, freeTexts, types, labels }, limit) {
  const lists = (...values) => values.map((list) => JSON.stringify(list));
  const foods = `FROM Meal CROSS JOIN MealItem ON mealId = Meal.id WHERE (foodId ${IN_LIST} OR ${WORDING} ${IN_LIST})`;
  const symptoms = `FROM Symptom WHERE (type ${IN_LIST} OR label ${IN_LIST})`;
  const read = (columns, source, params) =>
    params.every((list) => list.length === 0)
      ? []
      : store.query(
          `SELECT dayLogId AS date, approximate, ${columns} ${source}
           AND dayLogId IN (SELECT DISTINCT dayLogId ${source} ORDER BY dayLogId DESC LIMIT ${limit})`,
          lists(...params, ...params),
        );
  const rows = [
    ...(await read('time, foodId, freeText', foods, [foodIds, freeTexts])),
    ...(await read('onset AS time, type, label, intensity', symptoms, [types, labels])),
  ];
  const byDate = new Map();
  for (const row of rows.sort((a, b) => (a.time < b.time ? -1 : 1)))
    byDate.set(row.date, [...(byDate.get(row.date) ?? []), row]);
  return [...byDate]
    .sort(([a], [b]) => (a < b ? 1 : -1))
    .slice(0, limit)
    .map(([date, entries]) => ({ date, entries }));
}
