import { datesBetween, minutesOf, shiftDate, timeFromMinutes } from '../basics/dates.js';
import { byField, emptyDay } from '../journal/days.js';
import { inForceOn, isDoseDay, plansOf } from './plans.js';

/**
 * One planned dose on one day.
 * @typedef {object} Slot
 * @property {string} id Unique within its day.
 * @property {string} date
 * @property {string} factorId
 * @property {string} key
 * @property {string} time When it is planned. Before a meal that is logged, this follows the meal.
 * @property {string | null} meal
 * @property {boolean} mealLogged
 * @property {string | null} amount As planned. What was taken is in `dose`.
 * @property {'taken' | 'skipped' | null} state Null is "not recorded".
 * @property {object | null} dose
 * @property {boolean} [remind]
 * @property {boolean} [named] Its reminder may name the medicine.
 */

const BEFORE_MEAL_MINUTES = 15;
const EARLY_MINUTES = 90;

export const timeBeforeMeal = (time) => timeFromMinutes(Math.max(0, minutesOf(time) - BEFORE_MEAL_MINUTES));

/** The doses that count for a day: its own, and those taken for it after midnight. */
const dosesCountedOn = (day, nextDay) =>
  [...day.doses, ...(nextDay?.doses ?? [])].filter((dose) => (dose.forDate ?? dose.dayLogId) === day.date);

/**
 * A regular dose that names no slot, as from before the plan or from release 1.0, answers the nearest open one.
 * Otherwise Today would invite a second dose. It never answers one that was still hours away.
 */
function placeLooseDose(slots, dose) {
  const minutesLate = (slot) => (dose.time ? minutesOf(dose.time) - minutesOf(slot.time) : 0);
  const [nearest] = slots
    .filter((slot) => !slot.state && minutesLate(slot) >= -EARLY_MINUTES)
    .sort((a, b) => Math.abs(minutesLate(a)) - Math.abs(minutesLate(b)));
  if (nearest) Object.assign(nearest, { state: 'taken', dose });
}

function slotsOfPlan({ factorId, slots: planned, namedInReminders: named }, day, doses) {
  const slots = (planned ?? []).map(({ key, time, meal = null, amount = null, remind }) => {
    const dose = doses.find(({ slot }) => slot === key) ?? null;
    const skipped = day.doseMarks.some((mark) => mark.factorId === factorId && mark.slot === key);
    const eaten = meal && day.meals.find(({ type }) => type === meal);
    const state = dose ? 'taken' : skipped ? 'skipped' : null;
    const dueAt = eaten ? timeBeforeMeal(eaten.time) : time;
    return {
      id: `${factorId}/${key}`,
      date: day.date,
      factorId,
      key,
      time: dueAt,
      meal,
      mealLogged: Boolean(eaten),
      amount,
      remind,
      named,
      state,
      dose,
    };
  });
  const isLoose = (dose) => !dose.rescue && !slots.some(({ key }) => key === dose.slot);
  for (const dose of doses.filter(isLoose)) placeLooseDose(slots, dose);
  return slots;
}

/**
 * For reading many days of one journal.
 * @param {{factors: object[], medicinePlans: object[]}} journal
 * @returns {(day: object, nextDay?: object) => Slot[]}
 */
export function slotReader({ factors, medicinePlans }) {
  const medicines = [...factors]
    .sort(byField('position'))
    .map(({ id, archived }) => ({ id, archived, plans: plansOf(medicinePlans, id) }));

  return (day, nextDay) => {
    const doses = dosesCountedOn(day, nextDay);
    const slots = [];
    for (const { id, archived, plans } of medicines) {
      const plan = inForceOn(plans, day.date);
      if (!plan || !isDoseDay(plan, day.date)) continue;
      const own = doses.filter(({ factorId }) => factorId === id);
      // Release 1.0 archives a medicine without ending its plan.
      const isAbandoned = archived && !plan.endsOn && plan === plans.at(-1);
      slots.push(...slotsOfPlan(plan, day, own).filter(({ state }) => state || !isAbandoned));
    }
    return slots.sort((a, b) => (a.time > b.time) - (a.time < b.time));
  };
}

/** A day's planned doses in time order. `nextDay` holds those that were taken after midnight. @returns {Slot[]} */
export const slotsOn = (journal, day, nextDay) => slotReader(journal)(day, nextDay);

/** The planned doses of every date in a range, whether or not the day was logged. @returns {Slot[]} */
export function slotsBetween(journal, from, to) {
  if (journal.medicinePlans.length === 0) return [];
  const days = new Map(journal.days.map((day) => [day.date, day]));
  const read = slotReader(journal);
  return datesBetween(from, to).flatMap((date) => read(days.get(date) ?? emptyDay(date), days.get(shiftDate(date, 1))));
}

export function slotTally(slots) {
  const count = (wanted) => slots.filter(({ state }) => state === wanted).length;
  return { planned: slots.length, taken: count('taken'), skipped: count('skipped'), notRecorded: count(null) };
}

/** The slots that are taken together. @returns {{id: string, time: string, meal: string | null, slots: Slot[]}[]} */
export function roundsOf(slots) {
  const rounds = new Map();
  for (const slot of slots) {
    const { time, meal } = slot;
    const id = meal ?? time;
    if (!rounds.has(id)) rounds.set(id, { id, time, meal, slots: [] });
    rounds.get(id).slots.push(slot);
  }
  return [...rounds.values()];
}
