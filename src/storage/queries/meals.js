import { wallMinutes } from '#core/basics/dates.js';
import { byField } from '#core/journal/days.js';
import { recordOf } from '#core/schema/records.js';

/**
 * The latest meals up to a date, newest first, each with its `items`.
 * They are counted, and not taken by the calendar, so that habits survive a long break from the journal.
 */
export async function readLatestMeals(store, count, lastDate) {
  const rows = await store.list(
    ['id', 'payload', 'items'],
    `SELECT id, payload,
       '' || (SELECT json_group_array(json_array(id, json(payload))) FROM MealItem WHERE mealId = Meal.id) AS items
     FROM Meal WHERE dayLogId <= ? ORDER BY dayLogId DESC, time DESC LIMIT ?`,
    [lastDate, count],
  );
  return rows
    .map(({ id, payload, items }) => ({
      ...recordOf('Meal', id, JSON.parse(payload)),
      items: JSON.parse(items)
        .map((item) => recordOf('MealItem', ...item))
        .sort(byField('position')),
    }))
    .sort((a, b) => wallMinutes(b.dayLogId, b.time) - wallMinutes(a.dayLogId, a.time));
}

/** How often each listed food is in the latest `count` meals, by id. */
export async function readUseCounts(store, count) {
  const rows = await store.query(
    `SELECT foodId, count(*) AS uses FROM MealItem
     WHERE mealId IN (SELECT id FROM Meal ORDER BY dayLogId DESC LIMIT ?) GROUP BY foodId`,
    [count],
  );
  return new Map(rows.map(({ foodId, uses }) => [foodId, uses]));
}

/** The user's own foods and corrected readings, with all that a food's rating depends on. */
export async function readPersonalFoods(store) {
  const [ownFoods, corrections, tolerances, [profile = {}]] = await Promise.all(
    ['OwnFood', 'Correction', 'Tolerance', 'Profile'].map((table) => store.records(table)),
  );
  return { ownFoods, corrections, tolerances, profile: { allergies: profile.allergies ?? null } };
}

/** The meal items of the whole journal whose text names an own food, as `read` of `personalReader` sees it. */
export async function readItemsNaming(store, ownId, { read }) {
  const texts = await store.query('SELECT DISTINCT freeText FROM MealItem WHERE freeText IS NOT NULL', []);
  const naming = texts.filter((item) => read(item).ownIds.includes(ownId));
  return store.records('MealItem', { freeText: naming.map(({ freeText }) => freeText) });
}
