import { MINUTES_PER_DAY, minutesOf, wallMinutes } from '../dates.js';
import { BAD_DAY_INTENSITY } from '../days.js';
import { itemKey } from '../foods/index.js';

/**
 * The 24 hours before a logged day's deciding moment.
 * @typedef {object} Window
 * @property {number} midnight When its day began, in wall-clock minutes.
 * @property {number} end
 * @property {boolean} bad
 * @property {Set<string>} foods
 * @property {boolean} independent False when its meals already count for a bad day.
 * @property {Window} [dayBefore]
 */

/** When the day's first symptom of 4 or more began, or undefined on any other day. */
export const badOnset = (day) => day.symptoms.find((symptom) => symptom.intensity >= BAD_DAY_INTENSITY)?.onset;

function median(numbers) {
  const sorted = [...numbers].sort((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

function windowEnds(loggedDays) {
  const onsets = loggedDays.map(badOnset);
  const usualOnset = median(onsets.filter(Boolean).map(minutesOf));
  return loggedDays.map(({ date }, index) => {
    const [midnight, onset] = [wallMinutes(date, '00:00'), onsets[index]];
    return { bad: Boolean(onset), midnight, end: midnight + (onset ? minutesOf(onset) : usualOnset) };
  });
}

// Each window ends on its own date, so only neighbours can overlap.
function isIndependent(window, index, windows) {
  const overlapsBad = (other) => other?.bad && Math.abs(other.end - window.end) < MINUTES_PER_DAY;
  return !overlapsBad(windows[index - 1]) && (window.bad || !overlapsBad(windows[index + 1]));
}

/** Every meal in time order with its foods' keys, and one item that stands for each key. */
function mealTimeline(days) {
  const itemsByKey = new Map();
  const keyOf = (item) => {
    const key = itemKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, { foodId: item.foodId ?? null, freeText: item.freeText ?? null });
    return key;
  };
  const meals = days.flatMap((day) =>
    day.meals.map((meal) => ({
      at: wallMinutes(day.date, meal.time),
      keys: meal.items.filter((item) => item.foodId || item.freeText?.trim()).map(keyOf),
    })),
  );
  return { meals, itemsByKey };
}

/**
 * @param {import('../days.js').Day[]} loggedDays The period's logged days, at least one of them bad.
 * @param {import('../days.js').Day[]} days Those and the days before, which a window may reach into.
 * @returns {{windows: Window[], itemsByKey: Map<string, object>}} Only windows that hold a food.
 */
export function foodWindows(loggedDays, days) {
  const { meals, itemsByKey } = mealTimeline(days);
  let first = 0;
  const windows = windowEnds(loggedDays).map((window, index, all) => {
    while (meals[first]?.at < window.end - MINUTES_PER_DAY) first += 1;
    const foods = new Set();
    for (let next = first; meals[next]?.at <= window.end; next += 1) meals[next].keys.forEach((key) => foods.add(key));
    return { ...window, foods, independent: isIndependent(window, index, all) };
  });
  windows.forEach((window, index) => {
    if (windows[index - 1]?.midnight === window.midnight - MINUTES_PER_DAY) window.dayBefore = windows[index - 1];
  });
  return { windows: windows.filter((window) => window.foods.size > 0), itemsByKey };
}
