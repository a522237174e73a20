import { median } from '../arithmetic.js';
import { minutesOf, timeFromMinutes } from '../dates.js';
import { itemKey } from '../foods/index.js';

// A day's window is the 24 hours up to its onset, or on a day that is not bad up to the usual onset. So it runs from a
// time on the day before to the same time on the day itself, and only the windows of neighbouring days can overlap.

/**
 * @typedef {object} Window
 * @property {import('./outcomes.js').Outcome} outcome
 * @property {boolean} independent False when its meals already count for a bad day.
 *
 * @typedef {object} EatenFood
 * @property {string} key
 * @property {{foodId: string | null, freeText: string | null}} item
 * @property {Window[]} windows Those that hold it, in date order.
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

  function note(window, { items }) {
    for (const item of items) {
      const { foodId = null, freeText = null } = item;
      if (!foodId && !freeText?.trim()) continue;
      const key = itemKey(item);
      if (!foods.has(key)) foods.set(key, { key, item: { foodId, freeText }, windows: [] });
      addOnce(foods.get(key).windows, window);
      addOnce(windows, window);
    }
  }

  outcomes.forEach((outcome, index) => {
    const end = outcome.onset ?? usualOnset;
    const window = { outcome, independent: isIndependent(outcome, outcomes[index + 1], end) };
    for (const meal of outcome.dayBefore?.meals ?? []) if (meal.time >= end) note(window, meal);
    for (const meal of outcome.day.meals) if (meal.time <= end) note(window, meal);
  });
  return { windows, foods: [...foods.values()] };
}
