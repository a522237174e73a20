import { MINUTES_PER_DAY, dayNumber, wallMinutes } from '../basics/dates.js';
import { isStillGoing, knownUntil } from './lasting.js';
import { storedKindOf } from './symptomChoices.js';
import { symptomKey } from './symptomUse.js';

/**
 * A symptom's start, on the clock of `wallMinutes`.
 * @typedef {object} Onset
 * @property {string} date
 * @property {number} at
 * @property {number} until
 * @property {number} level Its intensity as far as it is news: 0 if it is no more than usual, or was already there.
 * @property {boolean} isUsual The person has it this strongly on most days.
 * @property {boolean} isStillThere An earlier entry of it, no milder, had not ended yet.
 * @property {boolean} isRough Its time is approximate.
 * @property {string} key Its `symptomKey`.
 * @property {object} symptom
 */

export const REACTION_LEVEL = 3;
export const ONE_REACTION_MINUTES = 120;
/** A symptom that was left as "still going" must not hide its own return for ever. */
const LONGEST_OPEN_MINUTES = 3 * MINUTES_PER_DAY;

// Without the share of the calendar, someone who logs only their flares would seem to have them every day.
const USUAL = { amongDays: 29, fewestDays: 7, shareOfDays: 0.75, shareOfCalendar: 0.5 };

/** The intensity that a symptom stays within on three days of four, if it is there on nearly all of them, or else 0. */
function usualLevel(worstByDay, dayIndex, dayNumbers) {
  const last = Math.min(worstByDay.length, Math.max(USUAL.amongDays, dayIndex + Math.ceil(USUAL.amongDays / 2)));
  const first = Math.max(0, last - USUAL.amongDays);
  const daysAt = [0, 0, 0, 0, 0, 0];
  for (let index = first; index < last; index += 1) daysAt[worstByDay[index]] += 1;
  const enough = Math.max(USUAL.fewestDays, USUAL.shareOfDays * (last - first));
  const calendarDays = dayNumbers[last - 1] - dayNumbers[first] + 1;
  if (last - first - daysAt[0] < Math.max(enough, USUAL.shareOfCalendar * calendarDays)) return 0;
  let within = 0;
  return daysAt.findIndex((days) => (within += days) >= enough);
}

/** One step above a daily symptom's usual level is a reaction, but not a strong one. */
const levelAbove = (usual, intensity) =>
  intensity <= usual ? 0 : intensity === usual + 1 ? Math.min(intensity, REACTION_LEVEL) : intensity;

/**
 * Every symptom but the all-day ones, which have no start.
 * @param {import('./days.js').Day[]} days Logged ones.
 * @returns {Onset[]} In time order.
 */
export function onsetsIn(days) {
  const dayNumbers = days.map(({ date }) => dayNumber(date));
  const histories = new Map();
  const entries = days.flatMap(({ date, symptoms }, dayIndex) =>
    symptoms.map((symptom) => {
      const key = symptomKey(storedKindOf(symptom));
      if (!histories.has(key)) histories.set(key, { worstByDay: new Uint8Array(days.length), until: 0, intensity: 0 });
      const { worstByDay } = histories.get(key);
      worstByDay[dayIndex] = Math.max(worstByDay[dayIndex], symptom.intensity);
      return { key, symptom, date, dayIndex, at: wallMinutes(date, symptom.onset) };
    }),
  );
  const timed = entries.filter(({ symptom }) => !symptom.allDay).sort((a, b) => a.at - b.at);
  return timed.map(({ key, symptom, date, dayIndex, at }) => {
    const history = histories.get(key);
    const { intensity } = symptom;
    const until = Math.max(knownUntil(symptom, date), isStillGoing(symptom) ? at + LONGEST_OPEN_MINUTES : at);
    const isStillThere = at < history.until && intensity <= history.intensity;
    if (!isStillThere) Object.assign(history, { until, intensity });
    const usual = usualLevel(history.worstByDay, dayIndex, dayNumbers);
    const level = isStillThere ? 0 : levelAbove(usual, intensity);
    const isRough = Boolean(symptom.approximate);
    return { date, at, until, level, isUsual: intensity <= usual, isStillThere, isRough, key, symptom };
  });
}

/** Lists of the symptoms that began together. @param {Onset[]} onsets */
export function groupedIntoReactions(onsets) {
  const reactions = [];
  for (const onset of onsets) {
    const last = reactions.at(-1);
    if (last && onset.at - last[0].at <= ONE_REACTION_MINUTES) last.push(onset);
    else reactions.push([onset]);
  }
  return reactions;
}
