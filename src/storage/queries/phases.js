import { shiftDate } from '#core/basics/dates.js';
import { worstIntensity } from '#core/journal/days.js';
import { planOn, plansOf } from '#core/medicines/index.js';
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

export async function readAroundMedicine(store, factorId, today) {
  const [{ firstDose }] = await store.query('SELECT min(dayLogId) AS firstDose FROM Dose WHERE factorId = ?', [
    factorId,
  ]);
  const plans = plansOf(await store.records('MedicinePlan', { factorId }), factorId);
  const [first] = [firstDose, plans[0]?.startsOn, today].filter(Boolean).sort();
  // Nothing can have changed since the plan that is still in force began.
  return readAround(store, first, planOn(plans, factorId, today)?.startsOn ?? today, today);
}
