import { dayNumber, shiftDate } from '../basics/dates.js';
import { emptyDay, isLoggedDay } from '../journal/days.js';
import { onsetsIn } from '../journal/onsets.js';
import { phaseBoundaries, phasesOf } from '../phases/phases.js';
import { LONGEST_COMPARED_CYCLE, dayObservations } from './dayObservations.js';
import { holdingsIn } from './holdings.js';
import { mealObservations } from './mealObservations.js';
import { occasionsOf } from './occasions.js';
import { outcomesOf } from './reactions.js';
import { WINDOWS, trialsOf, viewOf } from './windows.js';

/** Read this many days before `from`. The extra week tells a period's first day from one of its later days. */
export const PATTERN_LOOKBACK_DAYS = LONGEST_COMPARED_CYCLE + 7;

/**
 * A range of a journal, laid out for testing.
 * @typedef {object} Study
 * @property {import('../journal/days.js').Day[]} days The logged days, from before the range to its end.
 * @property {import('../journal/days.js').Day[]} logged Those in the range.
 * @property {ReturnType<typeof holdingsIn>} holdingOf
 * @property {import('./reactions.js').Onset[]} onsets
 * @property {import('./reactions.js').Outcome} plainOutcome
 * @property {import('./windows.js').View[]} views
 * @property {import('./weighing.js').Open} seen
 * @property {Record<string, import('./windows.js').Trial[]>} trials By window. The first of each has the plain outcome.
 * @property {import('./subjects.js').Observation[]} observations
 */

/** @returns {Generator<void, Study>} */
export function* studyOf(journal, { from, to }) {
  const earliest = shiftDate(from, -PATTERN_LOOKBACK_DAYS);
  const days = journal.days
    .filter(({ date }) => date >= earliest && date <= to)
    .map((day) => ({ ...emptyDay(day.date), ...day }))
    .filter(isLoggedDay);
  const logged = days.filter(({ date }) => date >= from);
  const onsets = onsetsIn(days);
  const outcomes = outcomesOf(onsets);
  yield;
  const units = occasionsOf(logged, phaseBoundaries(phasesOf(journal)));
  const loggedNumbers = new Set(logged.map(({ date }) => dayNumber(date)));
  const views = Object.keys(WINDOWS).map((name) => viewOf(name, units, loggedNumbers));
  yield;
  const trials = trialsOf(views, outcomes, onsets);
  yield;
  const holdingOf = holdingsIn(journal);
  // Reading typed words is the slowest step of a long journal, so it is done ahead, a day at a time.
  for (const { meals } of logged) {
    for (const { items } of meals) items.forEach(holdingOf);
    yield;
  }
  const ofMeals = mealObservations(units, holdingOf);
  yield;
  const observations = [...ofMeals, ...dayObservations({ ...journal, days }, units.days)];
  const seen = Object.fromEntries(views.map((view) => [view.name, view.seen]));
  return { days, logged, holdingOf, onsets, plainOutcome: outcomes[0], views, seen, trials, observations };
}
