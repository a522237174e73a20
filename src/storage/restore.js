import { rowProblem } from '#core/backup/rowProblem.js';
import { isLive } from '#core/sync/merge.js';
import { TABLES } from '#core/schema/tables.js';
import { enqueue } from './outbox.js';
import { refuseIf } from './problems.js';
import { keyOf, selectRows, shownRows } from './rows.js';
import { planMerge } from './workingSet.js';

// The screen is drawn between statements, so this many rows are the most that it ever waits for.
const PAGE_ROWS = 500;

/**
 * @typedef {{added: number, updated: number, unchanged: number, deleted: number}} MergeCounts
 *   `deleted` counts rows that were deleted in this account since, or whose parent was. They stay deleted.
 * @typedef {MergeCounts & {tables: Record<string, MergeCounts>}} MergeSummary
 */

/** A page of the rows that the app shows, with their stamps, in order of id. `after` is the last row id seen. */
export async function exportRows(sql, table, { after = '', limit = -1 } = {}) {
  const rows = await selectRows(sql, table, `id > ? AND ${shownRows(table)} ORDER BY id LIMIT ?`, [after, limit]);
  return rows.sort((a, b) => (a.rowId < b.rowId ? -1 : 1));
}

function outcomeOf(working, row) {
  const [before, after] = [working.before(row), working.current(row)];
  if (!isLive(after)) return 'deleted';
  if (!before) return 'added';
  const differs = (field) => JSON.stringify(after.payload[field]) !== JSON.stringify(before.payload[field] ?? null);
  return after !== before && Object.keys(after.payload).some(differs) ? 'updated' : 'unchanged';
}

const noRows = () => ({ added: 0, updated: 0, unchanged: 0, deleted: 0 });

/** Checks the rows and counts what they would do, a page at a time. `planPage` gives each page's working set. */
async function inPages(offered, onProgress, planPage) {
  const summary = { ...noRows(), tables: {} };
  const counted = new Set();
  for (let start = 0; start < offered.length; start += PAGE_ROWS) {
    onProgress?.(start / offered.length);
    const rows = offered.slice(start, start + PAGE_ROWS).filter((row) => !TABLES[row.table]?.serverOwned);
    for (const row of rows) refuseIf(rowProblem(row), row);
    const working = await planPage(rows);
    for (const row of rows) {
      if (counted.has(keyOf(row))) continue;
      counted.add(keyOf(row));
      const outcome = outcomeOf(working, row);
      summary[outcome] += 1;
      (summary.tables[row.table] ??= noRows())[outcome] += 1;
    }
  }
  return summary;
}

/** Each page takes its own turn with `read`, so other work goes on meanwhile. @returns {Promise<MergeSummary>} */
export const previewMerge = (read, offered, onProgress) =>
  inPages(offered, onProgress, async (rows) => (await read((sql) => planMerge(sql, rows))).working);

/** Rows keep their own stamps, so a newer value here is never overwritten. @returns {Promise<MergeSummary>} */
export const mergeIn = (sql, offered, now, onProgress) =>
  inPages(offered, onProgress, async (rows) => {
    const { working, changed } = await planMerge(sql, rows);
    await working.save();
    await enqueue(sql, changed, now);
    return working;
  });
