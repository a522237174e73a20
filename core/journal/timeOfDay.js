import { localDate, localTime, minutesOf, shiftDate } from '../basics/dates.js';

/** What stands in for a time that is not remembered. It is stored as `time`, marked approximate. */
const DAY_PARTS = [
  { name: 'night', from: '00:00', time: '03:00' },
  { name: 'morning', from: '05:00', time: '08:00' },
  { name: 'midday', from: '11:00', time: '12:30' },
  { name: 'afternoon', from: '14:00', time: '15:30' },
  { name: 'evening', from: '17:30', time: '19:00' },
  { name: 'lateEvening', from: '21:00', time: '22:00' },
];

const MEAL_HOURS = [
  { from: '00:00', type: 'snack' },
  { from: '04:00', type: 'breakfast' },
  { from: '11:00', type: 'lunch' },
  { from: '15:00', type: 'snack' },
  { from: '17:30', type: 'dinner' },
  { from: '22:00', type: 'snack' },
];

const spanAt = (spans, time) => spans.findLast(({ from }) => from <= time);

export const dayPartAt = (time) => spanAt(DAY_PARTS, time).name;
export const dayPartBegin = (time) => spanAt(DAY_PARTS, time).from;
export const mealTypeAt = (time) => spanAt(MEAL_HOURS, time).type;
export const mealHoursBegin = (type) => MEAL_HOURS.find((span) => span.type === type).from;

/** The clock's time if `date` is today, and null for any other day. */
export const timeNowOn = (date, now = new Date()) => (date === localDate(now) ? localTime(now) : null);

/** A guess never lies ahead of the clock. */
export const approximateTime = (time, timeNow) => ({
  time: timeNow && time > timeNow ? timeNow : time,
  approximate: true,
});

/** @typedef {{time: string, approximate?: boolean, isNow?: boolean, lastNight?: boolean, movedTo?: string}} When */

const EXACT = { approximate: false, isNow: false, lastNight: false };
const isNight = (time) => Boolean(time) && dayPartAt(time) === 'night';

/**
 * The one-tap times by name. Someone who is up at 02:00 has not left the evening behind, so they have last night too.
 * @returns {Record<string, When>}
 */
export function whenChoices(timeNow) {
  const begun = DAY_PARTS.filter(({ from }) => !timeNow || from <= timeNow);
  const lastNight = { ...EXACT, ...approximateTime(DAY_PARTS.at(-1).time), lastNight: true };
  return {
    ...(timeNow && { now: { ...EXACT, time: timeNow, isNow: true } }),
    ...Object.fromEntries(begun.map(({ name, time }) => [name, { ...EXACT, ...approximateTime(time, timeNow) }])),
    ...(isNight(timeNow) && { lastNight }),
  };
}

/** An exact time. One after noon that is entered in the small hours can only be yesterday's. @returns {When} */
export const whenAt = (time, timeNow) => ({ ...EXACT, time, lastNight: isNight(timeNow) && time >= '12:00' });

const STILL_NOW_MINUTES = 15;

/** A draft keeps the time at which it was begun, which must not pass for now hours later. @param {When} when */
export const isFormerNow = ({ time, isNow }, timeNow) =>
  Boolean(isNow && timeNow) && minutesOf(timeNow) - minutesOf(time) > STILL_NOW_MINUTES;

/** The day that an entry made on `date` belongs to. @param {When} when */
export const dateOfEntry = (date, { movedTo = date, lastNight }) => (lastNight ? shiftDate(movedTo, -1) : movedTo);

/** What changes in a When that keeps its time and goes to another day. */
export const whenMovedTo = (date) => ({ movedTo: date, isNow: false, lastNight: false });
