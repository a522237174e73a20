import { MINUTES_PER_DAY, minutesOf } from '../basics/dates.js';

/** A day runs from this time to the same time next day, so a flare at 03:00 belongs to the evening before. */
export const NIGHT_ENDS = '06:00';

const HOUR = 60;
const DAWN = minutesOf(NIGHT_ENDS) / HOUR;

/**
 * Where a reaction is looked for: the hours after a meal, or after a day's first midnight.
 * Only the likeliest windows are also tried for `eachSymptom` by itself.
 */
export const WINDOWS = {
  soon: { unit: 'meals', hours: [0, 4], eachSymptom: true },
  slow: { unit: 'meals', hours: [0, 8] },
  late: { unit: 'meals', hours: [6, 18] },
  nextMorning: { unit: 'daysWithMeals', hours: [24, 36], eachSymptom: true },
  sameDay: { unit: 'days', hours: [DAWN, DAWN + 24], eachSymptom: true },
  nextDay: { unit: 'days', hours: [DAWN + 24, DAWN + 48] },
};

/** A tea and the symptom that it was for are often logged in one go. */
const SHORTEST_DELAY_MINUTES = 5;
export const ROUGH_TIME_MINUTES = 60;
const LONGEST_FLARE_DAYS = 3;
const UNWELL_FIRMNESS = 0.3;
const STILL_UNWELL_MINUTES = 6 * HOUR;

const dayAt = (minute) => Math.floor(minute / MINUTES_PER_DAY);

/**
 * One window laid after each occasion.
 * @typedef {object} View
 * @property {keyof typeof WINDOWS} name
 * @property {import('./occasions.js').Occasions} occasions
 * @property {number} opens Minutes after an occasion's `at`.
 * @property {number} closes
 * @property {Uint8Array} seen Whether the journal was kept when the window was open.
 *
 * What followed each occasion, in one window and by one outcome.
 * @typedef {object} Trial
 * @property {View} view
 * @property {import('./reactions.js').Outcome} outcome
 * @property {Int32Array} followedBy The index of the first reaction in each window, or -1.
 * @property {import('./occasions.js').Circumstance} unwell How the user already was when each window opened.
 */

/** @param {Set<number>} loggedDays By `dayNumber`. @returns {View} */
export function viewOf(name, units, loggedDays) {
  const { unit, hours } = WINDOWS[name];
  const occasions = units[unit];
  const [opens, closes] = hours.map((count) => count * HOUR);
  const isSeen = ({ at }) => opens === 0 || loggedDays.has(dayAt(at + (opens + closes) / 2));
  return { name, unit, occasions, opens, closes, seen: Uint8Array.from(occasions.list.map(isSeen)) };
}

/** Whether a symptom began in an occasion's window. A rough time, of either, widens a meal's window. */
export function isInWindow({ opens, closes }, { at, meal, isRough }, onset) {
  const delay = onset.at - at;
  if (!meal) return delay >= opens && delay < closes;
  if (!isRough && !onset.isRough) return delay >= Math.max(opens, SHORTEST_DELAY_MINUTES) && delay <= closes;
  // Lunch is eaten anyway, but a snack just after a symptom may have been had because of it.
  const mayBeComfort = meal.type === 'snack' && delay < 0;
  return !mayBeComfort && delay >= opens - ROUGH_TIME_MINUTES && delay <= closes + ROUGH_TIME_MINUTES;
}

/** Minutes from a meal to a symptom. Rough times give whole hours, or null where they are too close to tell. */
export function delayAfter({ at, isRough }, onset) {
  const delay = onset.at - at;
  if (!isRough && !onset.isRough) return delay;
  return delay < HOUR / 2 ? null : HOUR * Math.round(delay / HOUR);
}

/** @param {import('./reactions.js').Onset[][]} reactions */
export function firstReactions(view, reactions) {
  const { list } = view.occasions;
  const followedBy = new Int32Array(list.length).fill(-1);
  let first = 0;
  list.forEach((occasion, index) => {
    while (first < reactions.length && reactions[first][0].at < occasion.at + view.opens - ROUGH_TIME_MINUTES)
      first += 1;
    const latest = occasion.at + view.closes + ROUGH_TIME_MINUTES;
    for (let next = first; next < reactions.length && reactions[next][0].at <= latest; next += 1) {
      if (!isInWindow(view, occasion, reactions[next][0])) continue;
      followedBy[index] = next;
      break;
    }
  });
  return followedBy;
}

/**
 * A flare goes on whatever is eaten, and people eat differently during one. So each window is marked with the number of
 * days in a row before it that had a reaction, and with whether its own day has had one or a symptom has just begun.
 */
function unwellLevels(view, onsets, counts) {
  const levels = new Int32Array(view.occasions.list.length);
  let [next, flareBegan, flareLasted, lastNews] = [0, -Infinity, -Infinity, -Infinity];
  view.occasions.list.forEach((occasion, index) => {
    const opening = occasion.at + view.opens;
    for (; next < onsets.length && onsets[next].at < opening + SHORTEST_DELAY_MINUTES; next += 1) {
      const onset = onsets[next];
      if (isInWindow(view, occasion, onset)) break;
      if (onset.level > 0) lastNews = onset.at;
      if (!counts(onset)) continue;
      if (dayAt(onset.at) > flareLasted + 1) flareBegan = dayAt(onset.at);
      flareLasted = Math.max(flareLasted, dayAt(Math.max(onset.at, onset.until - DAWN * HOUR)));
    }
    const today = dayAt(opening);
    const daysBefore = flareLasted >= today - 1 ? Math.max(0, Math.min(LONGEST_FLARE_DAYS, today - flareBegan)) : 0;
    levels[index] = 2 * daysBefore + (flareLasted >= today || opening - lastNews <= STILL_UNWELL_MINUTES ? 1 : 0);
  });
  return levels;
}

/**
 * @param {View[]} views
 * @param {import('./reactions.js').Outcome[]} outcomes
 * @returns {Record<string, Trial[]>} By window, in the order of the outcomes.
 */
export function trialsOf(views, outcomes, onsets) {
  const makesUnwell = ({ counted, reactions }) => {
    const level = Math.min(counted.level ?? Infinity, outcomes[0].counted.level);
    const key = counted.symptom && reactions[0][0].key;
    return (onset) => onset.level >= level || onset.key === key;
  };
  const trialsIn = (view) =>
    outcomes
      .filter(({ counted }) => !counted.symptom || WINDOWS[view.name].eachSymptom)
      .map((outcome) => ({
        view,
        outcome,
        followedBy: firstReactions(view, outcome.reactions),
        unwell: {
          levels: unwellLevels(view, onsets, makesUnwell(outcome)),
          firmness: UNWELL_FIRMNESS,
          onlyRaises: true,
        },
      }));
  return Object.fromEntries(views.map((view) => [view.name, trialsIn(view)]));
}
