import { rowProblem } from '#core/backup/rowProblem.js';
import { TABLES } from '#core/schema/tables.js';
import { enqueue } from './outbox.js';
import { refuseIf } from './problems.js';
import { isLive, keyOf, selectRows, shownRows, storeRows } from './rows.js';
import { planMerge } from './workingSet.js';

/**
 * @typedef {{added: number, updated: number, unchanged: number, deleted: number}} MergeCounts
 *   `deleted` counts rows that were deleted in this account since, or whose parent was. They stay deleted.
 * @typedef {MergeCounts & {tables: Record<string, MergeCounts>}} MergeSummary
 */

/** A page of the rows that the app shows, with their stamps, in order of id. `after` is the last row id seen. */
export const exportRows = (sql, table, { after, limit } = {}) =>
  selectRows(sql, table, `id > ? AND ${shownRows(table)} ORDER BY id LIMIT ?`, [after ?? '', limit ?? -1]);

function outcomeOf(working, row) {
  const [before, after] = [working.before(row), working.current(row)];
  if (!isLive(after)) return 'deleted';
  if (!before) return 'added';
  const differs = (field) => JSON.stringify(after.payload[field]) !== JSON.stringify(before.payload[field] ?? null);
  return after !== before && Object.keys(after.payload).some(differs) ? 'updated' : 'unchanged';
}

async function planRestore(sql, offered) {
  const rows = offered.filter((row) => !TABLES[row.table]?.serverOwned);
  for (const row of rows) refuseIf(rowProblem(row), row);
  const { working, changed } = await planMerge(sql, rows);

  const noRows = () => ({ added: 0, updated: 0, unchanged: 0, deleted: 0 });
  const summary = { ...noRows(), tables: {} };
  for (const row of new Map(rows.map((each) => [keyOf(each), each])).values()) {
    const outcome = outcomeOf(working, row);
    summary[outcome] += 1;
    (summary.tables[row.table] ??= noRows())[outcome] += 1;
  }
  return { summary, changed };
}

/** @returns {Promise<MergeSummary>} */
export const previewMerge = async (sql, rows) => (await planRestore(sql, rows)).summary;

/** Rows keep their own stamps, so a newer value here is never overwritten. @returns {Promise<MergeSummary>} */
export async function mergeIn(sql, rows, now) {
  const { summary, changed } = await planRestore(sql, rows);
  await storeRows(sql, changed);
  await enqueue(sql, changed, now);
  return summary;
}
