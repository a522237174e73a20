import { median } from '../basics/arithmetic.js';
import { storedKindOf } from '../journal/symptomChoices.js';
import { FEWEST_REACTIONS, bySymptom } from './reactions.js';
import { COUNTS_AS_WITH, UNKNOWN, amountsIn } from './weighing.js';
import { delayAfter } from './windows.js';

/**
 * The plain counts behind a comparison. They cover the whole range, so that the user can find them in the journal.
 * @typedef {object} Counts
 * @property {keyof typeof import('./windows.js').WINDOWS} window
 * @property {{level: number} | {symptom: {type: string, label: string | null}} | null} counted What was counted, where
 *   it is not the plain meaning of "a reaction".
 * @property {{followed: number, total: number}} with
 * @property {{followed: number, total: number}} without
 * @property {number} cameAfter Days on which it came only after the symptoms. They are among those without.
 * @property {number} unseen Occasions with it that count on neither side, as the time after them was not logged.
 * @property {{type: string, label: string | null} | null} usualSymptom One that most of its reactions had.
 * @property {number | null} usualDelay The median minutes from a meal to its reaction, where that can be told.
 */

export const FEWEST_A_SIDE = 5;

/** @returns {Counts} */
export function countsOf(observation, trial, plainOutcome) {
  const { view, outcome, followedBy } = trial;
  const amounts = amountsIn(observation, trial);
  const sides = { with: { followed: 0, total: 0 }, without: { followed: 0, total: 0 } };
  const [reactions, delays] = [[], []];
  for (let index = 0; index < amounts.length; index += 1) {
    if (amounts[index] === UNKNOWN || !view.seen[index]) continue;
    const side = amounts[index] >= COUNTS_AS_WITH ? sides.with : sides.without;
    side.total += 1;
    if (followedBy[index] < 0) continue;
    side.followed += 1;
    if (side === sides.without) continue;
    const [reaction, occasion] = [outcome.reactions[followedBy[index]], view.occasions.list[index]];
    reactions.push(reaction);
    if (occasion.meal) delays.push(delayAfter(occasion, reaction[0]) ?? 0);
  }
  const { indexes } = observation.presence[view.unit];
  const [commonest = []] = bySymptom(reactions.flat());
  const isOfMost = ({ length }) => length >= FEWEST_REACTIONS && 2 * length > reactions.length;
  return {
    window: view.name,
    counted: outcome === plainOutcome ? null : outcome.counted,
    ...sides,
    cameAfter: indexes.filter((index) => view.seen[index] && amounts[index] === 0).length,
    unseen: indexes.filter((index) => !view.seen[index] && amounts[index] >= COUNTS_AS_WITH).length,
    usualSymptom: isOfMost(commonest) ? storedKindOf(commonest[0].symptom) : null,
    usualDelay: (isOfMost(delays) && Math.round(median(delays))) || null,
  };
}

/** At least three reactions, at double the odds or more. Over years, a far smaller difference would pass the test. */
export const isClearlyMore = ({ with: had, without }) =>
  had.followed >= FEWEST_REACTIONS &&
  without.total - without.followed >= FEWEST_A_SIDE &&
  had.followed * (without.total - without.followed) >= 2 * without.followed * (had.total - had.followed);

/** No more reactions than the other occasions would lead one to expect, give or take luck. */
export function isNoMore({ with: had, without }) {
  const expected = (had.total * without.followed) / without.total;
  return had.followed <= expected + Math.sqrt(expected * (1 + had.total / without.total));
}
