import { daysBetween, weekdayOf } from '../basics/dates.js';
import { byField } from '../journal/days.js';

/**
 * How a medicine is taken. A MedicinePlan record is one, with its medicine and its dates.
 * @typedef {object} Regimen
 * @property {'scheduled' | 'asNeeded'} kind
 * @property {PlanSlot[]} [slots] The doses of one day, if scheduled.
 * @property {string | null} [amount] If as needed.
 * @property {number[] | null} [weekdays] 0 is Sunday. With neither this nor `everyDays`, it is taken daily.
 * @property {number | null} [everyDays] Counted from the date `countedFrom`.
 * @property {boolean} [irregular] Worked out from doses that follow no rhythm.
 */

/**
 * @typedef {object} PlanSlot
 * @property {string} key It stays when the time or amount changes, so a dose that is ticked stays ticked.
 * @property {string} time For a dose before a `meal`, this stands in until the meal is logged.
 * @property {string | null} [meal]
 * @property {string | null} [amount]
 * @property {boolean | null} [remind]
 */

/** One medicine's plans and stops, oldest first. A row without a kind was deleted. */
export const plansOf = (plans, factorId) =>
  plans.filter((plan) => plan.factorId === factorId && plan.kind).sort(byField('startsOn'));

/** Of what `plansOf` gave, the plan in force on a date, or null before the first, after a stop and after its last day. */
export function inForceOn(ownPlans, date) {
  const plan = ownPlans.findLast(({ startsOn }) => startsOn <= date);
  return plan && plan.kind !== 'stopped' && !(plan.endsOn && plan.endsOn < date) ? plan : null;
}

export const planOn = (plans, factorId, date) => inForceOn(plansOf(plans, factorId), date);

/** Counted in calendar days, so a clock change cannot shift the rhythm. */
export function isDoseDay({ kind, weekdays, everyDays, countedFrom, startsOn }, date) {
  if (kind !== 'scheduled') return false;
  if (everyDays) return daysBetween(countedFrom ?? startsOn, date) % everyDays === 0;
  return !weekdays || weekdays.includes(weekdayOf(date));
}

/** One spelling for `10 mg`, `10mg` and `10 MG`, and for `0,5` and `0.5`. No amount is the empty text. */
export const amountKey = (amount) => (amount ?? '').toLowerCase().replace(/\s/g, '').replace(/,/g, '.');
