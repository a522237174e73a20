import { daysBetween } from '../../basics/dates.js';
import { symptomsOn } from '../../journal/lasting.js';

export const FOUR_WEEKS = 28;
export const MONTH = 30;
// A symptom that stays away for longer than this has stopped, and its return starts a new spell.
const LONGEST_PAUSE_IN_A_SPELL = 14;

export const hasSymptom = (types) => (day) => symptomsOn(day).some(({ type }) => types.includes(type));
export const datesWhere = (days, test) => days.filter(test).map(({ date }) => date);

/** The most of the ordered `dates` that fall within any `length` days. */
export function mostWithin(dates, length) {
  let first = 0;
  return dates.reduce((most, date, index) => {
    while (daysBetween(dates[first], date) >= length) first += 1;
    return Math.max(most, index - first + 1);
  }, 0);
}

/** The longest spell among the ordered `dates`: its ends, its `length` in days and how many dates it holds. */
export function longestSpell(dates) {
  let longest = { length: 0 };
  let first = 0;
  dates.forEach((date, index) => {
    if (index > 0 && daysBetween(dates[index - 1], date) > LONGEST_PAUSE_IN_A_SPELL) first = index;
    const length = daysBetween(dates[first], date) + 1;
    if (length >= longest.length) longest = { from: dates[first], to: date, length, count: index - first + 1 };
  });
  return longest;
}
