import { dayNumber } from '../basics/dates.js';
import { BAD_DAY_INTENSITY, isLoggedDay } from '../journal/days.js';

/**
 * How one logged day of the period went.
 * @typedef {object} Outcome
 * @property {import('../journal/days.js').Day} day
 * @property {string | undefined} onset When its first symptom of 4 or more began. Only a bad day has one.
 * @property {import('../journal/days.js').Day | undefined} dayBefore It may lie before the period.
 * @property {Outcome | undefined} previous The day before's outcome, if that has one.
 */

/** @returns {Outcome[]} In date order. */
export function outcomesFrom(from, days) {
  const outcomes = [];
  let lastNumber;
  days.forEach((day, index) => {
    const number = dayNumber(day.date);
    const dayBefore = number === lastNumber + 1 ? days[index - 1] : undefined;
    lastNumber = number;
    if (day.date < from || !isLoggedDay(day)) return;
    const onset = day.symptoms.find((symptom) => symptom.intensity >= BAD_DAY_INTENSITY)?.onset;
    const previous = outcomes.at(-1)?.day === dayBefore ? outcomes.at(-1) : undefined;
    outcomes.push({ day, onset, dayBefore, previous });
  });
  return outcomes;
}

/** Whether a bad day only carries on the flare of the day before. */
export const continuesFlare = ({ onset, previous }) => Boolean(onset && previous?.onset);
