import { shiftDate } from '../basics/dates.js';
import { factorEntry, factorKind } from '../factors/index.js';
import { isInRange } from './range.js';

/**
 * One line of the day-by-day journal and of the CSV.
 * @typedef {object} Entry
 * @property {string} date
 * @property {string | null} [time] Absent for what holds for the whole day.
 * @property {string} kind
 * @property {string} name
 * @property {number | null} [value]
 * @property {string | null} [unit]
 * @property {string} [details]
 * @property {string | null} [note]
 * @property {boolean} [onlyNo] A factor that was answered "no", with nothing more to say.
 */

const MEASURE_UNITS = { sleepHours: 'hours', sleepQuality: 'scale', stress: 'scale', energy: 'scale', cycleDay: null };

const compare = (a, b) => (a > b) - (a < b);
const joined = (...parts) => parts.filter(Boolean).join('; ');
const yesOrNo = (answer, { term }) => term(answer ? 'terms:yes' : 'terms:no');

function logEntries({ log, symptoms }, words) {
  const { term } = words;
  const entry = (field, more) => ({ kind: 'day', name: term(`terms:measure.${field}`), ...more });
  return [
    ...Object.entries(MEASURE_UNITS)
      .filter(([field]) => log[field] != null)
      .map(([field, unit]) => entry(field, { value: log[field], unit })),
    log.transit && entry('transit', { details: term(`terms:transit.${log.transit}`) }),
    log.menstruating != null && entry('menstruating', { details: yesOrNo(log.menstruating, words) }),
    log.noSymptoms && symptoms.length === 0 && entry('noSymptoms'),
  ].filter(Boolean);
}

const mealEntry = (meal, { term, itemWithAmount }) => ({
  kind: 'meal',
  time: meal.time,
  name: term(`terms:mealType.${meal.type}`),
  details: joined(
    meal.items.map(itemWithAmount).join(', '),
    meal.freshness && term(`terms:freshness.${meal.freshness}`),
    meal.approximate && term('entry.approximate'),
  ),
  note: meal.note,
});

export function durationText(minutes, { t }) {
  const parts = { hours: Math.floor(minutes / 60), minutes: minutes % 60 };
  if (parts.hours === 0) return t('duration.minutes', parts);
  return t(parts.minutes === 0 ? 'duration.hours' : 'duration.both', parts);
}

const symptomEntry = (symptom, words) => ({
  kind: 'symptom',
  time: symptom.onset,
  name: words.symptom(symptom),
  value: symptom.intensity,
  unit: 'scale',
  details: joined(
    symptom.durationMinutes && words.t('entry.lasted', { duration: durationText(symptom.durationMinutes, words) }),
    symptom.approximate && words.term('entry.approximate'),
  ),
});

export const helpedText = ({ helped }, { term }) => helped != null && term(helped ? 'entry.helped' : 'entry.noHelp');

const doseEntry = (dose, words) => ({
  kind: 'medicine',
  time: dose.time,
  name: words.factor(dose.factorId),
  details: joined(
    words.term('entry.taken'),
    dose.amount,
    dose.rescue && words.term('entry.rescue'),
    helpedText(dose, words),
  ),
});

function factorEntries(day, kinds, words) {
  return day.factorValues.flatMap(({ factorId, present, amount, time, note }) => {
    const kind = kinds.get(factorId);
    // A dose or a drink outweighs a "no" for its factor, and has a line of its own.
    const { doses, inMeal } = factorEntry(day, factorId);
    const answer = doses.length > 0 || inMeal ? null : present;
    if (answer == null && !note) return [];
    const value = answer == null ? null : amount;
    return {
      kind: kind === 'medicine' ? 'medicine' : 'factor',
      time,
      name: words.factor(factorId),
      value,
      unit: value != null && kind === 'scale' ? 'scale' : null,
      details: answer == null ? '' : yesOrNo(answer, words),
      note,
      onlyNo: answer === false && value == null && !note,
    };
  });
}

const checkEntries = ({ foodId, startDate, checks }, words) =>
  checks
    .filter(({ ate, reaction, note }) => ate != null || reaction != null || note)
    .map(({ dayIndex, ate, reaction, note }) => ({
      date: shiftDate(startDate, dayIndex),
      kind: 'reintroduction',
      name: words.food(foodId),
      value: reaction,
      unit: reaction == null ? null : 'reaction',
      details: ate == null ? '' : words.term(ate ? 'entry.ate' : 'entry.didNotEat'),
      note,
    }));

/** Everything recorded in the range, in time order. @param {import('./facts.js').Facts} facts @returns {Entry[]} */
export function journalEntries({ days, range, factors, reintroductions }, words) {
  const kinds = new Map(factors.map((factor) => [factor.id, factorKind(factor)]));
  const ofDay = (day) =>
    [
      ...logEntries(day, words),
      ...factorEntries(day, kinds, words),
      ...day.meals.map((meal) => mealEntry(meal, words)),
      ...day.symptoms.map((symptom) => symptomEntry(symptom, words)),
      ...day.doses.map((dose) => doseEntry(dose, words)),
    ].map((entry) => Object.assign(entry, { date: day.date }));
  const checks = reintroductions.flatMap((test) => checkEntries(test, words));

  return [...days.flatMap(ofDay), ...checks.filter(({ date }) => isInRange(date, range))].sort(
    (a, b) => compare(a.date, b.date) || compare(a.time ?? '', b.time ?? ''),
  );
}
