import { MINUTES_PER_DAY, localDate, localTime, minutesOf, shiftDate, wallMinutes } from '../basics/dates.js';
import { putOnce, putRow, removeRow } from '../sync/changes.js';

/** @typedef {import('./slots.js').Slot} Slot @typedef {{date: string, time: string}} Moment */

/** Until then, someone who is still up has not left the evening behind. */
const END_OF_EVENING = '03:00';
const FAR_AHEAD_MINUTES = 180;

/** For how long after its planned time a tick means "I am taking it now". "All taken" mostly looks back. */
const STILL_NOW_MINUTES = { one: 90, all: 30 };

/** @returns {Moment} */
export const momentNow = (now = new Date()) => ({ date: localDate(now), time: localTime(now) });

export const isEveningOf = (date, now) => now.time < END_OF_EVENING && shiftDate(date, 1) === now.date;

/** The moment of a dose that is tapped on a day's page. On an earlier day its time is not known. */
export const momentOfTap = (date, now) => (date === now.date || isEveningOf(date, now) ? now : { date, time: null });

/** A time typed for an evening's dose lies on the next date if that is nearer to the plan. @returns {Moment} */
export function momentTyped({ date, time: planned }, time) {
  const isAfterMidnight = minutesOf(planned) - minutesOf(time) > MINUTES_PER_DAY / 2;
  return { date: isAfterMidnight ? shiftDate(date, 1) : date, time };
}

export const minutesLate = (slot, now) => wallMinutes(now.date, now.time) - wallMinutes(slot.date, slot.time);

export const isDue = (slot, now) => !slot.state && minutesLate(slot, now) >= 0;

/** One tap cannot tick it, or last night's dose, taken after midnight, would use up tonight's. */
export const isFarAhead = (slot, now) => minutesLate(slot, now) < -FAR_AHEAD_MINUTES;

/** Once its meal is logged, a dose that belongs before it lies in the past. */
export const isBeingTaken = (slot, now, ticked = 'one') =>
  minutesLate(slot, now) < (slot.mealLogged ? 0 : STILL_NOW_MINUTES[ticked]);

const markSkipped = ({ date, factorId, key }, skipped) =>
  putRow('DoseMark', { dayLogId: date, factorId, slot: key, skipped });

/** The row's id comes from the slot, so two devices that tick it make one dose. @param {Moment} moment */
export function changesToTakeAt(slot, { date: dayLogId, time }, amount = slot.amount) {
  const { date, factorId, key, state, dose } = slot;
  if (dose) return [putRow('Dose', { dayLogId, time, amount, slot: key, forDate: date }, dose.id)];
  const fields = { dayLogId, factorId, time, amount, rescue: false, slot: key, forDate: date };
  const taken = putOnce('Dose', fields, (held) => `${held.forDate}/${held.factorId}/${held.slot}`);
  return state === 'skipped' ? [taken, markSkipped(slot, null)] : [taken];
}

/** At its planned time, unless it is being taken now. @param {'one' | 'all'} [ticked] */
export const changesToTake = (slot, now, ticked) => changesToTakeAt(slot, isBeingTaken(slot, now, ticked) ? now : slot);

export const changesToTakeAll = (slots, now) =>
  slots.filter((slot) => isDue(slot, now)).flatMap((slot) => changesToTake(slot, now, 'all'));

const withoutDose = ({ dose }) => (dose ? [removeRow('Dose', dose.id)] : []);

export const changesToSkip = (slot) => [...withoutDose(slot), markSkipped(slot, true)];
export const changesToReopen = (slot) => [...withoutDose(slot), markSkipped(slot, null)];
