import { surplusReminders } from '#core/account/reminders.js';
import { rowProblem } from '#core/backup/rowProblem.js';
import { isLive } from '#core/sync/merge.js';
import { TABLES } from '#core/schema/tables.js';
import { commitChanges } from './commit.js';
import { enqueue } from './outbox.js';
import { refuseIf } from './problems.js';
import { keyOf, selectRows, shownRows } from './rows.js';
import { planMerge } from './workingSet.js';

// The screen is drawn between statements, so this many rows are the most that it ever waits for.
const PAGE_ROWS = 500;

/**
 * @typedef {{added: number, updated: number, unchanged: number, outdated: number, deleted: number}} MergeCounts
 *   `outdated` counts rows with a value that loses to a newer one here. Such a row may also be `updated`.
 *   `deleted` counts rows that were deleted in this account since, or whose parent was. They stay deleted.
 * @typedef {MergeCounts & {tables: Record<string, MergeCounts>, remindersRemoved: number}} MergeSummary
 */

/** Without `editedAt`, so that a restore never brings back a deleted entry. */
const contentOf = ({ table, rowId, op, payload, updatedAt }) => ({ table, rowId, op, payload, updatedAt });

export async function countUnknown(sql) {
  const found = await sql.all('SELECT tableName, count(*) AS count FROM unknownRow GROUP BY tableName');
  return Object.fromEntries(found.map(({ tableName, count }) => [tableName, count]));
}

/** A page of the rows that the app shows, with their stamps, in order of id. `after` is the last row id seen. */
export async function exportRows(sql, table, { after = '', limit = -1 } = {}) {
  const rows = await selectRows(sql, table, `id > ? AND ${shownRows(table)} ORDER BY id LIMIT ?`, [after, limit]);
  return rows.map(contentOf).sort((a, b) => (a.rowId < b.rowId ? -1 : 1));
}

const differsFrom = (row, other) =>
  row !== other &&
  Object.keys(row.payload).some(
    (field) => JSON.stringify(row.payload[field]) !== JSON.stringify(other.payload[field] ?? null),
  );

function outcomesOf(working, row) {
  const [before, after] = [working.before(row), working.current(row)];
  if (!isLive(after)) return ['deleted'];
  if (!isLive(before)) return ['added'];
  const outcomes = [differsFrom(after, before) && 'updated', differsFrom(row, after) && 'outdated'].filter(Boolean);
  return outcomes.length > 0 ? outcomes : ['unchanged'];
}

const noRows = () => ({ added: 0, updated: 0, unchanged: 0, outdated: 0, deleted: 0 });

/** Checks the rows and counts what they would do, a page at a time. `planPage` gives each page's working set. */
async function inPages(offered, onProgress, planPage) {
  const summary = { ...noRows(), tables: {} };
  const counted = new Set();
  for (let start = 0; start < offered.length; start += PAGE_ROWS) {
    onProgress?.(start / offered.length);
    const rows = offered.slice(start, start + PAGE_ROWS).filter((row) => !TABLES[row.table]?.serverOwned);
    for (const row of rows) refuseIf(rowProblem(row), row);
    const working = await planPage(rows.map(contentOf));
    for (const row of rows) {
      if (counted.has(keyOf(row))) continue;
      counted.add(keyOf(row));
      for (const outcome of outcomesOf(working, row)) {
        summary[outcome] += 1;
        (summary.tables[row.table] ??= noRows())[outcome] += 1;
      }
    }
  }
  return summary;
}

const reminderRemovals = async (sql, offered) => surplusReminders(await exportRows(sql, 'Reminder'), offered);

/** Each page takes its own turn with `read`, so other work goes on meanwhile. @returns {Promise<MergeSummary>} */
export async function previewMerge(read, offered, onProgress) {
  const planPage = async (rows) => (await read((sql) => planMerge(sql, rows))).working;
  const summary = await inPages(offered, onProgress, planPage);
  return { ...summary, remindersRemoved: (await read((sql) => reminderRemovals(sql, offered))).length };
}

/** Rows keep their own stamps, so a newer value here is never overwritten. @returns {Promise<MergeSummary>} */
export async function mergeIn(sql, offered, now, onProgress) {
  const summary = await inPages(offered, onProgress, async (rows) => {
    const { working, changed } = await planMerge(sql, rows);
    await working.save();
    await enqueue(sql, changed, now);
    return working;
  });
  const removals = await reminderRemovals(sql, offered);
  await commitChanges(sql, removals, now);
  return { ...summary, remindersRemoved: removals.length };
}
