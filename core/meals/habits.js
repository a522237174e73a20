import { minutesOf } from '../basics/dates.js';
import { itemKey } from '../foods/names.js';
import { about, aboutNow, mealHoursBegin, mealTypeAt } from '../journal/timeOfDay.js';

/**
 * @typedef {object} UsualMeal A set of foods that comes back, with the amounts and freshness that it mostly has.
 * @property {string} key
 * @property {import('./ownFoods.js').Item[]} items
 * @property {string | null} freshness
 * @property {string} time
 * @property {number} count
 *
 * @typedef {Record<string, {time: string | null, usual: UsualMeal[]}>} MealHabits By meal type.
 */

const TYPICAL_TIMES = { breakfast: '08:00', lunch: '12:30', dinner: '19:00', snack: '15:30' };
const MAIN_MEALS = ['breakfast', 'lunch', 'dinner'];
const USUAL_AFTER = 2;
const WELL_PAST_MINUTES = 60;
const EARLIEST_MINUTES = 90;

export const foodsKey = (items) => [...new Set(items.map(itemKey))].sort().join('|');

const middleTime = (meals) => meals.map(({ time }) => time).sort()[Math.floor(meals.length / 2)] ?? null;

/** Times that the user stated come first, or a guess that was often accepted would outlast a change of habit. */
function usualTime(meals) {
  const stated = meals.filter(({ approximate }) => !approximate);
  return middleTime(3 * stated.length >= meals.length ? stated : meals);
}

/** The value that more than half have, or null. */
const mostly = (values) =>
  values.find((value) => 2 * values.filter((other) => other === value).length > values.length) ?? null;

/** The foods of a meal, to be eaten again: without their ids and their recipes of then. */
export const foodsOf = ({ items }) =>
  items.map(({ foodId = null, freeText = null, amount = null }) => ({ foodId, freeText, amount }));

function usualMeal([key, meals]) {
  const amountsOf = (item) => meals.map(({ items }) => items.find((other) => itemKey(other) === itemKey(item)).amount);
  return {
    key,
    items: foodsOf(meals[0]).map((item) => ({ ...item, amount: mostly(amountsOf(item)) })),
    freshness: mostly(meals.map(({ freshness }) => freshness)),
    time: usualTime(meals),
    count: meals.length,
  };
}

/** @param {object[]} meals The newest first. @returns {MealHabits} */
export function mealHabitsFrom(meals) {
  function habitFor(type) {
    const eaten = meals.filter((meal) => meal.type === type && meal.items.length > 0);
    const sets = new Map();
    for (const meal of eaten) {
      const key = foodsKey(meal.items);
      sets.set(key, [...(sets.get(key) ?? []), meal]);
    }
    const usual = [...sets].filter(([, same]) => same.length >= USUAL_AFTER).map(usualMeal);
    return { time: usualTime(eaten), usual: usual.sort((a, b) => b.count - a.count) };
  }
  return Object.fromEntries(Object.keys(TYPICAL_TIMES).map((type) => [type, habitFor(type)]));
}

/**
 * When a meal that is logged now was most likely eaten. That is about now until its usual time is well past, and the
 * usual time from then on. A meal that is chosen in the morning, long before its hours, is yesterday's.
 * @param {MealHabits} habits
 * @param {string | null} timeNow Null on a past day.
 * @param {string} [more.ownTime] The usual time of this very meal. Snacks as a whole have none.
 * @param {object[]} [more.logged] The day's meals. A second dinner in dinner's hours was not eaten at the time of the first.
 * @returns {import('../journal/timeOfDay.js').When}
 */
export function guessMealTime(type, habits, timeNow, { ownTime, logged = [] } = {}) {
  const known = ownTime ?? habits[type].time;
  const usual = known ?? TYPICAL_TIMES[type];
  if (!timeNow) return about(usual);
  const isSecond = mealTypeAt(timeNow) === type && logged.some((meal) => meal.type === type);
  if (type === 'snack' ? !ownTime : isSecond) return aboutNow(timeNow);

  const [now, usually] = [minutesOf(timeNow), minutesOf(usual)];
  const isWellPast = now - usually > WELL_PAST_MINUTES && (known || mealTypeAt(timeNow) !== type);
  if (isWellPast) return about(usual);
  const earliest = Math.min(usually, minutesOf(mealHoursBegin(type))) - EARLIEST_MINUTES;
  return now < earliest && timeNow < '12:00' ? { ...about(usual), lastNight: true } : aboutNow(timeNow);
}

export const isCooked = (type) => type === 'lunch' || type === 'dinner';

export const missingMainMeals = (meals) => MAIN_MEALS.filter((type) => !meals.some((meal) => meal.type === type));

/** By the clock today; on a past day, the first meal that it lacks. */
export const guessMealType = (meals, timeNow) =>
  timeNow ? mealTypeAt(timeNow) : (missingMainMeals(meals)[0] ?? 'snack');
