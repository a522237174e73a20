import { MINUTES_PER_DAY, localDate, localTime, minutesOf, shiftDate, timeFromMinutes } from '../basics/dates.js';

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

/** Whether an approximate time says no more than its part of the day. */
export const standsForDayPart = (time) => DAY_PARTS.some((part) => part.time === time);

/**
 * The time of an entry, as seen from the day on screen.
 * @typedef {object} When
 * @property {string} time
 * @property {boolean} [approximate] Every time that the user did not state is, the time of logging too.
 * @property {boolean} [isNow] It was taken from the clock.
 * @property {boolean} [lastNight] It is on the day before.
 * @property {boolean} [nextDay] It is on the day after.
 * @property {string} [movedTo] The day that the user chose instead.
 */

const EXACT = { approximate: false, isNow: false, lastNight: false, nextDay: false };

/** @returns {When} */
export const exactlyAt = (time) => ({ ...EXACT, time });
export const about = (time) => ({ ...EXACT, time, approximate: true });

/** For an entry whose time the user has not touched. People log hours late, so it is only a guess. */
export const aboutNow = (timeNow) => ({ ...about(timeNow), isNow: true });

const isNight = (time) => Boolean(time) && dayPartAt(time) === 'night';
const notAfter = (time, timeNow) => (timeNow && time > timeNow ? timeNow : time);

/**
 * The one-tap times on a day, by name. Someone who is up at 02:00 has not left the evening behind, so today has last
 * night too. A past day has two nights: its early hours, and the night that followed it.
 * @returns {Record<string, When>}
 */
export function whenChoices(date, now = new Date()) {
  const timeNow = timeNowOn(date, now);
  const begun = DAY_PARTS.filter(({ from }) => !timeNow || from <= timeNow);
  const { night, ...later } = Object.fromEntries(begun.map(({ name, time }) => [name, about(notAfter(time, timeNow))]));
  if (!timeNow) {
    const following = about(notAfter(night.time, timeNowOn(shiftDate(date, 1), now)));
    return { earlyHours: night, ...later, night: { ...following, nextDay: true } };
  }
  return {
    now: { ...exactlyAt(timeNow), isNow: true },
    night,
    ...later,
    ...(isNight(timeNow) && { lastNight: { ...about(DAY_PARTS.at(-1).time), lastNight: true } }),
  };
}

/** Which of `whenChoices` a time is, if any. @param {When} when */
export function choiceOf(when, timeNow) {
  if (when.lastNight) return dayPartAt(when.time) === 'lateEvening' ? 'lastNight' : null;
  if (!when.time) return null;
  if (!when.approximate) return when.isNow && timeNow && !isFormerNow(when, timeNow) ? 'now' : null;
  return isNight(when.time) && !timeNow && !when.nextDay ? 'earlyHours' : dayPartAt(when.time);
}

// A packed lunch is logged at breakfast, but nobody plans ahead in the small hours.
const minutesPlannedAhead = (timeNow) => (timeNow < '06:00' ? 60 : 8 * 60);

/**
 * An exact time, on the day that the user must mean. One far ahead of the clock is yesterday's. One that has just
 * passed tonight is tonight's, though yesterday is still on screen.
 * @param {When & {opened?: object}} [before] The entry so far. A day that it was given stays.
 * @returns {When}
 */
export function whenAt(time, date, before = {}, now = new Date()) {
  const [timeNow, timeNextDay] = [timeNowOn(date, now), timeNowOn(shiftDate(date, 1), now)];
  if (timeNow) {
    const leeway = before.lastNight ? 0 : before.movedTo ? Infinity : minutesPlannedAhead(timeNow);
    return { ...exactlyAt(time), lastNight: minutesOf(time) - minutesOf(timeNow) > leeway };
  }
  const isTonight = isNight(timeNextDay) && time <= timeNextDay && !before.movedTo && !before.opened;
  return { ...exactlyAt(time), nextDay: isNight(time) && (Boolean(before.nextDay) || isTonight) };
}

const CORRECTION_STEP = 30;
const CORRECTIONS = [-1, 1, -2, 2, -4, -6];

/** Up to `count` round times around a guessed one, none ahead of the clock, to put it right in one tap. */
export function timesAround(time, timeNow, count) {
  const nearest = Math.round(minutesOf(time) / CORRECTION_STEP);
  const end = timeNow ? minutesOf(timeNow) : MINUTES_PER_DAY;
  return CORRECTIONS.map((steps) => (nearest + steps) * CORRECTION_STEP)
    .filter((minutes) => minutes >= 0 && minutes < end)
    .slice(0, count)
    .map(timeFromMinutes)
    .sort();
}

const STILL_NOW_MINUTES = 15;

/** A draft keeps the time at which it was begun, which must not pass for now hours later. @param {When} when */
export const isFormerNow = ({ time, isNow }, timeNow) =>
  Boolean(isNow && timeNow) && minutesOf(timeNow) - minutesOf(time) > STILL_NOW_MINUTES;

/** The day that an entry made on `date` belongs to. @param {When} when */
export const dateOfEntry = (date, { movedTo = date, lastNight, nextDay }) =>
  lastNight || nextDay ? shiftDate(movedTo, lastNight ? -1 : 1) : movedTo;

/** What changes in a When that keeps its time and goes to another day. */
export const whenMovedTo = (date) => ({ movedTo: date, isNow: false, lastNight: false, nextDay: false });
