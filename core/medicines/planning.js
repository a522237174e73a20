import { LONGEST_INTERVAL_DAYS } from '../schema/factors.js';
import { putRow } from '../sync/changes.js';
import { planOn, plansOf } from './plans.js';

/**
 * A plan as its editor holds it. Beside a plan's own fields:
 * @typedef {object} PlanForm
 * @property {'daily' | 'weekdays' | 'interval'} rhythm
 * @property {string} everyDays As typed.
 */

const TIME_BEFORE = { breakfast: '07:30', lunch: '12:15', dinner: '18:15' };
const OFFERED_TIMES = '08:00 20:00 14:00 22:00 12:00 18:00 10:00 16:00 06:00 09:00 15:00 21:00'.split(' ');

const SPREAD_TIMES = [
  ['08:00'],
  ['08:00', '20:00'],
  ['08:00', '14:00', '20:00'],
  ['08:00', '12:00', '18:00', '22:00'],
  ['08:00', '11:00', '14:00', '18:00', '22:00'],
  ['07:00', '10:00', '13:00', '16:00', '19:00', '22:00'],
];

/** Times to start from for so many doses a day, if there are any. */
export const spreadTimes = (count) => SPREAD_TIMES[count - 1];

const NO_REGIMEN = { slots: null, amount: null, weekdays: null, everyDays: null, countedFrom: null, endsOn: null };

const putPlan = (factorId, startsOn, regimen) =>
  putRow('MedicinePlan', { ...NO_REGIMEN, ...regimen, factorId, startsOn });
const typedAmount = (typed) => typed?.trim() || null;

export const changesToDeletePlan = ({ factorId, startsOn }) => [putPlan(factorId, startsOn, { kind: null })];

/** @param {import('./plans.js').Regimen | null} regimen @returns {PlanForm} */
export function planForm(factor, regimen, startsOn) {
  const amount = regimen?.amount ?? regimen?.slots?.[0]?.amount ?? factor.usualDose ?? '';
  return {
    kind: regimen?.kind ?? 'scheduled',
    slots: regimen?.slots ?? [],
    amount,
    rhythm: (regimen?.everyDays && 'interval') || (regimen?.weekdays && 'weekdays') || 'daily',
    weekdays: regimen?.weekdays ?? [],
    everyDays: String(regimen?.everyDays ?? 2),
    countedFrom: regimen?.countedFrom ?? null,
    startsOn,
    endsOn: regimen?.endsOn >= startsOn ? regimen.endsOn : null,
    namedInReminders: Boolean(regimen?.namedInReminders),
  };
}

const nextAmount = ({ slots, amount }) => slots.at(-1)?.amount ?? amount;

export function slotsWithOneMore(form) {
  const time = OFFERED_TIMES.find((offered) => !form.slots.some((slot) => slot.time === offered));
  return [...form.slots, { time, amount: nextAmount(form) }];
}

/** With a dose before each main meal that has none yet, or null if all have one. */
export function slotsBeforeMeals(form) {
  const added = Object.entries(TIME_BEFORE)
    .filter(([meal]) => !form.slots.some((slot) => slot.meal === meal))
    .map(([meal, time]) => ({ meal, time, amount: nextAmount(form) }));
  return added.length > 0 ? [...form.slots, ...added] : null;
}

/** An amount is typed once: the new doses after this one that had the same amount follow it. */
export function slotsWithEdit(slots, index, edit) {
  const follows = (slot, at) =>
    'amount' in edit && at > index && !slot.key && (slot.amount ?? '') === (slots[index].amount ?? '');
  return slots.map((slot, at) => (at === index || follows(slot, at) ? { ...slot, ...edit } : slot));
}

/**
 * Why the form cannot be saved, as a key of the wording.
 * @param {string} [earliest] The start of the plan that it changes.
 * @param {object[]} [others] For a correction, the medicine's other plans. Only one can begin on a date.
 */
export function planProblem({ kind, slots, rhythm, weekdays, everyDays, startsOn, endsOn }, earliest, others = []) {
  if (others.some((other) => other.startsOn === startsOn)) return 'startTaken';
  if (startsOn < earliest) return 'beforeEarlierPlan';
  if (kind !== 'stopped' && endsOn && endsOn < startsOn) return 'endsBeforeStart';
  if (kind !== 'scheduled') return null;
  if (slots.length === 0) return 'noSlots';
  if (new Set(slots.map(({ meal, time }) => meal ?? time)).size < slots.length) return 'sameTime';
  if (rhythm === 'weekdays' && weekdays.length === 0) return 'noWeekdays';
  const interval = Number(everyDays);
  const isInterval = Number.isInteger(interval) && interval >= 1 && interval <= LONGEST_INTERVAL_DAYS;
  return rhythm === 'interval' && !isInterval ? 'badInterval' : null;
}

function storedSlots(slots) {
  const keys = new Set(slots.map(({ key }) => key));
  const freeKey = (wanted) => (keys.has(wanted) ? freeKey(`${wanted}-`) : wanted);
  return slots
    .map(({ key, time, meal = null, amount, remind }) => ({
      key: key ?? freeKey(meal ?? time),
      time,
      meal,
      amount: typedAmount(amount),
      remind: Boolean(remind),
    }))
    .sort((a, b) => a.time.localeCompare(b.time));
}

function storedRegimen(form) {
  const { kind, rhythm, weekdays, startsOn, endsOn, namedInReminders } = form;
  if (kind === 'stopped') return { kind };
  if (kind === 'asNeeded') return { kind, endsOn, amount: typedAmount(form.amount) };
  const everyDays = Number(form.everyDays);
  return {
    kind,
    endsOn,
    namedInReminders,
    slots: storedSlots(form.slots),
    ...(rhythm === 'weekdays' && weekdays.length < 7 && { weekdays: [...weekdays].sort() }),
    ...(rhythm === 'interval' && everyDays > 1 && { everyDays, countedFrom: form.countedFrom ?? startsOn }),
  };
}

/** The plan applies from its date and leaves earlier ones alone, except one that it is a correction of. */
export const changesToSavePlan = (factorId, form, corrected) => [
  putPlan(factorId, form.startsOn, storedRegimen(form)),
  ...(corrected && corrected.startsOn !== form.startsOn ? changesToDeletePlan(corrected) : []),
];

/** Takes a stopped medicine up again as it was last planned. */
export function changesToResume(plans, factor, date) {
  const last = plansOf(plans, factor.id).findLast(({ kind }) => kind !== 'stopped');
  return last && !planOn(plans, factor.id, date) ? changesToSavePlan(factor.id, planForm(factor, last, date)) : [];
}

/** Nothing is due from `date` on, whatever was planned for later. */
export function changesToStop(plans, factorId, date) {
  const later = plansOf(plans, factorId).filter(({ startsOn }) => startsOn > date);
  return [putPlan(factorId, date, { kind: 'stopped' }), ...later.flatMap(changesToDeletePlan)];
}

/** For archiving, which leaves a factor alone that has no plan to end. */
export function changesToEndPlans(plans, factorId, date) {
  const goesOn = planOn(plans, factorId, date) || plansOf(plans, factorId).at(-1)?.startsOn > date;
  return goesOn ? changesToStop(plans, factorId, date) : [];
}
