import { mean } from '../basics/arithmetic.js';
import { isKindOf, partsWithin } from '../foods/index.js';
import { FEWEST_A_SIDE, countsOf, isClearlyMore, isNoMore } from './counting.js';
import { FEWEST_REACTIONS } from './reactions.js';
import { keyOf } from './subjects.js';
import { COUNTS_AS_WITH, UNKNOWN, amountsIn, weigh } from './weighing.js';

/**
 * How often a reaction followed the meals or days with something, and those without it.
 * @typedef {import('./counting.js').Counts & ComparisonVerdict} Comparison
 *
 * @typedef {object} ComparisonVerdict
 * @property {string} key
 * @property {import('./subjects.js').Subject} subject What the counts are of.
 * @property {import('./subjects.js').Subject[]} companions What the journal cannot tell from it.
 * @property {string[]} subjects The ids of both.
 * @property {'standsOut' | 'bystander' | 'couldBeChance' | 'noLink' | 'needsMore'} verdict A bystander's counts are
 *   explained by something else that stands out.
 * @property {{with: number, without: number, reactions: number}} missing How many more of each it takes to compare.
 * @property {true} [onlyInRecipes] It stands out, but no meal names it.
 * @property {Comparison} [otherDay] For what is recorded by the day, the same or the next day: whichever this is not.
 */

/** A bystander came with the findings this much more often than not having it did, and has less evidence without them. */
const BYSTANDER = { overlap: 1.5, evidence: 1 };
/** The plain meaning of "a reaction" is easier to read, so it is shown if it keeps this share of the evidence. */
const PLAIN_ENOUGH = 0.6;
const SHARE_OF_HIGH_LOADS = 1 / 3;

/** A comparison that has no verdict yet. */
export function compared(study, observation, trial, companions = []) {
  const { subject } = observation;
  const counts = countsOf(observation, trial, study.plainOutcome);
  const missing = {
    with: Math.max(0, FEWEST_A_SIDE - counts.with.total),
    without: Math.max(0, FEWEST_A_SIDE - counts.without.total),
    reactions: Math.max(0, FEWEST_REACTIONS - counts.with.followed - counts.without.followed),
  };
  const subjects = [...new Set([subject, ...companions].map(({ id }) => id))];
  return { key: keyOf(subject), subject, companions, subjects, ...counts, missing };
}

function standingOut(study, { observation, trial }, group) {
  const [plain] = study.trials[trial.view.name];
  const evidenceBy = (one) => weigh(observation, one, study.seen);
  const isPlain =
    trial === plain ||
    (evidenceBy(plain) >= PLAIN_ENOUGH * evidenceBy(trial) && isClearlyMore(countsOf(observation, plain)));
  const companions = group.map((member) => member.observation.subject).filter((other) => other !== observation.subject);
  const onlyInRecipes = observation.timesNamed === 0 && !observation.subject.anyKind;
  return {
    ...compared(study, observation, isPlain ? plain : trial, companions),
    ...(onlyInRecipes && { onlyInRecipes }),
    verdict: 'standsOut',
  };
}

/** Whether a food is, or is made with, the subject of a finding. */
export const isCoveredBy = ({ kind, id, anyKind }, foodId) =>
  kind === 'food' && partsWithin(foodId).some((part) => (anyKind ? isKindOf(part, id) : part === id));

function isExplained(observation, trial, open) {
  const { seen, name } = trial.view;
  const [had, without] = [[], []];
  amountsIn(observation, trial).forEach((amount, index) => {
    if (seen[index] && amount !== UNKNOWN) (amount >= COUNTS_AS_WITH ? had : without).push(1 - open[name][index]);
  });
  return mean(had) > BYSTANDER.overlap * mean(without) && weigh(observation, trial, open) < BYSTANDER.evidence;
}

function notStandingOut(study, { groups, open }, observation, window) {
  const [trial] = study.trials[window];
  const comparison = compared(study, observation, trial);
  const { food, id } = observation.subject;

  if (food && groups.flat().some((member) => isCoveredBy(member.observation.subject, id)))
    return { ...comparison, verdict: 'bystander' };
  if (Object.values(comparison.missing).some(Boolean)) return { ...comparison, verdict: 'needsMore' };
  if (isNoMore(comparison)) return { ...comparison, verdict: 'noLink' };
  return {
    ...comparison,
    verdict: groups.length > 0 && isExplained(observation, trial, open) ? 'bystander' : 'couldBeChance',
  };
}

/** Of foods that were in the very same meals, the one that the user logs by name leads: bread, and not its yeast. */
function leaderOf(group) {
  const mealsOf = ({ observation }) => String(observation.timesNamed >= 0 && observation.presence.meals.indexes);
  const hasPage = ({ observation: { subject } }) => (subject.food.foodId || subject.food.ownId ? 1 : 0);
  const twins = group[0].observation.subject.food
    ? group.filter((member) => mealsOf(member) === mealsOf(group[0]))
    : [];
  twins.sort((a, b) => hasPage(b) - hasPage(a) || b.observation.timesNamed - a.observation.timesNamed);
  return twins[0] ?? group[0];
}

/** @returns {Comparison[]} */
export const findingsOf = (study, { groups }) => groups.map((group) => standingOut(study, leaderOf(group), group));

/** Until the load stands out, it is divided where about a third of the meals are high. Symptoms play no part. */
function plainestOf(readings, study) {
  if (readings[0].subject.kind !== 'load') return readings[0];
  const wanted = SHARE_OF_HIGH_LOADS * study.seen.soon.length;
  const distanceOf = ({ presence }) =>
    Math.abs(presence.meals.amounts.filter((amount) => amount >= COUNTS_AS_WITH).length - wanted);
  return readings.reduce((best, reading) => (distanceOf(reading) < distanceOf(best) ? reading : best));
}

/** One subject's comparison, whatever its verdict. A finding's is the finding itself. @returns {Comparison | null} */
export function comparisonOf(key, study, standouts) {
  const readings = study.observations.filter(({ subject }) => keyOf(subject) === key);
  if (readings.length === 0) return null;
  const isOwn = (member) => readings.includes(member.observation);
  const group = standouts.groups.find((members) => members.some(isOwn));
  const observation = group?.find(isOwn).observation ?? plainestOf(readings, study);
  const windows = Object.keys(observation.windows);
  const comparison = group
    ? standingOut(study, group.find(isOwn), group)
    : notStandingOut(study, standouts, observation, windows[0]);
  const other = windows.includes('nextDay') && windows.find((window) => window !== comparison.window);
  return other ? { ...comparison, otherDay: notStandingOut(study, standouts, observation, other) } : comparison;
}

const VERDICT_ORDER = ['standsOut', 'couldBeChance', 'bystander', 'noLink', 'needsMore'];

/** One for everything that is not a food, the most telling first. @returns {Comparison[]} */
export function* comparisonsOf(study, standouts) {
  const subjects = study.observations.map(({ subject }) => subject).filter(({ kind }) => kind !== 'food');
  const comparisons = [];
  for (const key of new Set(subjects.map(keyOf))) {
    comparisons.push(comparisonOf(key, study, standouts));
    yield;
  }
  const rankOf = ({ verdict }) => VERDICT_ORDER.indexOf(verdict);
  return comparisons.sort((a, b) => rankOf(a) - rankOf(b) || (a.key < b.key ? -1 : 1));
}
