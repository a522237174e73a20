import { isBadDay } from '../days.js';
import { MIN_OCCASIONS, beatsChance, chanceOf, isSuspect } from './evidence.js';
import { foodWindows } from './windows.js';

/**
 * @typedef {object} Suspect
 * @property {string} key The first item's `itemKey`.
 * @property {{foodId: string | null, freeText: string | null}[]} items The food that the counts are for, then
 *   those nearly always eaten with it.
 * @property {number} beforeBad
 * @property {number} badDays
 * @property {number} beforeOther
 * @property {number} otherDays
 * @property {boolean} standsOut
 */

/** Of the windows that hold either of two foods, the share that must hold both. */
const NEARLY_ALWAYS = 0.85;
/** Of a food's windows, the share that must follow a day that had it too. */
const COMES_IN_RUNS = 1 / 3;

/** Gives a food's counts among `windows`, from the windows that hold it. */
function counterFor(windows) {
  const total = windows.filter((window) => window.bad).length;
  return (holding) => {
    const hits = holding.filter((window) => window.bad).length;
    return { hits, total, otherHits: holding.length - hits, otherTotal: windows.length - total };
  };
}

function windowsByFood(windows) {
  const byFood = new Map();
  for (const window of windows) {
    for (const key of window.foods) (byFood.get(key) ?? byFood.set(key, []).get(key)).push(window);
  }
  return byFood;
}

// One pot of soup that lasts through a three-day flare is one occasion, not three.
function withoutRepeats(counts, key, holding) {
  const secondHelpings = holding.filter((window) => window.dayBefore?.foods.has(key));
  if (secondHelpings.length < COMES_IN_RUNS * holding.length) return counts;
  const repeats = secondHelpings.filter((window) => window.bad && window.dayBefore.bad).length;
  return { ...counts, hits: counts.hits - repeats, total: counts.total - repeats };
}

function eatenTogether(food, other) {
  const both = other.holding.filter((window) => window.foods.has(food.key)).length;
  return both >= NEARLY_ALWAYS * (food.holding.length + other.holding.length - both);
}

/** The journal cannot tell such foods apart, so naming one alone could blame the wrong one. */
function groupCompanions(ranked) {
  const groups = [];
  for (const food of ranked) {
    const group = groups.find(([leader]) => eatenTogether(leader, food));
    if (group) group.push(food);
    else groups.push([food]);
  }
  return groups;
}

/** @returns {Suspect[]} Least likely to be chance first. */
export function suspectFoods(loggedDays, days) {
  if (loggedDays.filter(isBadDay).length < MIN_OCCASIONS) return [];
  const { windows, itemsByKey } = foodWindows(loggedDays, days);
  const independent = (some) => some.filter((window) => window.independent);
  const [countAll, countIndependent] = [counterFor(windows), counterFor(independent(windows))];
  const chanceFor = (key, holding) => chanceOf(withoutRepeats(countIndependent(holding), key, holding));

  const tested = [...windowsByFood(windows)].filter(([, holding]) => holding.length >= MIN_OCCASIONS);
  const ranked = tested
    .map(([key, holding]) => ({ key, holding, counts: countAll(holding) }))
    .filter(({ counts }) => isSuspect(counts))
    .map((food) => ({ ...food, chance: chanceFor(food.key, independent(food.holding)) }))
    .sort((a, b) => a.chance - b.chance || b.counts.hits - a.counts.hits || (a.key < b.key ? -1 : 1));

  return groupCompanions(ranked).map((group) => {
    const [{ key, counts, chance }] = group;
    return {
      key,
      items: group.map((food) => itemsByKey.get(food.key)),
      beforeBad: counts.hits,
      badDays: counts.total,
      beforeOther: counts.otherHits,
      otherDays: counts.otherTotal,
      standsOut: beatsChance(chance, tested.length),
    };
  });
}
