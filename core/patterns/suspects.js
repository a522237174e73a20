import { MIN_OCCASIONS, beatsChance, chanceOf, isSuspect } from './evidence.js';
import { continuesFlare } from './outcomes.js';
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

/** Gives a food's counts among `windows`, from the windows that hold it. */
function counterFor(windows) {
  const total = windows.filter(isBad).length;
  return (holding) => {
    const hits = holding.filter(isBad).length;
    return { hits, total, otherHits: holding.length - hits, otherTotal: windows.length - total };
  };
}

// One pot of soup that lasts through a three-day flare is one occasion, not three.
function withoutRepeats(counts, { windows }) {
  const secondHelpings = windows
    .filter(({ outcome }, index) => index > 0 && windows[index - 1].outcome === outcome.previous)
    .filter(isIndependent);
  if (secondHelpings.length < COMES_IN_RUNS * (counts.hits + counts.otherHits)) return counts;
  const repeats = secondHelpings.filter(({ outcome }) => continuesFlare(outcome)).length;
  return { ...counts, hits: counts.hits - repeats, total: counts.total - repeats };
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
  const [countAll, countIndependent] = [counterFor(windows), counterFor(windows.filter(isIndependent))];
  const chanceFor = (food) => chanceOf(withoutRepeats(countIndependent(food.windows.filter(isIndependent)), food));

  const tested = foods.filter((food) => food.windows.length >= MIN_OCCASIONS);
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
