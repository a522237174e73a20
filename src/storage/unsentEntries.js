import { addressOf, keyOf, loadRows } from './rows.js';

// So that the list costs the same during the upload of a whole journal.
const LATEST_OPS = 2000;

const IS_FAILED = '(problem IS NOT NULL AND NOT waits)';

/**
 * Counted in entries, not rows. What waits for the server's upgrade is pending.
 * @returns {Promise<{pending: number, failed: number}>}
 */
export async function countWaiting(sql) {
  const count = (condition) => sql.value(`SELECT count(DISTINCT entry) FROM outbox WHERE ${condition}`);
  const [pending, failed] = await Promise.all([count(`NOT ${IS_FAILED}`), count(IS_FAILED)]);
  return { pending, failed };
}

/** Each entry's main row: the meal, also where only one of its items changed. One that is not here has no `op`. */
export async function rowsOfEntries(sql, entries) {
  const addresses = entries.map(addressOf);
  const rows = new Map((await loadRows(sql, addresses)).map((row) => [keyOf(row), row]));
  return addresses.map((address) => rows.get(keyOf(address)) ?? address);
}

/**
 * @typedef {object} UnsentEntry
 * @property {string} entry Its name, for `retryEntries`.
 * @property {import('#core/sync/merge.js').Row} row
 * @property {object | null} problem A reason that the server gave, with the `table` that it was about.
 */

async function latestEntries(sql, condition, limit) {
  const found = await sql.all(
    `SELECT entry, max(json_set(problem, '$.table', tableName)) AS problem
     FROM (SELECT * FROM outbox WHERE ${condition} ORDER BY opId DESC LIMIT ${LATEST_OPS})
     GROUP BY entry ORDER BY max(opId) DESC LIMIT ?`,
    [limit],
  );
  const rows = await rowsOfEntries(
    sql,
    found.map(({ entry }) => entry),
  );
  return found.map(({ entry, problem }, index) => ({ entry, row: rows[index], problem: JSON.parse(problem) }));
}

/** Both newest first. @returns {Promise<UnsentEntry[]>} */
export const failedEntries = (sql, limit) => latestEntries(sql, IS_FAILED, limit);
export const pendingEntries = (sql, limit) => latestEntries(sql, `NOT ${IS_FAILED}`, limit);
