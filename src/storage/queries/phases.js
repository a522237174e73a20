import { daysBetween, shiftDate } from '#core/basics/dates.js';
import { worstIntensity } from '#core/journal/days.js';
import { coursesOf } from '#core/medicines/index.js';
import { inForceOn, plansOf } from '#core/medicines/plans.js';
import { LONGEST_SPAN_DAYS, beforeAndSince } from '#core/phases/index.js';
import { readJournalForRange } from './patterns.js';

/** A span, and enough beyond it to tell a flare from what is usual, and a stopped medicine from a pause. */
const REACH_DAYS = LONGEST_SPAN_DAYS + 60;

/** What is needed to compare every turn from `first` to `last`. */
async function readAround(store, first, last, today) {
  const from = shiftDate(first, -REACH_DAYS);
  const [to] = [shiftDate(last, REACH_DAYS), today].sort();
  const journal = await readJournalForRange(store, { from, to });
  const days = journal.days.filter(({ date }) => date >= from && date <= to);
  return {
    comparisons: beforeAndSince({ ...journal, days }, to),
    worstByDate: Object.fromEntries(days.map((day) => [day.date, worstIntensity(day)])),
    names: { factors: journal.factors, ownFoods: journal.ownFoods },
  };
}

export const readAroundPhase = (store, { from, to }, today) => readAround(store, from, to ?? from, today);

/** The dates on which a medicine began, changed or stopped. Only its own rows are read for this. */
async function readTurnDates(store, factor, plans, today) {
  const logs = await store.query('SELECT id FROM DayLog WHERE id <= ? ORDER BY id', [today]);
  const days = new Map(logs.map(({ id }) => [id, { date: id, doses: [] }]));
  const unplanned = [...days.keys()].filter((date) => !inForceOn(plans, date));
  for (const dose of await store.records('Dose', { factorId: factor.id, dayLogId: unplanned })) {
    days.get(dose.dayLogId).doses.push(dose);
  }
  const courses = coursesOf(factor, [...days.values()], plans, today);
  return courses.flatMap(({ from, to }) => (to ? [from, shiftDate(to, 1)] : from));
}

/** Dates whose surroundings overlap are read together. @returns {{first: string, last: string}[]} */
function clustersOf(dates) {
  const clusters = [];
  for (const date of dates) {
    const latest = clusters.at(-1);
    if (latest && daysBetween(latest.last, date) <= 2 * REACH_DAYS) latest.last = date;
    else clusters.push({ first: date, last: date });
  }
  return clusters;
}

/** The years in which the medicine did not change are not read. */
export async function readAroundMedicine(store, factorId, today) {
  const { factors, ownFoods, medicinePlans } = await store.journal({ from: today, to: today });
  const found = { comparisons: [], worstByDate: {}, names: { factors, ownFoods } };
  const factor = factors.find(({ id }) => id === factorId);
  if (!factor) return found;

  const dates = await readTurnDates(store, factor, plansOf(medicinePlans, factorId), today);
  for (const { first, last } of clustersOf(dates)) {
    const { comparisons, worstByDate } = await readAround(store, first, last, today);
    const [from, to] = [shiftDate(first, -LONGEST_SPAN_DAYS), shiftDate(last, LONGEST_SPAN_DAYS)];
    found.comparisons.push(...comparisons.filter(({ turn }) => turn.date >= from && turn.date <= to));
    Object.assign(found.worstByDate, worstByDate);
  }
  return found;
}
