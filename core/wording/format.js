import { shiftDate, weekdayOf } from '../basics/dates.js';
import { languageOf } from '../schema/choices.js';

/**
 * @typedef {object} RegionalHabits
 * @property {string | null} region Such as `US`.
 * @property {boolean} twelveHours
 * @property {number} firstWeekday 0 is Sunday.
 */

const DAY_FIRST = { en: 'en-GB', ro: 'ro-RO', de: 'de-DE' };

// Listed, since Intl takes English in a region that it has no data for, such as en-RO, to be American.
const MONTH_FIRST_REGIONS = new Set('US AS GU MP PR UM VI CA PH CN HU JP KR TW'.split(' '));

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDay: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'short' },
  weekdayLong: { weekday: 'long' },
  weekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
};

const TWELVE_HOURS = { hour: 'numeric', minute: '2-digit', hourCycle: 'h12', timeZone: 'UTC' };

// Making an Intl formatter costs far more than using one.
const formatters = new Map();

/** @type {RegionalHabits} */
let habits = { region: null, twelveHours: false, firstWeekday: 1 };

/** The app calls this as it starts, with its device's habits. The server keeps the European ones above. */
export function followHabits(ofDevice) {
  habits = ofDevice;
  formatters.clear();
}

export const usesTwelveHours = () => habits.twelveHours;

/** The first day of a date's week in a calendar. Reports run from Monday wherever the user lives. */
export const weekStartOf = (date) => shiftDate(date, -((weekdayOf(date) - habits.firstWeekday + 7) % 7));

/** The language with the device's order of day and month, such as `en-US`. German and Romanian have only one order. */
export function regionalTag(locale) {
  const language = languageOf(locale);
  return language === 'en' && MONTH_FIRST_REGIONS.has(habits.region) ? 'en-US' : DAY_FIRST[language];
}

function formatterFor(locale, style, make) {
  const key = `${languageOf(locale)}/${style}`;
  if (!formatters.has(key)) formatters.set(key, make(regionalTag(locale)));
  return formatters.get(key);
}

/** @param {keyof typeof DATE_STYLES} style */
export function dateText(date, locale, style = 'medium') {
  const make = (regional) => new Intl.DateTimeFormat(regional, { ...DATE_STYLES[style], timeZone: 'UTC' });
  return formatterFor(locale, style, make).format(new Date(date));
}

/** An `HH:mm` time as the device's clock shows it. A missing time stays missing. */
export function clockText(time, locale) {
  if (!time || !habits.twelveHours) return time;
  const make = (regional) => new Intl.DateTimeFormat(regional, TWELVE_HOURS);
  return formatterFor(locale, 'clock', make).format(new Date(`2000-01-01T${time}Z`));
}

export function numberText(number, locale) {
  const make = (regional) => new Intl.NumberFormat(regional, { maximumFractionDigits: 2, useGrouping: false });
  return formatterFor(locale, 'number', make).format(number);
}
