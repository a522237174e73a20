import { byField } from '../days.js';

/**
 * What one day says about one factor.
 * @typedef {object} FactorEntry
 * @property {boolean | null} present Null is "not recorded". A medicine with a dose is present.
 * @property {number | null} amount A count, which may be 0, or a level from 1 to 5.
 * @property {string | null} time
 * @property {string | null} note
 * @property {object[]} doses
 */

/** @param {import('../days.js').Day} day @returns {FactorEntry} */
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

/** The tracked factors, and on past days the archived ones that were recorded then. */
export function factorsOnDay(factors, day, today) {
  const hasHistory = (factor) => day.date < today && factorEntry(day, factor.id).present !== null;
  return factors.filter((factor) => !factor.archived || hasHistory(factor)).sort(byField('position'));
}

export const unansweredFactors = (factors, day) =>
  factors.filter((factor) => !factor.archived && factorEntry(day, factor.id).present === null);
