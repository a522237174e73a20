// A date is `YYYY-MM-DD` and a time is `HH:mm`, as the user's wall clock showed them. Arithmetic
// on them runs in UTC, which has no clock changes, so neither travel nor summer time moves an entry.

const DAY_MS = 86_400_000;
export const MINUTES_PER_DAY = 1440;

const twoDigits = (number) => String(number).padStart(2, '0');

export const dayNumber = (date) => Date.parse(date) / DAY_MS;
const dateFromDayNumber = (days) => new Date(days * DAY_MS).toISOString().slice(0, 10);
export const shiftDate = (date, days) => dateFromDayNumber(dayNumber(date) + days);
export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);

/** Whether it is a day of the calendar, written as `YYYY-MM-DD`. */
export const isCalendarDate = (value) =>
  /^\d{4}-/.test(value) && !Number.isNaN(dayNumber(value)) && shiftDate(value, 0) === value;

/** Both ends included; empty when the range is reversed. */
export function datesBetween(from, to) {
  const first = dayNumber(from);
  return Array.from({ length: dayNumber(to) - first + 1 }, (_, index) => dateFromDayNumber(first + index));
}

/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay();
export const mondayOf = (date) => shiftDate(date, -((weekdayOf(date) + 6) % 7));
export const firstOfMonth = (date) => `${date.slice(0, 8)}01`;
export const lastOfMonth = (date) => shiftDate(firstOfMonth(shiftDate(firstOfMonth(date), 31)), -1);

export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
export const timeFromMinutes = (minutes) => `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

/** Minutes on one continuous wall clock, for comparing entries across midnight. */
export const wallMinutes = (date, time) => dayNumber(date) * MINUTES_PER_DAY + minutesOf(time);

export const localDate = (now = new Date()) =>
  `${String(now.getFullYear()).padStart(4, '0')}-${twoDigits(now.getMonth() + 1)}-${twoDigits(now.getDate())}`;
export const localTime = (now = new Date()) => timeFromMinutes(now.getHours() * 60 + now.getMinutes());
