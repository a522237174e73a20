import { median } from '../basics/arithmetic.js';
import { minutesOf, timeFromMinutes } from '../basics/dates.js';
import { itemKey } from '../foods/index.js';
import { cameBeforeSymptoms } from './beforeSymptoms.js';
import { continuesFlare } from './outcomes.js';

// A day's window is the 24 hours up to its onset, or on a day that is not bad up to the usual onset. So it runs from a
// time on the day before to the same time on the day itself, and only the windows of neighbouring days can overlap.

/**
 * @typedef {object} Window
 * @property {import('./outcomes.js').Outcome} outcome
 * @property {boolean} independent False when its meals already count for a bad day.
 * @property {number} mealCount
 *
 * @typedef {object} EatenFood
 * @property {string} key
 * @property {{foodId: string | null, freeText: string | null}} item
 * @property {Window[]} windows Those that hold it, in date order.
 * @property {Window[]} whileWell The bad days' windows in which it was eaten before the flare had begun.
 */

function addOnce(windows, window) {
  if (windows[windows.length - 1] !== window) windows.push(window);
}

function isIndependent(outcome, next, end) {
  if (outcome.previous?.onset > end) return false;
  return Boolean(outcome.onset) || !(next?.previous === outcome && next.onset < end);
}

/**
 * @param {import('./outcomes.js').Outcome[]} outcomes At least one of them bad.
 * @returns {{windows: Window[], foods: EatenFood[]}} Only windows that hold a food.
 */
export function foodWindows(outcomes) {
  const onsets = outcomes.filter(({ onset }) => onset).map(({ onset }) => minutesOf(onset));
  const usualOnset = timeFromMinutes(Math.floor(median(onsets)));
  const windows = [];
  const foods = new Map();

  function note(window, { items }, beforeFlare) {
    for (const item of items) {
      const { foodId = null, freeText = null } = item;
      if (!foodId && !freeText?.trim()) continue;
      const key = itemKey(item);
      if (!foods.has(key)) foods.set(key, { key, item: { foodId, freeText }, windows: [], whileWell: [] });
      const food = foods.get(key);
      addOnce(food.windows, window);
      if (beforeFlare) addOnce(food.whileWell, window);
      addOnce(windows, window);
    }
  }

  outcomes.forEach((outcome, index) => {
    const end = outcome.onset ?? usualOnset;
    const earlier = outcome.dayBefore?.meals.filter((meal) => meal.time >= end) ?? [];
    const later = outcome.day.meals.filter((meal) => meal.time <= end);
    // With approximate times, one daily meal often sits at both ends.
    const mealCount = earlier.filter((meal) => meal.time > end).length + later.length;
    const window = { outcome, mealCount, independent: isIndependent(outcome, outcomes[index + 1], end) };
    const startsFlare = Boolean(outcome.onset) && !continuesFlare(outcome);
    for (const meal of earlier) note(window, meal, startsFlare);
    for (const meal of later) note(window, meal, startsFlare && cameBeforeSymptoms(meal, outcome.day));
  });
  return { windows, foods: [...foods.values()] };
}
