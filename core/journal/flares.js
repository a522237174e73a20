// The one definition of a flare and of a constant symptom. docs/journal.md gives it in words.
import { median } from '../basics/arithmetic.js';
import { dayNumber, shiftDate } from '../basics/dates.js';
import { BAD_DAY_INTENSITY, isLoggedDay } from './days.js';
import { isStillGoing, knownUntil, laterDaysOf, minutesLasted } from './lasting.js';
import { ONE_REACTION_MINUTES, REACTION_LEVEL, onsetsIn } from './onsets.js';
import { isEmergencySign, storedKindOf } from './symptomChoices.js';
import { symptomKey } from './symptomUse.js';

/**
 * One stretch of being unwell that reached 4 or 5 or had an emergency sign, however many symptoms and days it has.
 * @typedef {object} Flare
 * @property {string} date The day that it began.
 * @property {string} onset
 * @property {boolean} approximate Whether that onset is.
 * @property {number} start The same in wall minutes.
 * @property {string} lastDate
 * @property {number} days From `date` to `lastDate`, both included.
 * @property {number | null} minutes Its length, if the end of its last symptom was recorded.
 * @property {boolean} ongoing It has not been marked as over, so it lasted at least `days`.
 * @property {number} worst
 * @property {object[]} symptoms Its entries in order of onset, each with its wall minutes as `at`.
 *
 * @typedef {{from?: string, to?: string}} Range
 */

/** An entry with a shorter length than this was over, so the next one of its kind is a new attack. */
const MOST_OF_A_DAY_MINUTES = 6 * 60;

const isWithin = (date, { from, to }) => !(date < from || date > to);
const isConstant = ({ isUsual, symptom }) => isUsual && !isEmergencySign(symptom);

/** A milder stretch is only its symptoms. */
const isFlare = ({ worst, symptoms }) => worst >= BAD_DAY_INTENSITY || symptoms.some(isEmergencySign);

/** A mild symptom must not swallow the real flare that follows it. */
const flaresUp = (before, next) => before < REACTION_LEVEL && next >= REACTION_LEVEL;

/** A stretch of time with its entries. One entry, a run of one symptom and a whole flare are each such a stretch. */
function stretchOf({ symptom, date, at }) {
  return {
    start: at,
    end: knownUntil(symptom, date),
    lastDay: dayNumber(date) + laterDaysOf(symptom),
    worst: symptom.intensity,
    lastToEnd: symptom,
    symptoms: [{ ...symptom, dayLogId: date, at }],
  };
}

function extend(stretch, by) {
  if (by.end > stretch.end) Object.assign(stretch, { end: by.end, lastToEnd: by.lastToEnd });
  stretch.lastDay = Math.max(stretch.lastDay, by.lastDay);
  stretch.worst = Math.max(stretch.worst, by.worst);
  stretch.symptoms.push(...by.symptoms);
}

function continues(run, { symptom, date, at }) {
  if (flaresUp(run.lastToEnd.intensity, symptom.intensity)) return false;
  if (at <= run.end + ONE_REACTION_MINUTES) return true;
  const wasOver = (minutesLasted(run.lastToEnd) ?? Infinity) < MOST_OF_A_DAY_MINUTES;
  return !wasOver && dayNumber(date) <= run.lastDay + 1;
}

/** The entries of one symptom, day after day, as one stretch. In order of their start. */
function runsOf(onsets) {
  const runs = [];
  const latest = new Map();
  for (const onset of onsets) {
    const run = latest.get(onset.key);
    if (run && continues(run, onset)) extend(run, stretchOf(onset));
    else runs.push(latest.set(onset.key, stretchOf(onset)).get(onset.key));
  }
  return runs;
}

/** Runs that began together, or one during the other, as one stretch. */
function overlapping(runs) {
  const joined = [];
  let open = [];
  for (const run of runs) {
    open = open.filter(({ end }) => run.start <= end + ONE_REACTION_MINUTES);
    const host = open.findLast(
      ({ start, worst }) => run.start - start <= ONE_REACTION_MINUTES || !flaresUp(worst, run.worst),
    );
    if (host) extend(host, run);
    else [joined, open].forEach((list) => list.push(run));
  }
  return joined;
}

function flareOf({ start, end, lastDay, worst, lastToEnd, symptoms }) {
  const [{ dayLogId: date, onset, approximate }] = symptoms.sort((a, b) => a.at - b.at);
  const days = lastDay - dayNumber(date) + 1;
  const ongoing = symptoms.some(isStillGoing);
  const minutes = !ongoing && minutesLasted(lastToEnd) ? end - start : null;
  const lastDate = shiftDate(date, days - 1);
  return { date, onset, approximate: Boolean(approximate), start, lastDate, days, minutes, ongoing, worst, symptoms };
}

/**
 * The flares that began in the range, in time order.
 * @param {import('./days.js').Day[]} days With a month before the range, to tell what is usual and what had begun.
 * @param {Range} [range]
 * @returns {Flare[]}
 */
export function flaresIn(days, range = {}) {
  const onsets = onsetsIn(days.filter(isLoggedDay)).filter((onset) => !isConstant(onset));
  return overlapping(runsOf(onsets))
    .filter(isFlare)
    .map(flareOf)
    .filter(({ date }) => isWithin(date, range));
}

/**
 * The range's constant symptoms, the most frequent first: those logged as all day, and those that the
 * person has as strongly on most days.
 * @param {import('./days.js').Day[]} days The same as for `flaresIn`.
 * @param {Range} [range]
 * @returns {{key: string, type: string, label: string | null, days: number, usual: number, worst: number}[]}
 */
export function constantSymptomsIn(days, range = {}) {
  const onsets = onsetsIn(days.filter(isLoggedDay));
  const everyday = new Set(onsets.filter(isConstant).map(({ symptom }) => symptom));
  const found = new Map();
  for (const { date, symptoms } of days.filter((day) => isWithin(day.date, range))) {
    for (const symptom of symptoms.filter((each) => each.allDay || everyday.has(each))) {
      const kind = storedKindOf(symptom);
      const key = symptomKey(kind);
      const { byDate } = found.get(key) ?? found.set(key, { key, ...kind, byDate: new Map() }).get(key);
      byDate.set(date, Math.max(byDate.get(date) ?? 0, symptom.intensity));
    }
  }
  return [...found.values()]
    .map(({ byDate, ...kind }) => {
      const levels = [...byDate.values()];
      return { ...kind, days: levels.length, usual: median(levels), worst: Math.max(...levels) };
    })
    .sort((a, b) => b.days - a.days);
}
