import { DAY_TABLES, UNDATED_TABLES, assembleJournal } from '#core/journal/days.js';
import { isLive } from '#core/sync/merge.js';
import { TABLES } from '#core/schema/tables.js';
import { inChunks, readRows, rowKey, rowsByKey, rowsOf } from './rows.js';

const DATED_TABLES = DAY_TABLES.filter((table) => !TABLES[table].parent);

function recordOf({ table, rowId, payload }) {
  const record = { id: rowId };
  for (const field of Object.keys(TABLES[table].fields)) record[field] = payload[field] ?? null;
  return record;
}

/** One live row as a record, or null. */
export async function readRecord(db, userId, table, rowId) {
  const key = rowKey(table, rowId);
  const row = (await rowsByKey(db, userId, [key])).get(key);
  return row && isLive(row) ? recordOf(row) : null;
}

/** The days from `from` to `to`, with all that has no date. @returns {Promise<import('#core/journal/days.js').Journal>} */
export async function readJournal(db, userId, { from, to }) {
  const inTables = (tables) => rowsOf(db, userId).where('tableName', 'in', tables);
  const dated = await readRows(inTables(DATED_TABLES).where('anchor', '>=', from).where('anchor', '<=', to));
  const parts = [dated, await readRows(inTables(UNDATED_TABLES))];
  for (const mealIds of inChunks(dated.filter((row) => row.table === 'Meal').map((row) => row.rowId))) {
    parts.push(await readRows(inTables(['MealItem']).where('anchor', 'in', mealIds)));
  }

  const records = {};
  for (const row of parts.flat().filter(isLive)) (records[row.table] ??= []).push(recordOf(row));
  return assembleJournal(records);
}
