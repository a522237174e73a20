import { MINUTES_PER_DAY, daysBetween, shiftDate, wallMinutes } from '../basics/dates.js';
import { isPainkiller } from '../factors/index.js';
import { flaresIn } from '../journal/flares.js';
import { daysReached, knownUntil } from '../journal/lasting.js';
import { ONE_REACTION_MINUTES } from '../journal/onsets.js';
import { isEmergencySign } from '../journal/symptomChoices.js';
import { symptomKey } from '../journal/symptomUse.js';
import { NIGHT_ENDS, earliestOnset } from '../patterns/index.js';
import { BODY_SYSTEMS, systemOf } from './symptoms.js';

const MEDICINE_FOR_AN_EPISODE_MINUTES = 6 * 60;

/**
 * A flare, with what a doctor asks about it. Its length is as far as it was known on the range's last day.
 * `treated` holds the wall minutes in which a dose counts as taken for it.
 * @typedef {import('../journal/flares.js').Flare & {systems: string[], treated: {from: number, to: number}}} Episode
 */

/** People often log the tablet and then the symptom. A dose soon after the flare before still belongs to that one. */
function treatedFrom({ date, onset, approximate, start }, flareBefore) {
  const earliest = wallMinutes(date, '00:00') + earliestOnset(onset, approximate);
  const lastOnset = flareBefore?.symptoms.findLast(({ at }) => at <= start).at ?? -Infinity;
  return Math.min(start, Math.max(earliest, lastOnset + ONE_REACTION_MINUTES + 1));
}

/** @param {import('../journal/days.js').Day[]} days With a month before the range. @returns {Episode[]} In time order. */
export function findEpisodes(days, range) {
  return flaresIn(days, range).map((flare, index, flares) => {
    const { date, onset, start, symptoms } = flare;
    const end = symptoms.reduce((latest, symptom) => Math.max(latest, knownUntil(symptom)), start);
    // From 23:30 to 01:30 is one bad night, and not two days.
    const length = daysReached(onset, end - start) + 1;
    const daysLeft = daysBetween(date, range.to) + 1;
    return {
      ...flare,
      ...(length > daysLeft ? { days: daysLeft, minutes: null, ongoing: true } : { days: length }),
      systems: Object.keys(BODY_SYSTEMS).filter((system) => symptoms.some((symptom) => systemOf(symptom) === system)),
      treated: {
        from: treatedFrom(flare, flares[index - 1]),
        to: Math.max(end, symptoms.at(-1).at + MEDICINE_FOR_AN_EPISODE_MINUTES),
      },
    };
  });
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

/** The one episode that a dose was taken for. With no time to go by, that is the worst of its day. */
function episodeOf({ dayLogId, time, symptomId }, episodes) {
  if (symptomId) return episodes.find(({ symptoms }) => symptoms.some(({ id }) => id === symptomId));
  if (!time)
    return episodes.filter(({ date, lastDate }) => date <= dayLogId && dayLogId <= lastDate).sort(worstFirst)[0];
  const at = wallMinutes(dayLogId, time);
  return episodes.findLast(({ treated }) => at >= treated.from && at <= treated.to);
}

function dosesFor(episode, { journal, episodes, courses }) {
  const isRoutine = ({ factorId, dayLogId }) =>
    courses
      .filter(
        (course) => course.factorId === factorId && course.from <= dayLogId && !(course.to && course.to < dayLogId),
      )
      .some(({ regimen }) => regimen.kind === 'scheduled' && !regimen.irregular);
  const mayBeRescue = (dose) => dose.helped != null || (dose.rescue ?? !isRoutine(dose));
  const [from, to] = [shiftDate(episode.date, -1), shiftDate(episode.lastDate, 1)];
  return journal.days
    .flatMap(({ date, doses }) => (date >= from && date <= to ? doses : []))
    .filter((dose) => mayBeRescue(dose) && episodeOf(dose, episodes) === episode);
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
export function worstEpisodes(facts, count) {
  const { episodes, daysByDate } = facts;
  return [...episodes]
    .sort(worstFirst)
    .slice(0, count)
    .map((episode) => ({
      ...episode,
      lastMeal: mealsBefore({ date: episode.date, at: episode.start }, MINUTES_PER_DAY, daysByDate).at(-1) ?? null,
      factors: factorsBefore(episode, facts),
      doses: dosesFor(episode, facts),
    }));
}
