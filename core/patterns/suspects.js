import { itemKey } from '../foods/index.js';
import { mattersBeside } from './bystanders.js';
import { MIN_OCCASIONS, beatsChance, chanceOf, isSuspect } from './evidence.js';
import { continuesFlare } from './outcomes.js';
import { isBlandFood } from './remedies.js';
import { foodWindows } from './windows.js';

/**
 * @typedef {object} Suspect
 * @property {string} key The first item's `itemKey`.
 * @property {{foodId: string | null, freeText: string | null}[]} items The food that the counts are for, then
 *   those that the journal cannot tell from it.
 * @property {number} beforeBad
 * @property {number} badDays
 * @property {number} beforeOther
 * @property {number} otherDays
 * @property {boolean} standsOut
 * @property {true} [bystander] It would stand out, but something that came with it explains its counts.
 */

/** Of the windows that hold either of two foods, the share that holds both. */
const TOGETHER = { nearlyAlways: 0.85, often: 1 / 3 };
/** Of a food's windows, the share that must follow a day that had it too. */
const COMES_IN_RUNS = 1 / 3;

const isBad = (window) => window.outcome.onset !== undefined;
const isIndependent = (window) => window.independent;
const outcomeOf = (window) => window.outcome;
const eatenOn = (day, { key }) => day?.meals.some(({ items }) => items.some((item) => itemKey(item) === key));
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

/** `chanceFor` gives how often luck alone would put a food in as many bad-day windows. */
function testFor(windows, testCount) {
  // A meal that was not logged is not a meal without the food, and people log more fully around a bad day.
  const fewestMeals = lowerQuartile(windows.filter(isBad).map(({ mealCount }) => mealCount));
  const isTested = (window) => isIndependent(window) && (isBad(window) || window.mealCount >= fewestMeals);
  const tested = windows.filter(isTested);
  const count = counterFor(tested);

  function chanceFor(food) {
    const counts = count(food.windows.filter(isTested));
    const chanceWithout = ({ length }) =>
      chanceOf({ ...counts, hits: counts.hits - length, total: counts.total - length });
    const chance = chanceWithout(repeatsOf(food));
    // The first test has allowed for the number of foods, so the second need not do so again.
    return isBlandFood(food.item) ? Math.max(chance, chanceWithout(eatenWhileUnwell(food)) / testCount) : chance;
  }

  // A window follows the onset and so fits bad days better than a date does. Against a factor, the date is used too.
  function occasionsOf(food, rivalLag) {
    const holding = new Set(food.windows.map(outcomeOf));
    const had = (outcome) =>
      rivalLag === undefined ? holding.has(outcome) : eatenOn(rivalLag ? outcome.dayBefore : outcome.day, food);
    return { had, tested: tested.map(outcomeOf) };
  }

  return { chanceFor, occasionsOf };
}

function cannotTellApart(leader, food, occasionsOf) {
  const either = new Set([...leader.windows, ...food.windows]).size;
  const both = leader.windows.length + food.windows.length - either;
  if (both >= TOGETHER.nearlyAlways * either) return true;
  return leader.standsOut && both >= TOGETHER.often * either && !mattersBeside(occasionsOf(food), occasionsOf(leader));
}

/** Naming one of such foods alone could blame the wrong one. */
function groupCompanions(ranked, occasionsOf) {
  const groups = [];
  for (const food of ranked) {
    const group = groups.find(([leader]) => cannotTellApart(leader, food, occasionsOf));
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
  const countAll = counterFor(windows);
  const { chanceFor, occasionsOf } = testFor(windows, tested.length);

  const ranked = tested
    .map((food) => ({ ...food, counts: countAll(food.windows) }))
    .filter(({ counts }) => isSuspect(counts))
    .map((food) => ({ ...food, chance: chanceFor(food) }))
    .map((food) => ({ ...food, standsOut: beatsChance(food.chance, tested.length) }))
    .sort((a, b) => a.chance - b.chance || b.counts.hits - a.counts.hits || (a.key < b.key ? -1 : 1));

  return groupCompanions(ranked, occasionsOf).map((group) => {
    const [{ key, counts, standsOut }] = group;
    return {
      key,
      items: group.map((food) => food.item),
      beforeBad: counts.hits,
      badDays: counts.total,
      beforeOther: counts.otherHits,
      otherDays: counts.otherTotal,
      standsOut,
      occasions: (rivalLag) => occasionsOf(group[0], rivalLag),
    };
  });
}
