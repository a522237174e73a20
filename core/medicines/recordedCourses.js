// Works out how a medicine was taken from its doses alone. People forget to log doses, so one odd day changes nothing.
import { median } from '../basics/arithmetic.js';
import { daysBetween, minutesOf, timeFromMinutes, weekdayOf } from '../basics/dates.js';
import { frequencies } from '../basics/grouped.js';
import { amountKey } from './plans.js';

/** @typedef {{date: string, doses: object[]}} DoseDay A logged day, with one medicine's regular doses. */

const FEWEST_DAYS = 3;
const PAUSE_LOGGED_DAYS = 10;
const MOST_PATTERNS = 12;

// What it costs to explain a day by a regimen, and to assume a change of regimen. A new amount is believed on its
// third day. Fewer doses a day look like forgotten logging, and are believed on the eleventh.
const COST = { forgotten: 3, different: 15, change: 31 };

const amountsOf = ({ doses }) => doses.map(({ amount }) => amountKey(amount)).sort();
const gapsOf = (days) => days.slice(1).map(({ date }, index) => daysBetween(days[index].date, date));

const commonestFirst = (values) => frequencies(values).map(([value]) => value);

function costOf(amounts, pattern) {
  const left = [...pattern];
  for (const amount of amounts) {
    if (!left.includes(amount)) return COST.different;
    left.splice(left.indexOf(amount), 1);
  }
  return left.length > 0 ? COST.forgotten : 0;
}

/** The cheapest way to read the days as stretches with one pattern of amounts each, by Viterbi's algorithm. */
function stretchesOf(days) {
  const seen = days.map(amountsOf);
  const patterns = commonestFirst(seen.map((amounts) => JSON.stringify(amounts)))
    .slice(0, MOST_PATTERNS)
    .map((text) => JSON.parse(text));
  const cheapest = (paths) => paths.reduce((best, path) => (path.cost < best.cost ? path : best));

  let paths = patterns.map((pattern) => ({ pattern, cost: 0, start: 0, earlier: null }));
  seen.forEach((amounts, index) => {
    const best = cheapest(paths);
    const changed = { cost: best.cost + COST.change, start: index, earlier: best };
    paths = paths.map((stayed) => {
      const path = changed.cost < stayed.cost ? { ...stayed, ...changed } : stayed;
      return { ...path, cost: path.cost + costOf(amounts, path.pattern) };
    });
  });

  const stretches = [];
  for (let path = cheapest(paths), end = days.length; path; end = path.start, path = path.earlier) {
    stretches.unshift({ pattern: path.pattern, taken: days.slice(path.start, end) });
  }
  return stretches;
}

/** Splits at each pause: a long row of logged days without a dose. Days that were not logged say nothing. */
function runsOf(days) {
  const taken = days.map((day, index) => ({ ...day, index })).filter(({ doses }) => doses.length > 0);
  if (taken.length < FEWEST_DAYS) return [];
  const pause = Math.max(PAUSE_LOGGED_DAYS, 4 * median(gapsOf(taken)));
  const runs = [];
  taken.forEach((day, at) => {
    if (at === 0 || day.index - taken[at - 1].index > pause) runs.push([]);
    runs.at(-1).push(day);
  });
  return runs
    .filter((run) => run.length >= FEWEST_DAYS)
    .map((run) => ({ run, began: run[0].index >= pause, ended: days.length - run.at(-1).index > pause }));
}

function rhythmOf(taken, logged) {
  const gaps = gapsOf(taken);
  const [usualGap] = commonestFirst(gaps);
  const shareOfGaps = (fits) => gaps.filter(fits).length / gaps.length;
  const keepsInterval =
    usualGap > 1 && shareOfGaps((gap) => gap === usualGap) > 0.5 && shareOfGaps((gap) => gap % usualGap === 0) >= 0.85;
  if (keepsInterval && usualGap !== 7) return { everyDays: usualGap, countedFrom: taken.at(-1).date };

  const weekdays = [...new Set(taken.map(({ date }) => weekdayOf(date)))].sort();
  const onThose = logged.filter(({ date }) => weekdays.includes(weekdayOf(date))).length;
  const keepsWeekdays = logged.length - onThose >= 4 && taken.length >= Math.max(2 * weekdays.length, 0.75 * onThose);
  if (keepsWeekdays) return { weekdays };
  return taken.length > logged.length / 2 ? {} : { irregular: true };
}

/** The doses of a full day, in their commonest order, each at its middle time. */
function usualSlots(taken, pattern) {
  const orderOf = ({ doses }) => JSON.stringify(doses.map(({ amount }) => amountKey(amount)));
  const full = taken.filter((day) => costOf(amountsOf(day), pattern) === 0);
  const [usualOrder] = commonestFirst((full.length > 0 ? full : taken).map(orderOf));
  const usual = taken.filter((day) => orderOf(day) === usualOrder);
  return usual.at(-1).doses.map(({ amount = null }, index) => {
    const minutes = usual.flatMap(({ doses }) => doses[index].time ?? []).map(minutesOf);
    return { time: minutes.length > 0 ? timeFromMinutes(Math.round(median(minutes))) : null, amount };
  });
}

/**
 * @param {DoseDay[]} days Every logged day of a span in date order, with or without doses.
 * @returns {Omit<import('./history.js').Course, 'factorId'>[]}
 */
export const recordedCourses = (days) =>
  runsOf(days).flatMap(({ run, began, ended }) =>
    stretchesOf(run).map(({ pattern, taken }, index, stretches) => {
      const logged = days.slice(taken[0].index, taken.at(-1).index + 1);
      return {
        source: 'doses',
        from: taken[0].date,
        to: ended && index === stretches.length - 1 ? taken.at(-1).date : null,
        startKnown: began || index > 0,
        regimen: { kind: 'scheduled', slots: usualSlots(taken, pattern), ...rhythmOf(taken, logged) },
      };
    }),
  );
