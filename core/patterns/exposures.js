import { periodStarts } from '../journal/cycle.js';
import { dayNumber } from '../basics/dates.js';
import { factorEntry, factorKind, isPainkiller } from '../factors/index.js';
import { cameBeforeSymptoms } from './beforeSymptoms.js';
import { isRemedy } from './remedies.js';

/**
 * Something other than a food that a day can have.
 * @typedef {object} Exposure
 * @property {object} subject The fields that name it in a comparison.
 * @property {(0 | 1)[]} lags Whether it is held against the same day, the next day or both.
 * @property {(day: import('../journal/days.js').Day) => boolean | string | null} on True, false, the time at which it
 *   happened, or null when the day does not say.
 * @property {boolean} [followsNight] It is rated after the night, so a flare in that night may have caused it.
 */

export const SHORT_SLEEP_HOURS = 6;
const POOR_SLEEP_QUALITY = 2;
export const HIGH_STRESS = 4;
const DAYS_BEFORE_PERIOD = 3;
const DAYS_AFTER_PERIOD_START = 2;
/** Later than this after a period's start, the next period may simply not have been logged. */
export const LONGEST_COMPARED_CYCLE = 35;
/** With a smaller share of days without it, a factor is compared by its amount. */
const ALMOST_DAILY = 0.2;

/** A factor ticked without a time belongs to the waking day, so it did not come before a flare in the night. */
export const NIGHT_ENDS = '06:00';

const BOTH_DAYS = [0, 1];

function shortSleep({ log: { sleepHours, sleepQuality } }) {
  if (sleepHours == null && sleepQuality == null) return null;
  return (sleepHours ?? Infinity) < SHORT_SLEEP_HOURS || (sleepQuality ?? Infinity) <= POOR_SLEEP_QUALITY;
}

const highStress = ({ log }) => (log.stress == null ? null : log.stress >= HIGH_STRESS);

function leftovers({ meals }) {
  if (meals.length === 0) return null;
  return meals.find((meal) => meal.freshness === 'leftover')?.time ?? false;
}

/** Days are mostly asked about in date order, so the search goes on from the last one's cycle. */
function aroundPeriod(days) {
  const starts = periodStarts(days.map((day) => day.log)).map(dayNumber);
  let current = 0;
  return ({ date }) => {
    const number = dayNumber(date);
    if (number < starts[current] - DAYS_BEFORE_PERIOD) current = 0;
    while (starts[current + 1] - DAYS_BEFORE_PERIOD <= number) current += 1;
    const offset = number - starts[current];
    return offset >= -DAYS_BEFORE_PERIOD && offset < LONGEST_COMPARED_CYCLE ? offset <= DAYS_AFTER_PERIOD_START : null;
  };
}

/** Zero for "no", and null where no amount is known. */
const amountOf = ({ present, amount }) => (present === false ? 0 : present && amount);

/** For a factor had almost daily, the amount that splits its days most evenly. Symptoms play no part in the choice. */
function dividingAmount(factor, outcomes) {
  const daysByAmount = new Map();
  let recorded = 0;
  for (const { day } of outcomes) {
    const amount = amountOf(factorEntry(day, factor.id));
    if (amount === null) continue;
    daysByAmount.set(amount, (daysByAmount.get(amount) ?? 0) + 1);
    recorded += 1;
  }
  const daysWithout = daysByAmount.get(0) ?? 0;
  if (daysWithout >= ALMOST_DAILY * recorded) return null;

  const unevenness = (daysBelow) => Math.abs(2 * daysBelow - recorded);
  let best = { amount: null, daysBelow: daysWithout };
  let daysBelow = 0;
  for (const [amount, days] of [...daysByAmount].sort(([a], [b]) => a - b)) {
    if (unevenness(daysBelow) < unevenness(best.daysBelow)) best = { amount, daysBelow };
    daysBelow += days;
  }
  return best.amount;
}

function trackedFactor(factor, atLeast) {
  return (day) => {
    const entry = factorEntry(day, factor.id);
    const amount = amountOf(entry);
    if (entry.present === null || (atLeast !== null && amount === null)) return null;
    return (atLeast === null ? amount !== 0 : amount >= atLeast) && (entry.time ?? NIGHT_ENDS);
  };
}

// People take painkillers because of symptoms, so a dose counts only when it came before any symptom that day.
function takenFirst(day, factorId) {
  const entry = factorEntry(day, factorId);
  return entry.present && [entry, ...entry.doses].some((taken) => cameBeforeSymptoms(taken, day));
}

function factorExposure(factor, outcomes) {
  const { id, name } = factor;
  const painkiller = isPainkiller(factor);
  const hasAmounts = !painkiller && ['count', 'scale'].includes(factorKind(factor));
  const atLeast = hasAmounts ? dividingAmount(factor, outcomes) : null;
  return {
    subject: { kind: 'factor', factorId: id, factor: { id, name }, atLeast },
    lags: BOTH_DAYS,
    on: painkiller ? (day) => takenFirst(day, id) : trackedFactor(factor, atLeast),
  };
}

/** @returns {Exposure[]} */
export function exposuresOf({ profile, factors }, outcomes, days) {
  return [
    ...factors.filter((factor) => !isRemedy(factor)).map((factor) => factorExposure(factor, outcomes)),
    { subject: { kind: 'shortSleep' }, lags: BOTH_DAYS, on: shortSleep, followsNight: true },
    { subject: { kind: 'highStress' }, lags: BOTH_DAYS, on: highStress, followsNight: true },
    { subject: { kind: 'leftovers' }, lags: BOTH_DAYS, on: leftovers },
    // The days around a period already run past its start, so "the next day" would add nothing.
    ...(profile.tracksCycle === false ? [] : [{ subject: { kind: 'period' }, lags: [0], on: aroundPeriod(days) }]),
  ];
}
