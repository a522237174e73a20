import { median } from '../basics/arithmetic.js';
import { daysBetween, minutesOf, timeFromMinutes } from '../basics/dates.js';
import { BAD_DAY_INTENSITY } from '../journal/days.js';
import { symptomsOn } from '../journal/lasting.js';
import { comparisonOf } from './comparisons.js';
import { keyOf } from './subjects.js';

// The plain counting rule. It names an innocent food in most journals, so it decides nothing about what stands out.

/**
 * A food that came in the 24 hours before at least 3 bad days, at double its rate before other days or more.
 * @typedef {object} Suspect
 * @property {string} key The first item's `itemKey`.
 * @property {{foodId: string | null, freeText: string | null}[]} items The food that the counts are for, then those that
 *   nearly always came with it.
 * @property {number} beforeBad
 * @property {number} badDays
 * @property {number} beforeOther
 * @property {number} otherDays
 * @property {number} meals How many meals those counts come from. One meal can lie before two days.
 * @property {boolean} standsOut A finding names it.
 * @property {true} [bystander] A finding explains its counts.
 */

const FEWEST_BAD_DAYS = 3;
const NEARLY_ALWAYS_TOGETHER = 0.85;

function onsetOf(day) {
  const strong = symptomsOn(day).find(({ intensity }) => intensity >= BAD_DAY_INTENSITY);
  return strong && (day.symptoms.includes(strong) ? strong.onset : '00:00');
}

/** The 24 hours up to each day's first strong symptom, or up to the usual time of one. Only those that hold a food. */
function dayWindows({ days, logged, holdingOf }) {
  const onsets = logged.map(onsetOf);
  const usualOnset = timeFromMinutes(Math.floor(median(onsets.filter(Boolean).map(minutesOf))));
  const windows = logged.map((day, index) => {
    const end = onsets[index] ?? usualOnset;
    const before = days[days.length - logged.length + index - 1];
    const earlier = before && daysBetween(before.date, day.date) === 1 ? before.meals : [];
    const meals = [...earlier.filter(({ time }) => time >= end), ...day.meals.filter(({ time }) => time <= end)];
    return { isBad: Boolean(onsets[index]), meals };
  });
  return windows.filter(({ meals }) =>
    meals.some(({ items }) => items.some((item) => holdingOf(item).named.length > 0)),
  );
}

function foodsAmong(windows, holdingOf) {
  const foods = new Map();
  const note = (window, meal) => (item) => {
    for (const key of holdingOf(item).named) {
      if (!foods.has(key))
        foods.set(key, { key, item: holdingOf(item).foodOf(key), windows: new Set(), meals: new Set() });
      foods.get(key).windows.add(window);
      foods.get(key).meals.add(meal);
    }
  };
  for (const window of windows) for (const meal of window.meals) meal.items.forEach(note(window, meal));
  return [...foods.values()];
}

function withCompanions(ranked) {
  const groups = [];
  for (const food of ranked) {
    const group = groups.find(([leader]) => {
      const both = [...food.windows].filter((window) => leader.windows.has(window)).length;
      const either = food.windows.size + leader.windows.size - both;
      return leader.standsOut === food.standsOut && both >= NEARLY_ALWAYS_TOGETHER * either;
    });
    if (group) group.push(food);
    else groups.push([food]);
  }
  return groups;
}

/**
 * @param {import('./study.js').Study} study
 * @param {import('./comparisons.js').Comparison[]} findings
 * @returns {Suspect[]} Those that stand out first, then by how many more bad days they came before than expected.
 */
export function suspectFoods(study, standouts, findings) {
  if (!study.logged.some(onsetOf)) return [];
  const windows = dayWindows(study);
  const badAmong = (some) => [...some].filter(({ isBad }) => isBad).length;
  const badDays = badAmong(windows);
  const otherDays = windows.length - badDays;
  const named = findings.flatMap(({ subject, companions }) => [subject, ...companions]).filter(({ food }) => food);
  const excessOf = (food) => food.beforeBad * windows.length - food.windows.size * badDays;

  const ranked = foodsAmong(windows, study.holdingOf)
    .map((food) => ({ ...food, beforeBad: badAmong(food.windows), standsOut: named.some(({ id }) => id === food.key) }))
    .map((food) => ({ ...food, beforeOther: food.windows.size - food.beforeBad }))
    // Whole numbers keep "exactly double" exact.
    .filter(
      ({ beforeBad, beforeOther }) =>
        beforeBad >= FEWEST_BAD_DAYS && otherDays > 0 && beforeBad * otherDays >= 2 * beforeOther * badDays,
    )
    .sort((a, b) => b.standsOut - a.standsOut || excessOf(b) - excessOf(a) || (a.key < b.key ? -1 : 1));

  return withCompanions(ranked).map((group) => {
    const [{ key, beforeBad, beforeOther, meals, standsOut }] = group;
    const isBystander =
      !standsOut &&
      findings.length > 0 &&
      comparisonOf(keyOf({ kind: 'food', id: key }), study, standouts)?.verdict === 'bystander';
    const counts = { beforeBad, badDays, beforeOther, otherDays, meals: meals.size };
    return { key, items: group.map(({ item }) => item), ...counts, standsOut, ...(isBystander && { bystander: true }) };
  });
}
