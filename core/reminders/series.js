import { datesBetween, shiftDate, weekdayOf } from '../basics/dates.js';
import { emptyDay, worstIntensity } from '../journal/days.js';
import { mealHoursBegin } from '../journal/timeOfDay.js';
import { slotReader } from '../medicines/slots.js';

/**
 * All the rings of one kind of reminder at one time of day.
 * @typedef {object} Series
 * @property {'journal' | 'doses'} about
 * @property {string} time
 * @property {{date: string, named: string[] | null}[]} days From its next chance to ring. `named` is null on a quiet
 *   day, and otherwise the ids of the medicines that the ring may name.
 */

const DAYS_AHEAD = 182;
const MAIN_MEALS = ['breakfast', 'lunch', 'dinner'];

/** Whether a reminder at `time` has nothing left to ask for. A breakfast does not silence the evening's. */
function isFilledIn(day, time) {
  const { meals, log } = day;
  if (worstIntensity(day) === null || meals.length === 0) return false;
  const begun = MAIN_MEALS.filter((type) => mealHoursBegin(type) <= time);
  const hasMealsSoFar = meals.length >= begun.length || meals.some(({ type }) => type === begun.at(-1));
  return hasMealsSoFar || (log.stress != null && log.energy != null);
}

/** Reminders at the same time, as two devices may have made, ring once. */
function journalRings(reminders, day) {
  const isWanted = ({ enabled, days, time }) => enabled && days.includes(weekdayOf(day.date)) && !isFilledIn(day, time);
  return reminders.filter(isWanted).map(({ time }) => ({ about: 'journal', time, named: [] }));
}

function doseRings(slotsOf, day) {
  // Without its meals, a day keeps the reminder before a meal at the time that was set for it.
  return slotsOf({ ...day, meals: [] })
    .filter(({ remind, state }) => remind && !state)
    .map(({ time, factorId, named }) => ({ about: 'doses', time, named: named ? [factorId] : [] }));
}

/**
 * @param {{reminders: object[], factors: object[], medicinePlans: object[]}} journal
 * @param {import('../journal/days.js').Day} today
 * @returns {Series[]}
 */
export function reminderSeries(journal, today, timeNow) {
  const dates = datesBetween(today.date, shiftDate(today.date, DAYS_AHEAD));
  const slotsOf = slotReader(journal);
  const found = new Map();
  for (const date of dates) {
    const day = date === today.date ? today : emptyDay(date);
    for (const { about, time, named } of [...doseRings(slotsOf, day), ...journalRings(journal.reminders, day)]) {
      const key = `${about} ${time}`;
      const { rings } = found.get(key) ?? found.set(key, { about, time, rings: new Map() }).get(key);
      rings.set(date, [...(rings.get(date) ?? []), ...named]);
    }
  }
  return [...found.values()]
    .map(({ about, time, rings }) => ({
      about,
      time,
      days: dates.slice(time > timeNow ? 0 : 1).map((date) => ({ date, named: rings.get(date) ?? null })),
    }))
    .filter(({ days }) => days.some(({ named }) => named));
}
