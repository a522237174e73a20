import { periodStarts } from '../cycle.js';
import { dayNumber } from '../dates.js';
import { factorEntry, factorKind, isMedicine } from '../factors/index.js';

/**
 * Something other than a food that a day can have.
 * @typedef {object} Exposure
 * @property {object} subject The fields that name it in a comparison.
 * @property {(0 | 1)[]} lags Whether it is held against the same day, the next day or both.
 * @property {(day: import('../days.js').Day) => boolean | string | null} on True, false, the time at which it
 *   happened, or null when the day does not say.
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

const PAINKILLER = 'painkiller';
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

function aroundPeriod(days) {
  const around = new Map();
  for (const start of periodStarts(days.map((day) => day.log)).map(dayNumber)) {
    for (let offset = -DAYS_BEFORE_PERIOD; offset < LONGEST_COMPARED_CYCLE; offset += 1) {
      around.set(start + offset, offset <= DAYS_AFTER_PERIOD_START);
    }
  }
  return ({ date }) => around.get(dayNumber(date)) ?? null;
}

/** Zero for "no", and null where no amount is known. */
const amountOf = ({ present, amount }) => (present === false ? 0 : present && amount);

/** For a factor had almost daily, the amount that splits its days most evenly. Symptoms play no part in the choice. */
function dividingAmount(factor, days) {
  const amounts = days.map((day) => amountOf(factorEntry(day, factor.id))).filter((amount) => amount !== null);
  if (amounts.filter((amount) => amount === 0).length >= ALMOST_DAILY * amounts.length) return null;
  amounts.sort((a, b) => a - b);
  const unevenness = (daysBelow) => Math.abs(2 * daysBelow - amounts.length);
  let best = 0;
  amounts.forEach((amount, index) => {
    if (amount > amounts[index - 1] && unevenness(index) < unevenness(best)) best = index;
  });
  return amounts[best - 1] > 0 ? amounts[best] : null;
}

function trackedFactor(factor, atLeast) {
  return (day) => {
    const entry = factorEntry(day, factor.id);
    const amount = amountOf(entry);
    if (entry.present === null || (atLeast !== null && amount === null)) return null;
    return (atLeast === null ? amount !== 0 : amount >= atLeast) && (entry.time ?? true);
  };
}

// People take painkillers because of symptoms, so a dose counts only when it came before any symptom that day.
function painkiller(day) {
  const entry = factorEntry(day, PAINKILLER);
  const firstOnset = day.symptoms[0]?.onset;
  if (!entry.present || !firstOnset) return entry.present;
  return [entry, ...entry.doses].some(({ time }) => time != null && time < firstOnset);
}

function factorExposure(factor, loggedDays) {
  const { id, name } = factor;
  const atLeast = ['count', 'scale'].includes(factorKind(factor)) ? dividingAmount(factor, loggedDays) : null;
  return {
    subject: { kind: 'factor', factorId: id, factor: { id, name }, atLeast },
    lags: BOTH_DAYS,
    on: id === PAINKILLER ? painkiller : trackedFactor(factor, atLeast),
  };
}

/** @returns {Exposure[]} */
export function exposuresOf({ profile, factors }, loggedDays, days) {
  return [
    ...factors
      .filter((factor) => !isMedicine(factor) || factor.id === PAINKILLER)
      .map((factor) => factorExposure(factor, loggedDays)),
    { subject: { kind: 'shortSleep' }, lags: BOTH_DAYS, on: shortSleep },
    { subject: { kind: 'highStress' }, lags: BOTH_DAYS, on: highStress },
    { subject: { kind: 'leftovers' }, lags: BOTH_DAYS, on: leftovers },
    // The days around a period already run past its start, so "the next day" would add nothing.
    ...(profile.tracksCycle === false ? [] : [{ subject: { kind: 'period' }, lags: [0], on: aroundPeriod(days) }]),
  ];
}
