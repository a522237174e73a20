import { MIN_OCCASIONS, beatsChance, chanceOf, isSuspect } from './evidence.js';
import { continuesFlare } from './outcomes.js';
import { isBlandFood } from './remedies.js';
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

const isBad = (window) => window.outcome.onset !== undefined;
const isIndependent = (window) => window.independent;
const lowerQuartile = (numbers) => numbers.sort((a, b) => a - b)[Math.floor(numbers.length / 4)];

/** Gives a food's counts among `windows`, from the windows that hold it. */
function counterFor(windows) {
  const total = windows.filter(isBad).length;
  return (holding) => {
    const hits = holding.filter(isBad).length;
    return { hits, total, otherHits: holding.length - hits, otherTotal: windows.length - total };
  };
}

// One pot of soup that lasts through a three-day flare is one occasion, not three.
function repeatsOf({ windows }) {
  const secondHelpings = windows
    .filter(({ outcome }, index) => index > 0 && windows[index - 1].outcome === outcome.previous)
    .filter(isIndependent);
  if (secondHelpings.length < COMES_IN_RUNS * windows.filter(isIndependent).length) return [];
  return secondHelpings.filter(({ outcome }) => continuesFlare(outcome));
}

// Rice and tea that were had because a flare had begun say nothing about what set it off.
function eatenWhileUnwell({ windows, whileWell }) {
  const well = new Set(whileWell);
  return windows.filter((window) => isBad(window) && isIndependent(window) && !well.has(window));
}

/** Gives how often luck alone would put a food in as many bad-day windows. */
function testFor(windows, testCount) {
  // A meal that was not logged is not a meal without the food, and people log more fully around a bad day.
  const fewestMeals = lowerQuartile(windows.filter(isBad).map(({ mealCount }) => mealCount));
  const isTested = (window) => isIndependent(window) && (isBad(window) || window.mealCount >= fewestMeals);
  const count = counterFor(windows.filter(isTested));
  return (food) => {
    const counts = count(food.windows.filter(isTested));
    const chanceWithout = ({ length }) =>
      chanceOf({ ...counts, hits: counts.hits - length, total: counts.total - length });
    const chance = chanceWithout(repeatsOf(food));
    // The first test has allowed for the number of foods, so the second need not do so again.
    return isBlandFood(food.item) ? Math.max(chance, chanceWithout(eatenWhileUnwell(food)) / testCount) : chance;
  };
}

function eatenTogether(food, other) {
  const either = new Set([...food.windows, ...other.windows]).size;
  return food.windows.length + other.windows.length - either >= NEARLY_ALWAYS * either;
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
export function suspectFoods(outcomes) {
  if (!outcomes.some(({ onset }) => onset)) return [];
  const { windows, foods } = foodWindows(outcomes);
  const tested = foods.filter((food) => food.windows.length >= MIN_OCCASIONS);
  const [countAll, chanceFor] = [counterFor(windows), testFor(windows, tested.length)];

  const ranked = tested
    .map((food) => ({ ...food, counts: countAll(food.windows) }))
    .filter(({ counts }) => isSuspect(counts))
    .map((food) => ({ ...food, chance: chanceFor(food) }))
    .sort((a, b) => a.chance - b.chance || b.counts.hits - a.counts.hits || (a.key < b.key ? -1 : 1));

  return groupCompanions(ranked).map((group) => {
    const [{ key, counts, chance }] = group;
    return {
      key,
      items: group.map((food) => food.item),
      beforeBad: counts.hits,
      badDays: counts.total,
      beforeOther: counts.otherHits,
      otherDays: counts.otherTotal,
      standsOut: beatsChance(chance, tested.length),
    };
  });
}
