import { MINUTES_PER_DAY, shiftDate, wallMinutes } from '../basics/dates.js';
import { isPainkiller } from '../factors/index.js';
import { isEmergencySign, symptomKey } from '../journal/symptomChoices.js';
import { NIGHT_ENDS, earliestOnset } from '../patterns/index.js';
import { BODY_SYSTEMS, systemOf } from './symptoms.js';

const SAME_EPISODE_MINUTES = 120;
const MEDICINE_FOR_AN_EPISODE_MINUTES = 6 * 60;

/**
 * Symptoms that each began within two hours of the one before.
 * @typedef {object} Episode
 * @property {string} date
 * @property {string} onset
 * @property {number} start Wall minutes of its first symptom.
 * @property {{from: number, to: number}} treated The wall minutes in which a dose counts as taken for it.
 * @property {object[]} symptoms In order of onset, each with its wall minutes as `at`.
 * @property {string[]} systems
 * @property {number} worst
 */

/** People often log the tablet and then the symptom. A dose soon after the episode before still belongs to that one. */
function treatedFrom([{ dayLogId, onset, approximate }], symptomsBefore) {
  const earliest = wallMinutes(dayLogId, '00:00') + earliestOnset(onset, approximate);
  return symptomsBefore ? Math.max(earliest, symptomsBefore.at(-1).at + SAME_EPISODE_MINUTES + 1) : earliest;
}

/** @param {import('../journal/days.js').Day[]} days @returns {Episode[]} In time order. */
export function findEpisodes(days) {
  const groups = [];
  for (const { date, symptoms } of days) {
    for (const symptom of symptoms.filter(({ allDay }) => !allDay)) {
      const at = wallMinutes(date, symptom.onset);
      const previous = groups.at(-1)?.at(-1);
      if (!previous || at - previous.at > SAME_EPISODE_MINUTES) groups.push([]);
      groups.at(-1).push({ ...symptom, at });
    }
  }
  const firstDoseAt = groups.map((symptoms, index) => treatedFrom(symptoms, groups[index - 1]));
  return groups.map((symptoms, index) => ({
    date: symptoms[0].dayLogId,
    onset: symptoms[0].onset,
    start: symptoms[0].at,
    treated: {
      from: firstDoseAt[index],
      to: Math.min(symptoms.at(-1).at + MEDICINE_FOR_AN_EPISODE_MINUTES, (firstDoseAt[index + 1] ?? Infinity) - 1),
    },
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

function dosesFor({ date, treated }, daysByDate) {
  const belongs = ({ dayLogId, time }) => {
    if (!time) return dayLogId === date;
    const at = wallMinutes(dayLogId, time);
    return at >= treated.from && at <= treated.to;
  };
  return [-1, 0, 1]
    .flatMap((days) => daysByDate.get(shiftDate(date, days))?.doses ?? [])
    .filter((dose) => (dose.rescue !== false || dose.helped != null) && belongs(dose));
}

/**
 * Factor ids, with any painkiller taken beforehand, since one can set off a reaction.
 * What was ticked without a time on the day of a night's episode came after it. The evening before is what counts.
 */
function factorsBefore({ date, onset, treated }, { daysByDate, factors }) {
  const painkillerIds = factors.filter(isPainkiller).map(({ id }) => id);
  const isEarlierPainkiller = ({ factorId, dayLogId, time }) =>
    painkillerIds.includes(factorId) && (time ? wallMinutes(dayLogId, time) < treated.from : dayLogId < date);
  function presentOn(day, cameBefore) {
    const { factorValues = [], doses = [] } = daysByDate.get(day) ?? {};
    const values = factorValues.filter((value) => value.present && cameBefore(value));
    return [...new Set([...doses.filter(isEarlierPainkiller), ...values].map(({ factorId }) => factorId))];
  }
  const atNight = onset < NIGHT_ENDS;
  return {
    sameDay: presentOn(date, ({ time }) => (time ? time <= onset : !atNight)),
    dayBefore: atNight ? presentOn(shiftDate(date, -1), () => true) : [],
  };
}

/** The worst episodes, each with its `lastMeal` (if within a day), `factors` and `doses`. */
export function worstEpisodes({ episodes, daysByDate, factors }, count) {
  return [...episodes]
    .sort(worstFirst)
    .slice(0, count)
    .map((episode) => ({
      ...episode,
      lastMeal: mealsBefore({ date: episode.date, at: episode.start }, MINUTES_PER_DAY, daysByDate).at(-1) ?? null,
      factors: factorsBefore(episode, { daysByDate, factors }),
      doses: dosesFor(episode, daysByDate),
    }));
}
