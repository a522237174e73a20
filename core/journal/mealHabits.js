import { itemKey } from '../foods/names.js';
import { approximateTime, mealHoursBegin, mealTypeAt, whenAt } from './timeOfDay.js';

const MAIN_MEALS = ['breakfast', 'lunch', 'dinner'];
const TYPICAL_TIMES = { breakfast: '08:00', lunch: '12:30', dinner: '19:00', snack: '15:30' };
const USUAL_AFTER = 2;

const middleOf = (sorted) => sorted[Math.floor(sorted.length / 2)];

const foodsKey = (items) => [...new Set(items.map(itemKey))].sort().join('|');

/**
 * For each meal type, when it is usually eaten and which sets of foods come back, the most frequent first.
 * @param {import('./days.js').Day[]} days In date order.
 * @returns {Record<string, {time: string, usual: {key: string, items: object[]}[]}>}
 */
export function mealHabitsFrom(days) {
  const newestFirst = days.flatMap((day) => day.meals).reverse();

  function habitFor(type) {
    const meals = newestFirst.filter((meal) => meal.type === type && meal.items.length > 0);
    const sets = new Map();
    for (const { items } of meals) {
      const key = foodsKey(items);
      if (!sets.has(key)) sets.set(key, { key, items, count: 0 });
      sets.get(key).count += 1;
    }
    return {
      time: middleOf(meals.map((meal) => meal.time).sort()) ?? TYPICAL_TIMES[type],
      usual: [...sets.values()].filter(({ count }) => count >= USUAL_AFTER).sort((a, b) => b.count - a.count),
    };
  }

  return Object.fromEntries(Object.keys(TYPICAL_TIMES).map((type) => [type, habitFor(type)]));
}

/**
 * Now during that meal's hours; otherwise its usual time, so breakfast logged at night does not count as eaten then.
 * @returns {import('./timeOfDay.js').When}
 */
export function guessMealTime(type, habits, timeNow) {
  const eatenNow = timeNow && (type === 'snack' || mealTypeAt(timeNow) === type);
  if (eatenNow) return { time: timeNow, approximate: false, isNow: true, lastNight: false };
  const usual = whenAt(habits[type].time, timeNow);
  return { ...usual, ...approximateTime(usual.time, usual.lastNight ? null : timeNow) };
}

const missingMainMeals = (meals) => MAIN_MEALS.filter((type) => !meals.some((meal) => meal.type === type));

/** By the clock today; on a past day, the first meal that it lacks. */
export const guessMealType = (meals, timeNow) =>
  timeNow ? mealTypeAt(timeNow) : (missingMainMeals(meals)[0] ?? 'snack');

/** The main meals that the day lacks and whose hours have begun, and a snack when it is the time for one. */
export function mealTypesToOffer(meals, timeNow) {
  const due = missingMainMeals(meals).filter((type) => !timeNow || mealHoursBegin(type) <= timeNow);
  return timeNow && mealTypeAt(timeNow) === 'snack' ? [...due, 'snack'] : due;
}

const isRepeatable = ({ items, freshness, source }) =>
  items.length > 0 && freshness !== 'restaurant' && source !== 'menuScan';

/**
 * Up to `limit` meals to repeat in one tap. The day before's is among them, unless it was eaten out.
 * @returns {{key: string, items: object[], dayBefore?: boolean}[]}
 */
export function mealsToRepeat(type, habits, mealsBefore, limit) {
  const previous = mealsBefore.findLast((meal) => meal.type === type && isRepeatable(meal));
  if (!previous) return habits[type].usual.slice(0, limit);
  const key = foodsKey(previous.items);
  const others = habits[type].usual.filter((meal) => meal.key !== key);
  return [...others.slice(0, limit - 1), { key, items: previous.items, dayBefore: true }];
}

const isCooked = (type) => type === 'lunch' || type === 'dinner';

/** The latest lunch or dinner among `meals`, to be eaten again at another. Histamine builds up in what is kept. */
export function leftoversFor(type, meals) {
  const cooked = isCooked(type) && meals.findLast((meal) => isCooked(meal.type) && isRepeatable(meal));
  return cooked ? [{ key: 'leftovers', items: cooked.items, leftovers: true }] : [];
}
