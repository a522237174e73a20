// How far one logged symptom reaches. It is stored once, on the day that it began.
import { MINUTES_PER_DAY, minutesOf, shiftDate, wallMinutes } from '../basics/dates.js';
import { MAX_DURATION_MINUTES, MAX_LATER_DAYS } from '../schema/days.js';
import { symptomKey } from './symptomUse.js';

/** What is over before this minute of the night belongs to the evening before, and leaves the new day clear. */
const DAWN = 5 * 60;

/** A length outweighs the mark, which release 1.0 cannot clear when it sets one. */
export const isStillGoing = ({ ongoing, durationMinutes }) => Boolean(ongoing) && !durationMinutes;

/** Its length, or null if that is not known to the minute, as for one that went on for over a week. */
export const minutesLasted = ({ durationMinutes, laterDays }) =>
  durationMinutes === MAX_DURATION_MINUTES && laterDays ? null : (durationMinutes ?? null);

/** How many further days a symptom reaches that began at `onset` and lasted so long. */
export const daysReached = (onset, minutes) =>
  Math.max(0, Math.ceil((minutesOf(onset) + minutes - DAWN) / MINUTES_PER_DAY) - 1);

/** The days after its own on which it is known to have been there. "Still going" counts as far as it was confirmed. */
export function laterDaysOf(symptom) {
  const minutes = minutesLasted(symptom);
  return Math.min(MAX_LATER_DAYS, minutes ? daysReached(symptom.onset, minutes) : (symptom.laterDays ?? 0));
}

/** The last wall minute at which it is known to have been there. */
export function knownUntil(symptom, date = symptom.dayLogId) {
  const minutes = minutesLasted(symptom);
  if (minutes || !symptom.laterDays) return wallMinutes(date, symptom.onset) + (minutes ?? 0);
  return wallMinutes(date, '23:59') + symptom.laterDays * MINUTES_PER_DAY;
}

/** The first day whose symptoms can last into `date`. */
export const earliestReaching = (date) => shiftDate(date, -MAX_LATER_DAYS);

/**
 * Every symptom that a day had: those that lasted into it, then its own. One that was logged again on the day, to say
 * how strong it is now, counts at that intensity.
 * @param {import('./days.js').Day} day
 */
export function symptomsOn({ carried, symptoms }) {
  if (!carried) return symptoms;
  const ownKeys = symptoms.map(symptomKey);
  return [...carried.filter((symptom) => !ownKeys.includes(symptomKey(symptom))), ...symptoms];
}
