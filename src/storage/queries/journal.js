import { byField } from '#core/journal/days.js';
import { SYMPTOM_TYPES } from '#core/schema/choices.js';
import { IN_LIST } from '../rows.js';

// Counted in logged days and not by the calendar, so that habits survive a long break from the journal.
const startOfLast = (days) =>
  `coalesce((SELECT date FROM DayLog ORDER BY date DESC LIMIT 1 OFFSET ${days - 1}), '0000-01-01')`;

const edgeDate = (edge) => async (store) =>
  (await store.list(['date'], `SELECT ${edge}(date) AS date FROM DayLog`))[0].date;

/** Both are null while the journal is empty. */
export const readFirstDate = edgeDate('min');
export const readLatestDate = edgeDate('max');

export const readLastNights = (store, days, lastDate) =>
  store.list(
    ['date', 'sleepHours'],
    `SELECT date, sleepHours FROM DayLog WHERE date BETWEEN ${startOfLast(days)} AND ? AND sleepHours IS NOT NULL`,
    [lastDate],
  );

/**
 * Today's entries are listed but not counted, so that chips keep their places while a day is filled in.
 * Nor are all-day ones, which "Same as yesterday" offers.
 */
export const readSymptomUse = (store, days, today) =>
  store.list(
    ['type', 'label', 'uses'],
    `SELECT type, label, sum(dayLogId < ? AND allDay IS NOT 1) AS uses FROM Symptom
     WHERE dayLogId >= ${startOfLast(days)} AND type ${IN_LIST} GROUP BY type, label`,
    [today, JSON.stringify(SYMPTOM_TYPES)],
  );

export async function readCycleMarks(store, from, to) {
  const marks = await store.list(
    ['date', 'menstruating', 'cycleDay'],
    'SELECT date, menstruating, cycleDay FROM DayLog WHERE date BETWEEN ? AND ? AND (menstruating OR cycleDay)',
    [from, to],
  );
  return marks.sort(byField('date'));
}
