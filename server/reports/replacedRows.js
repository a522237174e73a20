import { isDeepStrictEqual } from 'node:util';
import { DAY_TABLES, UNDATED_TABLES } from '#core/journal/days.js';
import { TABLES } from '#core/schema/tables.js';
import { UNDATED_INPUTS } from './inputs.js';

// A stored row shows where it is now. `replacedRows` keeps what a write would hide from the next run of the report job:
// the day or the parent that an entry has left, and the id of an undated row that changed in a way that reports read.

function differsForReports(table, before, after) {
  const fields = UNDATED_INPUTS[table]?.fields ?? Object.keys(TABLES[table].fields);
  return fields.some((field) => !isDeepStrictEqual(before?.payload?.[field] ?? null, after.payload?.[field] ?? null));
}

function anchorToKeep(before, after, anchorOf) {
  const { table, rowId, payload } = after;
  if (UNDATED_TABLES.includes(table)) {
    return differsForReports(table, before, after) ? (payload?.[UNDATED_INPUTS[table]?.usedThrough] ?? rowId) : null;
  }
  return before && DAY_TABLES.includes(table) && anchorOf(before) !== anchorOf(after) ? anchorOf(before) : null;
}

/** What `storeRows` adds to `replacedRows` for these writes. A new entry, or an edit within its day, adds nothing. */
export function replacedRowsOf(writes, anchorOf) {
  const notes = [];
  for (const { user, rows, replaced } of writes) {
    rows.forEach((row, index) => {
      const anchor = anchorToKeep(replaced[index], row, anchorOf);
      if (anchor) notes.push({ userId: user.id, seq: user.head, tableName: row.table, anchor });
    });
  }
  return notes;
}

export const forgetReplacedRows = (db, { id, head }) =>
  db.deleteFrom('replacedRows').where('userId', '=', id).where('seq', '<=', head).execute();
