import { byField } from '../journal/days.js';

/**
 * What one day says about one factor.
 * @typedef {object} FactorEntry
 * @property {boolean | null} present Null is "not recorded". A medicine with a dose is present.
 * @property {number | null} amount A count, which may be 0, or a level from 1 to 5.
 * @property {string | null} time
 * @property {string | null} note
 * @property {object[]} doses
 */

/** @param {import('../journal/days.js').Day} day @returns {FactorEntry} */
export function factorEntry(day, factorId) {
  const value = day.factorValues.find((record) => record.factorId === factorId);
  const doses = day.doses.filter((dose) => dose.factorId === factorId);
  return {
    present: doses.length > 0 ? true : (value?.present ?? null),
    amount: value?.amount ?? null,
    time: value?.time ?? null,
    note: value?.note ?? null,
    doses,
  };
}

/** Whether the day holds a "no" for the factor, which a dose hides from `factorEntry`. */
export const saidNo = (day, factorId) =>
  day.factorValues.some((value) => value.factorId === factorId && value.present === false);

/**
 * The tracked factors, and on past days the archived ones that were recorded then.
 * A day ahead of the clock, as after a flight west, shows only what it already holds.
 */
export function factorsOnDay(factors, day, today) {
  const isRecorded = (factor) => factorEntry(day, factor.id).present !== null;
  const isShown = (factor) =>
    day.date > today ? isRecorded(factor) : !factor.archived || (day.date < today && isRecorded(factor));
  return factors.filter(isShown).sort(byField('position'));
}

/** What a dose still leaves open: whether it was for a symptom (`rescue`), and then whether it `helped`. */
export function openPointOf({ rescue, helped }) {
  if (rescue == null) return 'rescue';
  return rescue && helped == null ? 'helped' : null;
}

export const unansweredFactors = (factors, day) =>
  factors.filter((factor) => !factor.archived && factorEntry(day, factor.id).present === null);
