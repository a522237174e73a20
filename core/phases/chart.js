import { datesBetween, daysBetween, shiftDate } from '../basics/dates.js';
import { isSameTreatment } from './turns.js';

/**
 * @typedef {object} Chart
 * @property {string} from
 * @property {string} to
 * @property {(number | null)[]} worsts Each day's `worstIntensity`.
 * @property {import('./turns.js').Turn[]} marked The turns of the treatment that is looked at.
 * @property {import('./turns.js').Turn[]} others What else changed in the compared spans.
 */

/** Beyond this, a phone cannot tell one day's bar from the next. */
const MOST_DAYS = 200;
const FEWEST_DAYS_BEFORE = 14;
const DAYS_AFTER = 7;

/**
 * The days around all turns of a phase or medicine, or only around the shown one if they lie far apart.
 * @param {import('./beforeAndSince.js').Comparison} shown
 * @param {{comparisons: object[], worstByDate: Record<string, number | null>}} found
 * @returns {Chart}
 */
export function chartAround(shown, { comparisons, worstByDate }, today) {
  const reachOf = (some) => [
    some.flatMap(({ before, turn }) => [before.from, shiftDate(turn.date, -FEWEST_DAYS_BEFORE)]).sort()[0],
    [shiftDate(some.at(-1).since.to, DAYS_AFTER), today].sort()[0],
  ];
  const whole = reachOf(comparisons.filter(({ turn }) => turn.subjectId === shown.turn.subjectId));
  const [from, to] = daysBetween(...whole) < MOST_DAYS ? whole : reachOf([shown]);
  const turns = comparisons.map(({ turn }) => turn).filter(({ date }) => date >= from && date <= to);
  return {
    from,
    to,
    worsts: datesBetween(from, to).map((date) => worstByDate[date] ?? null),
    marked: turns.filter((turn) => isSameTreatment(turn, shown.turn)),
    others: shown.otherTurns.filter((turn) => !isSameTreatment(turn, shown.turn)),
  };
}
