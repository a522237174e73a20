// Counts the rows of an `untidyJournal` in the plainest way. It uses none of the app's counting, which it is there to check.
import { PANTRY } from './untidyJournal.js';

const DAY_MS = 86_400_000;
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sept', 'Oct', 'Nov', 'Dec'];

export const plus = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
export const lengthOf = ({ from, to }) => (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
export const datesOf = (range) => Array.from({ length: lengthOf(range) }, (_, index) => plus(range.from, index));
export const inside = (range) => (date) => date >= range.from && date <= range.to;
export const distinct = (values) => [...new Set(values)];
export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export function middle(numbers) {
  const rest = [...numbers].sort((a, b) => a - b);
  return rest.length > 2 ? middle(rest.slice(1, -1)) : (rest[0] + rest.at(-1)) / 2;
}

/** A date as printed: without its year if a range is given that holds it. */
export const printed = (date, range) =>
  `${Number(date.slice(8))} ${MONTHS[date.slice(5, 7) - 1]}${range && inside(range)(date) ? '' : ` ${date.slice(0, 4)}`}`;

const lastDayOf = ({ dayLogId, durationMinutes }) => plus(dayLogId, Math.floor((durationMinutes ?? 0) / 1440));

/** The worst intensity of each of the range's days that has one of these symptoms. */
export const dailyWorsts = (symptoms, range) =>
  datesOf(range)
    .map((date) => symptoms.filter((row) => row.dayLogId <= date && date <= lastDayOf(row)))
    .filter((rows) => rows.length > 0)
    .map((rows) => Math.max(...rows.map((row) => row.intensity)));

/** In such a journal, a flare is a run of days with symptoms that have an onset, one of them 4 or 5 or wheezing. */
export function flaresOf({ Symptom }, range, knownOn = range.to) {
  const flares = [];
  for (const row of Symptom.filter(({ allDay, dayLogId }) => !allDay && dayLogId <= knownOn)) {
    if (flares.length === 0 || row.dayLogId > plus(flares.at(-1).to, 1)) {
      flares.push({ from: row.dayLogId, to: row.dayLogId, onset: row.onset, minutes: row.durationMinutes, worst: 0 });
    }
    const flare = flares.at(-1);
    flare.wheezed ||= row.type === 'wheezing';
    Object.assign(flare, { to: [flare.to, lastDayOf(row)].sort()[1], worst: Math.max(flare.worst, row.intensity) });
  }
  return flares
    .filter(({ from, worst, wheezed }) => inside(range)(from) && (worst >= 4 || wheezed))
    .map((flare) => (flare.to > range.to ? { ...flare, to: range.to, minutes: null } : flare));
}

export function dayCounts(records, range, knownOn) {
  const { DayLog, Symptom, Dose, Reintroduction } = records;
  const isIll = (date) => dailyWorsts(Symptom, { from: date, to: date }).length > 0;
  const entered = new Set([
    ...DayLog.map(({ date }) => date),
    ...Dose.map(({ dayLogId }) => dayLogId),
    ...Reintroduction.flatMap(({ startDate }) => datesOf({ from: startDate, to: plus(startDate, 2) })),
  ]);
  const worsts = dailyWorsts(Symptom, range);
  return {
    logged: datesOf(range).filter((date) => entered.has(date) || isIll(date)).length,
    ill: worsts.length,
    bad: worsts.filter((worst) => worst >= 4).length,
    free: DayLog.filter(({ date, noSymptoms }) => noSymptoms && inside(range)(date) && !isIll(date)).length,
    flares: flaresOf(records, range, knownOn).length,
    rescue: Dose.filter(({ dayLogId, rescue }) => rescue && inside(range)(dayLogId)).length,
  };
}

/** The range's meals that have any food. */
export function mealsIn({ Meal, MealItem }, range) {
  const foodOf = ({ foodId, freeText }) =>
    PANTRY[foodId] ?? Object.values(PANTRY).find(({ typed }) => typed === freeText);
  return Meal.filter(({ dayLogId }) => inside(range)(dayLogId))
    .map(({ id, dayLogId: date, time }) => ({
      id,
      date,
      time,
      foods: MealItem.filter(({ mealId }) => mealId === id).map(foodOf),
    }))
    .filter(({ foods }) => foods.length > 0);
}
