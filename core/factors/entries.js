import { byField } from '../journal/days.js';
import { planOn, plansOf } from '../medicines/plans.js';
import { mealWithDrink } from './drinks.js';

/**
 * What one day says about one factor.
 * @typedef {object} FactorEntry
 * @property {boolean | null} present Null is "not recorded". A medicine with a dose is present.
 * @property {number | null} amount A count, which may be 0, or a level from 1 to 5.
 * @property {string | null} time
 * @property {string | null} note
 * @property {object[]} doses
 * @property {true} [inMeal] The yes comes from a drink in a meal, which outweighs a "no".
 */

/**
 * @param {import('../journal/days.js').Day} day
 * @param {import('./drinks.js').DrinkReader} [drinksIn] Without it, only drinks that were picked from the list count.
 * @returns {FactorEntry}
 */
export function factorEntry(day, factorId, drinksIn) {
  const value = day.factorValues.find((record) => record.factorId === factorId);
  const doses = day.doses.filter((dose) => dose.factorId === factorId);
  const note = value?.note ?? null;
  const meal = !value?.present && mealWithDrink(day, factorId, drinksIn);
  if (meal) return { present: true, amount: null, time: meal.time, note, doses, inMeal: true };
  const present = doses.length > 0 ? true : (value?.present ?? null);
  return { present, amount: value?.amount ?? null, time: value?.time ?? null, note, doses };
}

/** What the user answered, whatever the day's meals hold. @returns {FactorEntry} */
export const answeredEntry = (day, factorId) => factorEntry({ ...day, meals: [] }, factorId);

/** Whether the day holds a "no" for the factor, which a dose hides from `factorEntry`. */
export const saidNo = (day, factorId) =>
  day.factorValues.some((value) => value.factorId === factorId && value.present === false);

/**
 * The tracked factors, and the archived ones that the day recorded.
 * A day ahead of the clock, as after a flight west, shows only what it already holds.
 */
export function factorsOnDay(factors, day, today) {
  const isRecorded = (factor) => answeredEntry(day, factor.id).present !== null;
  const wasTaken = (factor) => day.doses.some(({ factorId }) => factorId === factor.id);
  const staysArchived = day.date < today ? isRecorded : wasTaken;
  const isShown = (factor) => (day.date > today ? isRecorded(factor) : !factor.archived || staysArchived(factor));
  return factors.filter(isShown).sort(byField('position'));
}

/** A medicine on a schedule has its own card, and one that was stopped is no longer asked about. */
export function isAskedAsFactor(factor, plans, day) {
  const plan = planOn(plans, factor.id, day.date);
  if (plan) return plan.kind === 'asNeeded';
  const hasEnded = plansOf(plans, factor.id).some(({ startsOn }) => startsOn <= day.date);
  return !hasEnded || day.doses.some(({ factorId }) => factorId === factor.id);
}

export const unansweredFactors = (factors, day, drinksIn) =>
  factors.filter((factor) => !factor.archived && factorEntry(day, factor.id, drinksIn).present === null);
