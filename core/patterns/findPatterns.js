import { isBadDay } from '../journal/days.js';
import { comparisonOf, comparisonsOf, findingsOf } from './comparisons.js';
import { hintsFor } from './hints.js';
import { nextToTest } from './nextToTest.js';
import { ruledOutIn } from './ruledOut.js';
import { findStandouts } from './standouts.js';
import { studyOf } from './study.js';
import { keyOf } from './subjects.js';
import { suspectFoods } from './suspects.js';
import { timesEaten } from './timesEaten.js';
import { doubtsAfter, toleratedFoods } from './tolerated.js';

// The work is written as generators that yield between steps, so that a screen can keep drawing while it runs.

/**
 * @typedef {import('./comparisons.js').Comparison} Comparison
 *
 * @typedef {object} Patterns
 * @property {number} loggedDays
 * @property {number} badDays
 * @property {number} reactionLevel The intensity from which a new symptom is "a reaction".
 * @property {Comparison[]} findings One for each thing that stands out, the strongest first.
 * @property {Comparison[]} comparisons One for everything that is not a food, whatever its verdict.
 * @property {import('./suspects.js').Suspect[]} suspects
 * @property {import('./tolerated.js').Tolerated[]} tolerated
 * @property {import('./nextToTest.js').FoodToTest | null} nextToTest As of the range's last day.
 * @property {ReturnType<typeof hintsFor>} hints
 */

function* groundwork(journal, range) {
  const study = yield* studyOf(journal, range);
  const standouts = yield* findStandouts(study);
  const [isDoubted, isRuledOut] = [doubtsAfter(standouts), ruledOutIn(journal, study.holdingOf)];
  return { study, standouts, isExcluded: (foodId) => isDoubted(foodId) || isRuledOut(foodId) };
}

function* patternSteps(journal, range) {
  const { study, standouts, isExcluded } = yield* groundwork(journal, range);
  const findings = findingsOf(study, standouts);
  return {
    loggedDays: study.logged.length,
    badDays: study.logged.filter(isBadDay).length,
    reactionLevel: study.plainOutcome.counted.level,
    findings,
    comparisons: yield* comparisonsOf(study, standouts),
    suspects: suspectFoods(study, standouts, findings),
    tolerated: yield* toleratedFoods(journal, study, standouts, isExcluded),
    nextToTest: nextToTest(journal, study, range.to, isExcluded),
    hints: findings.length > 0 ? [] : hintsFor(study),
  };
}

function* foodSteps(journal, range, foodId) {
  const { study, standouts, isExcluded } = yield* groundwork(journal, range);
  const [tolerated] = yield* toleratedFoods(journal, study, standouts, (id) => id !== foodId || isExcluded(id));
  const comparison = tolerated ?? comparisonOf(keyOf({ kind: 'food', id: foodId }), study, standouts);
  return { comparison, times: comparison ? timesEaten(study, comparison) : [] };
}

async function atPace(steps, pace) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
    const rest = pace?.();
    if (rest) await rest;
  }
}

/**
 * What went with reactions from `from` to `to`, both included.
 * @param {import('../journal/days.js').Journal} journal From `PATTERN_LOOKBACK_DAYS` before the range.
 * @param {{from: string, to: string}} range
 * @returns {Patterns}
 */
export function findPatterns(journal, range) {
  const steps = patternSteps(journal, range);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** The same for a screen. @param {() => Promise<void> | undefined} pace From `createPacer`. @returns {Promise<Patterns>} */
export const findPatternsAtPace = (journal, range, pace) => atPace(patternSteps(journal, range), pace);

/**
 * One food's comparison, which is null if it was not eaten, and each time that it was.
 * @returns {Promise<{comparison: Comparison | null, times: import('./timesEaten.js').TimeEaten[]}>}
 */
export const foodHistory = (journal, range, foodId, pace) => atPace(foodSteps(journal, range, foodId), pace);
