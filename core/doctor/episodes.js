import { MINUTES_PER_DAY, shiftDate, wallMinutes } from '../dates.js';
import { isEmergencySign, symptomKey } from '../journal/symptomChoices.js';
import { NIGHT_ENDS } from '../patterns/index.js';
import { BODY_SYSTEMS, systemOf } from './symptoms.js';

const SAME_EPISODE_MINUTES = 120;
const MEDICINE_FOR_AN_EPISODE_MINUTES = 6 * 60;

/**
 * Symptoms that each began within two hours of the one before.
 * @typedef {object} Episode
 * @property {string} date
 * @property {string} onset
 * @property {number} start Wall minutes of its first symptom.
 * @property {number} lastStart Wall minutes of its last symptom.
 * @property {number} nextStart Wall minutes of the next episode, or Infinity.
 * @property {object[]} symptoms In order of onset, each with its wall minutes as `at`.
 * @property {string[]} systems
 * @property {number} worst
 */

/** @param {import('../days.js').Day[]} days @returns {Episode[]} In time order. */
export function findEpisodes(days) {
  const groups = [];
  for (const { date, symptoms } of days) {
    for (const symptom of symptoms) {
      const at = wallMinutes(date, symptom.onset);
      const previous = groups.at(-1)?.at(-1);
      if (!previous || at - previous.at > SAME_EPISODE_MINUTES) groups.push([]);
      groups.at(-1).push({ ...symptom, at });
    }
  }
  return groups.map((symptoms, index) => ({
    date: symptoms[0].dayLogId,
    onset: symptoms[0].onset,
    start: symptoms[0].at,
    lastStart: symptoms.at(-1).at,
    nextStart: groups[index + 1]?.[0].at ?? Infinity,
    symptoms,
    systems: Object.keys(BODY_SYSTEMS).filter((system) => symptoms.some((symptom) => systemOf(symptom) === system)),
    worst: symptoms.reduce((worst, { intensity }) => Math.max(worst, intensity), 0),
  }));
}

/** Each symptom once, at its worst, emergency signs and then the strongest first. */
export function distinctSymptoms(episode) {
  const strongestFirst = [...episode.symptoms].sort(
    (a, b) => isEmergencySign(b) - isEmergencySign(a) || b.intensity - a.intensity,
  );
  const seen = new Set();
  return strongestFirst.filter((symptom) => !seen.has(symptomKey(symptom)) && seen.add(symptomKey(symptom)));
}

const hasEmergencySign = (episode) => episode.symptoms.some(isEmergencySign);

const worstFirst = (a, b) =>
  b.worst - a.worst ||
  hasEmergencySign(b) - hasEmergencySign(a) ||
  b.systems.length - a.systems.length ||
  b.symptoms.length - a.symptoms.length ||
  b.start - a.start;

/** The meals eaten in the `minutes` up to `at`, the latest last, each with its wall minutes as `at`. */
export function mealsBefore({ date, at }, minutes, daysByDate) {
  return [shiftDate(date, -1), date]
    .flatMap((day) => daysByDate.get(day)?.meals ?? [])
    .map((meal) => ({ ...meal, at: wallMinutes(meal.dayLogId, meal.time) }))
    .filter((meal) => meal.at <= at && at - meal.at <= minutes);
}

function dosesFor(episode, daysByDate) {
  const end = Math.min(episode.lastStart + MEDICINE_FOR_AN_EPISODE_MINUTES, episode.nextStart - 1);
  const belongs = ({ dayLogId, time }) => {
    if (!time) return dayLogId === episode.date;
    const at = wallMinutes(dayLogId, time);
    return at >= episode.start && at <= end;
  };
  return [episode.date, shiftDate(episode.date, 1)]
    .flatMap((date) => daysByDate.get(date)?.doses ?? [])
    .filter((dose) => (dose.rescue !== false || dose.helped != null) && belongs(dose));
}

/** What was ticked without a time on the day of a night's episode came after it. The evening before is what counts. */
function factorsBefore({ date, onset }, daysByDate) {
  const presentOn = (day) => daysByDate.get(day)?.factorValues.filter(({ present }) => present) ?? [];
  const atNight = onset < NIGHT_ENDS;
  return {
    sameDay: presentOn(date).filter(({ time }) => (time ? time <= onset : !atNight)),
    dayBefore: atNight ? presentOn(shiftDate(date, -1)) : [],
  };
}

/** The worst episodes, each with its `lastMeal` (if within a day), `factors` and `doses`. */
export function worstEpisodes(episodes, daysByDate, count) {
  return [...episodes]
    .sort(worstFirst)
    .slice(0, count)
    .map((episode) => ({
      ...episode,
      lastMeal: mealsBefore({ date: episode.date, at: episode.start }, MINUTES_PER_DAY, daysByDate).at(-1) ?? null,
      factors: factorsBefore(episode, daysByDate),
      doses: dosesFor(episode, daysByDate),
    }));
}
