// The queue of changes for the server. An op only points at its row, which is read whole when it is sent,
// so the queue holds no second copy of anything that the user later deletes.
import { isLive } from '#core/sync/merge.js';
import { DEVICE_TABLES, TABLES } from '#core/schema/tables.js';
import { IN_LIST, batchesByTable, idList, keyOf, loadRows, parentOf } from './rows.js';

/** The topic to watch for any change to the queue. */
export const OUTBOX = 'outbox';
/** The topic to watch for something new to send. */
export const QUEUED = 'outbox:queued';

// Replacing a row's op gives it a new op id, so the reply to the older op cannot take it off the queue.
const INSERT_OPS = 'INSERT OR REPLACE INTO outbox (tableName, id, entry, queuedAt)';

/** The entry that a row is part of, as the user sees it: an item belongs to its meal. */
export const entryOf = (row) => keyOf(parentOf(row) ?? row);

// The server deletes a keyed child along with its parent, and refuses to be told so.
const isSendable = (row) => isLive(row) || !TABLES[row.table].keyed;

function announce(sql) {
  sql.touch(OUTBOX);
  sql.touch(QUEUED);
}

export async function dequeue(sql, rows) {
  for (const [table, batch] of batchesByTable(rows)) {
    const { changes } = await sql.run(`DELETE FROM outbox WHERE tableName = ? AND id ${IN_LIST}`, [
      table,
      idList(batch),
    ]);
    if (changes > 0) sql.touch(OUTBOX);
  }
}

export async function enqueue(sql, rows, now, entryFor = entryOf) {
  await dequeue(
    sql,
    rows.filter((row) => !isSendable(row)),
  );
  for (const [table, batch] of batchesByTable(rows.filter(isSendable))) {
    await sql.run(`${INSERT_OPS} SELECT ?, value ->> 0, value ->> 1, ? FROM json_each(?)`, [
      table,
      new Date(now).toISOString(),
      JSON.stringify(batch.map((row) => [row.rowId, entryFor(row)])),
    ]);
    announce(sql);
  }
}

/** Queues every row and every deletion that a device may write. */
export async function enqueueEverything(sql, now) {
  const queuedAt = new Date(now).toISOString();
  for (const table of DEVICE_TABLES) {
    const { parent, keyed } = TABLES[table];
    const entry = parent ? `'${parent.table}/' || ${parent.field}` : `'${table}/' || id`;
    await sql.run(`${INSERT_OPS} SELECT ?, id, ${entry}, ? FROM ${table}`, [table, queuedAt]);
    if (keyed) continue;
    await sql.run(`${INSERT_OPS} SELECT tableName, id, tableName || '/' || id, ? FROM deletion WHERE tableName = ?`, [
      queuedAt,
      table,
    ]);
  }
  announce(sql);
}

/** Each op with its row, by op id. */
async function selectOps(sql, clause, params) {
  const [{ list }] = await sql.all(
    `SELECT json_group_array(json_array(opId, tableName, id, entry, queuedAt, problem)) AS list
     FROM (SELECT * FROM outbox WHERE ${clause})`,
    params,
  );
  const ops = JSON.parse(list)
    .map(([opId, table, rowId, entry, queuedAt, problem]) => ({
      opId,
      table,
      rowId,
      entry,
      queuedAt,
      problem,
      row: null,
    }))
    .sort((a, b) => a.opId - b.opId);
  const rows = new Map((await loadRows(sql, ops)).map((row) => [keyOf(row), row]));
  for (const op of ops) op.row = rows.get(keyOf(op));
  return ops;
}

/** The oldest ops that have not been refused, as they go on the wire. */
export async function waitingOps(sql, limit, afterId = 0) {
  const ops = await selectOps(sql, 'problem IS NULL AND opId > ? ORDER BY opId LIMIT ?', [Number(afterId), limit]);
  return ops.map(({ opId, queuedAt, row }) => Object.assign({ id: String(opId), queuedAt }, row));
}

/** @param {{op: object, problem: object | null}[]} answers Accepted ops leave, and refused ones stay, marked. */
export async function settleOps(sql, answers) {
  const accepted = answers.filter(({ problem }) => !problem).map(({ op }) => Number(op.id));
  const refused = answers
    .filter(({ problem }) => problem)
    .map(({ op, problem }) => [Number(op.id), entryOf(op), problem]);
  await sql.run(`DELETE FROM outbox WHERE opId ${IN_LIST}`, [JSON.stringify(accepted)]);
  if (refused.length > 0) {
    await sql.run(
      'UPDATE outbox SET entry = value ->> 1, problem = value -> 2 FROM json_each(?) WHERE opId = value ->> 0',
      [JSON.stringify(refused)],
    );
  }
  sql.touch(OUTBOX);
}

/** @returns {Promise<{pending: number, failed: number}>} Counted in entries, not rows. */
export async function countWaiting(sql) {
  const [counts] = await sql.all(
    `SELECT count(DISTINCT entry) FILTER (WHERE problem IS NULL) AS pending,
            count(DISTINCT entry) FILTER (WHERE problem IS NOT NULL) AS failed FROM outbox`,
  );
  return counts;
}

/**
 * @typedef {object} FailedEntry
 * @property {string} entry Its name, for `retryEntries`.
 * @property {import('#core/sync/merge.js').Row} row The entry's main row: the meal, when one of its items was refused.
 * @property {object} problem The first reason given, with the `table` that it was about.
 */

/** @returns {Promise<FailedEntry[]>} Newest first. */
export async function failedEntries(sql, limit) {
  const ops = await selectOps(
    sql,
    'opId IN (SELECT min(opId) FROM outbox WHERE problem IS NOT NULL GROUP BY entry) ORDER BY opId DESC LIMIT ?',
    [limit],
  );
  const parents = await loadRows(sql, ops.map(({ row }) => parentOf(row)).filter(Boolean));
  return ops.reverse().map(({ entry, row, problem }) => ({
    entry,
    row: parents.find((parent) => keyOf(parent) === entry) ?? row,
    problem: { table: row.table, ...JSON.parse(problem) },
  }));
}

/** Sends one refused entry again, or all of them. */
export async function retryEntries(sql, entry = null) {
  await sql.run('UPDATE outbox SET problem = NULL WHERE problem IS NOT NULL AND entry = coalesce(?, entry)', [entry]);
  announce(sql);
}
