import { sum } from '../basics/arithmetic.js';
import { daysBetween, shiftDate } from '../basics/dates.js';
import { isBadDay, isLoggedDay, worstIntensity } from '../journal/days.js';
import { flaresIn } from '../journal/flares.js';
import { checkInsOf } from '../reintroductions/checkIns.js';
import { treatmentTurns } from './turns.js';

/**
 * @typedef {object} SpanCounts
 * @property {string} from
 * @property {string} to
 * @property {number} logged Days with any entry. The other counts are out of these.
 * @property {number} symptomDays
 * @property {number} badDays
 * @property {number} flares Those that began in the span.
 * @property {number} rescueDoses
 * @property {number} unanswered Logged days with neither a symptom nor "No symptoms".
 *
 * @typedef {object} Comparison
 * @property {import('./turns.js').Turn} turn
 * @property {number} days The length of each span.
 * @property {SpanCounts} before
 * @property {SpanCounts} since
 * @property {'before' | 'since' | null} tooLittle The span with too few logged days. Show no counts then.
 * @property {boolean} unevenlyLogged One span says how the person was on far more days than the other.
 * @property {import('./turns.js').Turn[]} otherTurns Whatever else changed in the two spans.
 * @property {object[]} tests The reintroductions whose food was eaten in them.
 */

export const MEASURES_COMPARED = ['symptomDays', 'badDays', 'flares', 'rescueDoses'];
export const FEWEST_LOGGED_DAYS = 7;
export const LONGEST_SPAN_DAYS = 84;
/** A young journal shortens the spans, but not below the length of an avoidance phase. */
const SHORTEST_CUT_DAYS = 14;
const EVEN_SHARE = 2 / 3;

const within = (from, to) => (entry) => entry.date >= from && entry.date <= to;

function countsIn(logged, flares, from, to) {
  const days = logged.filter(within(from, to));
  return {
    from,
    to,
    logged: days.length,
    symptomDays: days.filter((day) => worstIntensity(day) > 0).length,
    badDays: days.filter(isBadDay).length,
    flares: flares.filter(within(from, to)).length,
    rescueDoses: sum(days.map(({ doses }) => doses.filter(({ rescue }) => rescue).length)),
    unanswered: days.filter((day) => worstIntensity(day) === null).length,
  };
}

/**
 * For each turn, the days from it on beside as many days before it.
 * @param {import('../journal/days.js').Journal} journal The whole of it, or from five months before the first turn wanted.
 * @param {string} upTo Today, or the last day of a printed range.
 * @returns {Comparison[]} In date order.
 */
export function beforeAndSince(journal, upTo, turns = treatmentTurns(journal, upTo)) {
  if (turns.length === 0) return [];
  const logged = journal.days.filter((day) => day.date <= upTo && isLoggedDay(day));
  const flares = flaresIn(logged);
  const tests = (journal.reintroductions ?? []).map((test) => [test, checkInsOf(test).filter(({ ate }) => ate)]);

  return turns.map((turn) => {
    const earliest = logged.find(within(shiftDate(turn.date, -LONGEST_SPAN_DAYS), turn.date)) ?? turn;
    const journalBefore = Math.max(SHORTEST_CUT_DAYS, daysBetween(earliest.date, turn.date));
    const days = Math.min(daysBetween(turn.date, turn.until) + 1, journalBefore, LONGEST_SPAN_DAYS);
    const before = countsIn(logged, flares, shiftDate(turn.date, -days), shiftDate(turn.date, -1));
    const since = countsIn(logged, flares, turn.date, shiftDate(turn.date, days - 1));
    const isInSpans = within(before.from, since.to);
    const isUneven = (count) =>
      Math.min(count(before), count(since)) < EVEN_SHARE * Math.max(count(before), count(since));
    return {
      turn,
      days,
      before,
      since,
      tooLittle: ['before', 'since'].find((side) => ({ before, since })[side].logged < FEWEST_LOGGED_DAYS) ?? null,
      unevenlyLogged: isUneven((span) => span.logged) || isUneven((span) => span.logged - span.unanswered),
      // What began on the very first day held throughout.
      otherTurns: turns.filter((other) => other !== turn && other.date !== before.from && isInSpans(other)),
      tests: tests.filter(([, eaten]) => eaten.some(isInSpans)).map(([test]) => test),
    };
  });
}
