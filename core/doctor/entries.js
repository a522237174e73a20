import { MINUTES_PER_DAY, shiftDate, wallMinutes } from '../basics/dates.js';
import { factorEntry, factorKind } from '../factors/index.js';
import { cycleDayOn, periodStarts } from '../journal/cycle.js';
import { worstIntensity } from '../journal/days.js';
import { isStillGoing, laterDaysOf, minutesLasted } from '../journal/lasting.js';
import { amountKey } from '../medicines/index.js';
import { plannedDoses } from './medicineFigures.js';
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
 * @property {boolean} [asPlanned] A planned dose with nothing more to say.
 */

const MEASURE_UNITS = {
  sleepHours: 'hours',
  sleepQuality: 'scale',
  stress: 'scale',
  energy: 'scale',
  stoolCount: null,
  bristolType: null,
  cycleDay: null,
};
const ON_TIME_MINUTES = 120;

const compare = (a, b) => (a > b) - (a < b);
const joined = (...parts) => parts.filter(Boolean).join('; ');
const yesOrNo = (answer, { term }) => term(answer ? 'terms:yes' : 'terms:no');

function logEntries(day, cycleStarts, words) {
  const log = { ...day.log, cycleDay: cycleDayOn(day.date, cycleStarts) };
  const { term } = words;
  const entry = (field, more) => ({ kind: 'day', name: term(`terms:measure.${field}`), ...more });
  return [
    ...Object.entries(MEASURE_UNITS)
      .filter(([field]) => log[field] != null)
      .map(([field, unit]) => entry(field, { value: log[field], unit })),
    log.transit && entry('transit', { details: term(`terms:transit.${log.transit}`) }),
    log.menstruating != null && entry('menstruating', { details: yesOrNo(log.menstruating, words) }),
    log.spotting && entry('spotting', { details: yesOrNo(true, words) }),
    worstIntensity(day) === 0 && entry('noSymptoms'),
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
  if (minutes >= 2 * MINUTES_PER_DAY && minutes % MINUTES_PER_DAY === 0)
    return t('days', { count: minutes / MINUTES_PER_DAY });
  const parts = { hours: Math.floor(minutes / 60), minutes: minutes % 60 };
  if (parts.hours === 0) return t('duration.minutes', parts);
  return t(parts.minutes === 0 ? 'duration.hours' : 'duration.both', parts);
}

/** How long a symptom or flare lasted, or null if that was not recorded. */
export function lengthText({ minutes, days, ongoing }, words) {
  const { t } = words;
  if (ongoing) return days > 1 ? t('length.atLeast', { length: t('days', { count: days }) }) : t('length.notOver');
  if (!minutes && days === 1) return null;
  return minutes
    ? t('length.lasted', { length: durationText(minutes, words) })
    : t('length.inARow', { days: t('onDays', { count: days }) });
}

function symptomEntry(symptom, words) {
  const { allDay, approximate, intensity, onset, note } = symptom;
  const length = { minutes: minutesLasted(symptom), days: laterDaysOf(symptom) + 1, ongoing: isStillGoing(symptom) };
  return {
    kind: 'symptom',
    time: allDay ? null : onset,
    name: words.symptom(symptom),
    value: intensity,
    unit: 'scale',
    details: allDay
      ? words.term('entry.allDay')
      : joined(lengthText(length, words), approximate && words.term('entry.approximate')),
    note,
  };
}

export const helpedText = ({ helped }, { term }) => helped != null && term(helped ? 'entry.helped' : 'entry.noHelp');

/** The planned amount and time, as far as the dose departed from them. */
function departure(dose, slot, words) {
  const minutesOff = dose.time ? wallMinutes(dose.dayLogId, dose.time) - wallMinutes(slot.date, slot.time) : 0;
  const amount = amountKey(dose.amount) !== amountKey(slot.amount) && slot.amount;
  return [amount, Math.abs(minutesOff) > ON_TIME_MINUTES && words.time(slot.time)].filter(Boolean).join(', ');
}

function doseEntry(dose, slot, words) {
  const plan = slot && departure(dose, slot, words);
  return {
    kind: 'medicine',
    time: dose.time,
    name: words.factor(dose.factorId),
    details: joined(
      words.term('entry.taken'),
      dose.amount,
      dose.rescue && words.term('entry.rescue'),
      helpedText(dose, words),
      plan && words.t('entry.planned', { plan }),
    ),
    asPlanned: Boolean(slot) && !plan && dose.helped == null,
  };
}

const skippedEntry = ({ date, time, factorId }, words) => ({
  kind: 'medicine',
  date,
  time,
  name: words.factor(factorId),
  details: words.term('entry.skipped'),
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
export function journalEntries(facts, words, slots = plannedDoses(facts)) {
  const { days, range, factors, reintroductions, journal } = facts;
  const slotOf = new Map(slots.map((slot) => [slot.dose, slot]));
  const cycleStarts = periodStarts(journal.days.map(({ log }) => log));
  const kinds = new Map(factors.map((factor) => [factor.id, factorKind(factor)]));
  const ofDay = (day) =>
    [
      ...logEntries(day, cycleStarts, words),
      ...factorEntries(day, kinds, words),
      ...day.meals.map((meal) => mealEntry(meal, words)),
      ...day.symptoms.map((symptom) => symptomEntry(symptom, words)),
      ...day.doses.map((dose) => doseEntry(dose, slotOf.get(dose), words)),
    ].map((entry) => Object.assign(entry, { date: day.date }));
  const checks = reintroductions.flatMap((test) => checkEntries(test, words));
  const skipped = slots.filter(({ state }) => state === 'skipped').map((slot) => skippedEntry(slot, words));

  return [...days.flatMap(ofDay), ...skipped, ...checks.filter(({ date }) => isInRange(date, range))].sort(
    (a, b) => compare(a.date, b.date) || compare(a.time ?? '', b.time ?? ''),
  );
}
