import { shiftDate } from '../basics/dates.js';
import { clearBystanders } from './bystanders.js';
import { compareExposures } from './comparisons.js';
import { LONGEST_COMPARED_CYCLE, exposuresOf } from './exposures.js';
import { outcomesFrom } from './outcomes.js';
import { suspectFoods } from './suspects.js';

/** Read this many days before `from`. The extra week tells a period's first day from one of its later days. */
export const PATTERN_LOOKBACK_DAYS = LONGEST_COMPARED_CYCLE + 7;

/**
 * What went with bad days from `from` to `to`, both included.
 * @param {import('../journal/days.js').Journal} journal
 * @returns {{loggedDays: number, badDays: number, suspects: import('./suspects.js').Suspect[],
 *   comparisons: import('./comparisons.js').Comparison[]}}
 */
export function findPatterns(journal, { from, to }) {
  const earliest = shiftDate(from, -PATTERN_LOOKBACK_DAYS);
  const days = journal.days.filter(({ date }) => date >= earliest && date <= to);
  const outcomes = outcomesFrom(from, days);
  const exposures = exposuresOf(journal, outcomes, days);
  const [suspects, comparisons] = clearBystanders(suspectFoods(outcomes), compareExposures(exposures, outcomes));
  return {
    loggedDays: outcomes.length,
    badDays: outcomes.filter(({ onset }) => onset).length,
    suspects,
    comparisons,
  };
}

/** Of a thing's same-day and next-day comparisons, only the one that says more. */
export function strongestComparisons(comparisons) {
  const strongest = new Map();
  for (const comparison of comparisons) {
    const subject = comparison.factorId ?? comparison.kind;
    const held = strongest.get(subject);
    if (!held || (comparison.suspect && !held.suspect)) strongest.set(subject, comparison);
  }
  return [...strongest.values()];
}
