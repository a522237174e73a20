import { DAY_TABLES } from '#core/journal/days.js';
import { readRows, rowKey, rowsByKey, rowsOf } from '../sync/rows.js';

const SOURCE_TABLES = [...DAY_TABLES, 'Profile', 'Factor'];
const MOST_ROWS_LOOKED_AT = 500;

/** A row's date is set when it is made, so a later stamp on the date means that it came from another day. */
const wasMoved = ({ updatedAt }) => Object.values(updatedAt).some((stamp) => stamp < updatedAt.dayLogId);

const staysFrom = (date) => (row) =>
  row?.op === 'upsert' && (row.payload.dayLogId ?? row.payload.date ?? '') >= date && !wasMoved(row);

/**
 * Whether all that changed after `head` is dated `date` or later. Everyday logging is, and then years of rows need not
 * be looked through. Whatever cannot be dated, such as a deletion, gives false.
 */
export async function changedOnlyFrom(db, userId, head, date) {
  const rows = await readRows(rowsOf(db, userId).where('seq', '>', head).orderBy('seq').limit(MOST_ROWS_LOOKED_AT));
  if (rows.length === MOST_ROWS_LOOKED_AT) return false;
  const sources = rows.filter(({ table }) => SOURCE_TABLES.includes(table));
  const mealKeyOf = ({ payload }) => payload?.mealId && rowKey('Meal', payload.mealId);
  const meals = await rowsByKey(db, userId, sources.map(mealKeyOf).filter(Boolean));
  return sources.map((row) => (mealKeyOf(row) ? meals.get(mealKeyOf(row)) : row)).every(staysFrom(date));
}
