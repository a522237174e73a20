import { languageOf } from '../schema/choices.js';

// Day before month and a 24-hour clock, as the app's European users expect in English too.
const REGIONAL = { en: 'en-GB', ro: 'ro-RO', de: 'de-DE' };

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

// Making an Intl formatter costs far more than using one.
const formatters = new Map();
function formatterFor(locale, style, make) {
  const key = `${languageOf(locale)}/${style}`;
  if (!formatters.has(key)) formatters.set(key, make(REGIONAL[languageOf(locale)]));
  return formatters.get(key);
}

/** @param {keyof typeof DATE_STYLES} style */
export function dateText(date, locale, style = 'medium') {
  const make = (regional) => new Intl.DateTimeFormat(regional, { ...DATE_STYLES[style], timeZone: 'UTC' });
  return formatterFor(locale, style, make).format(new Date(date));
}

export function numberText(number, locale) {
  const make = (regional) => new Intl.NumberFormat(regional, { maximumFractionDigits: 2, useGrouping: false });
  return formatterFor(locale, 'number', make).format(number);
}
