import { DAY_PARTS, UNDATED_TABLES, assembleJournal } from '#core/journal/days.js';
import { isLive } from '#core/sync/merge.js';
import { recordOf } from '#core/schema/records.js';
import { childTablesOf } from '#core/schema/tables.js';
import { inChunks, readRows, rowKey, rowsByKey, rowsOf } from './rows.js';

/** One live row as a record, or null. */
export async function readRecord(db, userId, table, rowId) {
  const key = rowKey(table, rowId);
  const row = (await rowsByKey(db, userId, [key])).get(key);
  return row && isLive(row) ? recordOf(table, rowId, row.payload) : null;
}

/** The days from `from` to `to`, with all that has no date. @returns {Promise<import('#core/journal/days.js').Journal>} */
export async function readJournal(db, userId, { from, to }) {
  const inTables = (tables) => rowsOf(db, userId).where('tableName', 'in', tables);
  const dated = await readRows(inTables(DAY_PARTS).where('anchor', '>=', from).where('anchor', '<=', to));
  const parts = [dated, await readRows(inTables(UNDATED_TABLES))];
  for (const parent of DAY_PARTS.filter((table) => childTablesOf(table).length > 0)) {
    for (const ids of inChunks(dated.filter((row) => row.table === parent).map((row) => row.rowId))) {
      parts.push(await readRows(inTables(childTablesOf(parent)).where('anchor', 'in', ids)));
    }
  }

  const records = {};
  for (const { table, rowId, payload } of parts.flat().filter(isLive)) {
    (records[table] ??= []).push(recordOf(table, rowId, payload));
  }
  return assembleJournal(records, { from, to });
}
